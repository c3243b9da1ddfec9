import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  IconTile,
  Row,
  Text,
} from '../../components';
import {
  getCourierName,
  getTrackingUrl,
  isSelfDelivery,
} from '../../domain/couriers';
import {useToday} from '../../hooks/stores';
import {formatDateTime} from '../../i18n/dates';
import {EmptyTimeline} from './EmptyTimeline';
import {TrackingTimeline} from './TrackingTimeline';
import {useExternalActions} from '../../hooks/useExternalActions';

export function ShipmentCard({order}) {
  const {t} = useTranslation();
  const today = useToday();
  const {openUrl, copyText} = useExternalActions();
  const {shipment} = order;
  const trackingUrl = getTrackingUrl(shipment);
  const isPickup = shipment.courier === 'pickup';

  return (
    <Card gap={14}>
      <Row gap={12}>
        <IconTile
          icon={isPickup ? 'storefront-outline' : 'truck-outline'}
          tone="violet"
        />
        <Column isFlexible gap={2}>
          <Text role="heading" weight="semibold">
            {getCourierName(shipment.courier, t)}
          </Text>
          <Text selectable variant="small" color="textMuted" isTabular>
            {shipment.trackingNumber}
          </Text>
        </Column>
        <IconButton
          icon="content-copy"
          size={20}
          color="textMuted"
          label={t('orderDetail.shipment.copyNumber')}
          onPress={() => copyText(shipment.trackingNumber)}
          style={styles.copy}
        />
      </Row>
      {!isSelfDelivery(shipment.courier) && (
        <>
          <Divider />
          {shipment.events.length > 0 ? (
            <TrackingTimeline shipment={shipment} />
          ) : (
            <EmptyTimeline order={order} />
          )}
        </>
      )}
      {trackingUrl && (
        <Button
          variant="tonal"
          isCompact
          icon="open-in-new"
          label={t('orderDetail.shipment.openTracking')}
          onPress={() => openUrl(trackingUrl)}
        />
      )}
      {shipment.lastCheckedAt && (
        <Row gap={4} justify="center">
          <Icon name="update" size={14} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.updatedAt}>
            {t('orderDetail.shipment.lastUpdated', {
              time: formatDateTime(shipment.lastCheckedAt, today),
            })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  copy: {marginRight: -10},
  updatedAt: {flexShrink: 1},
});
