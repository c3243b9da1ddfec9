import {buildRefusal} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildProfile, buildSaleRequest} from '../../dev/testing/factories';
import {RootStore} from './RootStore';

let phone;
let server;
let sale;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedInPhone();
  server = phone.server;
  sale = buildSaleRequest();
});

async function signOutWithPendingSale() {
  phone.setOnline(false);
  await phone.store.orders.createOrder(sale);
  await phone.root.session.signOut();
  phone.setOnline(true);
}

test('the token is kept in the keychain and not in storage', async () => {
  expect(await phone.services.keychain.getToken()).toBe('test-token');
  expect([...phone.services.storage.values.values()].join()).not.toContain(
    'test-token',
  );
});

test('a 401 pauses the outbox until the same user signs in again', async () => {
  server.failRequests('POST /orders', {
    response: buildRefusal(401, 'unauthorized'),
  });
  await phone.store.orders.createOrder(sale);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([phone.root.session.profile, server.orders.size]).toEqual([null, 0]);

  await phone.signIn();

  expect(server.orders.has(sale.id)).toBe(true);
});

test('a socket closed as unauthorised ends the session', () => {
  phone.sockets.at(-1).emitClose(4401);

  expect(phone.root.session.endedSessionEmail).toBe('aina@example.com');
});

test('entries kept through a sign-out are sent when the user returns', async () => {
  await signOutWithPendingSale();

  await phone.signIn();

  expect(server.orders.has(sale.id)).toBe(true);
});

test("another user neither sees nor sends the first user's entries", async () => {
  await signOutWithPendingSale();
  server.profile = {...buildProfile(), business: server.profile.business};

  await phone.signIn();

  expect([phone.store.orders.list, [...server.orders.keys()]]).toEqual([
    [],
    [],
  ]);
});

test('signing out clears the cached rows', async () => {
  await phone.store.orders.createOrder(sale);
  await phone.sync();

  await phone.root.session.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  const keys = await phone.services.storage.getAllKeys();
  expect(keys.filter(key => key.startsWith('cache/'))).toEqual([]);
});

test('signing out revokes the token on the server', async () => {
  await phone.root.session.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(
    server.listRequests('POST /auth/signout')[0].headers.Authorization,
  ).toBe('Bearer test-token');
});

test('a sign-in whose profile write fails settles only once the session has started', async () => {
  await signOutWithPendingSale();
  phone.services.storage.isFull = true;

  await expect(phone.signIn()).rejects.toMatchObject({code: 'storage_failed'});

  expect(phone.store?.client).toBe(phone.root.session.client);
});

test('a store that is stopped while it loads opens no socket', async () => {
  await phone.stop();
  const socketCount = phone.sockets.length;
  const root = new RootStore(phone.services);

  await Promise.all([root.start(), root.stop()]);

  expect(phone.sockets).toHaveLength(socketCount);
});
