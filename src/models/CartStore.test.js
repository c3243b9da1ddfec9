import fc from 'fast-check';
import {when} from 'mobx';
import {FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildSaleRequest} from '../../dev/testing/factories';
import {MAX_AMOUNT, MAX_QUANTITY} from '../domain/limits';
import {describeLine} from '../domain/products';

const LINE = {nameSnapshot: 'Gift Wrap', unitPrice: 2500, qty: 1};
const CASH = {
  paymentMethod: 'cash',
  amountTendered: 2500,
  isCashRounded: false,
};

async function startPhoneWithCart(server) {
  const phone = await startSignedInPhone(server);
  phone.store.cart.addLine(LINE);
  await phone.store.localStorage.lastWrite;
  return phone;
}

async function restartPhone(phone) {
  await phone.store.localStorage.lastWrite;
  await phone.start();
}

function sellCart({store: {cart}}, payment = CASH) {
  return cart.completeSale(cart.current.id, payment);
}

test('the cart survives a restart with its id, discount and customer', async () => {
  const phone = await startPhoneWithCart();
  phone.store.cart.setDiscount({type: 'percent', text: '10'});
  phone.store.cart.setCustomer({name: 'Siti', phone: null});
  const expectedCart = phone.store.cart.current;

  await restartPhone(phone);

  expect(phone.store.cart.current).toEqual(expectedCart);
});

test("a sale is sent with the cart's id and an explicit isCashRounded", async () => {
  const phone = await startPhoneWithCart();
  const {id} = phone.store.cart.current;

  await sellCart(phone, {...CASH, paymentMethod: 'card'});
  await phone.sync();

  expect(phone.server.listRequests('POST /orders')[0].body).toMatchObject({
    id,
    source: 'instore',
    paymentMethod: 'card',
    amountTendered: null,
    isCashRounded: false,
  });
});

test('a sale queues the order and empties the cart in one write', async () => {
  const phone = await startPhoneWithCart();
  phone.setOnline(false);
  const {id} = phone.store.cart.current;
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  await sellCart(phone);
  await restartPhone(phone);

  const localWrites = setMany.mock.calls
    .map(([valuesByKey]) => Object.keys(valuesByKey))
    .filter(keys => keys[0].startsWith('local/'));
  expect(localWrites).toEqual([
    [expect.stringContaining(id), expect.stringContaining('carts')],
  ]);
  expect(phone.store.cart.isEmpty).toBe(true);
  expect(phone.store.cart.current.id).not.toBe(id);
});

test('concurrent and repeated confirmations make one order', async () => {
  const phone = await startPhoneWithCart();
  const {cart} = phone.store;
  const {id} = cart.current;

  await Promise.all([cart.completeSale(id, CASH), cart.completeSale(id, CASH)]);
  cart.addLine(LINE);
  await cart.completeSale(id, CASH);
  await phone.sync();

  expect([...phone.server.orders.keys()]).toEqual([id]);
  expect(cart.current.items).toHaveLength(1);
});

test('holding during the write of a sale does not store the sold cart', async () => {
  const phone = await startPhoneWithCart();

  const sale = sellCart(phone);
  phone.store.cart.hold();
  await sale;

  expect(await phone.store.localStorage.read('carts')).toMatchObject({
    current: {items: []},
    held: [],
  });
});

test('a stored cart whose id is already an order is cleared at start', async () => {
  const phone = await startPhoneWithCart();
  const {current} = phone.store.cart;
  phone.setOnline(false);
  await phone.store.orders.createOrder(buildSaleRequest({id: current.id}));
  await phone.store.localStorage.write('carts', {current, held: []});

  await restartPhone(phone);

  expect(phone.store.cart.isEmpty).toBe(true);
  expect(phone.store.cart.current.id).not.toBe(current.id);
});

test('a sale whose write fails keeps the cart and can be retried', async () => {
  const phone = await startPhoneWithCart();
  const expectedCart = phone.store.cart.current;
  phone.services.storage.isFull = true;

  await expect(sellCart(phone)).rejects.toMatchObject({code: 'storage_failed'});

  expect(phone.store.cart.current).toBe(expectedCart);
  expect(phone.store.orders.list).toEqual([]);
  phone.services.storage.isFull = false;
  await sellCart(phone);
  expect(phone.store.orders.list.map(({id}) => id)).toEqual([expectedCart.id]);
});

test('an edit whose write fails stays in the cart and sets saveError', async () => {
  const phone = await startPhoneWithCart();
  const {cart} = phone.store;
  phone.services.storage.isFull = true;

  cart.addLine(LINE);
  await when(() => cart.saveError !== null);

  expect(cart.saveError.code).toBe('storage_failed');
  expect(cart.current.items).toHaveLength(2);
});

test.each([
  ['insufficient_cash', {}, 2499],
  ['quantity_too_large', {qty: MAX_QUANTITY + 1, unitPrice: 0}, 2500],
  ['total_too_large', {unitPrice: MAX_AMOUNT}, MAX_AMOUNT],
  ['total_too_large', {}, MAX_AMOUNT + 1],
])('a sale is refused with %s', async (code, lineFields, amountTendered) => {
  const phone = await startPhoneWithCart();
  phone.store.cart.addLine({...LINE, ...lineFields});

  await expect(
    sellCart(phone, {...CASH, amountTendered}),
  ).rejects.toMatchObject({code});

  expect(phone.store.orders.list).toEqual([]);
});

test("a cart keeps its currency when the business's country changes", async () => {
  const {store} = await startPhoneWithCart();
  const {cart, business} = store;
  const {id} = cart.current;

  store.setBusiness({...business, defaultCountry: 'SG', revision: 99});

  expect(cart.currency).toBe('MYR');
  cart.hold();
  expect(cart.currency).toBe('SGD');
  cart.resume(id);
  cart.addLine(LINE);
  expect(cart.currency).toBe('MYR');
});

test('shortages count the sales that have not synced', async () => {
  const server = new FakeServer();
  const product = server.addProduct({stock: 1});
  const phone = await startSignedInPhone(server);
  const {cart} = phone.store;
  const line = {...LINE, ...describeLine(product, product.variations[0])};
  phone.setOnline(false);
  cart.addLine(line);
  expect(cart.shortages).toEqual([]);
  await sellCart(phone);

  cart.addLine(line);

  expect(cart.shortages).toMatchObject([{qty: 1, stock: 0}]);
});

test('no sequence of holds, resumes, sales and restarts loses or duplicates a line', async () => {
  const commands = fc.array(
    fc.constantFrom('add', 'add', 'hold', 'resume', 'sell', 'restart'),
    {minLength: 8, maxLength: 20},
  );

  await fc.assert(
    fc.asyncProperty(commands, async names => {
      const phone = await startSignedInPhone();
      const expectedPrices = [];
      for (const name of names) {
        const {cart} = phone.store;
        await {
          add: () =>
            cart.addLine({
              ...LINE,
              unitPrice: expectedPrices.push(expectedPrices.length + 1),
            }),
          hold: () => cart.hold(),
          resume: () => cart.resume(cart.held.at(-1)?.id),
          sell: () => cart.isEmpty || sellCart(phone),
          restart: () => restartPhone(phone),
        }[name]();
      }
      await restartPhone(phone);
      await phone.sync();

      const {current, held} = phone.store.cart;
      const prices = [current, ...held, ...phone.server.orders.values()]
        .flatMap(({items}) => items.map(item => item.unitPrice))
        .sort((a, b) => a - b);
      await phone.stop();
      expect(prices).toEqual(expectedPrices);
    }),
    {numRuns: 25},
  );
});

test('a confirmation of another cart does not sell the current one', async () => {
  const phone = await startPhoneWithCart();
  const {cart} = phone.store;
  const {id} = cart.current;
  cart.hold();
  cart.addLine(LINE);

  await expect(cart.completeSale(id, CASH)).rejects.toMatchObject({
    code: 'not_found',
  });

  expect(phone.store.orders.list).toEqual([]);
});
