// Outbox entries in the seller's words. `order` is undefined if the entry's order is not cached.
import {getCourierName} from '../../domain/couriers';
import {CURRENCY_BY_COUNTRY, formatMoney} from '../../domain/money';
import {
  CONTACT_FIELDS,
  getItemName,
  getOrderLabel,
  getShortReference,
} from '../../domain/orders';
import {calculateTotals} from '../../domain/totals';
import {i18n} from '../../i18n';
import {SOURCE_APPEARANCES, STATUS_TONES} from '../../theme';

const STATUS_ICONS = {
  pending: 'package-variant-closed',
  in_transit: 'truck-outline',
  completed: 'check-circle-outline',
  returned: 'keyboard-return',
  cancelled: 'close-circle-outline',
};
const TYPE_APPEARANCES = {
  editOrder: {icon: 'pencil-outline', tone: 'blue'},
  markPaid: {icon: 'cash-check', tone: 'green'},
  addProof: {icon: 'image-outline', tone: 'teal'},
  deleteProof: {icon: 'image-remove', tone: 'grey'},
};

/** Returns `{icon, tone}`. */
export function getEntryAppearance({type, payload}) {
  if (type === 'createOrder') {
    return SOURCE_APPEARANCES[payload.source];
  }
  return type === 'changeStatus'
    ? {icon: STATUS_ICONS[payload.to], tone: STATUS_TONES[payload.to]}
    : TYPE_APPEARANCES[type];
}

export function getEntryTitle({type, payload, orderId}, order) {
  const name = payload.source === 'instore' ? 'createSale' : type;
  return i18n.t(`sync.entries.${name}`, {
    label: order ? getOrderLabel(order) : getShortReference(orderId),
    status: payload.to && i18n.t(`common.statuses.${payload.to}`),
  });
}

/** Returns the amount of a new order or a payment, or null for any other entry. */
export function getEntryAmount({type}, order) {
  return order && ['createOrder', 'markPaid'].includes(type)
    ? formatMoney(order.total, order.currency)
    : null;
}

/** Returns why a failed entry was refused, or which status a lost conflict left the order in. */
export function describeProblem({failure, conflict}) {
  return conflict
    ? i18n.t('sync.reasons.conflict', {
        status: i18n.t(`common.statuses.${conflict.status}`),
      })
    : i18n.t([
        `sync.reasons.${failure.code}`,
        `errors.${failure.code}`,
        'sync.reasons.unknown',
      ]);
}

function describeShipment({courier, trackingNumber}) {
  return [getCourierName(courier, i18n.t), trackingNumber]
    .filter(Boolean)
    .join(' ');
}

function describePricing(pricing) {
  const lines = pricing.items.map(item => `${item.qty} × ${getItemName(item)}`);
  const {total} = calculateTotals(pricing);
  return `${lines.join('; ')} (${formatMoney(total, CURRENCY_BY_COUNTRY[pricing.country])})`;
}

/** Returns a line for each value in an edit, which is visible nowhere else once the edit has failed. */
export function listEditedValues({type, payload}) {
  if (type !== 'editOrder') {
    return [];
  }
  const {pricing, shipment} = payload;
  const values = {
    ...Object.fromEntries(CONTACT_FIELDS.map(name => [name, payload[name]])),
    shipment: shipment && describeShipment(shipment),
    pricing: pricing && describePricing(pricing),
  };
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${i18n.t(`sync.fields.${name}`)}: ${value ?? i18n.t('sync.fields.removed')}`,
    );
}
