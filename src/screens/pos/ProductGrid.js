import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Button,
  Card,
  DeferredItem,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
  useRefreshControl,
} from '../../components';
import {LIST_DRAW_DISTANCE} from '../../components/listDrawDistance';
import {searchProducts} from '../../domain/search';
import {useBusinessStore} from '../../hooks/stores';
import {useIsTyping} from '../../hooks/useDebouncedQuery';
import {useScrollReset} from '../../hooks/useScrollReset';
import {GUTTER, radii} from '../../theme';
import {ProductTile, TILE_MARGIN} from './ProductTile';

const MIN_TILE_WIDTH = 100;
const BLANK_TILE_HEIGHT = 170;
const MIN_COLUMN_COUNT = 2;
// A search keystroke paints these before the others.
const ROW_COUNT_ABOVE_KEYBOARD = 2;
const SKELETON_ROW_COUNT = 3;
// Otherwise the list keeps its previous first row in view when the search results change.
const NO_SCROLL_ANCHORING = {disabled: true};

const getProductId = product => product.id;

function useColumnCount() {
  const {width, fontScale} = useWindowDimensions();
  const columnWidth = MIN_TILE_WIDTH * Math.max(fontScale, 1);
  return Math.max(Math.floor((width - GUTTER) / columnWidth), MIN_COLUMN_COUNT);
}

export const ProductGrid = observer(function ProductGrid({
  query,
  onSelect,
  onAddCustomLine,
}) {
  const {products, sync} = useBusinessStore();
  const columnCount = useColumnCount();
  const isTyping = useIsTyping(query);
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(() => sync.refresh());
  const {sellable} = products;
  const matches = useMemo(
    () => searchProducts(sellable, query),
    [query, sellable],
  );
  const renderTile = useCallback(
    ({item, index}) => (
      <DeferredItem
        item={item}
        isDeferred={isTyping && index >= ROW_COUNT_ABOVE_KEYBOARD * columnCount}
        blankHeight={BLANK_TILE_HEIGHT}>
        {product => <ProductTile product={product} onSelect={onSelect} />}
      </DeferredItem>
    ),
    [columnCount, isTyping, onSelect],
  );

  useScrollReset(listRef, query);

  return (
    <FlashList
      ref={listRef}
      data={matches}
      renderItem={renderTile}
      keyExtractor={getProductId}
      drawDistance={LIST_DRAW_DISTANCE}
      numColumns={columnCount}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyGrid
          query={query.trim()}
          columnCount={columnCount}
          onAddCustomLine={onAddCustomLine}
        />
      }
    />
  );
});

const EmptyGrid = observer(function EmptyGrid({
  query,
  columnCount,
  onAddCustomLine,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync, isOwner} = useBusinessStore();
  if (!sync.isLoaded) {
    return sync.feed.error ? (
      <ErrorState error={sync.feed.error} onRetry={() => sync.refresh()} />
    ) : (
      <GridSkeleton columnCount={columnCount} />
    );
  }
  const customLineButton = (
    <Button
      variant="tonal"
      label={t('pos.sell.sellCustom')}
      onPress={onAddCustomLine}
    />
  );
  return query ? (
    <EmptyState
      icon="magnify"
      tone="grey"
      title={t('pos.sell.noMatchTitle')}
      message={t('pos.sell.noMatchMessage')}>
      {customLineButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={t('pos.sell.emptyTitle')}
      message={t(isOwner ? 'pos.sell.emptyOwner' : 'pos.sell.emptyStaff')}>
      {isOwner && (
        <Button
          icon="plus"
          label={t('pos.sell.addProduct')}
          onPress={() => navigation.navigate('ProductForm')}
        />
      )}
      {customLineButton}
    </EmptyState>
  );
});

function GridSkeleton({columnCount}) {
  const cellStyle = {width: `${100 / columnCount}%`, padding: TILE_MARGIN};
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <View key={index} style={cellStyle}>
          <Card padding={4}>
            <SkeletonBlock height={104} radius={radii.field} />
            <View style={styles.skeletonTexts}>
              <SkeletonBlock width="75%" height={12} />
              <SkeletonBlock width="50%" height={12} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER - TILE_MARGIN,
    paddingBottom: radii.sheet + TILE_MARGIN,
  },
  skeleton: {flexDirection: 'row', flexWrap: 'wrap'},
  skeletonTexts: {gap: 8, padding: 8},
});
