import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorState, ListSkeleton} from '../../components';
import {useBusinessStore} from '../../hooks/stores';

/** Stands in for the catalogue until its first load has finished. */
export const CatalogueLoading = observer(function CatalogueLoading() {
  const {sync} = useBusinessStore();
  return sync.feed.error ? (
    <ErrorState error={sync.feed.error} onRetry={() => sync.refresh()} />
  ) : (
    <ListSkeleton />
  );
});

export const EmptyProductList = observer(function EmptyProductList({
  filter,
  query,
  isScannedQuery,
  onShowAll,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products, sync, isOwner} = useBusinessStore();
  if (!products.hasProducts) {
    return sync.isLoaded ? <EmptyCatalogue /> : <CatalogueLoading />;
  }

  const cause = query ? 'search' : filter;
  return (
    <EmptyState
      icon={query ? 'magnify' : 'check'}
      tone={query ? 'grey' : 'green'}
      title={t(`products.list.empty.${cause}.title`)}
      message={t(`products.list.empty.${cause}.message`, {query})}>
      {isOwner && isScannedQuery && (
        <Button
          icon="plus"
          label={t('products.list.addWithBarcode')}
          onPress={() => navigation.navigate('ProductForm', {barcode: query})}
        />
      )}
      <Button
        variant="tonal"
        label={t('products.list.showAll')}
        onPress={onShowAll}
      />
    </EmptyState>
  );
});

const EmptyCatalogue = observer(function EmptyCatalogue() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOwner} = useBusinessStore();
  return (
    <EmptyState
      icon="tag-outline"
      title={t('products.list.empty.catalogue.title')}
      message={t(
        `products.list.empty.catalogue.${isOwner ? 'message' : 'staffMessage'}`,
      )}>
      {isOwner && (
        <>
          <Button
            icon="plus"
            label={t('products.list.addFirst')}
            onPress={() => navigation.navigate('ProductForm')}
          />
          <Button
            variant="tonal"
            icon="tray-arrow-down"
            label={t('products.list.importFile')}
            onPress={() => navigation.navigate('ImportProducts')}
          />
        </>
      )}
    </EmptyState>
  );
});
