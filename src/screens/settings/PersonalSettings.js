import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {IconRow, RowGroup} from '../../components';
import {useBusinessStore, useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {LANGUAGES} from '../../models/PreferenceStore';
import {ChoiceRow} from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'];

/** The settings that every member has. */
export const PersonalSettings = observer(function PersonalSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {preferences, session} = useRootStore();
  const {member, isOwner} = useBusinessStore();
  const appearanceChange = useAction(appearance =>
    preferences.update({appearance}),
  );
  const languageChange = useAction(language =>
    session.changeLanguage(language),
  );
  const buildOptions = (name, values) =>
    values.map(value => ({value, label: t(`settings.${name}.${value}`)}));

  return (
    <RowGroup>
      {!isOwner && (
        <IconRow
          icon="cloud-sync-outline"
          title={t('settings.menu.SyncQueue')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      )}
      <IconRow
        icon="bell-outline"
        title={t('settings.menu.Notifications')}
        value={
          member.notifyNewOrders
            ? t(`settings.sounds.${member.notificationSound}.name`)
            : t('settings.menu.alertsOff')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <ChoiceRow
        icon="circle-half-full"
        title={t('settings.appearance.title')}
        options={buildOptions('appearance', APPEARANCES)}
        value={preferences.values.appearance}
        onChange={appearanceChange.run}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language.title')}
        options={buildOptions('language', ['system', ...LANGUAGES])}
        value={preferences.values.language}
        onChange={languageChange.run}
      />
    </RowGroup>
  );
});
