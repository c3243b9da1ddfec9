import {act, screen} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {renderSignedInApp} from '../../../dev/testing/renderApp';

const TIME = '2027-01-10T05:00:00Z';
const KEY_ROUTE = 'POST /channels/website/key';

function buildStatus(state) {
  return {
    state,
    lastSyncedAt: TIME,
    salesToday: [],
    pendingOrderCount: 0,
    failedOrders: [],
    unmatchedListingCount: 0,
  };
}

function buildWebsiteChannel(failures = []) {
  const connections = ['custom', 'woocommerce', 'shopify'].map(platform => ({
    platform,
    webhookUrl: `https://api.example.com/webhooks/${platform}`,
    connectedAt: TIME,
  }));
  return {connections, failures};
}

async function openChannels(routes = {}) {
  const server = new FakeServer();
  Object.assign(server.routes, {
    'GET /channels/shopee': () => buildStatus('disconnected'),
    'GET /channels/website': () => buildWebsiteChannel(),
    ...routes,
  });
  const {phone, user} = await renderSignedInApp(server, 'Menu');
  const pressButton = async name =>
    user.press(await screen.findByRole('button', {name}));
  await pressButton('Channels');
  await screen.findByText('Always on');
  return {server, phone, pressButton};
}

test('a server without Shopee credentials says so and has no Connect button', async () => {
  await openChannels({
    'GET /channels/shopee': () => buildStatus('not_configured'),
  });

  expect(
    screen.getByText('Shopee isn’t set up on this server'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Connect Shopee'})).toBeNull();
});

test('the status is refetched when the app returns to the foreground', async () => {
  const {server, phone} = await openChannels();
  await act(async () => phone.services.appState.setValue(false));
  server.routes['GET /channels/shopee'] = () => buildStatus('connected');

  await act(async () => phone.services.appState.setValue(true));

  expect(await screen.findByText('Orders today')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the existing key', async () => {
  const {server, pressButton} = await openChannels();

  await pressButton('Make a new key');
  await pressButton('Cancel');

  expect(server.listRequests(KEY_ROUTE)).toEqual([]);
});

test('a new key stays on screen if the following refetch fails', async () => {
  const {server, pressButton} = await openChannels({
    [KEY_ROUTE]: () => ({key: 'AAAA-BBBB'}),
  });
  server.failRequests('GET /channels/website', {count: Infinity});

  await pressButton('Make a new key');
  await pressButton('Replace key');

  await screen.findByText('Couldn’t refresh. This may be out of date.');
  expect(screen.getByText('AAAA-BBBB')).toBeOnTheScreen();
});

test('a successful retry removes the delivery from the list', async () => {
  const failure = {
    id: '0b5c1c0e-6f0a-4c57-9f0d-2f1f6f1f9a11',
    platform: 'shopify',
    receivedAt: TIME,
    externalRef: 'shopify:99:1001',
    reason: 'import_error',
    detail: '',
  };
  const {pressButton} = await openChannels({
    'GET /channels/website': () => buildWebsiteChannel([failure]),
    'POST /channels/website/deliveries/:id/retry': () => buildWebsiteChannel(),
  });
  await pressButton('1 order not imported');

  await pressButton('Retry');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

describe('a delivery that cannot be read', () => {
  const DETAIL = 'items.0.unitPrice: Input should be a valid integer';

  async function openFailure() {
    const failure = {
      id: '0b5c1c0e-6f0a-4c57-9f0d-2f1f6f1f9a11',
      platform: 'custom',
      receivedAt: TIME,
      externalRef: null,
      reason: 'invalid_order',
      detail: DETAIL,
    };
    const app = await openChannels({
      'GET /channels/website': () => buildWebsiteChannel([failure]),
    });
    await app.pressButton('1 order not imported');
    await screen.findByText('An order that couldn’t be read');
    return app;
  }

  test('does not show the technical detail', async () => {
    await openFailure();

    expect(screen.queryByText(DETAIL)).toBeNull();
  });

  test('shares the technical detail', async () => {
    const {phone, pressButton} = await openFailure();

    await pressButton('Share details for a fix');

    expect(phone.services.calls.shareText).toMatchObject([
      {message: expect.stringContaining(DETAIL)},
    ]);
  });
});
