import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner} from '../../components';

export function DashboardScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Dashboard')} left={null} />}>
      <SyncBanner />
    </Screen>
  );
}
