// The status graph. The server's `transitions.py` holds the same moves.
export const ALLOWED_MOVES = {
  new: ['pending', 'cancelled'],
  pending: ['in_transit', 'cancelled'],
  in_transit: ['completed', 'returned', 'cancelled'],
  completed: ['returned'],
  returned: [],
  cancelled: [],
};

export const OPEN_STATUSES = ['new', 'pending', 'in_transit'];
export const CLOSED_STATUSES = ['completed', 'returned', 'cancelled'];
export const FORWARD_STATUSES = [...OPEN_STATUSES, 'completed'];
// These count as no revenue and hold no stock.
export const VOID_STATUSES = ['returned', 'cancelled'];
export const ORDER_SOURCES = ['shopee', 'website', 'instore', 'manual'];

export function isMoveAllowed(from, to) {
  return ALLOWED_MOVES[from].includes(to);
}

/** Returns the status that advancing leads to, or null for a closed order. */
export function getNextStatus(status) {
  return OPEN_STATUSES.includes(status)
    ? FORWARD_STATUSES[FORWARD_STATUSES.indexOf(status) + 1]
    : null;
}
