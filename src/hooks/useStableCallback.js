import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function that never changes and calls the latest `callback`. Not for use in a render. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
