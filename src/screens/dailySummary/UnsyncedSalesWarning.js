import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';

export function UnsyncedSalesWarning({saleCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="amber"
      icon="cloud-upload-outline"
      title={t('dashboard.dailySummary.unsynced.title', {count: saleCount})}
      message={t('dashboard.dailySummary.unsynced.message')}>
      <Button
        variant="outline"
        isCompact
        label={t('dashboard.dailySummary.unsynced.action')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </Notice>
  );
}
