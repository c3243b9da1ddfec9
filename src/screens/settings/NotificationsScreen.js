import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footnote,
  Header,
  IconTile,
  Notice,
  OpenSettingsButton,
  RowGroup,
  Screen,
  SectionTitle,
  SwitchRow,
  Text,
} from '../../components';
import {useBusinessStore, useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {SoundPicker} from './SoundPicker';

export const NotificationsScreen = observer(function NotificationsScreen() {
  const {t} = useTranslation();
  const {session, services} = useRootStore();
  const {alerts} = useBusinessStore();
  const toggling = useAction(async notifyNewOrders => {
    await session.updateMemberSettings({notifyNewOrders});
    if (notifyNewOrders) {
      await alerts.requestPermission();
    }
  });
  const testing = useAction(() => alerts.showTestAlert());

  useEffect(() => {
    alerts.requestInitialPermission();
  }, [alerts]);

  return (
    <Screen
      header={<Header title={t('settings.menu.Notifications')} />}
      footer={
        <>
          <Text variant="small" color="textMuted" align="center">
            {t('settings.notifications.testNote')}
          </Text>
          <Button
            variant="tonal"
            icon="bell-ring-outline"
            label={t('settings.notifications.test')}
            onPress={testing.run}
          />
        </>
      }>
      {alerts.isPermissionDenied && (
        <Notice
          tone="amber"
          icon="bell-off-outline"
          title={t('settings.notifications.deniedTitle')}
          message={t('settings.notifications.deniedMessage')}>
          <OpenSettingsButton variant="outline" isCompact />
        </Notice>
      )}
      <RowGroup>
        <SwitchRow
          left={<IconTile icon="bell-ring-outline" />}
          title={t('settings.notifications.toggle')}
          subtitle={t('settings.notifications.toggleMessage')}
          isOn={alerts.isEnabled}
          isDisabled={toggling.isRunning}
          onChange={toggling.run}
        />
      </RowGroup>
      <SectionTitle title={t('settings.notifications.sound')} />
      <SoundPicker />
      <Footnote>
        {services.push.canAlertInBackground
          ? t('settings.notifications.androidNote')
          : t('settings.notifications.iosNote')}
      </Footnote>
    </Screen>
  );
});
