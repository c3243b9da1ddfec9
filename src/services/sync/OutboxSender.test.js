import {buildRefusal} from '../../../dev/FakeServer';
import {
  PICKED_PHOTO,
  startSignedInPhone,
} from '../../../dev/testing/createTestPhone';
import {
  buildOrderRequest,
  buildSaleRequest,
} from '../../../dev/testing/factories';

const LONGEST_BACKOFF_MS = 30_000;
let phone;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedInPhone();
  server = phone.server;
});

async function queueOffline(...requests) {
  phone.setOnline(false);
  for (const request of requests) {
    await phone.store.orders.createOrder(request);
  }
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnect() {
  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

const listServerOrderIds = () => [...server.orders.keys()];
const matchOrder =
  request =>
  ({body}) =>
    body.id === request.id;

test('offline sales are sent in the order in which they were made, whatever the clock does', async () => {
  const sales = [buildSaleRequest(), buildSaleRequest()];
  await queueOffline(sales[0]);
  jest.setSystemTime(Date.now() - 3_600_000);
  await queueOffline(sales[1]);
  await phone.start();

  await reconnect();

  expect(listServerOrderIds()).toEqual(sales.map(({id}) => id));
});

test('an offline sale keeps the time at which it was made', async () => {
  const sale = buildSaleRequest();
  const soldAt = new Date().toISOString();
  await queueOffline(sale);
  await jest.advanceTimersByTimeAsync(3_600_000);

  await reconnect();

  expect(server.orders.get(sale.id).createdAt).toBe(soldAt);
});

test('a sale submitted twice at once is queued once', async () => {
  const sale = buildSaleRequest();
  phone.setOnline(false);

  await Promise.all([
    phone.store.orders.createOrder(sale),
    phone.store.orders.createOrder(sale),
  ]);

  expect(phone.store.sync.pendingEntries).toHaveLength(1);
});

test('after a lost response the sale is sent again with the same id', async () => {
  const sale = buildSaleRequest();
  server.failRequests('POST /orders', {isProcessed: true});

  await phone.store.orders.createOrder(sale);
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  expect(server.listRequests('POST /orders').map(({body}) => body.id)).toEqual([
    sale.id,
    sale.id,
  ]);
  expect(phone.store.sync.pendingEntries).toEqual([]);
});

test.each([
  ['408', buildRefusal(408, 'request_timeout')],
  ['429', buildRefusal(429, 'rate_limited')],
  ['500', buildRefusal(500, 'internal_error')],
  ['503', buildRefusal(503, 'service_unavailable')],
  ['a timeout', undefined],
  ['a Wi-Fi sign-in page', {status: 200, data: '<html>Sign in</html>'}],
  ["a proxy's JSON", {status: 200, data: {ok: true}}],
  ["a proxy's 403", {status: 403, data: 'Forbidden'}],
])(
  'after %s the sale is retried without a change in connectivity',
  async (_, response) => {
    const sale = buildSaleRequest();
    server.failRequests('POST /orders', {response, count: 2});

    await phone.store.orders.createOrder(sale);
    await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

    expect(listServerOrderIds()).toEqual([sale.id]);
  },
);

test('a retryable failure holds back later sales', async () => {
  const [first, second] = [buildSaleRequest(), buildSaleRequest()];
  const response = buildRefusal(503, 'service_unavailable');
  server.failRequests('POST /orders', {
    response,
    count: Infinity,
    matches: matchOrder(first),
  });
  await queueOffline(first, second);

  await reconnect();
  await jest.advanceTimersByTimeAsync(10 * LONGEST_BACKOFF_MS);

  expect(listServerOrderIds()).toEqual([]);
});

test('after five 500s from a healthy server an entry blocks only its own order', async () => {
  const [first, second] = [buildSaleRequest(), buildSaleRequest()];
  const response = buildRefusal(500, 'internal_error');
  server.failRequests('POST /orders', {
    response,
    count: Infinity,
    matches: matchOrder(first),
  });
  await queueOffline(first, second);

  await reconnect();
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);

  const sentIds = server.listRequests('POST /orders').map(({body}) => body.id);
  expect(sentIds.indexOf(second.id)).toBe(5);
  expect(phone.store.sync.pendingEntries.map(({id}) => id)).toEqual([first.id]);
});

describe('a refused entry', () => {
  let refusedOrder;

  beforeEach(async () => {
    refusedOrder = buildOrderRequest();
    server.failRequests('POST /orders', {
      response: buildRefusal(422, 'invalid_request'),
    });
    await queueOffline(refusedOrder);
    await phone.store.orders.markPaid(refusedOrder.id, 'cash');
    await reconnect();
  });

  test('is failed with its reason, also after a restart', async () => {
    await phone.start();

    expect(phone.store.sync.failedEntries).toMatchObject([
      {failure: {code: 'invalid_request'}},
    ]);
  });

  test('blocks the later entries of its order', () => {
    expect(server.listRequests('POST /orders/:id/payments')).toEqual([]);
  });

  test('does not block another order', async () => {
    const sale = buildSaleRequest();

    await phone.store.orders.createOrder(sale);
    await phone.sync();

    expect(listServerOrderIds()).toEqual([sale.id]);
  });

  test('is sent with the entries behind it on Retry', async () => {
    await phone.store.sync.retryEntry(phone.store.sync.failedEntries[0]);
    await phone.sync();

    expect(server.orders.get(refusedOrder.id).paymentMethod).toBe('cash');
  });

  test("takes its order's later entries with it on Discard", async () => {
    await phone.store.sync.discardEntry(phone.store.sync.failedEntries[0]);

    expect(phone.store.sync.outbox.entries).toEqual([]);
  });
});

test('a failed storage write rejects the sale and sends nothing', async () => {
  phone.services.storage.isFull = true;

  await expect(
    phone.store.orders.createOrder(buildSaleRequest()),
  ).rejects.toMatchObject({code: 'storage_failed'});
  await phone.sync();

  expect(listServerOrderIds()).toEqual([]);
});

test('an entry stays queued until its order is saved in the cache', async () => {
  await queueOffline(buildSaleRequest());
  phone.services.storage.isFull = true;

  await reconnect();

  expect(phone.store.sync.pendingEntries).toHaveLength(1);
});

test('queued sales still reach the server while the storage is full', async () => {
  await queueOffline(buildSaleRequest(), buildSaleRequest());
  phone.services.storage.isFull = true;

  await reconnect();

  expect(listServerOrderIds()).toHaveLength(2);
});

test('a photo is uploaded only after its order exists', async () => {
  const order = buildOrderRequest();
  await queueOffline(order);
  await phone.store.orders.addProof(order.id, PICKED_PHOTO);

  await reconnect();

  const writes = server.requests
    .map(({route}) => route)
    .filter(route => route.startsWith('POST /orders'));
  expect(writes).toEqual(['POST /orders', 'POST /orders/:id/proofs']);
});

test('a photo that is still uploading does not delay a sale', async () => {
  const [order, sale] = [buildOrderRequest(), buildSaleRequest()];
  server.routes['POST /orders/:id/proofs'] = () => new Promise(() => {});
  await phone.store.orders.createOrder(order);
  await phone.store.orders.addProof(order.id, PICKED_PHOTO);

  await phone.store.orders.createOrder(sale);
  await jest.advanceTimersByTimeAsync(0);

  expect(listServerOrderIds()).toContain(sale.id);
});

test("a photo's file stays on the phone until it is uploaded", async () => {
  const order = buildOrderRequest();
  await queueOffline(order);
  await phone.store.orders.addProof(order.id, PICKED_PHOTO);
  expect(phone.services.files.paths.size).toBe(1);

  await reconnect();

  expect(phone.services.files.paths.size).toBe(0);
});
