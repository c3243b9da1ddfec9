import {VOID_STATUSES} from './orderStatus';
import {memoizeByRow} from './rows';

export const CONTACT_FIELDS = [
  'customerName',
  'customerPhone',
  'address',
  'notes',
];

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

export const getCreationTime = memoizeByRow(order =>
  Date.parse(order.createdAt),
);

/** Compares as `GET /orders` sorts. */
export function compareNewestFirst(a, b) {
  return getCreationTime(b) - getCreationTime(a) || b.number - a.number;
}

export function sortNewestFirst(orders) {
  return [...orders].sort(compareNewestFirst);
}
