import {setTimeout as sleep} from 'node:timers/promises';
import axios from 'axios';
import {FakePushService} from '../../dev/FakePushService';
import {FakeSignal} from '../../dev/standIns/FakeSignal';
import {RootStore} from '../../src/models/RootStore';

const MAX_STORAGE_LATENCY_MS = 3;
const STORAGE_WRITE_METHODS = ['setMany', 'removeMany'];
const STORAGE_METHODS = [
  ...STORAGE_WRITE_METHODS,
  'getItem',
  'getMany',
  'getAllKeys',
];
const FILE_METHODS = [
  'saveFile',
  'getFileUri',
  'deleteFile',
  'deleteDirectory',
  'createUploadPart',
];

const waitForever = () => new Promise(() => {});

function buildRequest(config) {
  const headers = config.headers.toJSON();
  if (typeof config.data !== 'string') {
    // fetch sets the multipart boundary itself.
    delete headers['Content-Type'];
  }
  return {
    method: config.method.toUpperCase(),
    url: axios.getUri(config),
    headers,
    body: config.data,
  };
}

/** One run of the app's stores on `device`, from launch to crash. */
export class AppProcess {
  isCrashed = false;
  /** Each call to storage, files, keychain or network has two steps: before and after its effect. */
  stepsUntilCrash = Infinity;
  crashListeners = new Set();

  constructor(device) {
    this.device = device;
    this.root = new RootStore({
      apiUrl: device.apiUrl,
      appState: new FakeSignal(true),
      createSocket: url => new WebSocket(url),
      files: this.wrapService(device.files, FILE_METHODS),
      getDeviceTime: () => Date.now() + device.clockSkewMs,
      httpAdapter: config =>
        this.runEffect(() => device.network.sendRequest(buildRequest(config))),
      keychain: this.wrapService(device.keychain, Object.keys(device.keychain)),
      locale: {findLanguage: () => 'en'},
      network: device.networkSignal,
      push: new FakePushService(),
      share: {async deleteSharedFiles() {}},
      storage: this.wrapService(device.storage, STORAGE_METHODS),
    });
  }

  /** From now on no call takes effect or returns, so `stop` can only release timers and the socket. */
  crash() {
    if (!this.isCrashed) {
      this.isCrashed = true;
      this.root.stop();
      this.crashListeners.forEach(listener => listener());
    }
  }

  /** Settles as `promise` does, or resolves at the crash that keeps it from settling. */
  waitUnlessCrashed(promise) {
    return new Promise((resolve, reject) => {
      this.crashListeners.add(resolve);
      promise
        .then(resolve, reject)
        .finally(() => this.crashListeners.delete(resolve));
      if (this.isCrashed) {
        resolve();
      }
    });
  }

  /** Counts one step and returns whether the process survives it. */
  advanceStep() {
    if (--this.stepsUntilCrash === 0) {
      this.crash();
    }
    return !this.isCrashed;
  }

  async runEffect(applyEffect) {
    if (!this.advanceStep()) {
      return waitForever();
    }
    const result = applyEffect();
    await Promise.allSettled([result]);
    return this.advanceStep() ? result : waitForever();
  }

  wrapService(service, methodNames) {
    const {device} = this;
    const wrapMethod =
      name =>
      async (...args) => {
        const random = device.storageRandom;
        await sleep(random.drawInteger(0, MAX_STORAGE_LATENCY_MS));
        return this.runEffect(async () => {
          if (
            STORAGE_WRITE_METHODS.includes(name) &&
            random.drawBoolean(device.writeFailureProbability)
          ) {
            device.journal.incrementCount('storage.failedWrite');
            throw new Error('database or disk is full');
          }
          return service[name](...args);
        });
      };
    return Object.fromEntries(
      methodNames.map(name => [name, wrapMethod(name)]),
    );
  }
}
