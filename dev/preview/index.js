// The preview's entry point: the real app, with stand-ins for the phone.
import {AppRegistry, Dimensions} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './browserServices';
import {cancelClickAfterDrag} from './cancelClickAfterDrag';

const rootTag = document.getElementById('root');

/** End-to-end tests drive the stand-ins through `window.services`, and can remount the app. */
function mountApp() {
  const services = createBrowserServices(rootTag.dataset.apiUrl);
  const root = AppRegistry.runApplication('Jualan', {
    rootTag,
    initialProps: {services},
  });
  Object.assign(window, {services, mountApp, unmountApp: () => root.unmount()});
}

// A browser has no text-size setting, so the captures set `window.fontScale` and send a resize event.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = window.fontScale ?? 1;
});

cancelClickAfterDrag();
AppRegistry.registerComponent('Jualan', () => App);
mountApp();
