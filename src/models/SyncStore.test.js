import {buildRefusal, FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder, buildSaleRequest} from '../../dev/testing/factories';

const RESPONSE_DELAY_MS = 1000;
const REFUSAL = buildRefusal(422, 'invalid_request');
let server;
let phone;
let sale;
let orderId;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  orderId = server.saveOrder(buildOrder()).id;
  phone = await startSignedInPhone(server);
  sale = buildSaleRequest();
});

const listStoredEntryKeys = () =>
  [...phone.services.storage.values.keys()].filter(key =>
    key.includes('/outbox/'),
  );

async function queueRefusedSale() {
  server.failRequests('POST /orders', {response: REFUSAL});
  await phone.store.orders.createOrder(sale);
  await phone.sync();
  return phone.store.sync.failedEntries[0];
}

/** Leaves the sale's request in flight for `RESPONSE_DELAY_MS`. Later requests are not delayed. */
async function startSlowSend() {
  server.delayMs = RESPONSE_DELAY_MS;
  await phone.store.orders.createOrder(sale);
  await jest.advanceTimersByTimeAsync(0);
  server.delayMs = 0;
}

test('sales sent over a slow network share their change requests', async () => {
  phone.setOnline(false);
  for (let index = 0; index < 10; index += 1) {
    await phone.store.orders.createOrder(buildSaleRequest());
  }
  server.delayMs = 500;
  server.requests = [];

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(phone.store.sync.pendingEntries).toEqual([]);
  // On reconnection, after 3 s of sending, and after the last sale.
  expect(server.listRequests('GET /changes')).toHaveLength(3);
});

test('Retry during Discard does not bring the sale back', async () => {
  const entry = await queueRefusedSale();
  const {sync} = phone.store;

  await Promise.all([sync.discardEntry(entry), sync.retryEntry(entry)]);
  await phone.sync();

  expect(server.orders.has(sale.id)).toBe(false);
  expect(listStoredEntryKeys()).toEqual([]);
});

test('Discard after Retry keeps the sale that is being sent', async () => {
  const entry = await queueRefusedSale();
  const {sync, orders} = phone.store;
  server.delayMs = RESPONSE_DELAY_MS;

  await Promise.all([sync.retryEntry(entry), sync.discardEntry(entry)]);

  expect(orders.get(sale.id)).toMatchObject({syncState: 'local'});
});

test('Undo also removes a later move whose write is in progress', async () => {
  const {orders} = phone.store;
  const undo = await orders.changeStatuses([{orderId, to: 'pending'}]);

  await Promise.all([
    orders.changeStatuses([{orderId, to: 'cancelled'}]),
    undo(),
  ]);

  expect(orders.get(orderId).status).toBe('new');
});

test('Undo from an ended session reports that it is too late', async () => {
  const undo = await phone.store.orders.changeStatuses([
    {orderId, to: 'pending'},
  ]);
  await phone.root.session.signOut();
  await phone.signIn();

  expect(await undo()).toBe(false);
});

test('a sale confirmed while the stores stop is still listed after an offline restart', async () => {
  await startSlowSend();

  await Promise.all([
    phone.stop(),
    jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS),
  ]);
  phone.setOnline(false);
  await phone.start();

  expect(phone.store.orders.get(sale.id)).toMatchObject({id: sale.id});
});

test('a refusal that arrives after sign-out does not store a sent sale again', async () => {
  await startSlowSend();
  await phone.root.session.signOut();
  await phone.signIn();
  server.failRequests('POST /orders', {response: REFUSAL});

  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(listStoredEntryKeys()).toEqual([]);
});

test("another phone's events are a burst until they stop", async () => {
  const {sync} = phone.store;

  sync.handleSocketMessage({type: 'order.created'});

  expect(sync.isReceivingBurst).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sync.isReceivingBurst).toBe(false);
});

test('events that arrive while the outbox is being sent are not a burst', async () => {
  const {sync} = phone.store;
  await startSlowSend();

  sync.handleSocketMessage({type: 'order.created'});

  expect(sync.isReceivingBurst).toBe(false);
});
