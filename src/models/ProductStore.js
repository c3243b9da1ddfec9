import {compareShallow, computed, makeObservable} from 'mobx';
import {getStockHoldingItems, getStockVariationId} from '../domain/orders';
import {getStockLevel} from '../domain/products';
import {createIncrementalSorter} from '../domain/rows';
import {compareProductNames} from '../domain/search';
import * as productsApi from '../services/api/products';

const LOW_STOCK_LEVELS = ['low', 'soldOut', 'negative'];

/** The cached catalogue. Reading works offline; writing needs the server. */
export class ProductStore {
  sortByName = createIncrementalSorter(compareProductNames);

  constructor(businessStore) {
    this.client = businessStore.client;
    this.orders = businessStore.orders;
    this.cache = businessStore.sync.productCache;
    makeObservable(this, {
      list: computed,
      sellable: computed,
      lowStock: computed({equals: compareShallow}),
      pendingStockChanges: computed,
    });
  }

  /** Every product that is not deleted, by name. */
  get list() {
    return this.sortByName(
      this.cache.listRows().filter(product => !product.isDeleted),
    );
  }

  get sellable() {
    return this.list.filter(product => product.active);
  }

  /** The products with a variation at or below the threshold, sold-out ones included. */
  get lowStock() {
    return this.list.filter(product =>
      product.variations.some(variation =>
        LOW_STOCK_LEVELS.includes(
          getStockLevel(this.getStock(variation), product.lowStockThreshold),
        ),
      ),
    );
  }

  /** How far the outbox will move each variation's stock. */
  get pendingStockChanges() {
    const changes = new Map();
    const addItems = (order, sign) => {
      for (const item of getStockHoldingItems(order)) {
        const variationId = getStockVariationId(item);
        changes.set(
          variationId,
          (changes.get(variationId) ?? 0) + sign * item.qty,
        );
      }
    };
    for (const order of this.orders.pendingOrdersById.values()) {
      addItems(this.orders.cache.get(order.id), 1);
      addItems(order, -1);
    }
    return changes;
  }

  /** Returns the product, which may be a deleted one's tombstone, or undefined. */
  get(productId) {
    return this.cache.get(productId);
  }

  /** Returns the stock after this phone's pending changes, or null if it is not tracked. */
  getStock(variation) {
    return variation.stock === null
      ? null
      : variation.stock + (this.pendingStockChanges.get(variation.id) ?? 0);
  }

  /** Returns the sum over the tracked variations, or null if none is tracked. */
  getTotalStock(product) {
    const stocks = product.variations.map(variation =>
      this.getStock(variation),
    );
    const trackedStocks = stocks.filter(stock => stock !== null);
    return trackedStocks.length > 0
      ? trackedStocks.reduce((sum, stock) => sum + stock)
      : null;
  }

  createProduct(request) {
    return this.cacheResult(productsApi.createProduct(this.client, request));
  }

  updateProduct(productId, request) {
    return this.cacheResult(
      productsApi.updateProduct(this.client, productId, request),
    );
  }

  deleteProduct(productId) {
    return this.cacheResult(productsApi.deleteProduct(this.client, productId));
  }

  adjustStock(productId, request) {
    return this.cacheResult(
      productsApi.adjustStock(this.client, productId, request),
    );
  }

  /** Replaces the picture with `file`, or removes it if `file` is null. */
  replaceImage(productId, file) {
    return this.cacheResult(
      file
        ? productsApi.uploadProductImage(this.client, productId, file)
        : productsApi.deleteProductImage(this.client, productId),
    );
  }

  async cacheResult(request) {
    const product = await request;
    this.cache.merge([product]);
    // The write has succeeded. If this save fails, the change feed saves the row again.
    await Promise.allSettled([this.cache.save()]);
    return product;
  }
}
