// Each operation takes a device and returns its action, or nothing if it has nothing to act on.
import {randomUUID} from 'node:crypto';
import {canEditLines, isUnpaid} from '../../src/domain/orders';
import {
  ALLOWED_MOVES,
  getNextStatus,
  OPEN_STATUSES,
} from '../../src/domain/orderStatus';
import {describeLine, getVariationPrice} from '../../src/domain/products';
import {StockAdjuster} from '../../src/models/StockAdjuster';
import {Account} from '../support/Account.mjs';

export const OPERATION_WEIGHTS = {
  sellCart: 26,
  holdCart: 2,
  resumeCart: 2,
  createManualOrder: 8,
  editOrder: 7,
  markPaid: 5,
  changeStatus: 22,
  undoStatusChange: 6,
  addPhoto: 1.5,
  adjustStock: 4,
  resolveFailure: 4,
  goOffline: 1.5,
  goOnline: 12,
  scheduleCrash: 3,
  skewClock: 1,
  revokeSession: 0.2,
  signOut: 0.15,
  expireCursor: 0.15,
};
// The refusals that two users who change one order can cause. A sale is never refused.
const EXPECTED_FAILURE_CODES = ['stale_edit', 'order_lines_locked'];
const MAX_CLOCK_SKEW_MS = 36 * 3_600_000;
const MAX_STEPS_UNTIL_CRASH = 30;
// Devices choose among the newest orders, so that they often change the same one.
const CONTENDED_ORDER_COUNT = 12;

const sumLines = items =>
  items.reduce((sum, {unitPrice, qty}) => sum + unitPrice * qty, 0);

function drawLines({store, random}) {
  return Array.from({length: random.drawInteger(1, 3)}, () => {
    const product = random.drawItem(store.products.sellable);
    const qty = random.drawInteger(1, 4);
    if (!product || random.drawBoolean(0.1)) {
      const unitPrice = random.drawInteger(100, 5000);
      return {nameSnapshot: 'Custom', unitPrice, qty};
    }
    const variation = random.drawItem(product.variations);
    const unitPrice = getVariationPrice(product, variation);
    return {...describeLine(product, variation), unitPrice, qty};
  });
}

function drawPricing(device) {
  const {random} = device;
  const items = drawLines(device).map(line => ({...line, id: randomUUID()}));
  const discount = random.drawInteger(0, 100);
  const shippingFee = random.drawInteger(0, 900);
  const country = random.drawItem(['MY', 'MY', 'SG', 'BN']);
  return {
    pricing: {country, items, discount, shippingFee},
    total: sumLines(items) - discount + shippingFee,
  };
}

function drawOrder({store, random}, isEligible) {
  const orders = store.orders.list.filter(isEligible);
  return random.drawItem(orders.slice(0, CONTENDED_ORDER_COUNT));
}

async function recordOrder({journal}, customerName, total, writeOrder) {
  const record = {state: 'unknown', total};
  journal.ordersByName.set(customerName, record);
  try {
    await writeOrder();
    record.state = 'confirmed';
  } catch (error) {
    record.state = 'rejected';
    throw error;
  }
}

/** Records the entry that `write` queues, and resolves with it and with `write`'s result. */
async function recordChange({store, journal}, orderId, write) {
  const result = await write;
  const entry = store.sync.outbox.entriesByOrderId.get(orderId).at(-1);
  journal.setChangeStates([entry], 'confirmed');
  return {entry, result};
}

/** Records `entries` as withdrawn, unless `withdraw` fails or resolves with false. */
async function recordWithdrawal({journal}, entries, withdraw) {
  journal.setChangeStates(entries, 'unknown');
  let isWithdrawn = false;
  try {
    isWithdrawn = (await withdraw()) !== false;
  } finally {
    journal.setChangeStates(entries, isWithdrawn ? 'withdrawn' : 'confirmed');
  }
}

export function discardFailure(device, entry) {
  if (!EXPECTED_FAILURE_CODES.includes(entry.failure.code)) {
    device.journal.violations.push(
      `${entry.type} ${entry.id} was refused: ${entry.failure.message}`,
    );
  }
  return recordWithdrawal(device, [entry], () =>
    device.store.sync.discardEntry(entry),
  );
}

export const OPERATIONS = {
  sellCart: device => async () => {
    const {random, journal, store} = device;
    const {cart} = store;
    drawLines(device).forEach(line => cart.addLine(line));
    // A cart that survived a failed or interrupted sale keeps its name.
    const name = cart.current.customer?.name ?? journal.generateLabel('Sale');
    cart.setCustomer({name, phone: null});
    const {id, items} = cart.current;
    const paymentMethod = random.drawItem(['cash', 'card', 'qr']);
    const isCashRounded = paymentMethod === 'cash' && random.drawBoolean(0.5);
    const subtotal = sumLines(items);
    const total = isCashRounded ? Math.round(subtotal / 5) * 5 : subtotal;
    const payment = {paymentMethod, amountTendered: total + 50, isCashRounded};
    if (journal.ordersByName.get(name)?.state === 'confirmed') {
      journal.violations.push(`The sold cart of ${name} came back.`);
    }
    const tapCount = random.drawInteger(1, 2);
    await recordOrder(device, name, total, () =>
      Promise.all(
        Array.from({length: tapCount}, () => cart.completeSale(id, payment)),
      ),
    );
    device.recentSales.push({id, total});
  },

  holdCart: device => async () => {
    drawLines(device).forEach(line => device.store.cart.addLine(line));
    device.store.cart.hold();
  },

  resumeCart({store: {cart}, random}) {
    const heldCart = random.drawItem(cart.held);
    return heldCart && (async () => cart.resume(heldCart.id));
  },

  createManualOrder: device => () => {
    const {pricing, total} = drawPricing(device);
    const customerName = device.journal.generateLabel('Manual');
    const request = {id: randomUUID(), source: 'manual', customerName};
    return recordOrder(device, customerName, total, () =>
      device.store.orders.createOrder({...request, ...pricing}),
    );
  },

  editOrder(device) {
    const order = drawOrder(device, canEditLines);
    const editOrder = () => {
      const {pricing, total} = drawPricing(device);
      const notes = device.journal.generateLabel('Edit');
      device.journal.totalsByNotes.set(notes, total);
      const edit = {baseEditId: order.lastEditId, notes, pricing};
      const write = device.store.orders.editOrder(order.id, edit);
      return recordChange(device, order.id, write);
    };
    return order && editOrder;
  },

  markPaid(device) {
    const order = drawOrder(device, isUnpaid);
    const markPaid = () => {
      const method = device.random.drawItem(['cash', 'card', 'qr']);
      const write = device.store.orders.markPaid(order.id, method);
      return recordChange(device, order.id, write);
    };
    return order && markPaid;
  },

  changeStatus(device) {
    const {random, journal, store} = device;
    const statuses = random.drawBoolean(0.1) ? ['completed'] : OPEN_STATUSES;
    const order = drawOrder(device, ({status}) => statuses.includes(status));
    const changeStatus = async () => {
      const to =
        (random.drawBoolean(0.7) && getNextStatus(order.status)) ||
        random.drawItem(ALLOWED_MOVES[order.status]);
      const trackingNumber = journal.generateLabel('JT').replace(' ', '');
      const shipment =
        to === 'in_transit' ? {courier: 'jnt', trackingNumber} : undefined;
      const move = {orderId: order.id, to, shipment};
      const write = store.orders.changeStatuses([move]);
      const {entry, result} = await recordChange(device, order.id, write);
      device.undoToast = {entry, undo: result};
    };
    return order && changeStatus;
  },

  undoStatusChange(device) {
    const toast = device.undoToast;
    const undoChange = () => {
      device.undoToast = null;
      return recordWithdrawal(device, [toast.entry], toast.undo);
    };
    return toast && undoChange;
  },

  addPhoto(device) {
    const order = drawOrder(device, ({status}) => status === 'in_transit');
    const addPhoto = () => {
      const file = {uri: 'file:///picked.png'};
      const write = device.store.orders.addProof(order.id, file);
      return recordChange(device, order.id, write);
    };
    return order && addPhoto;
  },

  adjustStock({store, random}) {
    const product = random.drawItem(store.products.list);
    const adjustStock = () => {
      const {id} = random.drawItem(product.variations);
      return new StockAdjuster(store, product.id, id).submit(
        random.drawItem(['count', 'add']),
        random.drawInteger(1, 200),
      );
    };
    return store.isOwner && product && adjustStock;
  },

  resolveFailure(device) {
    const {sync, orders} = device.store;
    const entry = device.random.drawItem(sync.failedEntries);
    const order = entry && orders.cache.get(entry.orderId);
    const resolveFailure = () =>
      order && entry.failure.code === 'stale_edit'
        ? sync.retryEntry(entry, {
            ...entry.payload,
            baseEditId: order.lastEditId,
          })
        : discardFailure(device, entry);
    return entry && resolveFailure;
  },

  goOffline: device =>
    device.network.isOnline && (async () => device.setOnline(false)),

  goOnline: device =>
    !device.network.isOnline && (async () => device.setOnline(true)),

  scheduleCrash: device => async () => {
    const stepCount = device.random.drawInteger(1, MAX_STEPS_UNTIL_CRASH);
    device.process.stepsUntilCrash = stepCount;
  },

  skewClock: device => async () => {
    device.clockSkewMs = device.random.drawInteger(
      -MAX_CLOCK_SKEW_MS,
      MAX_CLOCK_SKEW_MS,
    );
  },

  revokeSession: device => async () => {
    device.recentSales = [];
    const session = new Account(device.apiUrl);
    session.token = device.store.client.token;
    await session.send('POST', '/auth/signout');
  },

  signOut: device => () => {
    device.recentSales = [];
    return device.process.root.session.signOut();
  },

  expireCursor: device => async () => {
    device.network.isCursorExpired = true;
  },
};
