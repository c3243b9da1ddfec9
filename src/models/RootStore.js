import {makeObservable, observableRef, runInAction, when} from 'mobx';
import {JsonStorage} from '../services/storage/JsonStorage';
import {Clock} from '../services/sync/Clock';
import {ConnectivityStore} from './ConnectivityStore';
import {PreferenceStore} from './PreferenceStore';
import {SessionStore} from './SessionStore';

export class RootStore {
  /** 'loading', 'ready', or 'failed' if the phone's storage could not be read. */
  status = 'loading';

  constructor(services) {
    this.services = services;
    this.storage = new JsonStorage(services.storage, 'app/');
    this.clock = new Clock(this.storage, services.getDeviceTime);
    this.connectivity = new ConnectivityStore(services);
    this.preferences = new PreferenceStore(this.storage, services.locale);
    this.session = new SessionStore(this);
    makeObservable(this, {status: observableRef});
  }

  /** Restores the previous state from the phone. It makes no request that it waits for. */
  async start() {
    let status = 'ready';
    try {
      this.connectivity.start();
      await Promise.all([
        this.clock.load(),
        this.preferences.load(),
        when(() => this.connectivity.hasNetwork !== null),
      ]);
      await this.session.restore();
    } catch {
      status = 'failed';
    }
    runInAction(() => {
      this.status = status;
    });
  }

  async stop() {
    this.connectivity.stop();
    await this.session.stop();
  }
}
