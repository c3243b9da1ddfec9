import {observer} from 'mobx-react-lite';
import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CardTitle,
  DeferredMount,
  Header,
  IconButton,
  ResourceView,
  Screen,
  Text,
} from '../../components';
import {getOrderLabel} from '../../domain/orders';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {formatDateTime, formatDay} from '../../i18n/dates';
import {getCustomerLabel} from '../../i18n/orderTexts';
import {useStatusActions} from '../orders/useStatusActions';
import {CustomerCard} from './CustomerCard';
import {HistoryCard} from './HistoryCard';
import {ItemsCard} from './ItemsCard';
import {OrderDetailSkeleton} from './OrderDetailSkeleton';
import {MoreSheet, ShareSheet} from './OrderMenus';
import {OrderNotices} from './OrderNotices';
import {ProgressCard} from './ProgressCard';
import {ProofsCard} from './ProofsCard';
import {ReferencesCard} from './ReferencesCard';
import {ShipmentCard} from './ShipmentCard';

// Past this offset the status is off the screen, so the header shows it.
const SCROLLED_OFFSET = 120;

export const OrderDetailScreen = observer(function OrderDetailScreen({route}) {
  const {orderId} = route.params;
  const order = useBusinessStore().orders.get(orderId);
  return order ? (
    <OrderDetail key={orderId} order={order} />
  ) : (
    <UncachedOrder orderId={orderId} />
  );
});

/** Fetches the order into the cache, after which `OrderDetailScreen` renders it. */
function UncachedOrder({orderId}) {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const resource = useRemoteResource(
    useCallback(() => orders.fetchOrder(orderId), [orderId, orders]),
  );
  const skeleton = <OrderDetailSkeleton />;
  return (
    <Screen header={<Header title={t('orderDetail.loadingTitle')} />}>
      <ResourceView resource={resource} skeleton={skeleton}>
        {() => skeleton}
      </ResourceView>
    </Screen>
  );
}

function OrderDetail({order}) {
  const {sync} = useBusinessStore();
  const statusActions = useStatusActions();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen
      header={
        <OrderHeader
          order={order}
          isScrolled={isScrolled}
          statusActions={statusActions}
        />
      }
      avoidsKeyboard={false}
      onRefresh={() => sync.refresh()}
      onScroll={({nativeEvent}) =>
        setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
      }>
      <OrderNotices order={order} />
      <ProgressCard order={order} onAdvance={statusActions.advanceOrder} />
      <OrderCards order={order} />
      {statusActions.trackingSheet}
    </Screen>
  );
}

/** Memoised, because scrolling and a running status change render `OrderDetail`. */
const OrderCards = memo(function OrderCards({order}) {
  const {t} = useTranslation();
  return (
    <>
      <CustomerCard order={order} />
      {order.notes ? (
        <Card gap={6}>
          <CardTitle title={t('orderDetail.notes')} />
          <Text selectable>{order.notes}</Text>
        </Card>
      ) : null}
      <ItemsCard order={order} />
      <DeferredMount>
        {order.shipment && <ShipmentCard order={order} />}
        <ProofsCard order={order} />
        <HistoryCard order={order} />
        <ReferencesCard order={order} />
      </DeferredMount>
    </>
  );
});

function OrderHeader({order, isScrolled, statusActions}) {
  const {t} = useTranslation();
  const today = useToday();
  const formatCreationTime = useIsNarrow() ? formatDay : formatDateTime;
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const subtitleParts = isScrolled
    ? [getCustomerLabel(order, t), t(`common.statuses.${order.status}`)]
    : [
        t(`common.sources.${order.source}`),
        formatCreationTime(order.createdAt, today),
      ];

  return (
    <>
      <Header
        title={t('orderDetail.title', {label: getOrderLabel(order)})}
        subtitle={subtitleParts.join(' · ')}
        right={
          <>
            <IconButton
              icon="share-variant-outline"
              size={22}
              label={t('common.share')}
              onPress={() => setOpenSheetName('share')}
            />
            <IconButton
              icon="dots-horizontal"
              label={t('orderDetail.more.title')}
              onPress={() => setOpenSheetName('more')}
            />
          </>
        }
      />
      {openSheetName === 'share' && (
        <ShareSheet order={order} onClose={closeSheet} />
      )}
      {openSheetName === 'more' && (
        <MoreSheet
          order={order}
          statusActions={statusActions}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
