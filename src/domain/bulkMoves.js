import {isMoveAllowed} from './orderStatus';

/**
 * Splits `orders` into the `moves` to `getTarget(order.status)` that are possible, and the
 * `problems`, each `{order, reason}`, that are not.
 */
export function planMoves(orders, getTarget) {
  const moves = [];
  const problems = [];
  for (const order of orders) {
    const to = getTarget(order.status);
    if (!isMoveAllowed(order.status, to)) {
      problems.push({order, reason: 'closed'});
    } else if (to === 'in_transit' && !order.shipment) {
      problems.push({order, reason: 'needsTracking'});
    } else {
      moves.push({orderId: order.id, to});
    }
  }
  return {moves, problems};
}

/** Returns the status that all of `statuses` are, or null. */
export function findCommonStatus(statuses) {
  return new Set(statuses).size === 1 ? statuses[0] : null;
}
