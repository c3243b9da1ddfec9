import {formatNumber} from './money';
import {VOID_STATUSES} from './orderStatus';

const FIRST_TRADING_HOUR = 8;
const LAST_TRADING_HOUR = 20;
const AXIS_UNITS = [
  {size: 100_000_000, suffix: 'M'},
  {size: 100_000, suffix: 'k'},
  {size: 100, suffix: ''},
];

/** Returns `(current - previous) / previous`, or null if `previous` is 0. */
export function calculateChangeRatio(current, previous) {
  return previous === 0 ? null : (current - previous) / previous;
}

/** Formats the magnitude of `ratio`: `12.4%`, or `1,250%` from 1,000% up. */
export function formatPercent(ratio) {
  const percent = Math.abs(ratio) * 100;
  return `${percent < 1000 ? percent.toFixed(1) : formatNumber(Math.round(percent))}%`;
}

/** Formats minor units as compact major units: `300`, `1.5k`, `2M`. */
export function formatAxisAmount(amount) {
  const {size, suffix} =
    AXIS_UNITS.find(unit => amount >= unit.size) ?? AXIS_UNITS.at(-1);
  return `${Number((amount / size).toFixed(1))}${suffix}`;
}

/** Returns the buckets to chart. A day is cut to trading hours, extended to cover every order. */
export function selectChartBuckets(period, buckets) {
  if (period !== 'day') {
    return buckets;
  }
  const hoursWithOrders = buckets.flatMap((bucket, hour) =>
    bucket.orderCount > 0 ? [hour] : [],
  );
  return buckets.slice(
    Math.min(FIRST_TRADING_HOUR, ...hoursWithOrders),
    Math.max(LAST_TRADING_HOUR, ...hoursWithOrders) + 1,
  );
}

function countOrders(entries) {
  return new Set(entries.map(entry => entry.orderId)).size;
}

/** Counts the orders that outbox `entries` create. */
export function countUnsyncedSales(entries) {
  return countOrders(entries.filter(({type}) => type === 'createOrder'));
}

/** Counts the orders whose outbox `entries` may take or refund money. */
export function countUnsyncedTakings(entries) {
  return countOrders(
    entries.filter(({type, payload}) =>
      type === 'changeStatus'
        ? VOID_STATUSES.includes(payload.to)
        : type === 'createOrder' || type === 'markPaid',
    ),
  );
}
