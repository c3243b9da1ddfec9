import {VOID_STATUSES} from './orderStatus';

const SHORT_REFERENCE_LENGTH = 8;

export function getShortReference(orderId) {
  return orderId.slice(0, SHORT_REFERENCE_LENGTH).toUpperCase();
}

/** Returns `#1042`, or the short reference until the server has assigned a number. */
export function getOrderLabel(order) {
  return order.number ? `#${order.number}` : order.shortReference;
}

export function getItemName(item) {
  return [item.nameSnapshot, item.variationLabel].filter(Boolean).join(', ');
}

/** Returns the variation that a line sells. A default variation has its product's id. */
export function getStockVariationId(item) {
  return item.variationId ?? item.productId;
}

export function isUnpaid(order) {
  return !order.paidAt && !VOID_STATUSES.includes(order.status);
}

export function canEditLines(order) {
  return !order.externalRef && ['new', 'pending'].includes(order.status);
}

/** Returns the lines for which the order currently holds stock. */
export function getStockHoldingItems(order) {
  const isHoldingStock =
    order && !order.isHistoryImport && !VOID_STATUSES.includes(order.status);
  return isHoldingStock ? order.items : [];
}

/** Sorts as `GET /orders` does. */
export function sortNewestFirst(orders) {
  return orders
    .map(order => ({order, time: Date.parse(order.createdAt)}))
    .sort((a, b) => b.time - a.time || b.order.number - a.order.number)
    .map(({order}) => order);
}
