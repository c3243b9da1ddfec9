import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {
  buildItem,
  buildOrder,
  buildSaleRequest,
} from '../../dev/testing/factories';
import {describeLine} from '../domain/products';
import {UNDO_DURATION_MS} from './SyncStore';

const STATUS_ROUTE = 'POST /orders/:id/status';
const SHIPMENT = {courier: 'jnt', trackingNumber: '630000000001'};
let server;
let phone;
let product;
let orderId;

const buildProductItem = qty =>
  buildItem({...describeLine(product, product.variations[0]), qty});
const getStock = () => phone.store.products.getStock(product.variations[0]);
const getOrder = () => phone.store.orders.get(orderId);
const moveOrder = (to, shipment) =>
  phone.store.orders.changeStatuses([{orderId, to, shipment}]);

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  product = server.addProduct({stock: 0});
  orderId = server.saveOrder(buildOrder({items: [buildProductItem(4)]})).id;
  phone = await startSignedInPhone(server);
});

test('a pending sale has a short reference and no number', async () => {
  const sale = buildSaleRequest({id: 'abcdef12-0000-4000-8000-000000000000'});
  phone.setOnline(false);

  await phone.store.orders.createOrder(sale);

  expect(phone.store.orders.get(sale.id)).toMatchObject({
    number: null,
    shortReference: 'ABCDEF12',
    syncState: 'local',
  });
});

test('a pending sale lowers the stock shown, below zero too', async () => {
  phone.setOnline(false);

  await phone.store.orders.createOrder(
    buildSaleRequest({items: [buildProductItem(2)]}),
  );

  expect(getStock()).toBe(-2);
});

describe('after the server confirms a sale', () => {
  beforeEach(async () => {
    server.failRequests('GET /changes', {count: Infinity});
    await phone.store.orders.createOrder(
      buildSaleRequest({items: [buildProductItem(2)]}),
    );
    await phone.store.sync.sender.flush();
  });

  test('the stock shown stays down while no change can be pulled', () => {
    expect(phone.store.sync.pendingEntries).toEqual([]);
    expect(getStock()).toBe(-2);
  });

  test('the stock shown stays down after a restart', async () => {
    await phone.start();

    expect(getStock()).toBe(-2);
  });

  test('a newer product row is not lowered again', () => {
    const {products} = phone.store;
    const variation = {...product.variations[0], stock: -2};

    products.cache.merge([
      {...product, variations: [variation], revision: server.revision},
    ]);

    expect(products.getStock(variation)).toBe(-2);
  });
});

test('a pull replaces a confirmed stock change that the server did not make', async () => {
  await phone.store.orders.createOrder(
    buildSaleRequest({items: [buildProductItem(2)]}),
  );

  await phone.sync();

  expect(getStock()).toBe(0);
});

test('a pending edit and cancellation move the stock shown by their difference', async () => {
  phone.setOnline(false);
  const pricing = {country: 'MY', items: [buildProductItem(3)]};

  await phone.store.orders.editOrder(orderId, {baseEditId: null, pricing});
  const stockAfterEdit = getStock();
  await moveOrder('cancelled');

  expect([stockAfterEdit, getStock()]).toEqual([1, 4]);
});

test('a sale that the feed delivers while it is still queued is listed once', async () => {
  const sale = buildSaleRequest();
  server.failRequests('POST /orders', {isProcessed: true, count: Infinity});

  await phone.store.orders.createOrder(sale);
  await phone.sync();

  expect(
    phone.store.orders.list.filter(({id}) => id === sale.id),
  ).toMatchObject([{number: '2'}]);
});

test('a status change shows at once and is sent when Undo expires', async () => {
  await moveOrder('pending');
  await phone.sync();
  expect([getOrder().status, server.orders.get(orderId).status]).toEqual([
    'pending',
    'new',
  ]);

  await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);

  expect(server.orders.get(orderId).status).toBe('pending');
});

test("Undo removes the change and its order's later moves, and nothing is sent", async () => {
  const undo = await moveOrder('pending');
  await moveOrder('in_transit', SHIPMENT);

  await undo();
  await jest.advanceTimersByTimeAsync(2 * UNDO_DURATION_MS);

  expect(getOrder().status).toBe('new');
  expect(server.listRequests(STATUS_ROUTE)).toEqual([]);
});

test('Undo reports that it is too late once the change was released', async () => {
  const undo = await moveOrder('pending');
  await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);

  expect(await undo()).toBe(false);
});

test('a change behind Undo does not delay a sale', async () => {
  const sale = buildSaleRequest();
  await moveOrder('pending');

  await phone.store.orders.createOrder(sale);
  await phone.sync();

  expect(server.orders.has(sale.id)).toBe(true);
});

test('a change behind Undo is sent after a restart', async () => {
  await moveOrder('pending');

  await phone.start();
  await phone.sync();

  expect(server.orders.get(orderId).status).toBe('pending');
});

test('a move that is not allowed is refused on the phone', async () => {
  await expect(moveOrder('completed')).rejects.toMatchObject({
    code: 'status_move_not_allowed',
  });
});

test('a move to In Transit without a tracking number is refused on the phone', async () => {
  await moveOrder('pending');

  await expect(moveOrder('in_transit')).rejects.toMatchObject({
    code: 'tracking_number_required',
  });
});

test('a lost conflict is reported and blocks nothing', async () => {
  await moveOrder('pending');
  await phone.store.orders.markPaid(orderId, 'cash');
  server.saveOrder({...server.orders.get(orderId), status: 'cancelled'});

  await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);

  expect(phone.store.sync.conflictEntries).toMatchObject([
    {conflict: {status: 'cancelled'}},
  ]);
  expect(phone.store.sync.outbox.entries).toEqual([]);
});

test('a pending edit becomes the base of the next edit', async () => {
  phone.setOnline(false);
  await phone.store.orders.editOrder(orderId, {
    baseEditId: null,
    notes: 'First',
  });

  await phone.store.orders.editOrder(orderId, {
    baseEditId: getOrder().lastEditId,
    notes: 'Second',
  });

  const [firstEdit, secondEdit] = phone.store.sync.pendingEntries;
  expect(secondEdit.payload.baseEditId).toBe(firstEdit.id);
});

test('the last unit price is offered per currency', async () => {
  const item = {...buildProductItem(1), unitPrice: 900};
  await phone.store.orders.createOrder(
    buildSaleRequest({country: 'SG', items: [item]}),
  );

  const findPrice = currency =>
    phone.store.orders.findLastUnitPrice(product.id, currency);

  expect([findPrice('SGD'), findPrice('BND')]).toEqual([900, null]);
});

test('a restart keeps every open order and the latest 2,000 closed ones', async () => {
  const closedOrders = Array.from({length: 2001}, (_, index) =>
    server.saveOrder(
      buildOrder({
        status: 'completed',
        createdAt: new Date(Date.now() + index).toISOString(),
      }),
    ),
  );
  await phone.sync();

  await phone.start();

  expect(phone.store.orders.list).toHaveLength(2001);
  expect(phone.store.orders.get(closedOrders[0].id)).toBeUndefined();
});

test("a pending edit of a cash order's total shows the cash that the server will record", async () => {
  phone.setOnline(false);
  await phone.store.orders.markPaid(orderId, 'cash');
  const pricing = {country: 'MY', items: [buildItem({unitPrice: 700, qty: 1})]};

  await phone.store.orders.editOrder(orderId, {baseEditId: null, pricing});

  expect(getOrder()).toMatchObject({amountTendered: 700, changeDue: 0});
});

test('a pending edit does not change the total of an order that was shipped meanwhile', async () => {
  const {total} = getOrder();
  server.failRequests('POST /orders/:id/edits', {count: Infinity});
  const pricing = {country: 'MY', items: [buildProductItem(1)]};
  await phone.store.orders.editOrder(orderId, {baseEditId: null, pricing});
  server.saveOrder({...server.orders.get(orderId), status: 'in_transit'});

  await phone.sync();

  expect(getOrder().total).toBe(total);
});
