// A tab's count is the orders on the phone plus those that only the server holds. The second part
// comes from a snapshot and does not change when an outbox entry syncs, so counts never flicker.
import {getOrderGroup} from './orderList';

const getGroupKey = ({status, source, isUnpaid}) =>
  `${status}/${source}/${isUnpaid}`;

/**
 * Adds to each group of the server's `breakdown` the numbers of its cached orders.
 * `cachedOrders` must be as they were at `breakdown.revision`.
 */
export function buildCountSnapshot(breakdown, cachedOrders) {
  const groups = breakdown.groups.map(group => ({...group, cachedNumbers: []}));
  const groupsByKey = new Map(groups.map(group => [getGroupKey(group), group]));
  for (const order of cachedOrders) {
    groupsByKey
      .get(getGroupKey(getOrderGroup(order)))
      ?.cachedNumbers.push(order.number);
  }
  return {revision: breakdown.revision, groups};
}

/** Returns the snapshot's groups without the orders that are cached now. */
export function listUncachedGroups(snapshot, cachedOrders) {
  const groups = snapshot.groups.map(group => ({...group}));
  const groupsByKey = new Map(groups.map(group => [getGroupKey(group), group]));
  const groupsByNumber = new Map(
    groups.flatMap(group => group.cachedNumbers.map(number => [number, group])),
  );
  for (const order of cachedOrders) {
    // An order that the snapshot does not name was either fetched since, or created since.
    const group =
      groupsByNumber.get(order.number) ??
      (order.revision <= snapshot.revision &&
        groupsByKey.get(getGroupKey(getOrderGroup(order))));
    if (group) {
      group.orderCount -= 1;
    }
  }
  return groups.filter(group => group.orderCount > 0);
}
