import {RootStore} from '../../src/models/RootStore';
import {FakeServer} from '../FakeServer';
import {FakeSocket} from '../FakeSocket';
import {createDeviceStandIns} from '../standIns/deviceStandIns';
import {FakeSignal} from '../standIns/FakeSignal';
import {MemoryFiles} from '../standIns/MemoryFiles';
import {createMemoryKeychain} from '../standIns/memoryKeychain';
import {MemoryStorage} from '../standIns/MemoryStorage';

export const PICKED_PHOTO = {
  uri: 'file:///picked.jpg',
  name: 'picked.jpg',
  type: 'image/jpeg',
};
const CREDENTIALS = {
  email: 'aina@example.com',
  password: 'correct horse battery',
};

const runningRoots = new Set();

// A request in progress may wait on a fake timer, so this does not wait for it.
afterEach(() => {
  runningRoots.forEach(root => root.stop());
  runningRoots.clear();
});

/** A phone made of stand-ins, talking to `server`. Its storage survives `start` being called again. */
export function createTestPhone(server = new FakeServer()) {
  const sockets = [];
  const standIns = createDeviceStandIns();
  const services = {
    ...standIns,
    apiUrl: 'https://api.example.com',
    httpAdapter: server.handleRequest,
    createSocket(url) {
      sockets.push(new FakeSocket(url));
      return sockets.at(-1);
    },
    storage: new MemoryStorage(),
    files: new MemoryFiles(),
    keychain: createMemoryKeychain(),
    network: new FakeSignal(true),
    locale: {findLanguage: () => 'en'},
    documents: {pickCsvFile: async () => ({status: 'cancelled'})},
    photos: {
      pickPhoto: async source =>
        source === 'camera' && !standIns.permissions.camera
          ? {status: 'denied'}
          : {status: 'picked', file: PICKED_PHOTO},
    },
  };

  return {
    server,
    services,
    sockets,
    root: null,

    get store() {
      return this.root.session.businessStore;
    },

    /** Starts the stores, or restarts them from storage. */
    async start() {
      await this.stop();
      this.root = new RootStore(services);
      runningRoots.add(this.root);
      await this.root.start();
    },

    async stop() {
      await this.root?.stop();
    },

    async signIn() {
      await this.root.session.signIn(CREDENTIALS);
      await this.sync();
    },

    /** Resolves once the outbox has been tried and the changes fetched. */
    async sync() {
      const sync = this.store?.sync;
      await sync?.sender.orderTask.run();
      await sync?.sender.photoTask.run();
      await sync?.feed.task.run();
    },

    setOnline(isOnline) {
      server.isReachable = isOnline;
      services.network.setValue(isOnline);
    },
  };
}

/** Returns a phone that is signed in to `server` and has loaded its rows. */
export async function startSignedInPhone(server) {
  const phone = createTestPhone(server);
  await phone.start();
  await phone.signIn();
  return phone;
}
