import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {isAlertable} from '../domain/alerts';
import {OPEN_STATUSES} from '../domain/orderStatus';
import {
  describeBackgroundService,
  describeNewOrders,
  describeTestAlert,
  getChannelName,
} from '../i18n/alertTexts';
import {NewOrderTracker} from '../services/sync/NewOrderTracker';

/** A burst ends after this time without a new order, or after `MAX_BURST_MS` in total. */
export const BURST_GAP_MS = 1500;
export const MAX_BURST_MS = 5000;
const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

/** Announces new orders: with a banner and a sound in the foreground, or else with a notification. */
export class AlertStore {
  /** `{title, body, orderId?, isTest?}`, or null. A group of orders has no `orderId`. */
  banner = null;
  /** Null until the phone has reported it. */
  hasPermission = null;
  isPermissionRequested = false;
  queuedOrderIds = [];
  disposers = [];
  gapTimer = null;
  burstTimer = null;

  constructor(businessStore) {
    const {root, sync, cacheStorage} = businessStore;
    this.businessStore = businessStore;
    this.sync = sync;
    this.connectivity = root.connectivity;
    this.push = root.services.push;
    this.storage = root.storage;
    this.tracker = new NewOrderTracker(cacheStorage, sync.orderCache);
    makeObservable(this, {
      banner: observableRef,
      hasPermission: observableRef,
      isPermissionRequested: observableRef,
      isEnabled: computed,
      setState: action,
    });
  }

  get isEnabled() {
    return this.businessStore.member.notifyNewOrders;
  }

  get sound() {
    return this.businessStore.member.notificationSound;
  }

  /** The phone also reports no permission before the first request, which is not a denial. */
  get isPermissionDenied() {
    return this.isPermissionRequested && this.hasPermission === false;
  }

  setState(state) {
    Object.assign(this, state);
  }

  /** Call after `sync` has loaded. */
  async load() {
    const [isRequested] = await Promise.all([
      this.storage.read(PERMISSION_REQUESTED_KEY),
      this.tracker.load(),
    ]);
    this.setState({isPermissionRequested: Boolean(isRequested)});
  }

  start() {
    const {connectivity, sync} = this;
    const listener = page => this.handlePage(page);
    sync.pageListeners.add(listener);
    this.disposers = [
      () => sync.pageListeners.delete(listener),
      reaction(
        () => sync.isLoaded,
        isLoaded => isLoaded && this.tracker.reset(),
      ),
      reaction(
        () => connectivity.isAppActive,
        isAppActive => isAppActive && this.handleForeground(),
        {fireImmediately: true},
      ),
      reaction(
        () => ({
          isNeeded: this.isEnabled && this.hasPermission,
          isAppActive: connectivity.isAppActive,
        }),
        state => Promise.allSettled([this.updateBackgroundService(state)]),
      ),
      () => Promise.allSettled([this.push.stopBackgroundAlerts()]),
    ];
  }

  stop() {
    this.disposers.splice(0).forEach(dispose => dispose());
    this.clearTimers();
  }

  /** Shows the phone's permission dialog the first time that it is called with alerts on. */
  async requestInitialPermission() {
    if (this.isEnabled && !this.isPermissionRequested) {
      // After a failure, the next call asks again.
      await Promise.allSettled([this.requestPermission()]);
    }
  }

  async requestPermission() {
    const hasPermission = await this.push.requestPermission();
    this.setState({hasPermission, isPermissionRequested: true});
    await this.storage.write(PERMISSION_REQUESTED_KEY, true);
  }

  async checkPermission() {
    this.setState({hasPermission: await this.push.hasPermission()});
  }

  showTestAlert() {
    return this.showBanner({...describeTestAlert(), isTest: true});
  }

  dismissBanner() {
    this.setState({banner: null});
  }

  async updateBackgroundService({isNeeded, isAppActive}) {
    if (!isNeeded) {
      await this.push.stopBackgroundAlerts();
    } else if (isAppActive) {
      await this.push.startBackgroundAlerts(describeBackgroundService());
    }
  }

  handleForeground() {
    Promise.allSettled([this.checkPermission()]);
    this.scheduleAnnouncement();
  }

  handlePage(page) {
    const orders = this.tracker
      .recordOrders(page.orders)
      .filter(order => isAlertable(order, this.businessStore.user.id));
    if (this.isEnabled && orders.length > 0) {
      this.queuedOrderIds.push(...orders.map(({id}) => id));
      this.scheduleAnnouncement();
    }
  }

  scheduleAnnouncement() {
    if (this.queuedOrderIds.length === 0) {
      return;
    }
    // A sound or notification that fails is not repeated; the order is in the list regardless.
    const announce = () => Promise.allSettled([this.announceOrders()]);
    clearTimeout(this.gapTimer);
    this.gapTimer = setTimeout(announce, BURST_GAP_MS);
    this.burstTimer ??= setTimeout(announce, MAX_BURST_MS);
  }

  clearTimers() {
    clearTimeout(this.gapTimer);
    clearTimeout(this.burstTimer);
    this.burstTimer = null;
  }

  async announceOrders() {
    this.clearTimers();
    const {isAppActive} = this.connectivity;
    if (!isAppActive && !this.hasPermission) {
      // The orders stay queued until `handleForeground`.
      return;
    }
    const orders = this.queuedOrderIds
      .splice(0)
      .map(id => this.sync.orderCache.get(id))
      .filter(order => OPEN_STATUSES.includes(order?.status));
    if (!this.isEnabled || orders.length === 0) {
      return;
    }
    const alert = {
      ...describeNewOrders(orders),
      orderId: orders.length === 1 ? orders[0].id : undefined,
    };
    if (isAppActive) {
      await this.showBanner(alert);
    } else {
      const {sound} = this;
      await this.push.showNotification({
        ...alert,
        id: orders[0].id,
        sound,
        channelName: getChannelName(sound),
      });
    }
  }

  showBanner(banner) {
    this.setState({banner});
    return this.push.playSound(this.sound);
  }
}
