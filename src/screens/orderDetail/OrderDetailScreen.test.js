import {screen} from '@testing-library/react-native';
import {FakeServer} from '../../../dev/FakeServer';
import {startSignedInPhone} from '../../../dev/testing/createTestPhone';
import {buildOrder, buildProfile} from '../../../dev/testing/factories';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {OrderDetailScreen} from './OrderDetailScreen';

const SHIPMENT = {
  courier: 'jnt',
  trackingNumber: '630418791203',
  status: 'label_created',
  lastCheckedAt: null,
  events: [],
};

async function renderOrder(overrides, server = new FakeServer()) {
  const order = server.saveOrder({...buildOrder(), ...overrides});
  const phone = await startSignedInPhone(server);
  const user = renderScreen(phone, OrderDetailScreen, {orderId: order.id});
  return {phone, user};
}

test('an order that is not cached is fetched, with Retry if that fails', async () => {
  const phone = await startSignedInPhone();
  const order = phone.server.saveOrder(buildOrder({customerName: 'Farah'}));
  phone.server.failRequests('GET /orders/:id');
  const user = renderScreen(phone, OrderDetailScreen, {orderId: order.id});

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Farah')).toBeOnTheScreen();
});

test('a channel order shows its reference, ship-by time and request', async () => {
  await renderOrder({
    source: 'website',
    externalRef: 'woocommerce:shop.example.com:727',
    shipByAt: '2020-01-14T08:00:00Z',
    flag: 'cancel_requested',
  });

  expect(screen.getByText('727')).toBeOnTheScreen();
  expect(
    screen.getByText('Late. Ship by: 14 Jan 2020, 4:00 pm'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The buyer asked to cancel')).toBeOnTheScreen();
});

test('a failed delivery is flagged above its timeline and last update', async () => {
  const at = '2020-01-14T08:00:00Z';
  await renderOrder({
    status: 'in_transit',
    shipment: {
      ...SHIPMENT,
      status: 'failed',
      lastCheckedAt: at,
      events: [{at, description: 'Nobody at home', location: 'Ipoh'}],
    },
  });

  expect(screen.getByText(/couldn’t deliver/)).toBeOnTheScreen();
  expect(screen.getByText('Nobody at home')).toBeOnTheScreen();
  expect(
    screen.getByText('Last updated: 14 Jan 2020, 4:00 pm'),
  ).toBeOnTheScreen();
});

test.each([
  ['manual', ['jnt'], /^No updates yet/],
  ['manual', [], /^No timeline is available/],
  ['shopee', [], /^No updates yet/],
])(
  'staff see, for a %s order with tracked couriers %j, %s',
  async (source, couriers, expectedText) => {
    const server = new FakeServer(buildProfile({role: 'staff'}));
    server.routes['GET /couriers/tracked'] = () => ({couriers});

    await renderOrder({source, shipment: SHIPMENT}, server);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(server.listRequests('GET /couriers/accounts')).toEqual([]);
  },
);

test('a photo that cannot be stored keeps the sheet open with the reason', async () => {
  const {phone, user} = await renderOrder();
  phone.services.storage.isFull = true;

  await user.press(screen.getByRole('button', {name: 'Add photo'}));
  await user.press(screen.getByRole('button', {name: 'Take a photo'}));

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
