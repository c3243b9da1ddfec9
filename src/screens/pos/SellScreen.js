import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner} from '../../components';

export function SellScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Sell')} left={null} />}>
      <SyncBanner />
    </Screen>
  );
}
