import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {describeProblem} from '../sync/entryTexts';

/** What needs the seller's attention: a change that was not applied, a request or a failed delivery. */
export const OrderNotices = observer(function OrderNotices({order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {failedEntries, conflictEntries} = useBusinessStore().sync;
  // A failed upload is shown on its photo.
  const entry = [...failedEntries, ...conflictEntries].find(
    ({orderId, type}) => orderId === order.id && type !== 'addProof',
  );
  const isDeliveryFailed =
    order.status === 'in_transit' && order.shipment?.status === 'failed';

  return (
    <>
      {entry && (
        <Notice
          tone={entry.failure ? 'red' : 'amber'}
          icon="alert-circle"
          title={t(
            entry.failure
              ? 'orderDetail.notices.failed'
              : 'orderDetail.notices.conflict',
          )}
          message={describeProblem(entry)}>
          <Button
            variant="outline"
            isCompact
            label={t('orderDetail.notices.openQueue')}
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </Notice>
      )}
      {order.flag && (
        <Notice
          tone="amber"
          icon="flag-outline"
          title={t(`orderDetail.notices.${order.flag}`)}
          message={t('orderDetail.notices.requestHint', {
            source: t(`common.sources.${order.source}`),
          })}
        />
      )}
      {isDeliveryFailed && (
        <Notice
          tone="red"
          icon="truck-alert-outline"
          title={t('orderDetail.notices.deliveryFailed')}
          message={t('orderDetail.notices.deliveryFailedHint')}
        />
      )}
    </>
  );
});
