import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Divider,
  EmptyState,
  ListRow,
  ListSkeleton,
  ProductPicture,
  SearchField,
} from '../../../components';
import {hasOptions} from '../../../domain/products';
import {searchProducts} from '../../../domain/search';
import {useBusinessStore} from '../../../hooks/stores';

/** Searches the cached catalogue, hidden products included. */
export const ProductSearch = observer(function ProductSearch({onSelect}) {
  const {t} = useTranslation();
  const {products, sync} = useBusinessStore();
  const [query, setQuery] = useState('');
  const {list} = products;
  const matches = searchProducts(list, query);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('channels.listings.search')}
      />
      <FlashList
        data={matches}
        keyExtractor={product => product.id}
        renderItem={({item}) => (
          <ProductOption product={item} onSelect={onSelect} />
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
              title={t('channels.listings.noProductTitle')}
              message={t('channels.listings.noProductMessage')}
            />
          )
        }
      />
    </>
  );
});

function Separator() {
  return <Divider inset={66} />;
}

function ProductOption({product, onSelect}) {
  const {t} = useTranslation();
  const {id, name, sku, variations} = product;
  const details = [
    sku ?? t('channels.listings.noSku'),
    hasOptions(product) &&
      t('products.variationCount', {count: variations.length}),
  ];
  return (
    <ListRow
      left={<ProductPicture productId={id} name={name} size={40} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onSelect(product)}
    />
  );
}
