import {randomUUID} from 'node:crypto';
import {
  addParcelEvent,
  authorizeInBrowser,
  connectShop,
  connectWooCommerce,
  controlShop,
  createShippedOrder,
  getLastCopiedText,
  getRow,
  postShopifyTest,
  postWebsiteOrder,
  postWooCommerceOrder,
} from './support/channelSteps.mjs';
import {expect, test as baseTest} from './support/fixtures.mjs';
import {openMenuItem} from './support/settingsSteps.mjs';

const test = baseTest.extend({
  /** Signs the owner in and opens a Menu item. */
  openScreen: ({owner, openPhone}, provide) =>
    provide(async name => {
      const phone = await openPhone(owner);
      await openMenuItem(phone, name);
      return phone;
    }),
});

test('after Shopee is connected, an order arrives with an alert', async ({
  owner,
  openScreen,
}) => {
  const phone = await openScreen('Channels');
  await authorizeInBrowser(phone, 'Connect Shopee');
  await expect(phone.getText('Kedai Demo Official')).toBeVisible();

  await controlShop(owner, 'orders');

  await expect
    .poll(() => phone.page.evaluate(() => window.services.push.playedSounds))
    .toHaveLength(1);
  const orders = await owner.listOrders();
  expect(orders).toMatchObject([
    {source: 'shopee', status: 'new', total: 3780},
  ]);
  await expect(phone.getText('RM37.80').first()).toBeVisible();
});

test('Sync now imports an order whose push was dropped', async ({
  owner,
  openScreen,
}) => {
  await connectShop(owner);
  const phone = await openScreen('Channels');
  await phone.page.getByText(/^Last sync/).waitFor();
  await controlShop(owner, 'orders', {shouldPush: false});

  await phone.tap('Sync now');

  await expect(phone.getText('RM37.80').first()).toBeVisible();
});

test('a revoked shop is reconnected', async ({owner, openScreen}) => {
  await connectShop(owner);
  await controlShop(owner, 'revoke');
  const {shopId} = await owner.get('/channels/shopee');
  const phone = await openScreen('Channels');

  await authorizeInBrowser(phone, 'Reconnect Shopee', shopId);

  await expect(phone.getText('Connected')).toBeVisible();
});

test('Shopee is disconnected after confirmation', async ({
  owner,
  openScreen,
}) => {
  await connectShop(owner);
  const phone = await openScreen('Channels');

  await phone.tap('Disconnect Shopee');
  await phone.tap('Yes, disconnect');

  await expect(phone.getButton('Connect Shopee')).toBeVisible();
  expect((await owner.get('/channels/shopee')).state).toBe('disconnected');
});

test('Shopee products are imported', async ({owner, openScreen}) => {
  await connectShop(owner);
  const phone = await openScreen('Channels');

  await getRow(phone, 'Import products').click();
  await phone.tap('Start import');

  await expect(phone.getText('Last import: 8 added, 0 matched.')).toBeVisible();
  expect((await owner.get('/products')).items).toHaveLength(8);
});

test('linking a listing deducts its order from the chosen variation', async ({
  owner,
  openScreen,
}) => {
  await owner.createProduct({name: 'Apron'});
  const product = await owner.createProduct({
    variations: [
      {label: 'Red', stock: 5},
      {label: 'Blue', stock: 5},
    ],
  });
  await connectShop(owner);
  await controlShop(owner, 'orders');
  const phone = await openScreen('Channels');
  await getRow(phone, '1 listing has no product').click();
  await getRow(phone, 'Batik Tote Bag').click();

  const sheet = phone.page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill('tote');
  await expect(sheet.getByText('Apron')).toBeHidden();
  await sheet.getByRole('button', {name: 'Tote Bag'}).click();
  await sheet.getByRole('radio', {name: 'Blue'}).click();
  await phone.tap('Link product');

  await expect(phone.getText('Everything is linked')).toBeVisible();
  expect((await owner.get(`/products/${product.id}`)).variations).toMatchObject(
    [
      {label: 'Red', stock: 5},
      {label: 'Blue', stock: 4},
    ],
  );
});

test('the website key is shown once and authenticates an order', async ({
  owner,
  openScreen,
}) => {
  const phone = await openScreen('Channels');
  await phone.tap('Make a website key');
  await phone.tap('Copy key');
  const key = await getLastCopiedText(phone);
  await expect(phone.getText(key)).toBeVisible();
  await phone.tap('Copy address');
  const url = await getLastCopiedText(phone);

  await phone.tap('Back');
  await phone.tap('Channels');
  await postWebsiteOrder(url, key);

  await expect(phone.page.getByText(/^Last received/)).toBeVisible();
  await expect(phone.page.getByText(key)).toHaveCount(0);
  expect(await owner.listOrders()).toMatchObject([{externalRef: 'WEB-1001'}]);
});

test('a signed WooCommerce delivery arrives after set-up', async ({
  owner,
  openScreen,
}) => {
  const phone = await openScreen('Channels');
  await getRow(phone, 'WooCommerce').click();
  await phone.tap('Make a secret');
  await phone.tap('Copy secret');
  const secret = await getLastCopiedText(phone);
  await phone.tap('Copy address');

  await postWooCommerceOrder({url: await getLastCopiedText(phone), secret});

  await expect(phone.getText('Connected')).toBeVisible();
  expect(await owner.listOrders()).toMatchObject([
    {source: 'website', customerName: 'Siti Aminah', total: 9000},
  ]);
});

test('a mistyped Shopify secret raises a warning', async ({openScreen}) => {
  const phone = await openScreen('Channels');
  await getRow(phone, 'Shopify').click();
  await phone.page.getByLabel('Signing secret').fill('mistyped-secret');
  await phone.tap('Save secret');
  await phone.getText('Nothing received yet').waitFor();
  await phone.tap('Copy address');

  await postShopifyTest({
    url: await getLastCopiedText(phone),
    secret: 'shop-secret',
  });

  await phone.page.evaluate(() => {
    window.services.appState.setValue(false);
    window.services.appState.setValue(true);
  });
  await expect(phone.getText('The secret doesn’t match')).toBeVisible();
});

test('a failed delivery is listed with its reason, retried and dismissed', async ({
  owner,
  openScreen,
}) => {
  await postWooCommerceOrder(await connectWooCommerce(owner), {
    currency: 'USD',
  });
  const phone = await openScreen('Channels');
  await getRow(phone, '1 order not imported').click();
  await expect(phone.getText('Order 7301')).toBeVisible();
  await expect(
    phone.getText('It’s in USD. Jualan takes only MYR, SGD and BND.'),
  ).toBeVisible();

  await phone.tap('Retry');
  await expect(phone.getText('It still can’t be imported.')).toBeVisible();
  await phone.tap('Dismiss');
  await phone.tap('Yes, dismiss');

  await expect(phone.getText('Nothing to fix')).toBeVisible();
  expect((await owner.get('/channels/website')).failures).toEqual([]);
});

test('a courier event updates an open timeline', async ({
  owner,
  openScreen,
}) => {
  const trackingNumber = `NVMY${randomUUID().slice(0, 8).toUpperCase()}`;
  await addParcelEvent(trackingNumber, 'picked_up');
  await createShippedOrder(owner, {courier: 'ninja_van', trackingNumber});
  const phone = await openScreen('Couriers');
  await getRow(phone, 'Ninja Van').click();
  await phone.getField('Client ID').fill('ninja-demo');
  await phone.page.getByLabel('Client secret').fill('ninja-demo-secret');
  await phone.tap('Save');
  await phone.getText('Tracking on').waitFor();
  await phone.tap('Back');
  await phone.openTab('Orders');
  await getRow(phone, 'Lim Mei Ling').click();
  await expect(phone.getText('Successful Pickup')).toBeVisible();

  await addParcelEvent(trackingNumber, 'out_for_delivery');

  await expect(phone.getText('On Vehicle for Delivery')).toBeVisible();
});

test('a courier account is removed without its key being shown', async ({
  owner,
  openScreen,
}) => {
  await owner.request('PUT', '/couriers/accounts/dhl', {
    credentials: {apiKey: 'dhl-demo-key'},
  });
  const phone = await openScreen('Couriers');
  await getRow(phone, 'DHL').click();
  await expect(phone.page.getByLabel('API key')).toHaveValue('');

  await phone.tap('Remove account');
  await phone.tap('Yes, remove');

  await expect(getRow(phone, 'DHL')).toContainText('Not set up');
  expect((await owner.get('/couriers/tracked')).couriers).toEqual([]);
});
