import {expect, test} from './support/fixtures.mjs';
import {
  addToCart,
  getButtonStartingWith,
  openCart,
  openPayment,
  sellForExactCash,
  typeOnKeypad,
} from './support/posSteps.mjs';
import {addProduct} from './support/productSteps.mjs';

async function openSellWithCart(owner, openPhone, basePrice = 2500) {
  await owner.createProduct({basePrice});
  const phone = await openPhone(owner);
  await phone.openTab('Sell');
  await addToCart(phone, 'Tote Bag');
  return phone;
}

async function waitUntilSynced(phone, owner, orderCount) {
  await expect.poll(() => owner.listOrders()).toHaveLength(orderCount);
  await expect(phone.getText(/^\d+ pending$/)).toBeHidden();
}

test('acceptance check 2: both variations of a new product can be sold', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await addProduct(phone, {
    name: 'Tote Bag',
    variations: [
      {label: 'Red', price: '25.00'},
      {label: 'Blue', price: '27.00'},
    ],
  });
  await phone.openTab('Sell');

  for (const [label, price] of [
    ['Red', 'RM25.00'],
    ['Blue', 'RM27.00'],
  ]) {
    await addToCart(phone, 'Tote Bag');
    await phone.selectOption(`${label} ${price}`);
    await phone.tap(`Add · ${price}`);
  }

  await expect(phone.getButton('View cart, 2 items, RM52.00')).toBeVisible();
});

test('acceptance check 3: RM60.00 for RM52.00 gives RM8.00 change and a Completed order', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone, 5200);
  await openPayment(phone, 'RM52.00');

  await typeOnKeypad(phone, '60');
  await expect(phone.page.getByLabel('Change due RM8.00')).toBeVisible();
  await phone.tap('Pay RM52.00');

  await expect(phone.getText('RM60.00 received for RM52.00')).toBeVisible();
  await phone.tap('New sale');
  await phone.openTab('Orders');
  await expect(
    getButtonStartingWith(phone, 'Walk-in customer'),
  ).toHaveAccessibleName(/In-store.*RM52\.00, Completed/);
  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([{status: 'completed', source: 'instore', changeDue: 800}]);
});

test('acceptance check 4: Pay is disabled while the cash is short', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone, 5200);
  await openPayment(phone, 'RM52.00');
  await expect(phone.getButton('Pay RM52.00')).toBeEnabled();

  await typeOnKeypad(phone, '50');

  await expect(phone.page.getByLabel('Short by RM2.00')).toBeVisible();
  await expect(phone.getButton('Pay RM52.00')).toBeDisabled();
});

test('acceptance check 5: two offline sales sync once each', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone);
  await phone.setOffline(true);
  await sellForExactCash(phone, 'RM25.00');
  await addToCart(phone, 'Tote Bag', 'Tote Bag');
  await sellForExactCash(phone, 'RM50.00');
  await expect(phone.getText('2 pending')).toBeVisible();

  await phone.setOffline(false);

  await waitUntilSynced(phone, owner, 2);
  expect(await owner.listOrders()).toMatchObject([
    {total: 5000},
    {total: 2500},
  ]);
});

test('a cash sale of one product takes four taps', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone);

  await openPayment(phone, 'RM25.00');
  await phone.tap('Pay RM25.00');

  await expect(phone.getText('#1 · In-store · Cash')).toBeVisible();
  expect(await owner.listOrders()).toMatchObject([
    {total: 2500, amountTendered: 2500, changeDue: 0},
  ]);
});

test('a lost response ends with one order', async ({owner, openPhone}) => {
  const phone = await openSellWithCart(owner, openPhone);
  const isSale = request =>
    request.method() === 'POST' && request.url().endsWith('/orders');
  let isResponseLost = false;
  await phone.page.route(`${owner.apiUrl}/orders`, async route => {
    if (isResponseLost || !isSale(route.request())) {
      return route.fallback();
    }
    isResponseLost = true;
    await route.fetch();
    return route.abort();
  });
  const retryResponse = phone.page.waitForResponse(response =>
    isSale(response.request()),
  );

  await sellForExactCash(phone, 'RM25.00');

  expect((await retryResponse).ok()).toBe(true);
  expect(isResponseLost).toBe(true);
  expect(await owner.listOrders()).toHaveLength(1);
});

test('a double tap on Pay ends with one order', async ({owner, openPhone}) => {
  const phone = await openSellWithCart(owner, openPhone);
  await openPayment(phone, 'RM25.00');

  await phone.getButton('Pay RM25.00').dblclick();

  await expect(phone.getText('#1 · In-store · Cash')).toBeVisible();
  expect(await owner.listOrders()).toHaveLength(1);
});

test('a restart with a pending sale ends with one order', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone);
  await phone.setOffline(true);
  await sellForExactCash(phone, 'RM25.00');
  await phone.restart();
  await phone.openTab('Sell');
  await expect(phone.getText('1 pending')).toBeVisible();

  await phone.setOffline(false);

  await waitUntilSynced(phone, owner, 1);
  await expect(phone.getText('View cart')).toBeHidden();
});

test('a percentage discount reaches the order', async ({owner, openPhone}) => {
  const phone = await openSellWithCart(owner, openPhone);
  await openCart(phone);

  await phone.selectOption('%');
  await phone.getField('Percent off').fill('10');
  await phone.tap('Pay RM22.50');
  await phone.selectOption('Card');
  await phone.tap('I’ve received RM22.50');

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([{discount: 250, total: 2250, paymentMethod: 'card'}]);
});

test('cash is rounded to 5 sen when the business has turned it on', async ({
  owner,
  openPhone,
}) => {
  await owner.request('PATCH', '/business', {isCashRoundingEnabled: true});
  const phone = await openSellWithCart(owner, openPhone, 2673);
  await openPayment(phone, 'RM26.73');

  await phone.tap('Pay RM26.75');

  await expect(phone.getText('Rounding')).toBeVisible();
  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([{roundingAmount: 2, total: 2675, changeDue: 0}]);
});

test('the success screen shares the receipt offline', async ({
  owner,
  openPhone,
}) => {
  const phone = await openSellWithCart(owner, openPhone);
  await phone.setOffline(true);
  await openPayment(phone, 'RM25.00');
  await phone.tap('Pay RM25.00');

  await phone.tap('Share receipt');
  await phone.tap('Print receipt');

  await expect
    .poll(() => phone.listDeviceCalls('createPdf'))
    .toMatchObject([{html: expect.stringContaining('Tote Bag')}]);
  expect(await phone.listDeviceCalls('shareText')).toMatchObject([
    {message: expect.stringContaining('RM25.00')},
  ]);
});
