// The order form's values hold amounts as typed text. `buildOrderSchema` converts them.
import Joi from 'joi';
import {isSelfDelivery, SELF_DELIVERY_COURIERS} from './couriers';
import {
  amountField,
  codeField,
  longTextField,
  makeOptional,
  nameField,
  trackingNumberField,
} from './fields';
import {MAX_LINE_COUNT} from './limits';
import {formatAmountInput, parseAmount} from './money';
import {canEditLines} from './orders';
import {phoneField} from './phoneField';
import {calculateTotals} from './totals';

/** Requires `field`, and reports a blank value with `errorCode` instead of the general code. */
function requireWithCode(field, errorCode) {
  return Joi.alternatives().conditional(Joi.string().trim().valid(''), {
    then: Joi.any().custom((_, helpers) => helpers.error(errorCode)),
    otherwise: field,
  });
}

const lineSchema = Joi.object({
  unitPrice: requireWithCode(amountField, 'price.required'),
}).unknown();

const formatOptionalAmount = amount =>
  amount ? formatAmountInput(amount) : '';

/** `item` is an order line with its `id`. The form names that `itemId`, as a field array reserves `id`. */
export function buildFormLine(item) {
  return {
    itemId: item.id,
    productId: item.productId,
    variationId: item.variationId,
    nameSnapshot: item.nameSnapshot,
    variationLabel: item.variationLabel,
    unitPrice: formatAmountInput(item.unitPrice),
    qty: item.qty,
    isPriceRequested: false,
  };
}

export function buildNewOrderValues(defaultCountry, customer) {
  return {
    country: customer?.country ?? defaultCountry,
    customerName: customer?.name ?? '',
    customerPhone: customer?.phone ?? '',
    address: customer?.address ?? '',
    items: [],
    discount: '',
    shippingFee: '',
    courier: null,
    trackingNumber: '',
    paymentMethod: null,
    notes: '',
  };
}

export function buildOrderValues(order) {
  const {courier = null, trackingNumber = ''} = order.shipment ?? {};
  const isDefaultNumber =
    isSelfDelivery(courier) && trackingNumber === order.shortReference;
  return {
    country: order.country,
    customerName: order.customerName ?? '',
    customerPhone: order.customerPhone ?? '',
    address: order.address ?? '',
    items: order.items.map(buildFormLine),
    discount: formatOptionalAmount(order.discount),
    shippingFee: formatOptionalAmount(order.shippingFee),
    courier,
    trackingNumber: isDefaultNumber ? '' : trackingNumber,
    paymentMethod: null,
    notes: order.notes ?? '',
  };
}

/** A stored value, such as a channel's, is valid as it is: it must not block another change. */
function allowStoredValue(field, storedValue) {
  return storedValue ? field.allow(storedValue) : field;
}

/** `order` is the order being edited, or undefined for a new one. */
export function buildOrderSchema(order) {
  const trackingField = allowStoredValue(
    trackingNumberField,
    order?.shipment?.trackingNumber,
  );
  const pricingFields = {
    items: Joi.array().items(lineSchema).min(1).max(MAX_LINE_COUNT),
    discount: makeOptional(amountField, 0),
    shippingFee: makeOptional(amountField, 0),
  };
  return Joi.object({
    customerName: makeOptional(nameField),
    customerPhone: makeOptional(
      allowStoredValue(phoneField, order?.customerPhone),
    ),
    address: makeOptional(longTextField),
    courier: Joi.any(),
    ...((!order || canEditLines(order)) && pricingFields),
    trackingNumber: Joi.when('courier', {
      switch: [
        {
          is: null,
          then: makeOptional(
            codeField.custom((_, helpers) => helpers.error('courier.required')),
          ),
        },
        {
          is: Joi.valid(...SELF_DELIVERY_COURIERS),
          then: makeOptional(trackingField),
        },
      ],
      otherwise: requireWithCode(trackingField, 'trackingNumber.required'),
    }),
    notes: makeOptional(longTextField),
  }).unknown();
}

/** Returns the total of the typed values, or null while an amount is missing or invalid. */
export function calculateFormTotals({items, discount, shippingFee}) {
  const parseOptionalAmount = text => (text.trim() ? parseAmount(text) : 0);
  const pricing = {
    items: items.map(({unitPrice, qty}) => ({
      unitPrice: parseAmount(unitPrice),
      qty,
    })),
    discount: parseOptionalAmount(discount),
    shippingFee: parseOptionalAmount(shippingFee),
  };
  const amounts = [
    pricing.discount,
    pricing.shippingFee,
    ...pricing.items.map(item => item.unitPrice),
  ];
  if (amounts.includes(null)) {
    return null;
  }
  const totals = calculateTotals(pricing);
  return totals.discount > totals.subtotal ? null : totals;
}

/**
 * Returns the amounts for another currency. No amount carries over: each is the one in
 * `earlierValues` (the form when it last had that currency), or `suggestPrice(line)`, or blank.
 */
export function repriceValues(items, earlierValues, suggestPrice) {
  const earlierLines = new Map(
    earlierValues?.items.map(line => [line.itemId, line]),
  );
  return {
    discount: earlierValues?.discount ?? '',
    shippingFee: earlierValues?.shippingFee ?? '',
    items: items.map(line => {
      if (earlierLines.has(line.itemId)) {
        return {...earlierLines.get(line.itemId), qty: line.qty};
      }
      const price = suggestPrice(line);
      const unitPrice = price === null ? '' : formatAmountInput(price);
      return {...line, unitPrice, isPriceRequested: true};
    }),
  };
}
