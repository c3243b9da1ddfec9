import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AddButton,
  Chip,
  ChipRow,
  Column,
  Header,
  IconButton,
  Screen,
  SearchField,
  SyncBanner,
} from '../../components';
import {formatNumber} from '../../domain/money';
import {sortProducts} from '../../domain/productList';
import {findByCode} from '../../domain/products';
import {searchProducts} from '../../domain/search';
import {useBusinessStore} from '../../hooks/stores';
import {GUTTER} from '../../theme';
import {EmptyProductList} from './EmptyProductList';
import {ProductList} from './ProductList';
import {SortSheet} from './SortSheet';

export const ProductsScreen = observer(function ProductsScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {products, isOwner} = useBusinessStore();
  const [query, setQuery] = useState('');
  const [unknownCode, setUnknownCode] = useState(null);
  const [sortOrder, setSortOrder] = useState('name');
  const [isSortOpen, setIsSortOpen] = useState(false);

  const filter = route.params?.filter ?? 'all';
  const setFilter = name => navigation.setParams({filter: name});
  const getStock = variation => products.getStock(variation);
  const productsByFilter = {
    all: products.list,
    low: products.lowStock,
    soldOut: products.soldOut,
  };
  const visibleProducts = sortProducts(
    searchProducts(productsByFilter[filter], query),
    sortOrder,
    getStock,
  );
  const hasProducts = products.list.length > 0;

  const openProduct = useCallback(
    product => navigation.navigate('ProductDetail', {productId: product.id}),
    [navigation],
  );

  function handleScan(code) {
    const match = findByCode(products.list, code);
    if (match) {
      openProduct(match.product);
    } else {
      setUnknownCode(code);
      setQuery(code);
      setFilter('all');
    }
  }

  function showAllProducts() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('common.tabs.Products')}
          left={
            hasProducts && (
              <IconButton
                icon="sort"
                label={t('products.sort.title')}
                onPress={() => setIsSortOpen(true)}
              />
            )
          }
          right={
            isOwner && (
              <>
                <IconButton
                  icon="tray-arrow-down"
                  label={t('products.import.title')}
                  onPress={() => navigation.navigate('ImportProducts')}
                />
                <AddButton
                  label={t('products.list.add')}
                  onPress={() => navigation.navigate('ProductForm')}
                />
              </>
            )
          }
        />
      }>
      <Column gap={8} style={styles.controls}>
        <SyncBanner />
        {hasProducts && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('products.list.search')}
            onScan={handleScan}
          />
        )}
      </Column>
      {hasProducts && (
        <ChipRow>
          {Object.entries(productsByFilter).map(([name, {length}]) => (
            <Chip
              key={name}
              role="radio"
              label={`${t(`products.list.filters.${name}`)} ${formatNumber(length)}`}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      )}
      <ProductList
        // A new key returns the list to its first row.
        key={`${filter}/${sortOrder}`}
        products={visibleProducts}
        onOpen={openProduct}
        emptyState={
          <EmptyProductList
            filter={filter}
            query={query.trim()}
            isScannedQuery={query === unknownCode}
            onShowAll={showAllProducts}
          />
        }
      />
      {isSortOpen && (
        <SortSheet
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6},
});
