import {
  buildRequestStateSteps,
  holdRequests,
} from '../support/captureSteps.mjs';
import {
  connectShop,
  connectWooCommerce,
  controlShop,
  getRow,
  postWooCommerceOrder,
} from '../support/channelSteps.mjs';
import {openMenuItem} from '../support/settingsSteps.mjs';

async function openChannels(phone, t) {
  await openMenuItem(phone, t('settings.menu.Channels'));
  await phone.getText(t('channels.instoreSubtitle')).waitFor();
}

/** Overrides fields of the response to `path`, for states that the simulators cannot hold. */
function overrideResponse(phone, path, transform) {
  return phone.page.route(`**${path}`, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: transform(await response.json())});
  });
}

async function addShopOrders(account) {
  await connectShop(account);
  const lines = [{sku: 'BTK-IND'}, {sku: 'MKL-250'}, {sku: 'KRT-NVY-M'}];
  await controlShop(account, 'orders', {lines});
  await controlShop(account, 'orders', {currency: 'THB'});
}

async function openListings(phone, {t, account}) {
  await account.createProduct({
    sku: 'TOTE',
    variations: [{label: 'Indigo', sku: 'TOTE-IND'}, {label: 'Maroon'}],
  });
  await account.createProduct({name: 'Kelulut Honey', sku: 'HONEY'});
  await addShopOrders(account);
  await openChannels(phone, t);
  await getRow(phone, t('channels.listings.count', {count: 3})).click();
  await getRow(phone, 'Batik Tote Bag').waitFor();
}

async function openCouriers(phone, t) {
  const now = new Date().toISOString();
  const overrides = {
    jnt: {savedAt: now},
    ninja_van: {savedAt: now, errorCode: 'credentials_rejected', errorAt: now},
    dhl: {savedAt: now, errorCode: 'rate_limited', errorAt: now},
  };
  await overrideResponse(phone, '/couriers/accounts', ({items}) => ({
    items: items.map(item => ({...item, ...overrides[item.provider]})),
  }));
  await openMenuItem(phone, t('settings.menu.Couriers'));
  await getRow(phone, 'DHL').waitFor();
}

const showsByName = {
  empty: (phone, {t}) => openChannels(phone, t),
  async loading(phone, {t}) {
    await holdRequests(phone, '**/channels/shopee');
    await openMenuItem(phone, t('settings.menu.Channels'));
  },
  async offline(phone, {t}) {
    await phone.setOffline(true);
    await openMenuItem(phone, t('settings.menu.Channels'));
    await phone.getButton(t('common.retry')).waitFor();
  },
  async 'not-configured'(phone, {t}) {
    await overrideResponse(phone, '/channels/shopee', status => ({
      ...status,
      state: 'not_configured',
    }));
    await openChannels(phone, t);
    await phone.tap(t('channels.secrets.custom.create'));
    await phone.getButton(t('channels.secrets.custom.copy')).waitFor();
  },
  async connected(phone, {t, account}) {
    await addShopOrders(account);
    await openChannels(phone, t);
    await phone.tap(t('channels.secrets.custom.create'));
    await phone.getText('Kedai Demo Official').scrollIntoViewIfNeeded();
  },
  async importing(phone, {t, account}) {
    await connectShop(account);
    await overrideResponse(phone, '/channels/shopee', status => ({
      ...status,
      salesToday: [{currency: 'MYR', revenue: 123456789, orderCount: 1204}],
      pendingOrderCount: 42,
      lastError: {code: 'shopee_rate_limited', detail: null, at: null},
      productImport: {
        status: 'running',
        createdCount: 150,
        matchedCount: 12,
        skippedCount: 0,
        errorCode: null,
      },
    }));
    await openChannels(phone, t);
  },
  async reconnect(phone, {t, account}) {
    await connectShop(account);
    await controlShop(account, 'revoke');
    await openChannels(phone, t);
    await phone.tap(t('channels.shopee.reconnect'));
    await phone.getText(t('channels.shopee.authorizingTitle')).waitFor();
  },
  async 'replace-key'(phone, {t, account}) {
    await account.post('/channels/website/key');
    await openChannels(phone, t);
    await phone.tap(t('channels.secrets.custom.replace'));
  },
  async 'failed-orders'(phone, {t, account}) {
    await addShopOrders(account);
    await openChannels(phone, t);
    await getRow(phone, t('channels.failures.count', {count: 1})).click();
    await phone.getButton(t('channels.failures.retryAll')).waitFor();
  },
  listings: openListings,
  async 'link-search'(phone, context) {
    await openListings(phone, context);
    await getRow(phone, 'Batik Tote Bag').click();
  },
  async 'link-variation'(phone, context) {
    await openListings(phone, context);
    await getRow(phone, 'Batik Tote Bag').click();
    const sheet = phone.page.getByRole('dialog');
    await sheet.getByRole('button', {name: 'Tote Bag'}).click();
    await sheet.getByRole('radio', {name: 'Indigo'}).click();
  },
  async woocommerce(phone, {t}) {
    await openChannels(phone, t);
    await getRow(phone, 'WooCommerce').click();
    await phone.tap(t('channels.secrets.woocommerce.create'));
    await phone.getButton(t('channels.secrets.woocommerce.copy')).waitFor();
  },
  async 'wrong-secret'(phone, {t, account}) {
    const {url} = await connectWooCommerce(account);
    await postWooCommerceOrder({url, secret: 'mistyped-secret'});
    await openChannels(phone, t);
    await getRow(phone, 'WooCommerce').click();
    await phone.getText(t('channels.website.signatureTitle')).waitFor();
  },
  async shopify(phone, {t}) {
    await openChannels(phone, t);
    await getRow(phone, 'Shopify').click();
    await phone.getButton(t('channels.shopify.save')).waitFor();
  },
  async 'failed-deliveries'(phone, {t, account}) {
    const webhook = await connectWooCommerce(account);
    await postWooCommerceOrder(webhook, {currency: 'USD'});
    await postWooCommerceOrder(webhook, {id: 7302, total: 'free'});
    await openChannels(phone, t);
    await getRow(phone, t('channels.failures.count', {count: 2})).click();
    await phone.getButton(t('common.retry')).first().waitFor();
  },
  couriers: (phone, {t}) => openCouriers(phone, t),
  async 'courier-form'(phone, {t}) {
    await openCouriers(phone, t);
    await getRow(phone, 'J&T Express').click();
  },
  async 'courier-form-errors'(phone, {t}) {
    await openCouriers(phone, t);
    await getRow(phone, 'SPX Express').click();
    await phone.getField(t('channels.couriers.fields.appId')).fill('spx');
    await phone.tap(t('common.save'));
  },
  async 'courier-removal'(phone, {t}) {
    await openCouriers(phone, t);
    await getRow(phone, 'J&T Express').click();
    await phone.tap(t('channels.couriers.remove'));
  },
  async 'shopee-import'(phone, {t, account}) {
    await connectShop(account);
    await openChannels(phone, t);
    await getRow(phone, t('channels.shopee.import.title')).click();
  },
  async 'shopee-disconnect'(phone, {t, account}) {
    await connectShop(account);
    await openChannels(phone, t);
    await phone.tap(t('channels.disconnectName', {name: 'Shopee'}));
  },
  async 'website-disconnect'(phone, {t, account}) {
    await connectWooCommerce(account);
    await openChannels(phone, t);
    await getRow(phone, 'WooCommerce').click();
    await phone.tap(t('channels.disconnectName', {name: 'WooCommerce'}));
  },
  async 'dismiss-delivery'(phone, {t, account}) {
    const webhook = await connectWooCommerce(account);
    await postWooCommerceOrder(webhook, {currency: 'USD'});
    await openChannels(phone, t);
    await getRow(phone, t('channels.failures.count', {count: 1})).click();
    await phone.tap(t('channels.failures.dismiss'));
  },
  async 'listings-empty'(phone, {t, account}) {
    await overrideResponse(phone, '/unmatched-listings*', page => ({
      ...page,
      items: [],
    }));
    await addShopOrders(account);
    await openChannels(phone, t);
    await getRow(phone, t('channels.listings.count', {count: 3})).click();
    await phone.getText(t('channels.listings.emptyTitle')).waitFor();
  },
  ...buildRequestStateSteps(
    'couriers',
    '**/couriers/accounts',
    async (phone, {t}, intercept) => {
      await intercept();
      await openMenuItem(phone, t('settings.menu.Couriers'));
    },
  ),
  ...buildRequestStateSteps(
    'listings',
    '**/unmatched-listings*',
    async (phone, {t, account}, intercept) => {
      await addShopOrders(account);
      await openChannels(phone, t);
      await intercept();
      await getRow(phone, t('channels.listings.count', {count: 3})).click();
    },
  ),
  ...buildRequestStateSteps(
    'failed-orders',
    '**/channels/shopee',
    async (phone, {t, account}, intercept) => {
      await addShopOrders(account);
      await openChannels(phone, t);
      await intercept();
      await getRow(phone, t('channels.failures.count', {count: 1})).click();
    },
  ),
  ...buildRequestStateSteps(
    'failed-deliveries',
    '**/channels/website',
    async (phone, {t, account}, intercept) => {
      await postWooCommerceOrder(await connectWooCommerce(account), {
        currency: 'USD',
      });
      await openChannels(phone, t);
      await intercept();
      await getRow(phone, t('channels.failures.count', {count: 1})).click();
    },
  ),
  ...buildRequestStateSteps(
    'woocommerce',
    '**/channels/website',
    async (phone, {t}, intercept) => {
      await openChannels(phone, t);
      await intercept();
      await getRow(phone, 'WooCommerce').click();
    },
  ),
};

export const scenes = Object.entries(showsByName).map(([name, show]) => ({
  name: `channels-${name}`,
  account: 'emptyOwner',
  show,
}));
