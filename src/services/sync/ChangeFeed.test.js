import {buildRefusal, FakeServer} from '../../../dev/FakeServer';
import {startSignedInPhone} from '../../../dev/testing/createTestPhone';
import {buildOrder, buildSaleRequest} from '../../../dev/testing/factories';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
});

async function startConnectedPhone() {
  const phone = await startSignedInPhone(server);
  phone.sockets.at(-1).emitOpen(server.revision);
  await phone.sync();
  server.requests = [];
  return phone;
}

test('loaded rows are available after a restart without a network', async () => {
  const product = server.addProduct();
  const order = server.saveOrder(buildOrder());
  const phone = await startSignedInPhone(server);
  phone.setOnline(false);

  await phone.start();

  expect(phone.store.products.list).toEqual([product]);
  expect(phone.store.orders.list).toEqual([order]);
});

test('an event fetches the changed rows', async () => {
  const phone = await startConnectedPhone();
  const order = server.saveOrder(buildOrder());

  phone.sockets.at(-1).emitMessage({type: 'order.created', id: order.id});
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.store.orders.list).toEqual([order]);
});

test('a burst of 600 events causes one request', async () => {
  const phone = await startConnectedPhone();

  for (let index = 0; index < 600; index++) {
    phone.sockets
      .at(-1)
      .emitMessage({type: 'order.created', id: String(index)});
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.listRequests('GET /changes')).toHaveLength(1);
});

test('a heartbeat with a newer revision reveals a missed event', async () => {
  const phone = await startConnectedPhone();
  const order = server.saveOrder(buildOrder());

  phone.sockets
    .at(-1)
    .emitMessage({type: 'heartbeat', revision: server.revision});
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.store.orders.list).toEqual([order]);
});

test('a heartbeat with the known revision causes no request', async () => {
  const phone = await startConnectedPhone();

  phone.sockets
    .at(-1)
    .emitMessage({type: 'heartbeat', revision: server.revision});
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.requests).toEqual([]);
});

test('a dropped socket reconnects and fetches what it missed', async () => {
  const phone = await startConnectedPhone();
  phone.sockets.at(-1).emitClose();
  const order = server.saveOrder(buildOrder());

  await jest.advanceTimersByTimeAsync(1000);
  phone.sockets.at(-1).emitOpen(server.revision);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.store.orders.list).toEqual([order]);
});

test('a silent socket is replaced', async () => {
  const phone = await startConnectedPhone();

  await jest.advanceTimersByTimeAsync(62_000);

  expect(phone.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('the socket sends the token in a message, not in its address', async () => {
  const [socket] = (await startConnectedPhone()).sockets;

  expect(socket.url).toBe('wss://api.example.com/ws');
  expect(socket.sentMessages).toEqual([{token: 'test-token'}]);
});

test('a slow response cannot bring a deleted product back', async () => {
  const product = server.addProduct();
  const phone = await startSignedInPhone(server);
  server.addProduct({...product, isDeleted: true});
  await phone.sync();

  phone.store.products.cache.merge([product]);

  expect(phone.store.products.list).toEqual([]);
});

test('a damaged cache is loaded again', async () => {
  const product = server.addProduct();
  const phone = await startSignedInPhone(server);
  const {values} = phone.services.storage;
  const [shardKey] = [...values].find(([, text]) => text.includes(product.id));
  values.set(shardKey, '{');

  await phone.start();
  await phone.sync();

  expect(phone.store.products.list).toEqual([product]);
});

test('an expired cursor reloads the lists and keeps the outbox', async () => {
  const lostOrder = server.saveOrder(buildOrder());
  const phone = await startSignedInPhone(server);
  const sale = buildSaleRequest();
  server.failRequests('POST /orders', {count: Infinity});
  await phone.store.orders.createOrder(sale);
  server.orders.delete(lostOrder.id);
  server.failRequests('GET /changes', {
    response: buildRefusal(410, 'cursor_expired'),
  });

  await phone.sync();

  expect(phone.store.orders.list.map(({id}) => id)).toEqual([sale.id]);
});

describe('a reload', () => {
  const expireCursor = () =>
    server.failRequests('GET /changes', {
      response: buildRefusal(410, 'cursor_expired'),
    });

  test('that fails keeps the synced sales on the phone', async () => {
    const order = server.saveOrder(buildOrder());
    const phone = await startSignedInPhone(server);
    expireCursor();
    server.failRequests('GET /orders', {count: Infinity});

    await phone.sync();

    expect(phone.store.orders.list).toEqual([order]);
  });

  test('takes a restored row although its revision is lower', async () => {
    const restoredOrder = server.saveOrder(buildOrder());
    server.saveOrder({...restoredOrder, status: 'pending'});
    const phone = await startSignedInPhone(server);
    server.orders.set(restoredOrder.id, restoredOrder);
    expireCursor();

    await phone.sync();

    expect(phone.store.orders.list).toEqual([restoredOrder]);
  });
});
