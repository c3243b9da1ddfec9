// Builds API requests from the order form's converted values.
import {buildOrderValues} from './orderForm';
import {canEditLines, CONTACT_FIELDS} from './orders';

const PRICING_FIELDS = ['country', 'items', 'discount', 'shippingFee'];
const SHIPMENT_FIELDS = ['courier', 'trackingNumber'];

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function pickFields(values, names) {
  return Object.fromEntries(names.map(name => [name, values[name]]));
}

/** Returns the `OrderPricing` of converted values or of an order. */
export function buildPricing({country, items, discount, shippingFee}) {
  return {
    country,
    items: items.map(item => ({
      id: item.itemId ?? item.id,
      productId: item.productId,
      variationId: item.variationId,
      nameSnapshot: item.nameSnapshot,
      variationLabel: item.variationLabel,
      unitPrice: item.unitPrice,
      qty: item.qty,
    })),
    discount,
    shippingFee,
  };
}

function buildShipment({courier, trackingNumber}) {
  return courier ? {courier, trackingNumber: trackingNumber || null} : null;
}

export function buildOrderCreate(id, values) {
  return {
    id,
    source: 'manual',
    ...pickFields(values, CONTACT_FIELDS),
    ...buildPricing(values),
    paymentMethod: values.paymentMethod,
    shipment: buildShipment(values),
  };
}

/** Returns the fields that differ from `openedOrder` with its `baseEditId`, or null if none differs. */
export function buildOrderEdit(openedOrder, values) {
  const changes = pickFields(
    values,
    CONTACT_FIELDS.filter(name => values[name] !== openedOrder[name]),
  );
  if (
    canEditLines(openedOrder) &&
    !isEqual(buildPricing(values), buildPricing(openedOrder))
  ) {
    changes.pricing = buildPricing(values);
  }
  if (
    !isEqual(
      buildShipment(values),
      buildShipment(buildOrderValues(openedOrder)),
    )
  ) {
    changes.shipment = buildShipment(values);
  }
  return Object.keys(changes).length > 0
    ? {baseEditId: openedOrder.lastEditId, ...changes}
    : null;
}

/** Returns 'edited' or 'moved' if the server would refuse `edit` on `currentOrder`, otherwise null. */
export function findEditConflict(edit, currentOrder) {
  if (edit.baseEditId !== currentOrder.lastEditId) {
    return 'edited';
  }
  const changesLockedLines = edit.pricing && !canEditLines(currentOrder);
  const removesRequiredShipment =
    edit.shipment === null && currentOrder.status === 'in_transit';
  return changesLockedLines || removesRequiredShipment ? 'moved' : null;
}

/** Returns the form values of `currentOrder`, with what the user changed since `openedOrder` on top where it is still allowed. */
export function rebaseValues(typedValues, openedOrder, currentOrder) {
  const openedValues = buildOrderValues(openedOrder);
  const canKeepShipment =
    typedValues.courier || currentOrder.status !== 'in_transit';
  const groups = [
    ...CONTACT_FIELDS.map(name => [name]),
    canEditLines(currentOrder) ? PRICING_FIELDS : [],
    canKeepShipment ? SHIPMENT_FIELDS : [],
    currentOrder.paidAt ? [] : ['paymentMethod'],
  ];
  const changedNames = groups
    .filter(names =>
      names.some(name => !isEqual(typedValues[name], openedValues[name])),
    )
    .flat();
  return {
    ...buildOrderValues(currentOrder),
    ...pickFields(typedValues, changedNames),
  };
}
