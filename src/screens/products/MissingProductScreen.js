import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Header, Screen} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {CatalogueLoading} from './EmptyProductList';

/** Replaces a screen whose product is deleted or not loaded yet. */
export const MissingProductScreen = observer(function MissingProductScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useBusinessStore();
  return (
    <Screen header={<Header title={t('products.detail.title')} />}>
      {sync.isLoaded ? (
        <EmptyState
          icon="tag-off-outline"
          tone="grey"
          title={t('products.deleted.title')}
          message={t('products.deleted.message')}>
          <Button
            variant="tonal"
            label={t('products.deleted.goBack')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <CatalogueLoading />
      )}
    </Screen>
  );
});
