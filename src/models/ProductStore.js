import {compareShallow, computed, makeObservable} from 'mobx';
import {hasShortage, hasSoldOutVariation} from '../domain/productList';
import {createIncrementalSorter, memoizeByRow} from '../domain/rows';
import {compareProductNames} from '../domain/search';
import {listStockChanges, sumByVariationId} from '../domain/stockChanges';
import * as productsApi from '../services/api/products';

const hasCachedShortage = memoizeByRow(product =>
  hasShortage(product, ({stock}) => stock),
);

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
      hasProducts: computed,
      sellable: computed,
      cachedLowStock: computed,
      lowStock: computed({equals: compareShallow}),
      soldOut: computed({equals: compareShallow}),
      unappliedChanges: computed,
      changedProductIds: computed({equals: compareShallow}),
      stockChanges: computed({equals: compareShallow}),
    });
  }

  /** Every product that is not deleted, by name. */
  get list() {
    return this.sortByName(
      this.cache.listRows().filter(product => !product.isDeleted),
    );
  }

  get hasProducts() {
    return this.list.length > 0;
  }

  get sellable() {
    return this.list.filter(product => product.active);
  }

  get cachedLowStock() {
    return this.list.filter(hasCachedShortage);
  }

  /**
   * The products with a variation at or below the threshold, sold-out ones included. A sale checks
   * only the products that were low and those that this phone has changed.
   */
  get lowStock() {
    const changedProducts = [...this.changedProductIds]
      .map(productId => this.get(productId))
      .filter(product => product && !product.isDeleted);
    return [...new Set([...this.cachedLowStock, ...changedProducts])]
      .filter(product =>
        hasShortage(product, variation => this.getStock(variation)),
      )
      .sort(compareProductNames);
  }

  get soldOut() {
    return this.lowStock.filter(product =>
      hasSoldOutVariation(product, variation => this.getStock(variation)),
    );
  }

  /** This phone's stock changes, pending or confirmed, that the cached products do not include. */
  get unappliedChanges() {
    const {cache, pendingOrdersById} = this.orders;
    const pendingChanges = [...pendingOrdersById.values()].flatMap(order =>
      listStockChanges(cache.get(order.id), order),
    );
    return [...this.confirmedStockChanges.listUnapplied(), ...pendingChanges];
  }

  get changedProductIds() {
    return new Set(this.unappliedChanges.map(({productId}) => productId));
  }

  /** The sum of `unappliedChanges` by variation id. Sending an entry leaves it equal. */
  get stockChanges() {
    return sumByVariationId(this.unappliedChanges);
  }

  /** Returns the product, which may be a deleted one's tombstone, or undefined. */
  get(productId) {
    return this.cache.get(productId);
  }

  /** Returns the stock after this phone's changes, or null if it is not tracked. */
  getStock({id, stock}) {
    return stock === null ? null : stock + (this.stockChanges.get(id) ?? 0);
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
