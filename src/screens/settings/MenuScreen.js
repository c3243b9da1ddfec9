import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner} from '../../components';

export function MenuScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Menu')} left={null} />}>
      <SyncBanner />
    </Screen>
  );
}
