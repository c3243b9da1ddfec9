import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Badge, Icon, Row, Text} from '../../components';
import {isUnpaid} from '../../domain/orders';
import {getLocalDate} from '../../domain/time';
import {useBusinessStore, useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {formatShortDate} from '../../i18n/dates';
import {SLOW_SYNC_MS} from '../../models/SyncStore';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../theme';

function useIsPendingShown(order, changeTime) {
  const {sync} = useBusinessStore();
  const {clock} = useRootStore();
  const [slowChangeTime, setSlowChangeTime] = useState(null);
  const isPending = order.syncState === 'local';

  useEffect(() => {
    const ageMs = Date.parse(clock.getCurrentTime()) - Date.parse(changeTime);
    const timer =
      changeTime &&
      setTimeout(() => setSlowChangeTime(changeTime), SLOW_SYNC_MS - ageMs);
    return () => clearTimeout(timer);
  }, [changeTime, clock]);

  return isPending && (!sync.isOnline || slowChangeTime === changeTime);
}

function buildShipByBadge({shipByAt, status}, currentTime, t) {
  if (!shipByAt || !['new', 'pending'].includes(status)) {
    return null;
  }
  const today = getLocalDate(currentTime);
  const localDate = getLocalDate(shipByAt);
  const date = formatShortDate(localDate, today);
  const icon = 'clock-outline';
  return Date.parse(shipByAt) < Date.parse(currentTime)
    ? {icon, tone: 'red', label: t('orders.flags.shipLate', {date})}
    : {
        icon,
        tone: localDate === today ? 'amber' : 'grey',
        label: t('orders.flags.shipBy', {date}),
      };
}

/**
 * Returns the props of each badge below an order's row. Call it in an `observer`.
 * `changeTime` is when the order's oldest outbox entry was made.
 */
export function useOrderBadges(order, changeTime) {
  const {t} = useTranslation();
  const {clock} = useRootStore();
  const isPendingShown = useIsPendingShown(order, changeTime);
  const isDeliveryFailed =
    order.status === 'in_transit' && order.shipment?.status === 'failed';
  return [
    order.flag && {
      icon: 'flag',
      tone: 'red',
      label: t(`orders.flags.${order.flag}`),
    },
    isDeliveryFailed && {
      icon: 'truck-alert-outline',
      tone: 'red',
      label: t('orders.flags.deliveryFailed'),
    },
    buildShipByBadge(order, clock.getCurrentTime(), t),
    isUnpaid(order) && {
      icon: 'cash-clock',
      tone: 'amber',
      label: t('common.unpaid'),
    },
    isPendingShown && {
      icon: 'cloud-upload-outline',
      label: t('common.pendingSync'),
    },
  ].filter(Boolean);
}

export function OrderBadges({badges}) {
  const styles = useStyles();
  return badges.length > 0 ? (
    <Row gap={6} style={styles.badges}>
      {badges.map(badge => (
        <Badge key={badge.icon} {...badge} style={styles.badge} />
      ))}
    </Row>
  ) : null;
}

/** The order's change that the server refused, with Retry. */
export const FailedChange = observer(function FailedChange({orderId, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sync} = useBusinessStore();
  const entries = sync.failedEntries.filter(entry => entry.orderId === orderId);
  const retrying = useAction(() =>
    Promise.all(entries.map(entry => sync.retryEntry(entry))),
  );
  return entries.length > 0 ? (
    <Row gap={6} style={[styles.failure, style]}>
      <Icon name="alert-circle" size={18} color="red" />
      <Text variant="small" color="red" style={styles.failureText}>
        {t(`orders.failures.${entries[0].type}`)}
      </Text>
      <Pressable
        role="button"
        aria-label={t('common.retry')}
        onPress={() => retrying.run()}
        style={({pressed}) => [styles.retry, pressed && styles.pressed]}>
        <Icon name="refresh" size={18} color="red" />
        <Text variant="small" weight="semibold" color="red">
          {t('common.retry')}
        </Text>
      </Pressable>
    </Row>
  ) : null;
});

const useStyles = createThemedStyles(({tones}) => ({
  badges: {flexWrap: 'wrap', marginTop: 4},
  badge: {maxWidth: '100%'},
  failure: {
    paddingLeft: 10,
    borderRadius: radii.field,
    backgroundColor: tones.red.fill,
  },
  failureText: {flex: 1, paddingVertical: 4},
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
  pressed: {opacity: 0.75},
}));
