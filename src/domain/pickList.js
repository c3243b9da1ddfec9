import {getItemName, getStockVariationId} from './orders';
import {VOID_STATUSES} from './orderStatus';
import {foldText} from './search';

/**
 * Returns the `orders` that are not returned or cancelled, and their `lines`: `{name, qty}` for each
 * variation, sorted by name. Items without a product are summed by name.
 */
export function buildPickList(selectedOrders) {
  const orders = selectedOrders.filter(
    ({status}) => !VOID_STATUSES.includes(status),
  );
  const linesByKey = new Map();
  for (const item of orders.flatMap(order => order.items)) {
    const name = getItemName(item);
    const key = getStockVariationId(item) ?? foldText(name);
    const line = linesByKey.get(key) ?? {name, qty: 0};
    linesByKey.set(key, {...line, qty: line.qty + item.qty});
  }
  const lines = [...linesByKey.values()].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  return {orders, lines};
}
