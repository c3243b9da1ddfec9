import {computed, untracked} from 'mobx';

/**
 * Returns a MobX computed value of `derive`. While `isPaused()` is true it keeps its last result and
 * ignores what `derive` reads, so that whatever depends on it stays cached and does no work.
 */
export function createPausableComputed(isPaused, derive, options) {
  let hasValue = false;
  let value;
  return computed(() => {
    if (!isPaused()) {
      value = derive();
    } else if (!hasValue) {
      value = untracked(derive);
    }
    hasValue = true;
    return value;
  }, options);
}
