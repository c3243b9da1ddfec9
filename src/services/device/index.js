import {getApiUrl} from './apiUrl';
import {appState} from './appState';
import {clipboard} from './clipboard';
import {documents} from './documents';
import {files} from './files';
import {haptics} from './haptics';
import {keychain} from './keychain';
import {links} from './links';
import {locale} from './locale';
import {createNetwork} from './network';
import {pdf} from './pdf';
import {photos} from './photos';
import {PushService} from './PushService';
import {scanner} from './scanner';
import {share} from './share';
import {splash} from './splash';
import {createStorage} from './storage';

/** Builds the services that App receives on a phone. Call it once. */
export function createDeviceServices() {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    appState,
    clipboard,
    createSocket: url => new WebSocket(url),
    documents,
    files,
    haptics,
    keychain,
    links,
    locale,
    network: createNetwork(apiUrl),
    pdf,
    photos,
    push: new PushService(),
    scanner,
    share,
    splash,
    storage: createStorage(),
  };
}
