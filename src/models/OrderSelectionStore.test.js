import {buildRefusal, FakeServer} from '../../dev/FakeServer';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder} from '../../dev/testing/factories';
import {planMoves} from '../domain/bulkMoves';
import {getNextStatus} from '../domain/orderStatus';
import {OrderSelectionStore} from './OrderSelectionStore';

async function advanceAllOrders(server) {
  const phone = await startSignedInPhone(server);
  const selection = new OrderSelectionStore(phone.store);
  selection.select([...server.orders.keys()]);
  const plan = planMoves(selection.orders, getNextStatus);
  const undo = await phone.store.orders.changeStatuses(plan.moves);
  selection.complete(plan);
  return {phone, selection, undo};
}

test('600 orders advance at once, and one Undo takes them all back', async () => {
  const server = new FakeServer();
  Array.from({length: 600}, () => server.saveOrder(buildOrder()));

  const {phone, undo} = await advanceAllOrders(server);

  expect(phone.store.orders.openCounts).toMatchObject({new: 0, pending: 600});
  await undo();
  expect(phone.store.orders.openCounts).toMatchObject({new: 600, pending: 0});
});

test('the problems name each order that was skipped, refused or changed elsewhere', async () => {
  const server = new FakeServer();
  const [, untrackedOrder, closedOrder, refusedOrder, conflictOrder] = [
    'new',
    'pending',
    'completed',
    'new',
    'new',
  ].map(status => server.saveOrder(buildOrder({status})));
  server.failRequests('POST /orders/:id/status', {
    response: buildRefusal(409, 'status_move_not_allowed'),
    matches: ({id}) => id === refusedOrder.id,
  });
  const {phone, selection} = await advanceAllOrders(server);
  server.saveOrder({...conflictOrder, status: 'cancelled'});

  phone.store.sync.sender.heldEntryIds.clear();
  await phone.sync();

  expect(
    Object.fromEntries(
      selection.problems.map(({order, reason}) => [order.id, reason]),
    ),
  ).toEqual({
    [untrackedOrder.id]: 'needsTracking',
    [closedOrder.id]: 'closed',
    [refusedOrder.id]: 'refused',
    [conflictOrder.id]: 'conflict',
  });
});
