import {v4 as generateId} from 'uuid';
import {listOpeningStocks} from '../domain/productForm';

/** Saves one form's product. A retry after a lost response makes no duplicate and keeps corrections. */
export class ProductEditor {
  sentRequests = [];

  /** Without `productId`, the first save creates the product. */
  constructor(businessStore, productId) {
    this.products = businessStore.products;
    this.isNew = !productId;
    this.productId = productId ?? generateId();
  }

  async save(request) {
    const {products, productId} = this;
    const earlierRequests = [...this.sentRequests];
    this.sentRequests.push(request);
    if (this.isNew) {
      await products.createProduct({id: productId, ...request});
    }
    // A repeated creation returns the first one's product and ignores the new values.
    if (!this.isNew || earlierRequests.length > 0) {
      await products.updateProduct(productId, request);
    }
    await this.correctOpeningStocks(request, earlierRequests);
  }

  /** The server ignores the opening stock of a variation that an earlier request created. */
  async correctOpeningStocks(request, earlierRequests) {
    const {products, productId} = this;
    const earlierStocks = earlierRequests.flatMap(earlierRequest =>
      listOpeningStocks(productId, earlierRequest),
    );
    for (const {id, stock} of listOpeningStocks(productId, request)) {
      const isCorrected = earlierStocks.some(
        earlier => earlier.id === id && earlier.stock !== stock,
      );
      const isSaved = products
        .get(productId)
        .variations.some(saved => saved.id === id && saved.stock === stock);
      if (isCorrected && !isSaved) {
        await products.adjustStock(productId, {
          id: generateId(),
          variationId: id,
          kind: stock === null ? 'untrack' : 'count',
          quantity: stock ?? 0,
        });
      }
    }
  }
}
