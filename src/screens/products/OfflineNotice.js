import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useBusinessStore} from '../../hooks/stores';

/** Product writes bypass the outbox, so their screens warn while the phone is offline. */
export const OfflineNotice = observer(function OfflineNotice() {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  return sync.isOnline ? null : (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      message={t('products.offline')}
    />
  );
});
