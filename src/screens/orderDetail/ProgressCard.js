import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  StatusBadge,
  Text,
} from '../../components';
import {getCourierName} from '../../domain/couriers';
import {getNextStatus} from '../../domain/orderStatus';
import {useRootStore, useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';
import {StatusStepper} from './StatusStepper';

const ADVANCE_ICONS = {
  pending: 'arrow-right-circle-outline',
  in_transit: 'truck-outline',
  completed: 'check',
};

/** Returns the `headline` and its `details`. While the parcel travels, the courier's scan leads. */
function describeProgress(order, t, today) {
  const {shipment, status} = order;
  const isShipped = status === 'in_transit' && shipment;
  const courierName = isShipped && getCourierName(shipment.courier, t);
  const [latestScan] = isShipped ? shipment.events : [];
  if (latestScan) {
    return {
      headline: t(`orderDetail.shipmentStatuses.${shipment.status}`),
      details: [
        courierName,
        latestScan.location,
        formatDateTime(latestScan.at, today),
      ],
    };
  }
  const isCounterSale = order.source === 'instore' && status === 'completed';
  const changedAt = order.statusEvents.at(-1)?.at ?? order.createdAt;
  return {
    headline: t(`orderDetail.headlines.${isCounterSale ? 'instore' : status}`),
    details: [courierName, formatDateTime(changedAt, today)],
  };
}

export function ProgressCard({order, onAdvance}) {
  const {t} = useTranslation();
  const {headline, details} = describeProgress(order, t, useToday());
  const nextStatus = getNextStatus(order.status);
  return (
    <Card gap={16}>
      <Row style={styles.summary}>
        <Column isFlexible gap={2}>
          <Text role="heading" variant="title2">
            {headline}
          </Text>
          <Text variant="small" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column gap={2} align="flex-end">
          <StatusBadge status={order.status} />
          {order.syncState === 'local' && (
            <Badge
              icon="cloud-upload-outline"
              label={t('common.pendingSync')}
            />
          )}
        </Column>
      </Row>
      {order.source !== 'instore' && <StatusStepper order={order} />}
      {order.shipByAt && ['new', 'pending'].includes(order.status) && (
        <ShipByBadge shipByAt={order.shipByAt} />
      )}
      {nextStatus && (
        <Button
          icon={ADVANCE_ICONS[nextStatus]}
          label={t('orderDetail.advance', {
            status: t(`common.statuses.${nextStatus}`),
          })}
          onPress={() => onAdvance(order)}
        />
      )}
    </Card>
  );
}

function ShipByBadge({shipByAt}) {
  const {t} = useTranslation();
  const today = useToday();
  const {clock} = useRootStore();
  const isLate = Date.parse(shipByAt) < Date.parse(clock.getCurrentTime());
  return (
    <Badge
      tone={isLate ? 'red' : 'amber'}
      icon="clock-outline"
      label={t(isLate ? 'orderDetail.shipLate' : 'orderDetail.shipBy', {
        time: formatDateTime(shipByAt, today),
      })}
      style={styles.shipBy}
    />
  );
}

const styles = StyleSheet.create({
  // Two badges fit, so the button does not move when a change is queued.
  summary: {alignItems: 'flex-start', minHeight: 46},
  shipBy: {justifyContent: 'center', minHeight: 32},
});
