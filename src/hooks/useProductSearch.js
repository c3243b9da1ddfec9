import {useDeferredValue, useMemo} from 'react';
import {searchProducts} from '../domain/search';

/** Returns the `products` that match `query`. The typed text paints before the results do. */
export function useProductSearch(products, query) {
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => searchProducts(products, deferredQuery),
    [products, deferredQuery],
  );
}
