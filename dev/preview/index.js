// The preview's entry point: the real app, with stand-ins for the phone.
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './browserServices';

const rootTag = document.getElementById('root');
const services = createBrowserServices(rootTag.dataset.apiUrl);
// End-to-end tests inspect and drive the stand-ins through this.
window.services = services;

AppRegistry.registerComponent('Jualan', () => App);
AppRegistry.runApplication('Jualan', {rootTag, initialProps: {services}});
