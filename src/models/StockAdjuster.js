import {v4 as generateId} from 'uuid';
import {listStockMovements} from '../services/api/productReports';

/** Makes one stock adjustment, however often it is retried or corrected after a lost response. */
export class StockAdjuster {
  attempts = [];

  constructor(businessStore, productId, variationId) {
    this.client = businessStore.client;
    this.products = businessStore.products;
    this.productId = productId;
    this.variationId = variationId;
  }

  /** `kind` is 'add', 'count' or 'untrack'. A negative `quantity` of 'add' removes stock. */
  async submit(kind, quantity) {
    const lastAttempt = this.attempts.at(-1);
    if (lastAttempt?.kind !== kind || lastAttempt.quantity !== quantity) {
      this.attempts.push({id: generateId(), kind, quantity});
    }
    const addedQuantity = kind === 'add' ? await this.fetchAddedQuantity() : 0;
    await this.products.adjustStock(this.productId, {
      id: this.attempts.at(-1).id,
      variationId: this.variationId,
      kind,
      quantity: quantity - addedQuantity,
    });
  }

  /** Resolves with the quantity that the superseded attempts have already added. */
  async fetchAddedQuantity() {
    const supersededIds = this.attempts.slice(0, -1).map(({id}) => id);
    if (supersededIds.length === 0) {
      return 0;
    }
    const {items} = await listStockMovements(
      this.client,
      this.productId,
      this.variationId,
    );
    return items
      .filter(
        ({id, reason}) => reason === 'adjustment' && supersededIds.includes(id),
      )
      .reduce((sum, {quantity}) => sum + quantity, 0);
  }
}
