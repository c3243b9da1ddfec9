import {useDeferredValue} from 'react';

/** Returns false in a component's first render, and true in a low-priority render after its paint. */
export function useIsFirstPaintDone() {
  return useDeferredValue(true, false);
}

/** Mounts `children` after the first paint, so that the content above them appears sooner. */
export function DeferredMount({children}) {
  return useIsFirstPaintDone() && children;
}
