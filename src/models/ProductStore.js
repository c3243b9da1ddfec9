import {compareShallow, computed, makeObservable} from 'mobx';
import {hasSoldOutVariation, SHORTAGE_LEVELS} from '../domain/productList';
import {getStockLevel} from '../domain/products';
import {createIncrementalSorter} from '../domain/rows';
import {compareProductNames} from '../domain/search';
import {listStockChanges, sumByVariationId} from '../domain/stockChanges';
import * as productsApi from '../services/api/products';

function addStockChange({id, stock}, stockChanges) {
  return stock === null ? null : stock + (stockChanges.get(id) ?? 0);
}

/** The cached catalogue. Reading works offline; writing needs the server. */
export class ProductStore {
  sortByName = createIncrementalSorter(compareProductNames);

  constructor(businessStore) {
    this.client = businessStore.client;
    this.orders = businessStore.orders;
    this.confirmedStockChanges = businessStore.sync.stockChanges;
    this.cache = businessStore.sync.productCache;
    makeObservable(this, {
      list: computed,
      sellable: computed,
      lowStock: computed({equals: compareShallow}),
      soldOut: computed({equals: compareShallow}),
      stockChanges: computed({equals: compareShallow}),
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
    const {stockChanges} = this;
    return this.list.filter(product =>
      product.variations.some(variation =>
        SHORTAGE_LEVELS.includes(
          getStockLevel(
            addStockChange(variation, stockChanges),
            product.lowStockThreshold,
          ),
        ),
      ),
    );
  }

  get soldOut() {
    return this.lowStock.filter(product =>
      hasSoldOutVariation(product, variation => this.getStock(variation)),
    );
  }

  /**
   * By variation id, how far this phone's changes move the stock that the cache holds. Sending an
   * entry turns its changes from pending into confirmed, which leaves this value equal.
   */
  get stockChanges() {
    const {cache, pendingOrdersById} = this.orders;
    const pendingChanges = [...pendingOrdersById.values()].flatMap(order =>
      listStockChanges(cache.get(order.id), order),
    );
    return sumByVariationId([
      ...this.confirmedStockChanges.listUnapplied(),
      ...pendingChanges,
    ]);
  }

  /** Returns the product, which may be a deleted one's tombstone, or undefined. */
  get(productId) {
    return this.cache.get(productId);
  }

  /** Returns the stock after this phone's changes, or null if it is not tracked. */
  getStock(variation) {
    return addStockChange(variation, this.stockChanges);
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
