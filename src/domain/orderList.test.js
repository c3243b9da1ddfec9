import {buildOrder} from '../../dev/testing/factories';
import {buildDayItems} from './orderList';

const orders = [
  '2026-11-01T02:00:00Z',
  '2026-10-31T16:00:00Z',
  '2026-10-31T15:59:59Z',
].map(createdAt => buildOrder({createdAt}));

test('days begin at midnight in UTC+8', () => {
  expect(buildDayItems(orders, false)).toMatchObject([
    {key: '2026-11-01', orderCount: 2},
    {isFirst: true, isLast: false},
    {isFirst: false, isLast: true},
    {key: '2026-10-31', orderCount: 1},
    {isFirst: true, isLast: true},
  ]);
});

test('the last day has no count while more orders may follow', () => {
  expect(buildDayItems(orders, true)[3].orderCount).toBeNull();
});
