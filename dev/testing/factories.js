import {v4 as generateId} from 'uuid';
import {applyPendingChanges} from '../../src/domain/pendingChanges';

export function buildProfile({
  role = 'owner',
  business: businessOverrides,
} = {}) {
  const user = {
    id: generateId(),
    name: 'Aina Rahman',
    email: 'aina@example.com',
    language: 'en',
  };
  const business = {
    id: generateId(),
    name: 'Kedai Demo',
    defaultCountry: 'MY',
    phone: null,
    address: null,
    isCashRoundingEnabled: false,
    paymentQrUrl: null,
    createdAt: '2026-01-01T00:00:00Z',
    revision: 0,
    ...businessOverrides,
  };
  const member = {
    id: generateId(),
    businessId: business.id,
    userId: user.id,
    role,
    notificationSound: 'ka_ching',
    notifyNewOrders: true,
  };
  return {user, member, business};
}

export function buildVariation(overrides) {
  return {
    id: generateId(),
    label: '',
    price: null,
    sku: null,
    barcode: null,
    stock: null,
    ...overrides,
  };
}

/** Returns a `ProductPublic`. Without `variations` it has a default variation with `stock`. */
export function buildProduct({
  id = generateId(),
  stock = null,
  ...overrides
} = {}) {
  return {
    id,
    name: 'Tote Bag',
    sku: null,
    barcode: null,
    basePrice: 2500,
    currency: 'MYR',
    imageUrl: null,
    thumbnailUrl: null,
    lowStockThreshold: 3,
    active: true,
    isDeleted: false,
    updatedAt: '2026-01-01T00:00:00Z',
    revision: 1,
    variations: [buildVariation({id, stock})],
    ...overrides,
  };
}

export function buildItem(overrides) {
  return {
    id: generateId(),
    nameSnapshot: 'Gift Wrap',
    unitPrice: 2500,
    qty: 1,
    ...overrides,
  };
}

/** Returns an `OrderCreate`. */
export function buildOrderRequest(overrides) {
  return {
    id: generateId(),
    source: 'manual',
    country: 'MY',
    items: [buildItem()],
    ...overrides,
  };
}

export function buildSaleRequest(overrides) {
  return buildOrderRequest({
    source: 'instore',
    paymentMethod: 'cash',
    ...overrides,
  });
}

/** Returns an `OrderPublic`. `overrides` may hold request fields and response fields. */
export function buildOrder({
  createdAt = new Date().toISOString(),
  shipment,
  ...overrides
} = {}) {
  const payload = buildOrderRequest({shipment, ...overrides});
  const entry = {id: payload.id, type: 'createOrder', payload, createdAt};
  const {syncState, ...order} = applyPendingChanges(
    undefined,
    [entry],
    buildProfile().user,
  );
  return {...order, ...overrides, items: order.items};
}
