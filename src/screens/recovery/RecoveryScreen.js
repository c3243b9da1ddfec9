import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, Screen} from '../../components';

/** Shown after a rendering error or a failed start. Restarting reloads everything from storage. */
export function RecoveryScreen({onRestart}) {
  const {t} = useTranslation();
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="restart-alert"
        tone="amber"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}>
        <Button
          icon="refresh"
          label={t('common.recovery.restart')}
          onPress={onRestart}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
