import {FakePushService} from '../FakePushService';
import {FakeScannerView} from './FakeScannerView';
import {FakeSignal} from './FakeSignal';

/** The stand-ins that the preview and Jest share. `calls` records what left the app. */
export function createDeviceStandIns() {
  const permissions = {camera: true};
  const calls = {
    copyText: [],
    createPdf: [],
    deleteSharedFiles: [],
    haptics: [],
    openSettings: [],
    openUrl: [],
    shareFile: [],
    shareText: [],
  };
  const recordCall = name => async argument => {
    calls[name].push(argument);
  };

  return {
    calls,
    permissions,
    appState: new FakeSignal(true),
    clipboard: {copyText: recordCall('copyText')},
    haptics: {trigger: recordCall('haptics')},
    links: {
      openUrl: recordCall('openUrl'),
      openSettings: recordCall('openSettings'),
    },
    pdf: {
      async createPdf({html, name}) {
        calls.createPdf.push({html, name});
        return {
          uri: `file:///${name}.pdf`,
          name: `${name}.pdf`,
          type: 'application/pdf',
        };
      },
    },
    push: new FakePushService(),
    scanner: {
      requestPermission: async () => permissions.camera,
      ScannerView: FakeScannerView,
    },
    share: {
      shareText: recordCall('shareText'),
      shareFile: recordCall('shareFile'),
      deleteSharedFiles: recordCall('deleteSharedFiles'),
    },
    splash: {hide() {}},
  };
}
