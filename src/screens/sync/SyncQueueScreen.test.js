import {screen} from '@testing-library/react-native';
import {buildRefusal, FakeServer} from '../../../dev/FakeServer';
import {startSignedInPhone} from '../../../dev/testing/createTestPhone';
import {buildOrder, buildSaleRequest} from '../../../dev/testing/factories';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {SyncQueueScreen} from './SyncQueueScreen';

test('an entry that this version cannot read is reported as kept', async () => {
  const phone = await startSignedInPhone();
  await phone.store.localStorage.write('outbox/1', {type: 'refundOrder'});
  await phone.start();
  await phone.sync();

  renderScreen(phone, SyncQueueScreen);

  expect(
    await screen.findByText('1 change is kept on this phone'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Everything is synced')).toBeNull();
});

test('600 pending entries are counted, and only those in view are rendered', async () => {
  const phone = await startSignedInPhone();
  phone.setOnline(false);
  const createdAt = new Date().toISOString();
  const changes = Array.from({length: 600}, () => buildSaleRequest()).map(
    payload => ({
      id: payload.id,
      type: 'createOrder',
      orderId: payload.id,
      payload,
      createdAt,
    }),
  );
  await phone.store.sync.enqueue(changes);

  renderScreen(phone, SyncQueueScreen);

  expect(
    await screen.findByText('600 changes, oldest first'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('In-store sale').length).toBeLessThan(60);
});

test('a stale edit shows its values and can be applied over the later edit', async () => {
  const server = new FakeServer();
  const order = server.saveOrder(buildOrder({lastEditId: 'later-edit'}));
  const phone = await startSignedInPhone(server);
  server.failRequests('POST /orders/:id/edits', {
    response: buildRefusal(409, 'stale_edit'),
  });
  await phone.store.orders.editOrder(order.id, {
    baseEditId: null,
    notes: 'Leave at the gate',
  });
  await phone.sync();
  const user = renderScreen(phone, SyncQueueScreen);
  expect(await screen.findByText('Notes: Leave at the gate')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', {name: 'Use my edit'}));
  await user.press(screen.getByRole('button', {name: 'Save my edit'}));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(server.orders.get(order.id).notes).toBe('Leave at the gate');
});
