import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

/** Returns the trimmed `query` once typing has paused. */
export function useDebouncedQuery(query) {
  const [debouncedQuery, setDebouncedQuery] = useState(query.trim());
  useEffect(() => {
    const timer = setTimeout(setDebouncedQuery, DEBOUNCE_MS, query.trim());
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}

/** Returns whether `query` differs from what it was when typing last paused. */
export function useIsTyping(query) {
  return useDebouncedQuery(query) !== query.trim();
}
