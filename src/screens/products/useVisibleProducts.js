import {useFocusEffect} from '@react-navigation/native';
import {action, compareShallow, observable} from 'mobx';
import {useCallback, useMemo, useState} from 'react';
import {sortProducts} from '../../domain/productList';
import {searchProducts} from '../../domain/search';
import {useBusinessStore} from '../../hooks/stores';
import {createPausableComputed} from '../../models/pausableComputed';

/** Each selector takes the `ProductStore`. */
export const SELECTORS_BY_FILTER = {
  all: products => products.list,
  low: products => products.lowStock,
  soldOut: products => products.soldOut,
};

/** Unlike `useIsFocused`, a change of focus does not render the screen. */
function useObservableFocus() {
  const [focus] = useState(() => observable.box(false));
  useFocusEffect(
    useCallback(() => {
      const setFocus = action(isFocused => focus.set(isFocused));
      setFocus(true);
      return () => setFocus(false);
    }, [focus]),
  );
  return focus;
}

/**
 * Returns the rows of the Products tab. Call it in an `observer`. Any `sortOrder` but 'name' sorts
 * the whole catalogue after each sale, so it pauses while the tab is hidden.
 */
export function useVisibleProducts({filter, query, sortOrder}) {
  const {products} = useBusinessStore();
  const focus = useObservableFocus();
  return useMemo(
    () =>
      createPausableComputed(
        () => sortOrder !== 'name' && !focus.get(),
        () =>
          sortProducts(
            searchProducts(SELECTORS_BY_FILTER[filter](products), query),
            sortOrder,
            variation => products.getStock(variation),
          ),
        {equals: compareShallow},
      ),
    [filter, focus, products, query, sortOrder],
  ).get();
}
