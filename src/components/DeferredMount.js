import {useDeferredValue} from 'react';

/** Mounts `children` after the first paint, so that the content above them appears sooner. */
export function DeferredMount({isDeferred = true, children}) {
  return useDeferredValue(true, !isDeferred) && children;
}
