import {action, makeObservable, observableRef} from 'mobx';
import {CLOSED_STATUSES, OPEN_STATUSES} from '../../domain/orderStatus';
import {listOrders} from '../api/orders';
import {listProducts} from '../api/products';
import {getChanges} from '../api/sync';
import {RetryingTask} from './RetryingTask';

export const CACHED_CLOSED_ORDER_COUNT = 2000;
const ORDER_PAGE_SIZE = 500;
const POSITION_KEY = 'position';

/** Keeps the product and order caches equal to the server's rows. */
export class ChangeFeed {
  /** `{cursor, revision, syncedAt}`, or null until a first load has finished. */
  position = null;
  /** Why the last pull failed, or null. */
  error = null;

  constructor({
    client,
    clock,
    storage,
    productCache,
    orderCache,
    onReload,
    onPage,
  }) {
    this.client = client;
    this.clock = clock;
    this.storage = storage;
    this.productCache = productCache;
    this.orderCache = orderCache;
    this.onReload = onReload;
    this.onPage = onPage;
    this.task = new RetryingTask(() => this.pull());
    makeObservable(this, {
      position: observableRef,
      error: observableRef,
      setPosition: action,
      setError: action,
      mergePage: action,
    });
  }

  async load() {
    const [position, hasProducts, hasOrders] = await Promise.all([
      this.storage.read(POSITION_KEY),
      this.productCache.load(),
      this.orderCache.load(),
    ]);
    // A cursor is valid only together with all of its rows.
    this.setPosition(position && hasProducts && hasOrders ? position : null);
  }

  setPosition(position) {
    this.position = position;
  }

  setError(error) {
    this.error = error;
  }

  async pull() {
    try {
      if (!this.position) {
        await this.loadLists();
      }
      await this.followCursor();
      this.setError(null);
    } catch (error) {
      if (error.code === 'cursor_expired') {
        this.setPosition(null);
        await this.pull();
        return;
      }
      this.setError(error);
      throw error;
    }
  }

  fetchChanges(cursor) {
    return this.clock.measureOffset(() => getChanges(this.client, cursor));
  }

  /** Takes the cursor before the lists, so that a change during the load is not missed. */
  async loadLists() {
    const page = await this.fetchChanges();
    await this.storage.removeMany([POSITION_KEY]);
    this.onReload(page.business);
    this.productCache.markRowsStale();
    this.orderCache.markRowsStale();
    await Promise.all([
      listProducts(this.client).then(({items}) =>
        this.productCache.merge(items),
      ),
      this.loadOrders(OPEN_STATUSES, Infinity),
      this.loadOrders(CLOSED_STATUSES, CACHED_CLOSED_ORDER_COUNT),
    ]);
    this.productCache.removeStaleRows();
    this.orderCache.removeStaleRows();
    // Saving takes several writes, and a load that looks finished should survive a restart.
    // `advancePosition` repeats a save that fails here.
    await Promise.allSettled([
      this.productCache.save(),
      this.orderCache.save(),
    ]);
    await this.advancePosition(page);
  }

  async loadOrders(status, maxOrderCount) {
    let cursor;
    let orderCount = 0;
    do {
      const page = await listOrders(this.client, {
        status,
        cursor,
        limit: ORDER_PAGE_SIZE,
      });
      this.orderCache.merge(page.items);
      orderCount += page.items.length;
      cursor = page.nextCursor;
    } while (cursor && orderCount < maxOrderCount && !this.task.isStopped);
  }

  async followCursor() {
    let page;
    do {
      page = await this.fetchChanges(this.position.cursor);
      this.mergePage(page);
      await this.advancePosition(page);
    } while (page.hasMore && !this.task.isStopped);
  }

  mergePage(page) {
    this.productCache.merge(page.products);
    this.orderCache.merge(page.orders);
    this.onPage(page);
  }

  /** Saves the cursor after its rows. */
  async advancePosition({nextCursor, business, serverTime}) {
    this.setPosition({
      cursor: nextCursor,
      revision: business.revision,
      syncedAt: serverTime,
    });
    await Promise.all([this.productCache.save(), this.orderCache.save()]);
    if (!this.task.isStopped) {
      await this.storage.write(POSITION_KEY, this.position);
    }
  }
}
