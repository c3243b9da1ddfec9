import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDeviceStandIns} from '../standIns/deviceStandIns';
import {browserFiles} from './browserFiles';
import {pickFile, resizePhoto} from './browserPickers';

const TOKEN_KEY = 'token';

function subscribeToEvents(target, eventNames, listener) {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

function saveToDownloads({uri, name}) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

/** The stand-ins, backed by the browser wherever it has an equivalent of the phone's feature. */
export function createBrowserServices(apiUrl) {
  const standIns = createDeviceStandIns();
  return {
    ...standIns,
    apiUrl,
    storage: createAsyncStorage('jualan'),
    files: browserFiles,
    createSocket: url => new WebSocket(url),
    keychain: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    network: {
      subscribe(listener) {
        listener(navigator.onLine);
        return subscribeToEvents(window, ['online', 'offline'], () =>
          listener(navigator.onLine),
        );
      },
    },
    locale: {
      findLanguage: languages =>
        languages.find(code => navigator.language.startsWith(code)),
    },
    photos: {
      async pickPhoto(source, options) {
        if (source === 'camera' && !standIns.permissions.camera) {
          return {status: 'denied'};
        }
        return pickFile('image/*', file => resizePhoto(file, options));
      },
    },
    documents: {pickCsvFile: () => pickFile('.csv,text/csv')},
    pdf: {
      // A browser cannot write a PDF, so the preview shares the HTML that the phone would print.
      async createPdf({html, name}) {
        await standIns.pdf.createPdf({html, name});
        const blob = new Blob([html], {type: 'text/html'});
        return {
          uri: URL.createObjectURL(blob),
          name: `${name}.html`,
          type: blob.type,
        };
      },
    },
    share: {
      ...standIns.share,
      async shareFile(file) {
        await standIns.share.shareFile(file);
        saveToDownloads(file);
      },
    },
    links: {
      ...standIns.links,
      async openUrl(url) {
        await standIns.links.openUrl(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    clipboard: {
      async copyText(text) {
        standIns.clipboard.copyText(text);
        await Promise.allSettled([navigator.clipboard.writeText(text)]);
      },
    },
  };
}
