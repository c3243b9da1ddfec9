import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Header, Screen, SyncBanner, UnsentSalesNotice} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {BusinessSettings} from './BusinessSettings';
import {PersonalSettings} from './PersonalSettings';
import {ProfileCard} from './ProfileCard';
import {ShortcutGrid} from './ShortcutGrid';
import {SignOutButton} from './SignOutButton';

export const MenuScreen = observer(function MenuScreen() {
  const {t} = useTranslation();
  const {isOwner} = useBusinessStore();
  return (
    <Screen
      header={<Header title={t('common.tabs.Menu')} left={null} />}
      avoidsKeyboard={false}>
      <SyncBanner />
      <UnsentSalesNotice />
      <ProfileCard />
      {isOwner && <ShortcutGrid />}
      <PersonalSettings />
      {isOwner && <BusinessSettings />}
      <SignOutButton />
    </Screen>
  );
});
