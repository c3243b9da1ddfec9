import {useEffect, useState} from 'react';

/** Returns whether `value` is truthy and has stayed the same for `durationMs`. */
export function useHasLasted(value, durationMs) {
  const [lastingValue, setLastingValue] = useState(null);
  useEffect(() => {
    if (value) {
      const timer = setTimeout(() => setLastingValue(value), durationMs);
      return () => {
        clearTimeout(timer);
        setLastingValue(null);
      };
    }
  }, [durationMs, value]);
  return Boolean(value) && lastingValue === value;
}
