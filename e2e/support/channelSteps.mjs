import {createHmac} from 'node:crypto';

async function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
}

async function controlSimulator(path, body = {}) {
  const response = await postJson(process.env.E2E_SIMULATOR_URL + path, body);
  if (!response.ok) {
    throw new Error(`POST ${path} answered with status ${response.status}.`);
  }
}

/** Posts to `path` under the simulator's controls for the shop that `owner` has connected. */
export async function controlShop(owner, path, body) {
  const {shopId} = await owner.get('/channels/shopee');
  await controlSimulator(`/shopee/control/shops/${shopId}/${path}`, body);
}

export function addParcelEvent(trackingNumber, stage) {
  const path = `/couriers/control/parcels/${trackingNumber}/events`;
  return controlSimulator(path, {stage});
}

/** Connects a new simulated shop without orders, as the authorisation page's form does. */
export async function connectShop(owner) {
  const {url} = await owner.post('/channels/shopee/authorization');
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({shop: 'empty'}),
  });
}

/** Taps `buttonName` and confirms on the page that it opens. `shop` is 'empty' or a shop's id. */
export async function authorizeInBrowser(phone, buttonName, shop = 'empty') {
  const pageOpening = phone.context.waitForEvent('page');
  await phone.tap(buttonName);
  const page = await pageOpening;
  await page.locator('#shop').selectOption(shop);
  await page.getByRole('button', {name: 'Confirm authorisation'}).click();
  await page.waitForURL(/\/channels\/shopee\/callback/);
  await page.close();
}

/** Finds a row by the start of its name, which goes on with its subtitle. */
export function getRow(phone, title) {
  return phone.page.getByRole('button', {name: title}).first();
}

export async function getLastCopiedText(phone) {
  return (await phone.listDeviceCalls('copyText')).at(-1);
}

export function postWebsiteOrder(url, key, overrides) {
  const order = {
    externalRef: 'WEB-1001',
    country: 'MY',
    items: [{name: 'Tote Bag', unitPrice: 2500, qty: 2}],
    ...overrides,
  };
  return postJson(url, order, {'X-Business-Key': key});
}

function signBody(secret, body) {
  return createHmac('sha256', secret)
    .update(JSON.stringify(body))
    .digest('base64');
}

export function postWooCommerceOrder({url, secret}, overrides) {
  const order = {
    id: 7301,
    status: 'processing',
    currency: 'MYR',
    date_created_gmt: new Date().toISOString().slice(0, 19),
    billing: {first_name: 'Siti', last_name: 'Aminah', country: 'MY'},
    line_items: [{name: 'Kain Batik', quantity: 2, subtotal: '90.00'}],
    total: '90.00',
    ...overrides,
  };
  return postJson(url, order, {
    'X-WC-Webhook-Signature': signBody(secret, order),
    'X-WC-Webhook-Source': 'https://kedai.example/',
  });
}

export function postShopifyTest({url, secret}) {
  const order = {id: 1, test: true};
  return postJson(url, order, {
    'X-Shopify-Hmac-Sha256': signBody(secret, order),
  });
}

/** Resolves with the `{url, secret}` that WooCommerce would be given. */
export async function connectWooCommerce(owner) {
  const {secret} = await owner.post('/channels/website/woocommerce/secret');
  const {connections} = await owner.get('/channels/website');
  const {webhookUrl} = connections.find(row => row.platform === 'woocommerce');
  return {url: webhookUrl, secret};
}

export async function createShippedOrder(owner, shipment) {
  const order = await owner.createOrder({
    customerName: 'Lim Mei Ling',
    shipment,
  });
  return owner.moveOrder(order, 'pending', 'in_transit');
}
