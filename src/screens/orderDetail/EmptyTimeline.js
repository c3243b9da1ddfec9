import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Footnote, Skeleton, SkeletonBlock} from '../../components';
import {getCourierName} from '../../domain/couriers';
import {OPEN_STATUSES} from '../../domain/orderStatus';
import {useBusinessStore} from '../../hooks/stores';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {
  listCourierAccounts,
  listTrackedCouriers,
} from '../../services/api/couriers';

/** Says why a shipment has no tracking events. */
export function EmptyTimeline({order}) {
  const {t} = useTranslation();
  if (!OPEN_STATUSES.includes(order.status)) {
    return <Footnote>{t('orderDetail.shipment.noneRecorded')}</Footnote>;
  }
  // Shopee supplies the timeline whatever the courier is.
  return order.source === 'shopee' ? (
    <AwaitingScan />
  ) : (
    <CourierAvailability courier={order.shipment.courier} />
  );
}

function AwaitingScan() {
  const {t} = useTranslation();
  return (
    <Footnote icon="clock-outline">
      {t('orderDetail.shipment.awaitingScan')}
    </Footnote>
  );
}

const CourierAvailability = observer(function CourierAvailability({courier}) {
  const {t} = useTranslation();
  const {isOwner} = useBusinessStore();
  const {data, error} = useRemoteResource(listTrackedCouriers);
  if (!data) {
    return error ? (
      <Footnote icon="cloud-off-outline">
        {t('orderDetail.shipment.checkFailed')}
      </Footnote>
    ) : (
      <Skeleton>
        <SkeletonBlock height={18} />
      </Skeleton>
    );
  }
  return (
    <>
      {data.couriers.includes(courier) ? (
        <AwaitingScan />
      ) : (
        <Footnote>{t('orderDetail.shipment.unavailable')}</Footnote>
      )}
      {isOwner && <CourierAccountLink courier={courier} />}
    </>
  );
});

/** Shows if the courier has an API, and its credentials are missing or were rejected. */
const CourierAccountLink = observer(function CourierAccountLink({courier}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useRemoteResource(listCourierAccounts);
  const account = data?.items.find(({couriers}) => couriers.includes(courier));
  const isRejected = account?.errorCode === 'credentials_rejected';
  if (!account || (account.savedAt && !isRejected)) {
    return null;
  }
  return (
    <Button
      variant="outline"
      isCompact
      icon="link-variant"
      label={t(
        isRejected
          ? 'orderDetail.shipment.reconnect'
          : 'orderDetail.shipment.connect',
        {courier: getCourierName(courier, t)},
      )}
      onPress={() => navigation.navigate('Couriers')}
    />
  );
});
