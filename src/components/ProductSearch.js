import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findByCode, hasOptions} from '../domain/products';
import {searchProducts} from '../domain/search';
import {useBusinessStore} from '../hooks/stores';
import {Divider} from './Card';
import {ProductPicture} from './Pictures';
import {SearchField} from './SearchField';
import {ListSkeleton} from './Skeleton';
import {Column, Row} from './Stack';
import {EmptyState} from './States';
import {StockLabel} from './StockLabel';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A searchable list of `products`, each with `getDetail(product)` below its name. It calls
 * `onSelect(product, variation)`; `variation` is set if the search is exactly its barcode or SKU.
 */
export const ProductSearch = observer(function ProductSearch({
  products,
  getDetail,
  emptyTitle,
  emptyMessage,
  onSelect,
}) {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  const [query, setQuery] = useState('');

  function selectProduct(product) {
    onSelect(
      product,
      query.trim() ? findByCode([product], query)?.variation : null,
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        onScan={setQuery}
        placeholder={t('orderForm.picker.search')}
      />
      <FlashList
        data={searchProducts(products, query)}
        keyExtractor={product => product.id}
        renderItem={({item}) => (
          <ProductOption
            product={item}
            detail={getDetail(item)}
            onSelect={selectProduct}
          />
        )}
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          !sync.isLoaded && sync.isOnline ? (
            <ListSkeleton rowCount={4} />
          ) : (
            <EmptyState
              icon="tag-search-outline"
              title={emptyTitle}
              message={emptyMessage}
            />
          )
        }
      />
    </>
  );
});

function Separator() {
  return <Divider inset={56} />;
}

const ProductOption = observer(function ProductOption({
  product,
  detail,
  onSelect,
}) {
  const {t} = useTranslation();
  const stock = useBusinessStore().products.getTotalStock(product);
  const variationCount =
    hasOptions(product) &&
    t('products.variationCount', {count: product.variations.length});
  return (
    <Touchable isScaled={false} onPress={() => onSelect(product)}>
      <Row gap={12} style={styles.option}>
        <ProductPicture productId={product.id} name={product.name} size={44} />
        <Column isFlexible gap={2}>
          <Text weight="semibold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="small" color="textMuted">
            {[detail, variationCount].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {stock !== null && (
          <StockLabel
            stock={stock}
            lowStockThreshold={product.lowStockThreshold}
          />
        )}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  option: {paddingVertical: 10},
});
