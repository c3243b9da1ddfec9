import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner} from '../../components';

export function ProductsScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Products')} left={null} />}>
      <SyncBanner />
    </Screen>
  );
}
