import {useEffect, useState} from 'react';

/** Returns whether `value` is truthy and has stayed the same for `durationMs`. */
export function useIsStableFor(value, durationMs) {
  const [stableValue, setStableValue] = useState(null);
  useEffect(() => {
    if (value) {
      const timer = setTimeout(() => setStableValue(value), durationMs);
      return () => {
        clearTimeout(timer);
        setStableValue(null);
      };
    }
  }, [durationMs, value]);
  return Boolean(value) && stableValue === value;
}
