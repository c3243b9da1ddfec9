import {useIsStableFor} from '../../hooks/useIsStableFor';

const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Returns false for a moment after mounting. The main buttons of the cart, payment and success
 * screens share a position, so the second tap of a double tap would otherwise press the next one.
 */
export function useIsTapDelayOver() {
  return useIsStableFor(true, DOUBLE_TAP_WINDOW_MS);
}
