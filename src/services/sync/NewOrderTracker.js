import {OPEN_STATUSES} from '../../domain/orderStatus';

const ORDER_IDS_KEY = 'seenOpenOrderIds';

const isOpen = order => OPEN_STATUSES.includes(order.status);

/**
 * Tells new orders from updates in the change feed. The order cache cannot, because a search also
 * fills it. A closed order never reopens, so only the ids of open orders are stored.
 */
export class NewOrderTracker {
  orderIds = new Set();

  constructor(storage, orderCache) {
    this.storage = storage;
    this.orderCache = orderCache;
  }

  /** Call after `orderCache` has loaded. */
  async load() {
    this.orderIds = new Set(
      (await this.storage.read(ORDER_IDS_KEY)) ?? this.listCachedIds(),
    );
  }

  /** Marks every cached order as seen, for a first load. */
  reset() {
    this.orderIds = new Set(this.listCachedIds());
    this.save();
  }

  /** Marks `orders` as seen, and returns the open ones that were not. */
  recordOrders(orders) {
    const newOrders = orders.filter(
      order => isOpen(order) && !this.orderIds.has(order.id),
    );
    const closedOrders = orders.filter(
      order => !isOpen(order) && this.orderIds.has(order.id),
    );
    newOrders.forEach(({id}) => this.orderIds.add(id));
    closedOrders.forEach(({id}) => this.orderIds.delete(id));
    if (newOrders.length + closedOrders.length > 0) {
      this.save();
    }
    return newOrders;
  }

  listCachedIds() {
    return this.orderCache
      .listRows()
      .filter(isOpen)
      .map(({id}) => id);
  }

  save() {
    // `storage` writes in order, so the ids precede the feed's cursor. The next save repairs a failure.
    Promise.allSettled([this.storage.write(ORDER_IDS_KEY, [...this.orderIds])]);
  }
}
