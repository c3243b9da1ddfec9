import {getStockHoldingItems, getStockVariationId} from './orders';

function listItemChanges(order, sign) {
  return getStockHoldingItems(order)
    .filter(getStockVariationId)
    .map(item => ({
      productId: item.productId,
      variationId: getStockVariationId(item),
      quantity: sign * item.qty,
    }));
}

/**
 * Returns the `{productId, variationId, quantity}` changes to stock that turning `previousOrder`
 * into `order` causes. `previousOrder` is undefined for a new order.
 */
export function listStockChanges(previousOrder, order) {
  return [...listItemChanges(previousOrder, 1), ...listItemChanges(order, -1)];
}

export function sumByVariationId(changes) {
  const quantities = new Map();
  for (const {variationId, quantity} of changes) {
    quantities.set(variationId, (quantities.get(variationId) ?? 0) + quantity);
  }
  return quantities;
}
