import {FORWARD_STATUSES, VOID_STATUSES} from './orderStatus';

/** Returns the statuses on the order's path. A returned or cancelled order's path ends there. */
export function listProgressStatuses({status, statusEvents}) {
  if (!VOID_STATUSES.includes(status)) {
    return FORWARD_STATUSES;
  }
  const previousStatus = statusEvents.at(-1)?.from;
  const reachedCount =
    Math.max(FORWARD_STATUSES.indexOf(previousStatus), 0) + 1;
  return [...FORWARD_STATUSES.slice(0, reachedCount), status];
}
