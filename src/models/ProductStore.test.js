import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {
  buildItem,
  buildOrder,
  buildSaleRequest,
} from '../../dev/testing/factories';
import {describeLine} from '../domain/products';

const buildProductItem = (product, qty) =>
  buildItem({...describeLine(product, product.variations[0]), qty});

const listLowStockNames = phone =>
  phone.store.products.lowStock.map(({name}) => name);

async function startOfflinePhone(server) {
  const phone = await startSignedInPhone(server);
  phone.setOnline(false);
  return phone;
}

function sellProduct(phone, product, qty) {
  return phone.store.orders.createOrder(
    buildSaleRequest({items: [buildProductItem(product, qty)]}),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pending sale adds its product to the low stock, in name order', async () => {
  const server = new FakeServer();
  const product = server.addProduct({name: 'Batik', stock: 10});
  server.addProduct({name: 'Candle', stock: 1});
  const phone = await startOfflinePhone(server);

  await sellProduct(phone, product, 7);

  expect(listLowStockNames(phone)).toEqual(['Batik', 'Candle']);
});

test('a product that was low before a pending sale is listed once', async () => {
  const server = new FakeServer();
  const product = server.addProduct({name: 'Batik', stock: 2});
  const phone = await startOfflinePhone(server);

  await sellProduct(phone, product, 1);

  expect(listLowStockNames(phone)).toEqual(['Batik']);
});

test('a pending cancellation removes its product from the low stock', async () => {
  const server = new FakeServer();
  const product = server.addProduct({stock: 0});
  const order = buildOrder({items: [buildProductItem(product, 9)]});
  server.saveOrder(order);
  const phone = await startOfflinePhone(server);

  await phone.store.orders.changeStatuses([
    {orderId: order.id, to: 'cancelled'},
  ]);

  expect(listLowStockNames(phone)).toEqual([]);
});

test('a pending sale of a deleted product does not list it as low', async () => {
  const server = new FakeServer();
  const product = server.addProduct({stock: 1});
  const phone = await startOfflinePhone(server);
  await sellProduct(phone, product, 1);

  phone.store.products.cache.merge([
    {...product, isDeleted: true, revision: product.revision + 1},
  ]);

  expect(listLowStockNames(phone)).toEqual([]);
});
