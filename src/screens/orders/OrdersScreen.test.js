import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {runInAction} from 'mobx';
import {buildRefusal, FakeServer} from '../../../dev/FakeServer';
import {startSignedInPhone} from '../../../dev/testing/createTestPhone';
import {buildOrder, buildProfile} from '../../../dev/testing/factories';
import {renderApp, renderSignedInApp} from '../../../dev/testing/renderApp';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {OrdersScreen} from './OrdersScreen';

// Staff start on the Orders tab.
function createServer(...orderOverrides) {
  const server = new FakeServer(buildProfile({role: 'staff'}));
  orderOverrides.forEach(overrides => server.saveOrder(buildOrder(overrides)));
  return server;
}

const findRow = number => screen.findByLabelText(new RegExp(`, #${number}, `));

async function runRowAction(number, actionName) {
  const row = await findRow(number);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

test('a screen reader is offered only the moves that an order allows', async () => {
  await renderSignedInApp(
    createServer({status: 'in_transit'}, {status: 'completed'}),
  );

  const listLabels = async number =>
    (await findRow(number)).props.accessibilityActions.map(({label}) => label);

  expect(await listLabels(1)).toEqual([
    'Move to Completed',
    'Mark as returned',
    'Cancel order',
    'Select',
  ]);
  expect(await listLabels(2)).toEqual(['Mark as returned', 'Select']);
});

test('Pickup needs no number, and is remembered for the next order', async () => {
  const {user} = await renderSignedInApp(
    createServer({status: 'pending'}, {status: 'pending'}),
  );

  await runRowAction(1, 'advance');
  await user.press(await screen.findByRole('radio', {name: 'Pickup'}));
  await user.press(
    screen.getByRole('button', {name: 'Save and mark In Transit'}),
  );
  await screen.findByText('#1 moved to In Transit');
  await runRowAction(2, 'advance');

  expect(await screen.findByRole('radio', {name: 'Pickup'})).toBeChecked();
});

test.each([
  [{flag: 'cancel_requested'}, /Cancel requested/],
  [{shipByAt: '2020-03-01T04:00:00Z'}, /Late: ship by 1 Mar 2020/],
  [
    {flag: 'cancel_requested', shipByAt: '2020-03-01T04:00:00Z'},
    /Cancel requested, Late: ship by 1 Mar 2020/,
  ],
])('the row of an order with %j says %s', async (overrides, expectedName) => {
  await renderSignedInApp(createServer(overrides));

  expect(await findRow(1)).toHaveAccessibleName(expectedName);
});

test('a row shows a failed delivery', async () => {
  const server = createServer();
  const order = buildOrder({
    status: 'in_transit',
    shipment: {courier: 'pickup'},
  });
  server.saveOrder({...order, shipment: {...order.shipment, status: 'failed'}});

  await renderSignedInApp(server);

  expect(await findRow(1)).toHaveAccessibleName(/Delivery failed/);
});

test('Retry on a row sends its refused change again', async () => {
  const server = createServer({});
  const [orderId] = server.orders.keys();
  server.failRequests('POST /orders/:id/status', {
    response: buildRefusal(409, 'status_move_not_allowed'),
  });
  const phone = await startSignedInPhone(server);
  await phone.store.orders.changeStatuses([{orderId, to: 'pending'}]);
  const user = await renderApp(phone);
  await screen.findByText('Status change failed');

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  await waitFor(() =>
    expect(server.orders.get(orderId).status).toBe('pending'),
  );
  expect(screen.queryByText('Status change failed')).toBeNull();
});

test('packing slips are shared for the selected orders only', async () => {
  const {phone, user} = await renderSignedInApp(
    createServer({customerName: 'Farah Nadia'}, {customerName: 'Daniel Wong'}),
  );

  await runRowAction(1, 'select');
  await user.press(screen.getByRole('button', {name: 'Share'}));
  await user.press(screen.getByRole('button', {name: 'Share packing slips'}));

  const [{html}] = phone.services.calls.createPdf;
  expect(html).toContain('Farah Nadia');
  expect(html).not.toContain('Daniel Wong');
});

test('cancelling a selection asks first, and names the order that is already closed', async () => {
  const {user} = await renderSignedInApp(
    createServer({}, {status: 'completed'}),
  );

  await user.press(screen.getByRole('button', {name: 'Select orders'}));
  await user.press(screen.getByRole('button', {name: 'Select all'}));
  await user.press(screen.getByRole('button', {name: 'Cancel 1'}));
  await user.press(screen.getByRole('button', {name: 'Cancel orders'}));

  expect(await screen.findByText('Already closed: #2')).toBeOnTheScreen();
  expect(await findRow(1)).toHaveAccessibleName(/Cancelled/);
});

test('an order that is fetched while events keep arriving is shown', async () => {
  const server = createServer({});
  const phone = await startSignedInPhone(server);
  renderScreen(phone, OrdersScreen);
  await findRow(1);
  server.saveOrder(buildOrder());
  runInAction(() => {
    phone.store.sync.isDebouncingEvents = true;
  });

  await act(() => phone.sync());

  expect(await findRow(2)).toBeOnTheScreen();
});
