import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {CardSegment, Divider, useRefreshControl} from '../../components';
import {LIST_DRAW_DISTANCE} from '../../components/listDrawDistance';
import {useBusinessStore} from '../../hooks/stores';
import {GUTTER} from '../../theme';
import {ProductRow} from './ProductRow';

const DIVIDER_INSET = 76;
// Anchoring would keep the previous first row in view after a sort or an insertion above it.
const NO_SCROLL_ANCHOR = {disabled: true};

const getProductId = product => product.id;

/** `onOpen` must be stable: a new `renderItem` renders every mounted row. */
export function ProductList({products, onOpen, emptyState}) {
  const {sync} = useBusinessStore();
  const refreshControl = useRefreshControl(() => sync.refresh());
  const lastIndex = products.length - 1;
  const renderRow = useCallback(
    ({item, index}) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        {index > 0 && <Divider inset={DIVIDER_INSET} />}
        <ProductRow product={item} onOpen={onOpen} />
      </CardSegment>
    ),
    [lastIndex, onOpen],
  );
  return (
    <FlashList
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
