import {action, computed, makeObservable, observableRef} from 'mobx';
import {buildCountSnapshot, listUncachedGroups} from '../domain/orderCounts';
import {searchOrders} from '../domain/search';
import {countOrders} from '../services/api/orders';

const SNAPSHOT_KEY = 'orderCounts';

/** Counts the orders that match `query` and are not cached. The one without a query is persisted. */
export class OrderCountSnapshot {
  snapshot = null;

  constructor({client, sync, cacheStorage}, query = '') {
    this.client = client;
    this.sync = sync;
    this.storage = cacheStorage;
    this.query = query;
    makeObservable(this, {
      snapshot: observableRef,
      uncachedGroups: computed,
      setSnapshot: action,
    });
  }

  get isExact() {
    return this.snapshot !== null && !this.snapshot.isCapped;
  }

  get uncachedGroups() {
    return this.snapshot
      ? listUncachedGroups(this.snapshot, this.listCachedMatches())
      : [];
  }

  listCachedMatches() {
    return searchOrders(this.sync.orderCache.listRows(), this.query);
  }

  setSnapshot(snapshot) {
    this.snapshot = snapshot;
  }

  async restore() {
    const snapshot = await this.storage.read(SNAPSHOT_KEY);
    this.setSnapshot(this.snapshot ?? snapshot ?? null);
  }

  async refresh() {
    const {breakdown, isCapped} = await countOrders(this.client, {
      q: this.query || undefined,
      withBreakdown: true,
    });
    const cachedOrders = this.listCachedMatches();
    // If the cache is at another revision, the feed's next page causes another refresh.
    const isAtSameRevision =
      this.sync.revision === breakdown.revision &&
      cachedOrders.every(order => order.revision <= breakdown.revision);
    if (!isAtSameRevision || this.sync.orderCache.isClosed) {
      return;
    }
    this.setSnapshot({
      ...buildCountSnapshot(breakdown, cachedOrders),
      isCapped,
    });
    if (!this.query) {
      await this.storage.write(SNAPSHOT_KEY, this.snapshot);
    }
  }
}
