import {listProgressStatuses} from './orderProgress';

test.each([
  ['new', 'pending', ['new', 'pending', 'in_transit', 'completed']],
  ['pending', 'cancelled', ['new', 'pending', 'cancelled']],
  ['in_transit', 'returned', ['new', 'pending', 'in_transit', 'returned']],
  [null, 'cancelled', ['new', 'cancelled']],
])('after a move from %s to %s the path is %j', (from, to, expected) => {
  const order = {status: to, statusEvents: [{from, to}]};

  expect(listProgressStatuses(order)).toEqual(expected);
});
