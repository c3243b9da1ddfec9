const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that phones do not all retry at once. */
export function getBackoffDelay(failureCount) {
  const delay = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}
