import {isUnpaid} from './orders';
import {memoizeByRow} from './rows';
import {getLocalDate} from './time';

export const STATUS_TABS = [
  'all',
  'new',
  'pending',
  'in_transit',
  'completed',
  'returned',
];

/** Returns the fields by which orders are filtered and counted. */
export function getOrderGroup(order) {
  return {
    status: order.status,
    source: order.source,
    isUnpaid: isUnpaid(order),
  };
}

/** Whether an order group passes the chips. No `sources` means every source. */
export function matchesChips(group, filter) {
  return (
    (filter.sources.length === 0 || filter.sources.includes(group.source)) &&
    (!filter.isUnpaid || group.isUnpaid)
  );
}

export function filterByChips(orders, filter) {
  return filter.sources.length > 0 || filter.isUnpaid
    ? orders.filter(order => matchesChips(getOrderGroup(order), filter))
    : orders;
}

/** Returns a count for each tab. A group without `orderCount` counts as one order. */
export function countByTab(groups) {
  const counts = Object.fromEntries(STATUS_TABS.map(tab => [tab, 0]));
  for (const {status, orderCount = 1} of groups) {
    counts.all += orderCount;
    if (status in counts) {
      counts[status] += orderCount;
    }
  }
  return counts;
}

const getOrderDate = memoizeByRow(order => getLocalDate(order.createdAt));

/**
 * Returns the list's items: a heading for each local day, then its orders.
 * With `hasMore`, the last day may be incomplete, so its `orderCount` is null.
 */
export function buildDayItems(sortedOrders, hasMore) {
  const items = [];
  let heading = null;
  for (const order of sortedOrders) {
    const date = getOrderDate(order);
    const isFirst = date !== heading?.key;
    if (isFirst) {
      heading = {type: 'day', key: date, orderCount: 0};
      items.push(heading);
    } else {
      items.at(-1).isLast = false;
    }
    heading.orderCount += 1;
    items.push({type: 'order', key: order.id, isFirst, isLast: true});
  }
  if (heading && hasMore) {
    heading.orderCount = null;
  }
  return items;
}
