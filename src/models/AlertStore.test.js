import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder, buildOrderRequest} from '../../dev/testing/factories';
import {BURST_GAP_MS, MAX_BURST_MS} from './AlertStore';

let server;
let phone;
let push;

function addWebsiteOrder(overrides) {
  return server.saveOrder(
    buildOrder({source: 'website', createdByUserId: null, ...overrides}),
  );
}

async function receiveChanges() {
  await phone.sync();
  await jest.advanceTimersByTimeAsync(BURST_GAP_MS);
}

async function setAppActive(isActive) {
  phone.services.appState.setValue(isActive);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  server.routes['PATCH /member'] = ({body}) =>
    Object.assign(server.profile.member, body);
  phone = await startSignedInPhone(server);
  push = phone.services.push;
});

afterEach(() => jest.useRealTimers());

test('a new order plays the chosen sound and shows a banner', async () => {
  await phone.root.session.updateMemberSettings({notificationSound: 'gamelan'});
  const order = addWebsiteOrder({customerName: 'Siti'});

  await receiveChanges();

  expect(push.playedSounds).toEqual(['gamelan']);
  expect(push.notifications).toEqual([]);
  expect(phone.store.alerts.banner).toEqual({
    title: 'New order #1',
    body: 'RM25.00 · Website · Siti',
    orderId: order.id,
  });
});

test('an order by another member is announced', async () => {
  server.saveOrder(buildOrder());

  await receiveChanges();

  expect(push.playedSounds).toHaveLength(1);
});

test('the user’s own order is not announced', async () => {
  await phone.store.orders.createOrder(buildOrderRequest());

  await receiveChanges();

  expect(server.orders.size).toBe(1);
  expect(push.playedSounds).toEqual([]);
});

test.each([
  ['a counter sale', {source: 'instore', paymentMethod: 'cash'}],
  ['a history import', {isHistoryImport: true}],
  ['an order that arrives closed', {status: 'cancelled'}],
])('%s is not announced', async (_, overrides) => {
  addWebsiteOrder(overrides);

  await receiveChanges();

  expect(push.playedSounds).toEqual([]);
});

test('an update to an announced order is silent, also after a restart', async () => {
  const order = addWebsiteOrder();
  await receiveChanges();
  await phone.start();

  server.saveOrder({...order, status: 'pending'});
  await receiveChanges();

  expect(push.playedSounds).toHaveLength(1);
});

test('an order that a search fetched first is announced once', async () => {
  addWebsiteOrder();
  await phone.store.orders.fetchPage({});

  await receiveChanges();
  await receiveChanges();

  expect(push.playedSounds).toHaveLength(1);
});

test('a burst makes one sound and one banner', async () => {
  addWebsiteOrder();
  await phone.sync();
  await jest.advanceTimersByTimeAsync(BURST_GAP_MS - 1);
  addWebsiteOrder({source: 'shopee'});

  await receiveChanges();

  expect(push.playedSounds).toHaveLength(1);
  expect(phone.store.alerts.banner).toEqual({
    title: '2 new orders',
    body: 'Website · Shopee',
  });
});

test('a continuous burst is announced after MAX_BURST_MS', async () => {
  for (let elapsedMs = 0; elapsedMs < MAX_BURST_MS; elapsedMs += 1000) {
    addWebsiteOrder();
    await phone.sync();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(push.playedSounds).toHaveLength(1);
});

test('orders from before sign-in, and their updates, are not announced', async () => {
  await phone.root.session.signOut();
  const order = addWebsiteOrder();
  await phone.signIn();

  server.saveOrder({...order, status: 'pending'});
  await receiveChanges();

  expect(push.playedSounds).toEqual([]);
});

test('orders that arrived while the app was closed are announced on restart', async () => {
  await phone.stop();
  addWebsiteOrder();
  addWebsiteOrder();

  await phone.start();
  await receiveChanges();

  expect(phone.store.alerts.banner.title).toBe('2 new orders');
});

test('in the background an order becomes a notification', async () => {
  await setAppActive(false);
  const order = addWebsiteOrder();

  await receiveChanges();

  expect(push.notifications).toMatchObject([
    {orderId: order.id, sound: 'ka_ching', title: 'New order #1'},
  ]);
  expect(push.playedSounds).toEqual([]);
});

test('without permission a background order is announced on return', async () => {
  push.isPermissionGranted = false;
  await phone.store.alerts.requestPermission();
  await setAppActive(false);
  addWebsiteOrder();
  await receiveChanges();

  await setAppActive(true);
  await receiveChanges();

  expect(push.notifications).toEqual([]);
  expect(push.playedSounds).toHaveLength(1);
});

test('an order that arrived with alerts off is never announced', async () => {
  const {session} = phone.root;
  await session.updateMemberSettings({notifyNewOrders: false});
  const order = addWebsiteOrder();
  await receiveChanges();

  await session.updateMemberSettings({notifyNewOrders: true});
  server.saveOrder({...order, status: 'pending'});
  await receiveChanges();

  expect(push.playedSounds).toEqual([]);
});

test('the background service runs only while alerts are on', async () => {
  expect(push.isBackgroundServiceRunning).toBe(true);

  await phone.root.session.updateMemberSettings({notifyNewOrders: false});

  expect(push.isBackgroundServiceRunning).toBe(false);
});

test('sign-out stops the background service and drops queued alerts', async () => {
  addWebsiteOrder();
  await phone.sync();

  await phone.root.session.signOut();
  await receiveChanges();

  expect(push.isBackgroundServiceRunning).toBe(false);
  expect(push.playedSounds).toEqual([]);
});

test('the initial permission request is made once, also across a restart', async () => {
  const requestPermission = jest.spyOn(push, 'requestPermission');
  await phone.store.alerts.requestInitialPermission();
  await phone.start();

  await phone.store.alerts.requestInitialPermission();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a denied permission is rechecked in the foreground', async () => {
  push.isPermissionGranted = false;
  await phone.store.alerts.requestInitialPermission();
  expect(phone.store.alerts.isPermissionDenied).toBe(true);
  await setAppActive(false);

  push.isPermissionGranted = true;
  await setAppActive(true);

  expect(phone.store.alerts.isPermissionDenied).toBe(false);
  expect(push.isBackgroundServiceRunning).toBe(true);
});
