// Predicts the order that the server will hold once the outbox has been sent.
import {CURRENCY_BY_COUNTRY} from './money';
import {canEditLines, CONTACT_FIELDS, getShortReference} from './orders';
import {isMoveAllowed} from './orderStatus';
import {calculateTotals} from './totals';

function buildPricing(pricing) {
  return {
    ...calculateTotals(pricing),
    country: pricing.country,
    currency: CURRENCY_BY_COUNTRY[pricing.country],
    items: pricing.items.map(item => ({
      productId: null,
      variationId: null,
      variationLabel: null,
      channelItemRef: null,
      ...item,
    })),
  };
}

function buildPayment(total, {paymentMethod, amountTendered, paidAt}) {
  if (!paymentMethod) {
    return {
      paymentMethod: null,
      amountTendered: null,
      changeDue: null,
      paidAt: null,
    };
  }
  const received = paymentMethod === 'cash' ? (amountTendered ?? total) : null;
  const changeDue = received === null ? 0 : received - total;
  return {paymentMethod, amountTendered: received, changeDue, paidAt};
}

/** A paid order whose total changes counts as paid exactly, as on the server. */
function repriceOrder(order, pricing) {
  const fields = buildPricing(pricing);
  const payment =
    order.paidAt && fields.total !== order.total
      ? buildPayment(fields.total, {...order, amountTendered: null})
      : {};
  return {...order, ...fields, ...payment};
}

function buildShipment(order, request) {
  if (!request) {
    return null;
  }
  const {courier} = request;
  const trackingNumber = request.trackingNumber ?? order.shortReference;
  const current = order.shipment;
  if (
    current?.courier === courier &&
    current.trackingNumber === trackingNumber
  ) {
    return current;
  }
  return {
    id: order.id,
    courier,
    trackingNumber,
    status: 'label_created',
    lastCheckedAt: null,
    events: [],
  };
}

function buildStatusEvent(entry, from, to, user) {
  return {
    id: entry.id,
    from,
    to,
    actorKind: 'member',
    byUserId: user.id,
    byName: user.name,
    at: entry.createdAt,
  };
}

function buildOrder(entry, user) {
  const request = entry.payload;
  const status = request.source === 'instore' ? 'completed' : 'new';
  const pricing = buildPricing(request);
  const order = {
    ...Object.fromEntries(
      CONTACT_FIELDS.map(name => [name, request[name] ?? null]),
    ),
    ...pricing,
    ...buildPayment(pricing.total, {...request, paidAt: entry.createdAt}),
    id: request.id,
    number: null,
    shortReference: getShortReference(request.id),
    source: request.source,
    status,
    statusEvents: [buildStatusEvent(entry, null, status, user)],
    customerPhoneE164: null,
    channelAdjustmentAmount: 0,
    externalRef: null,
    flag: null,
    shipByAt: null,
    isHistoryImport: false,
    proofs: [],
    createdByUserId: user.id,
    lastEditId: null,
    createdAt: entry.createdAt,
    updatedAt: entry.createdAt,
    revision: 0,
  };
  return {...order, shipment: buildShipment(order, request.shipment)};
}

// After a lost response the server's row already holds a change that is still queued,
// so each function leaves such an order as it is.
const APPLY_BY_TYPE = {
  createOrder: (order, entry, user) => order ?? buildOrder(entry, user),

  changeStatus(order, entry, user) {
    const {to, shipment} = entry.payload;
    if (entry.failure || !isMoveAllowed(order.status, to)) {
      return order;
    }
    const statusEvent = buildStatusEvent(entry, order.status, to, user);
    return {
      ...order,
      status: to,
      statusEvents: [...order.statusEvents, statusEvent],
      shipment: buildShipment(order, shipment) ?? order.shipment,
    };
  },

  editOrder(order, entry) {
    const {id, baseEditId, pricing, shipment, ...contact} = entry.payload;
    if (
      entry.failure ||
      baseEditId !== order.lastEditId ||
      (pricing && !canEditLines(order))
    ) {
      return order;
    }
    return {
      ...(pricing ? repriceOrder(order, pricing) : order),
      ...contact,
      shipment:
        shipment === undefined
          ? order.shipment
          : buildShipment(order, shipment),
      lastEditId: id,
    };
  },

  markPaid: (order, entry) =>
    entry.failure || order.paidAt
      ? order
      : {...order, ...buildPayment(order.total, entry.payload)},

  addProof(order, entry) {
    if (order.proofs.some(proof => proof.id === entry.id)) {
      return order;
    }
    const uploadState = entry.failure ? 'failed' : 'pending';
    return {
      ...order,
      proofs: [...order.proofs, {...entry.payload, uploadState}],
    };
  },

  deleteProof: (order, {failure, payload}) =>
    failure
      ? order
      : {
          ...order,
          proofs: order.proofs.filter(({id}) => id !== payload.proofId),
        },
};

/**
 * Returns `serverOrder` with its outbox entries applied, and `syncState` 'local' or 'failed'.
 * A proof that is not uploaded yet has `filePath` and `uploadState` instead of its addresses.
 * Returns undefined if the order is neither cached nor created by one of the entries.
 */
export function applyPendingChanges(serverOrder, entries, user) {
  let order = serverOrder;
  for (const entry of entries) {
    if (order || entry.type === 'createOrder') {
      order = APPLY_BY_TYPE[entry.type](order, entry, user);
    }
  }
  const syncState = entries.some(entry => entry.failure) ? 'failed' : 'local';
  return order && {...order, syncState};
}

export function isKnownChangeType(type) {
  return Object.keys(APPLY_BY_TYPE).includes(type);
}
