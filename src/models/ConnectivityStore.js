import {action, makeObservable, observable} from 'mobx';

export class ConnectivityStore {
  /** Null until the phone has reported it. */
  hasNetwork = null;
  isAppActive = true;
  unsubscribers = [];

  constructor({network, appState}) {
    this.network = network;
    this.appState = appState;
    makeObservable(this, {hasNetwork: observable, isAppActive: observable});
  }

  start() {
    this.stop();
    this.unsubscribers = [
      this.network.subscribe(
        action(hasNetwork => {
          this.hasNetwork = hasNetwork;
        }),
      ),
      this.appState.subscribe(
        action(isAppActive => {
          this.isAppActive = isAppActive;
        }),
      ),
    ];
  }

  stop() {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
  }
}
