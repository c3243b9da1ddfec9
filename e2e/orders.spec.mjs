import {expect, test} from './support/fixtures.mjs';
import {
  getOrderRow,
  getStatusTab,
  searchOrders,
  swipeOrder,
} from './support/orderListSteps.mjs';

const TRACKING_NUMBER = '630418827465';
// A status change waits five seconds behind its Undo toast.
const AFTER_UNDO = {timeout: 30_000};

async function openOrders(openPhone, account) {
  const phone = await openPhone(account);
  await phone.openTab('Orders');
  await expect(getStatusTab(phone, 'All')).toHaveAccessibleName(/\d/);
  return phone;
}

async function shipOrder(phone, order) {
  await swipeOrder(phone, order, 'right');
  await phone.getField('Tracking number').fill(TRACKING_NUMBER);
  await phone.tap('Save and mark In Transit');
  await expect(getOrderRow(phone, order)).toContainText('In Transit');
}

async function returnOrder(phone, order) {
  await swipeOrder(phone, order, 'left');
  await phone.tap('Return');
  await phone.tap('Mark as returned');
  await expect(getOrderRow(phone, order)).toContainText('Returned');
}

async function selectAllOrders(phone) {
  await phone.tap('Select orders');
  await phone.tap('Select all');
}

function expectServerStatus(account, order, status) {
  return expect
    .poll(
      async () => (await account.get(`/orders/${order.id}`)).status,
      AFTER_UNDO,
    )
    .toBe(status);
}

test('acceptance check 7: two right swipes ask for a tracking number and record both moves', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder();
  const phone = await openOrders(openPhone, owner);

  await swipeOrder(phone, order, 'right');
  await expect(getOrderRow(phone, order)).toContainText('Pending');
  await swipeOrder(phone, order, 'right');
  await phone.tap('Save and mark In Transit');
  await expect(
    phone.getText('Type or scan the tracking number.'),
  ).toBeVisible();
  await phone.getField('Tracking number').fill(TRACKING_NUMBER);
  await phone.tap('Save and mark In Transit');

  await expectServerStatus(owner, order, 'in_transit');
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({
    shipment: {courier: 'jnt', trackingNumber: TRACKING_NUMBER},
    statusEvents: [{to: 'new'}, {to: 'pending'}, {to: 'in_transit'}],
  });
});

test('acceptance check 8: a local phone number finds an order with the country code', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder({customerPhone: '+60123456789'});
  const otherOrder = await owner.createOrder({customerPhone: '+60198765432'});
  const phone = await openOrders(openPhone, owner);

  await searchOrders(phone, '012-345 6789');

  await expect(getOrderRow(phone, otherOrder)).toBeHidden();
  await expect(getOrderRow(phone, order)).toBeVisible();
  await expect(getStatusTab(phone, 'All')).toHaveAccessibleName('All, 1');
});

test('acceptance check 11: a return leaves revenue and the average, and restores stock', async ({
  owner,
  openPhone,
}) => {
  const product = await owner.createProduct({
    variations: [{label: 'Red', stock: 5}],
  });
  const line = {productId: product.id, variationId: product.variations[0].id};
  await owner.createSale({items: [{unitPrice: 1000}]});
  const sale = await owner.createSale({items: [{...line, qty: 2}]});
  const getStock = async () =>
    (await owner.get(`/products/${product.id}`)).variations[0].stock;
  expect(await getStock()).toBe(3);
  const phone = await openOrders(openPhone, owner);

  await returnOrder(phone, sale);

  await expectServerStatus(owner, sale, 'returned');
  expect(await getStock()).toBe(5);
  expect((await owner.get('/analytics?period=year')).totals).toMatchObject([
    {revenue: 1000, orderCount: 1, averageOrderValue: 1000},
  ]);
});

test('Undo takes a swipe back before it reaches the server', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder();
  const laterOrder = await owner.createOrder();
  const phone = await openOrders(openPhone, owner);

  await swipeOrder(phone, order, 'right');
  await phone.tap('Undo');

  await expect(getOrderRow(phone, order)).toContainText('New');
  // The outbox sends in order, so the first move would have arrived before this one.
  await swipeOrder(phone, laterOrder, 'right');
  await expectServerStatus(owner, laterOrder, 'pending');
  expect((await owner.get(`/orders/${order.id}`)).status).toBe('new');
});

test('a scanned label fills the tracking sheet, and later finds its order', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.moveOrder(await owner.createOrder(), 'pending');
  const otherOrder = await owner.createOrder();
  const phone = await openOrders(openPhone, owner);

  await swipeOrder(phone, order, 'right');
  await phone.tap('Scan');
  await phone.scanCode('ER123456785MY');
  await expect(phone.page.getByRole('radio', {name: 'Pos Laju'})).toBeChecked();
  await phone.tap('Save and mark In Transit');
  await phone.tap('Scan a barcode');
  await phone.scanCode('ER123456785MY');

  await expect(getOrderRow(phone, otherOrder)).toBeHidden();
  await expect(getOrderRow(phone, order)).toContainText('In Transit');
});

test('a bulk advance moves what it can and names the order that it cannot', async ({
  owner,
  openPhone,
}) => {
  const shipment = {courier: 'jnt', trackingNumber: TRACKING_NUMBER};
  const trackedOrder = await owner.moveOrder(
    await owner.createOrder({shipment}),
    'pending',
  );
  const untrackedOrder = await owner.moveOrder(
    await owner.createOrder(),
    'pending',
  );
  const phone = await openOrders(openPhone, owner);

  await selectAllOrders(phone);
  await phone.tap('Move 2 to In Transit');

  await expect(
    phone.getText(`Tracking number needed: #${untrackedOrder.number}`),
  ).toBeVisible();
  await phone.tap('Show');
  await expect(getOrderRow(phone, trackedOrder)).toBeHidden();
  await expect(getOrderRow(phone, untrackedOrder)).toContainText('Pending');
  await expectServerStatus(owner, trackedOrder, 'in_transit');
});

test('the pick list sums the selected orders by variation', async ({
  owner,
  openPhone,
}) => {
  const product = await owner.createProduct({
    variations: [{label: 'Red'}, {label: 'Blue'}],
  });
  const [red, blue] = product.variations.map(({id, label}) => ({
    productId: product.id,
    variationId: id,
    nameSnapshot: product.name,
    variationLabel: label,
  }));
  const firstOrder = await owner.createOrder({items: [{...red, qty: 2}, blue]});
  const secondOrder = await owner.createOrder({items: [red]});
  await owner.createOrder({items: [blue]});
  const phone = await openOrders(openPhone, owner);

  await getOrderRow(phone, firstOrder).hover();
  await phone.page.mouse.down();
  await expect(phone.getText('1 selected')).toBeVisible();
  await phone.page.mouse.up();
  await getOrderRow(phone, secondOrder).click();
  await expect(phone.getText('2 selected')).toBeVisible();
  await phone.tap('Share');
  await phone.tap('Share pick list');

  expect(await phone.listDeviceCalls('shareText')).toEqual([
    {
      title: 'Pick list',
      message:
        'Pick list\n2 orders · 4 items\n\n1 × Tote Bag, Blue\n3 × Tote Bag, Red\n\nOrders: #2, #1',
    },
  ]);
});

test('a row that is scrolled away takes its swipe actions with it', async ({
  owner,
  openPhone,
}) => {
  const orders = await Promise.all(
    Array.from({length: 40}, () => owner.createOrder()),
  );
  const [newestOrder] = await owner.listOrders();
  const phone = await openOrders(openPhone, owner);
  await swipeOrder(phone, newestOrder, 'left');
  await expect(phone.getButton('Cancel')).toBeInViewport();

  await phone.page.mouse.wheel(0, orders.length * 120);

  await expect(getOrderRow(phone, newestOrder)).toBeHidden();
  await expect(phone.getButton('Cancel')).toBeHidden();
});

test('a tap on a swiped row closes its actions without opening the order', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder();
  const phone = await openOrders(openPhone, owner);
  await swipeOrder(phone, order, 'left');
  await expect(phone.getButton('Cancel')).toBeInViewport();

  await getOrderRow(phone, order).click();

  await expect(phone.getButton('Cancel')).toBeHidden();
  await expect(getOrderRow(phone, order)).toBeVisible();
});

test('a swipe after a search moves the order that the recycled row shows', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder({customerName: 'Zainal'});
  await Promise.all(Array.from({length: 20}, () => owner.createOrder()));
  const phone = await openOrders(openPhone, owner);
  await searchOrders(phone, 'Zainal');

  await swipeOrder(phone, order, 'right');

  await expectServerStatus(owner, order, 'pending');
});

test('a search also replaces the rows below the screen', async ({
  owner,
  openPhone,
}) => {
  for (const customerName of ['Zainal', 'Farah']) {
    await Promise.all(
      Array.from({length: 20}, () => owner.createOrder({customerName})),
    );
  }
  const phone = await openOrders(openPhone, owner);
  const getRows = name => phone.page.getByRole('button', {name: `${name}, #`});
  await expect(getRows('Farah').last()).not.toBeInViewport();

  await searchOrders(phone, 'Zainal');

  await expect(getRows('Farah')).toHaveCount(0);
  await expect(getRows('Zainal').last()).not.toBeInViewport();
});

test('offline, an order is found by phone among the saved orders', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder({customerPhone: '+60123456789'});
  const otherOrder = await owner.createOrder();
  const phone = await openOrders(openPhone, owner);
  await phone.setOffline(true);
  await phone.restart();

  await searchOrders(phone, '012-345 6789');

  await expect(
    phone.getText('Showing orders saved on this phone.'),
  ).toBeVisible();
  await expect(getOrderRow(phone, order)).toBeVisible();
  await expect(getOrderRow(phone, otherOrder)).toBeHidden();
});

test('an offline advance with a tracking number survives a restart and reaches a second phone', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.moveOrder(await owner.createOrder(), 'pending');
  const phone = await openOrders(openPhone, owner);
  const secondPhone = await openOrders(openPhone, await owner.createStaff());
  await phone.setOffline(true);

  await shipOrder(phone, order);
  await phone.restart();
  await expect(getOrderRow(phone, order)).toHaveAccessibleName(
    /In Transit.*Pending sync/,
  );
  await phone.setOffline(false);

  await searchOrders(secondPhone, TRACKING_NUMBER);
  await expect(getOrderRow(secondPhone, order)).toContainText(
    'In Transit',
    AFTER_UNDO,
  );
  await expect(phone.getText('Pending sync')).toBeHidden();
});

test('an offline return survives a restart and reaches a second phone', async ({
  owner,
  openPhone,
}) => {
  const sale = await owner.createSale();
  const phone = await openOrders(openPhone, owner);
  const secondPhone = await openOrders(openPhone, await owner.createStaff());
  await phone.setOffline(true);

  await returnOrder(phone, sale);
  await phone.restart();
  await expect(getOrderRow(phone, sale)).toHaveAccessibleName(
    /Returned, Pending sync/,
  );
  await phone.setOffline(false);

  await expect(getOrderRow(secondPhone, sale)).toContainText(
    'Returned',
    AFTER_UNDO,
  );
  await expect(getStatusTab(secondPhone, 'Returned')).toHaveAccessibleName(
    'Returned, 1',
  );
});
