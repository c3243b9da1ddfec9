import {useEffect} from 'react';

/** Returns the list in `listRef` to its first row whenever `filter` changes. */
export function useScrollReset(listRef, filter) {
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filter, listRef]);
}
