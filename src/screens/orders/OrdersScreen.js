import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner} from '../../components';

export function OrdersScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Orders')} left={null} />}>
      <SyncBanner />
    </Screen>
  );
}
