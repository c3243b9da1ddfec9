import {compareShallow, computed, computedStruct, makeObservable} from 'mobx';
import {v4 as generateId} from 'uuid';
import {CodedError} from '../domain/errors';
import {
  compareNewestFirst,
  getStockVariationId,
  sortNewestFirst,
} from '../domain/orders';
import {
  CLOSED_STATUSES,
  isMoveAllowed,
  OPEN_STATUSES,
} from '../domain/orderStatus';
import {applyPendingChanges} from '../domain/pendingChanges';
import {createIncrementalSorter} from '../domain/rows';
import {findPricingError} from '../domain/totals';
import * as ordersApi from '../services/api/orders';
import {CACHED_CLOSED_ORDER_COUNT} from '../services/sync/ChangeFeed';

function validatePricing(pricing) {
  const errorCode = findPricingError(pricing);
  if (errorCode) {
    throw new CodedError(
      errorCode,
      `The order's lines are invalid: ${errorCode}.`,
    );
  }
}

/**
 * Orders as the user sees them: cached rows with pending changes on top.
 * Every write resolves once it is in the outbox; none waits for the network.
 */
export class OrderStore {
  sortOrders = createIncrementalSorter(compareNewestFirst);
  /** `{inputs, order}` by the order's first outbox entry. */
  predictions = new WeakMap();

  constructor(businessStore) {
    this.businessStore = businessStore;
    this.client = businessStore.client;
    this.sync = businessStore.sync;
    this.cache = businessStore.sync.orderCache;
    this.clock = businessStore.root.clock;
    this.files = businessStore.root.services.files;
    makeObservable(this, {
      pendingOrdersById: computed,
      list: computed,
      cachedOpenOrders: computed,
      openCounts: computedStruct,
    });
  }

  /** The orders that have outbox entries, with those entries applied. */
  get pendingOrdersById() {
    const ordersById = new Map();
    for (const [orderId, entries] of this.sync.outbox.entriesByOrderId) {
      const order = this.predictOrder(this.cache.get(orderId), entries);
      if (order) {
        ordersById.set(orderId, order);
      }
    }
    return ordersById;
  }

  /** Returns the same object while the inputs are the same, so one sent entry rebuilds one order. */
  predictOrder(serverOrder, entries) {
    const {user} = this.businessStore;
    const inputs = [serverOrder, user, ...entries];
    if (!compareShallow(this.predictions.get(entries[0])?.inputs, inputs)) {
      const order = applyPendingChanges(serverOrder, entries, user);
      this.predictions.set(entries[0], {inputs, order});
    }
    return this.predictions.get(entries[0]).order;
  }

  /** Every order on the phone, newest first. */
  get list() {
    const pendingOrders = this.pendingOrdersById;
    const syncedOrders = this.cache
      .listRows()
      .filter(({id}) => !pendingOrders.has(id));
    return this.sortOrders([...pendingOrders.values(), ...syncedOrders]);
  }

  get cachedOpenOrders() {
    return this.cache
      .listRows()
      .filter(({status}) => OPEN_STATUSES.includes(status));
  }

  /** These are exact, because every open order is cached. Unlike `list`, they need no sorting. */
  get openCounts() {
    const pendingOrders = this.pendingOrdersById;
    const syncedOrders = this.cachedOpenOrders.filter(
      ({id}) => !pendingOrders.has(id),
    );
    const counts = {new: 0, pending: 0, in_transit: 0};
    for (const {status} of [...pendingOrders.values(), ...syncedOrders]) {
      if (status in counts) {
        counts[status] += 1;
      }
    }
    return counts;
  }

  /** Returns the order, which has a `syncState` only while it has outbox entries. */
  get(orderId) {
    return this.pendingOrdersById.get(orderId) ?? this.cache.get(orderId);
  }

  /** Returns the unit price at which a variation was last ordered in `currency`, or null. */
  findLastUnitPrice(variationId, currency) {
    const items = this.list
      .filter(order => order.currency === currency)
      .flatMap(order => order.items);
    return (
      items.find(item => getStockVariationId(item) === variationId)
        ?.unitPrice ?? null
    );
  }

  evictOldOrders() {
    const closedOrders = this.cache
      .listRows()
      .filter(({status}) => CLOSED_STATUSES.includes(status));
    const {entriesByOrderId} = this.sync.outbox;
    this.cache.remove(
      sortNewestFirst(closedOrders)
        .slice(CACHED_CLOSED_ORDER_COUNT)
        .map(({id}) => id)
        .filter(id => !entriesByOrderId.has(id)),
    );
  }

  async fetchOrder(orderId) {
    this.cache.merge([await ordersApi.getOrder(this.client, orderId)]);
  }

  /** Fetches a page of `GET /orders` into the cache and resolves with it. */
  async fetchPage(query) {
    const page = await ordersApi.listOrders(this.client, query);
    this.cache.merge(page.items);
    return page;
  }

  /**
   * Queues an `OrderCreate`. A repeat of `request.id` makes one order.
   * `localValuesByKey` are stored atomically with it, which is how a sale empties its cart.
   */
  async createOrder(request, localValuesByKey) {
    validatePricing(request);
    const createdAt = this.clock.getCurrentTime();
    const payload = {...request, createdAt};
    const change = {
      id: request.id,
      type: 'createOrder',
      orderId: request.id,
      payload,
      createdAt,
    };
    await this.sync.enqueue([change], localValuesByKey);
  }

  /** Queues `moves`, each `{orderId, to, shipment?}`, and resolves with their undo function. */
  async changeStatuses(moves) {
    const changes = moves.map(({orderId, to, shipment}) => {
      const order = this.get(orderId);
      if (!isMoveAllowed(order.status, to)) {
        const message = `Order ${orderId} cannot move from ${order.status} to ${to}.`;
        throw new CodedError('status_move_not_allowed', message);
      }
      if (to === 'in_transit' && !shipment && !order.shipment) {
        throw new CodedError(
          'tracking_number_required',
          `Order ${orderId} has no shipment.`,
        );
      }
      const updatedAt = this.clock.getCurrentTime();
      return this.buildChange('changeStatus', orderId, {
        from: order.status,
        to,
        updatedAt,
        shipment,
      });
    });
    return this.sync.enqueueWithUndo(changes);
  }

  /** Queues an `OrderEdit`: `baseEditId` and the fields that changed. */
  async editOrder(orderId, edit) {
    if (edit.pricing) {
      validatePricing(edit.pricing);
    }
    await this.sync.enqueue([this.buildChange('editOrder', orderId, edit)]);
  }

  async markPaid(orderId, paymentMethod) {
    const paidAt = this.clock.getCurrentTime();
    await this.sync.enqueue([
      this.buildChange('markPaid', orderId, {paymentMethod, paidAt}),
    ]);
  }

  /** Copies the picked `file` out of the system's temporary directory and queues its upload. */
  async addProof(orderId, file) {
    const filePath = `proofs/${generateId()}.jpg`;
    await this.files.saveFile(filePath, file.uri);
    const takenAt = this.clock.getCurrentTime();
    await this.sync.enqueue([
      this.buildChange('addProof', orderId, {filePath, takenAt}),
    ]);
  }

  async deleteProof(orderId, proofId) {
    const upload = this.sync.failedEntries.find(entry => entry.id === proofId);
    if (upload) {
      await this.sync.discardEntry(upload);
    } else {
      // A pending upload may already have reached the server, so the deletion queues behind it.
      await this.sync.enqueue([
        this.buildChange('deleteProof', orderId, {proofId}),
      ]);
    }
  }

  buildChange(type, orderId, fields) {
    const id = generateId();
    return {
      id,
      type,
      orderId,
      payload: {id, ...fields},
      createdAt: this.clock.getCurrentTime(),
    };
  }
}
