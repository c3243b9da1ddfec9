import {useNavigation, useRoute} from '@react-navigation/native';
import {action, compareShallow, observable} from 'mobx';
import {useEffect, useMemo, useState} from 'react';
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

/**
 * Returns an observable box, so that a tab switch does not render the screen. Unlike the focus, it
 * stays true below a pushed screen, whose back gesture shows this one.
 */
function useIsTabSelected() {
  const navigation = useNavigation();
  const {key} = useRoute();
  const [isSelected] = useState(() => observable.box(navigation.isFocused()));
  useEffect(
    () =>
      navigation.addListener(
        'state',
        action(({data: {state}}) =>
          isSelected.set(state.routes[state.index].key === key),
        ),
      ),
    [isSelected, key, navigation],
  );
  return isSelected;
}

/**
 * Returns the rows of the Products tab. Call it in an `observer`. Any `sortOrder` but 'name' sorts
 * the whole catalogue after each sale, so it pauses while another tab is selected.
 */
export function useVisibleProducts({filter, query, sortOrder}) {
  const {products} = useBusinessStore();
  const isTabSelected = useIsTabSelected();
  return useMemo(
    () =>
      createPausableComputed(
        () => sortOrder !== 'name' && !isTabSelected.get(),
        () =>
          sortProducts(
            searchProducts(SELECTORS_BY_FILTER[filter](products), query),
            sortOrder,
            variation => products.getStock(variation),
          ),
        {equals: compareShallow},
      ),
    [filter, isTabSelected, products, query, sortOrder],
  ).get();
}
