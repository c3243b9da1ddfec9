import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import {CLOSED_STATUSES} from '../domain/orderStatus';
import {CACHED_CLOSED_ORDER_COUNT} from '../services/sync/ChangeFeed';
import {createPausableComputed} from './pausableComputed';

export const HIDDEN_REFRESH_DEBOUNCE_MS = 700;

/**
 * The phone's orders, for the Orders tab. While the tab is hidden, its values are recomputed only
 * once changes have stopped, so that it neither slows a sale nor has work left when it is opened.
 */
export class PausableOrders {
  constructor({orders: orderStore, sync}, isVisible) {
    this.orderStore = orderStore;
    this.sync = sync;
    this.isVisible = isVisible;
    this.refreshedInputs = this.getInputs();
    this.list = this.createComputed(() => orderStore.list, compareShallow);
    this.cacheBoundary = this.createComputed(() => this.findCacheBoundary());
    makeObservable(this, {
      isVisible: observableRef,
      refreshedInputs: observableRef,
      isPaused: computed,
      setVisible: action,
      refresh: action,
    });
  }

  /** Pausing drops MobX's cached values, so a hidden tab pauses only once its orders change. */
  get isPaused() {
    return (
      !this.isVisible && !compareShallow(this.getInputs(), this.refreshedInputs)
    );
  }

  getInputs() {
    return [this.sync.orderCache.getChangeCount(), this.sync.outbox.allEntries];
  }

  /** Returns a MobX computed value that is paused along with the orders. */
  createComputed(derive, equals) {
    return createPausableComputed(() => this.isPaused, derive, {equals});
  }

  findCacheBoundary() {
    const closedOrders = this.orderStore.list.filter(
      ({id, syncState, status}) =>
        CLOSED_STATUSES.includes(
          syncState ? this.sync.orderCache.get(id)?.status : status,
        ),
    );
    return closedOrders[CACHED_CLOSED_ORDER_COUNT - 1] ?? null;
  }

  /** Refreshes the paused values after changes, until the returned function is called. */
  startRefreshing() {
    let timer;
    const dispose = reaction(
      () => this.getInputs(),
      () => {
        clearTimeout(timer);
        timer = setTimeout(() => this.refresh(), HIDDEN_REFRESH_DEBOUNCE_MS);
      },
    );
    return () => {
      dispose();
      clearTimeout(timer);
    };
  }

  refresh() {
    this.refreshedInputs = this.getInputs();
  }

  setVisible(isVisible) {
    this.isVisible = isVisible;
    this.refresh();
  }
}
