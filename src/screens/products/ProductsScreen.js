import {useNavigation} from '@react-navigation/native';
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
import {findByCode} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {GUTTER} from '../../theme';
import {EmptyProductList} from './EmptyProductList';
import {ProductList} from './ProductList';
import {SortSheet} from './SortSheet';
import {SELECTORS_BY_FILTER, useVisibleProducts} from './useVisibleProducts';

export const ProductsScreen = observer(function ProductsScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  const [query, setQuery] = useState('');
  const [unknownCode, setUnknownCode] = useState(null);
  const [sortOrder, setSortOrder] = useState('name');
  const [isSortOpen, setIsSortOpen] = useState(false);

  const filter = route.params?.filter ?? 'all';
  const setFilter = useCallback(
    name => navigation.setParams({filter: name}),
    [navigation],
  );
  const visibleProducts = useVisibleProducts({filter, query, sortOrder});
  const {hasProducts} = products;

  const openSortSheet = useCallback(() => setIsSortOpen(true), []);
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
      header={<ProductsHeader onSort={openSortSheet} />}>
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
      {hasProducts && <StockFilterChips filter={filter} onChange={setFilter} />}
      <ProductList
        // A new key returns the list to its first row.
        key={`${filter}/${sortOrder}`}
        products={visibleProducts}
        query={query}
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

const ProductsHeader = observer(function ProductsHeader({onSort}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products, isOwner} = useBusinessStore();
  return (
    <Header
      title={t('common.tabs.Products')}
      left={
        products.hasProducts && (
          <IconButton
            icon="sort"
            label={t('products.sort.title')}
            onPress={onSort}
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
  );
});

const StockFilterChips = observer(function StockFilterChips({
  filter,
  onChange,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  return (
    <ChipRow>
      {Object.entries(SELECTORS_BY_FILTER).map(([name, selectProducts]) => (
        <Chip
          key={name}
          role="radio"
          label={`${t(`products.list.filters.${name}`)} ${formatNumber(selectProducts(products).length)}`}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6},
});
