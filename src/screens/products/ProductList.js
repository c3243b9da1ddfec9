import {FlashList} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  CardSegment,
  DeferredItem,
  Divider,
  useRefreshControl,
} from '../../components';
import {LIST_DRAW_DISTANCE} from '../../components/listDrawDistance';
import {useBusinessStore} from '../../hooks/stores';
import {useIsTyping} from '../../hooks/useDebouncedQuery';
import {useScrollReset} from '../../hooks/useScrollReset';
import {GUTTER} from '../../theme';
import {ProductRow} from './ProductRow';

const DIVIDER_INSET = 76;
const BLANK_ROW_HEIGHT = 76;
// A search keystroke paints these before the others.
const ROW_COUNT_ABOVE_KEYBOARD = 4;
// Anchoring would keep the previous first row in view after a sort or an insertion above it.
const NO_SCROLL_ANCHOR = {disabled: true};

const getProductId = product => product.id;

/** `onOpen` must be stable: a new `renderItem` renders every mounted row. */
export function ProductList({products, query, onOpen, emptyState}) {
  const {sync} = useBusinessStore();
  const refreshControl = useRefreshControl(() => sync.refresh());
  const listRef = useRef(null);
  const isTyping = useIsTyping(query);
  const lastIndex = products.length - 1;
  const renderRow = useCallback(
    ({item, index}) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        {index > 0 && <Divider inset={DIVIDER_INSET} />}
        <DeferredItem
          item={item}
          isDeferred={isTyping && index >= ROW_COUNT_ABOVE_KEYBOARD}
          blankHeight={BLANK_ROW_HEIGHT}>
          {product => <ProductRow product={product} onOpen={onOpen} />}
        </DeferredItem>
      </CardSegment>
    ),
    [isTyping, lastIndex, onOpen],
  );

  useScrollReset(listRef, query);

  return (
    <FlashList
      ref={listRef}
      data={products}
      renderItem={renderRow}
      keyExtractor={getProductId}
      drawDistance={LIST_DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER},
});
