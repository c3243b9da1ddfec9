import {compareStructural, computed} from 'mobx';
import {useMemo} from 'react';

/**
 * Returns the value of `derive`, which must be memoized with `useCallback`. The calling `observer`
 * renders again only if that value differs structurally, whatever `derive` reads.
 */
export function useComputed(derive) {
  return useMemo(
    () => computed(derive, {equals: compareStructural}),
    [derive],
  ).get();
}
