import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useRootStore} from '../hooks/stores';
import {Button} from './Button';
import {Notice} from './Notice';

/** Shows while the phone holds sales for a business that the user no longer belongs to. */
export const UnsentSalesNotice = observer(function UnsentSalesNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useRootStore().session.orphanedOutboxes.orders.length;
  return count > 0 ? (
    <Notice
      tone="amber"
      icon="cloud-alert-outline"
      title={t('settings.unsentSales.notice', {count})}
      message={t('settings.unsentSales.message')}>
      <Button
        variant="outline"
        isCompact
        label={t('settings.unsentSales.view')}
        onPress={() => navigation.navigate('UnsentSales')}
      />
    </Notice>
  ) : null;
});
