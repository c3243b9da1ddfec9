import {
  action,
  compareShallow,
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
  isRefreshing = false;

  constructor({orders: orderStore, sync}, isVisible) {
    this.orderStore = orderStore;
    this.sync = sync;
    this.isVisible = isVisible;
    this.list = this.createComputed(() => orderStore.list, compareShallow);
    this.cacheBoundary = this.createComputed(() => this.findCacheBoundary());
    makeObservable(this, {
      isVisible: observableRef,
      isRefreshing: observableRef,
      setVisible: action,
      setRefreshing: action,
    });
  }

  /** Returns a MobX computed value that is paused along with the orders. */
  createComputed(derive, equals) {
    const isPaused = () => !this.isVisible && !this.isRefreshing;
    return createPausableComputed(isPaused, derive, {equals});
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
      () => [this.sync.revision, this.sync.outbox.entries],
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
    if (!this.isVisible) {
      // Two actions: observers recompute their values when the first one ends.
      this.setRefreshing(true);
      this.setRefreshing(false);
    }
  }

  setVisible(isVisible) {
    this.isVisible = isVisible;
  }

  setRefreshing(isRefreshing) {
    this.isRefreshing = isRefreshing;
  }
}
