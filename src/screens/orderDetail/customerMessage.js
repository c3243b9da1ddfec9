import {
  getCourierName,
  getTrackingUrl,
  isSelfDelivery,
} from '../../domain/couriers';
import {formatMoney} from '../../domain/money';
import {getChannelReference} from '../../domain/channelOrders';
import {getOrderLabel} from '../../domain/orders';
import {VOID_STATUSES} from '../../domain/orderStatus';
import {i18n} from '../../i18n';

function listTrackingLines({shipment, status}) {
  if (
    !shipment ||
    isSelfDelivery(shipment.courier) ||
    VOID_STATUSES.includes(status)
  ) {
    return [];
  }
  const url = getTrackingUrl(shipment);
  const {courier, trackingNumber} = shipment;
  return [
    i18n.t('orderDetail.message.trackingNumber', {trackingNumber}) +
      (courier === 'other' ? '' : ` (${getCourierName(courier, i18n.t)})`),
    url && i18n.t('orderDetail.message.trackingUrl', {url}),
  ];
}

/** Returns the WhatsApp draft. A channel's customer knows the order by the channel's number. */
export function buildCustomerMessage(order, business) {
  const isReadyForPickup =
    order.status === 'in_transit' && order.shipment?.courier === 'pickup';
  const greeting = i18n.t(
    order.customerName
      ? 'orderDetail.message.greeting'
      : 'orderDetail.message.unnamedGreeting',
    {name: order.customerName, business: business.name},
  );
  const update = i18n.t(
    `orderDetail.message.statuses.${isReadyForPickup ? 'pickup' : order.status}`,
    {
      label: getChannelReference(order) ?? getOrderLabel(order),
      total: formatMoney(order.total, order.currency),
    },
  );
  return [`${greeting} ${update}`, ...listTrackingLines(order)]
    .filter(Boolean)
    .join('\n');
}
