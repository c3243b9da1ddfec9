import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  ListSkeleton,
  ProductPicture,
  Row,
  SearchField,
  Sheet,
  StockLabel,
  Text,
  Touchable,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {findByCode, getPriceRange, hasOptions} from '../../domain/products';
import {searchProducts} from '../../domain/search';
import {useBusinessStore} from '../../hooks/stores';

/** Calls `onSelect(product, variation)`. `variation` is set if the search is exactly its barcode or SKU. */
export const ProductPickerSheet = observer(function ProductPickerSheet({
  onSelect,
  onSelectCustom,
  onClose,
}) {
  const {t} = useTranslation();
  const {products, sync} = useBusinessStore();
  const [query, setQuery] = useState('');
  const {sellable} = products;
  const matches = searchProducts(sellable, query);
  const emptyKey =
    sellable.length > 0 ? 'orderForm.picker.noMatch' : 'orderForm.picker.empty';

  function selectProduct(product) {
    onSelect(
      product,
      query.trim() ? findByCode([product], query)?.variation : null,
    );
  }

  return (
    <Sheet
      title={t('orderForm.picker.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          isCompact
          variant="tonal"
          icon="pencil-plus-outline"
          label={t('pos.customLine.title')}
          onPress={onSelectCustom}
        />
      }>
      <SearchField
        value={query}
        onChangeText={setQuery}
        onScan={setQuery}
        placeholder={t('orderForm.picker.search')}
      />
      <FlashList
        data={matches}
        keyExtractor={product => product.id}
        renderItem={({item}) => (
          <ProductOption product={item} onSelect={selectProduct} />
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
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            />
          )
        }
      />
    </Sheet>
  );
});

function Separator() {
  return <Divider inset={56} />;
}

const ProductOption = observer(function ProductOption({product, onSelect}) {
  const {t} = useTranslation();
  const stock = useBusinessStore().products.getTotalStock(product);
  const {min, max} = getPriceRange(product);
  const lowestPrice = formatMoney(min, product.currency);
  const price =
    min === max
      ? lowestPrice
      : t('orderForm.picker.from', {price: lowestPrice});
  const options =
    hasOptions(product) &&
    t('orderForm.picker.optionCount', {count: product.variations.length});
  return (
    <Touchable isScaled={false} onPress={() => onSelect(product)}>
      <Row gap={12} style={styles.option}>
        <ProductPicture productId={product.id} name={product.name} size={44} />
        <Column isFlexible gap={2}>
          <Text weight="semibold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="small" color="textMuted">
            {[price, options].filter(Boolean).join(' · ')}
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
