import {useFlashListContext} from '@shopify/flash-list';
import {useDeferredValue, useLayoutEffect} from 'react';
import {View} from 'react-native';

/**
 * A FlashList item, rendered by `children(item)`. While `isDeferred`, it keeps its previous item,
 * or stays blank if it is new, until the other items have been painted.
 */
export function DeferredItem({item, isDeferred, blankHeight, children}) {
  const {layout: measureItems} = useFlashListContext();
  const deferredItem = useDeferredValue(item, isDeferred ? null : undefined);
  const shownItem = isDeferred ? deferredItem : item;
  const isStale = shownItem !== item;

  useLayoutEffect(() => {
    if (isStale) {
      // Runs after the deferred render, which can change the item's height.
      return () => measureItems();
    }
  }, [isStale, measureItems]);

  return shownItem ? (
    children(shownItem)
  ) : (
    <View style={{height: blankHeight}} />
  );
}
