import {
  calculateChangeRatio,
  countUnsyncedTakings,
  formatAxisAmount,
  formatPercent,
  selectChartBuckets,
} from './analytics';

test('a change from zero has no ratio', () => {
  expect(calculateChangeRatio(2500, 0)).toBeNull();
});

test.each([
  [123450, 109830, '12.4%'],
  [0, 2500, '100.0%'],
  [135000, 10000, '1,250%'],
])('%i against %i is a change of %s', (current, previous, expected) => {
  expect(formatPercent(calculateChangeRatio(current, previous))).toBe(expected);
});

test.each([
  [0, '0'],
  [50, '0.5'],
  [30000, '300'],
  [150000, '1.5k'],
  [200000000, '2M'],
])('the axis label of %i is %s', (amount, expected) => {
  expect(formatAxisAmount(amount)).toBe(expected);
});

test.each([
  [[13], 8, 20],
  [[2, 23], 2, 23],
])(
  'a day with orders in hours %j is charted from hour %i to %i',
  (hours, firstHour, lastHour) => {
    const buckets = Array.from({length: 24}, (_, hour) => ({
      hour,
      orderCount: Number(hours.includes(hour)),
    }));

    const chartBuckets = selectChartBuckets('day', buckets);

    expect([chartBuckets[0].hour, chartBuckets.at(-1).hour]).toEqual([
      firstHour,
      lastHour,
    ]);
  },
);

test('an order with several matching entries counts once', () => {
  const entries = [
    {type: 'createOrder', orderId: 'a'},
    {type: 'markPaid', orderId: 'a'},
    {type: 'addProof', orderId: 'b'},
  ];

  expect(countUnsyncedTakings(entries)).toBe(1);
});

test.each([
  ['returned', 1],
  ['cancelled', 1],
  ['in_transit', 0],
])('an unsynced move to %s adds %i to the unsynced takings', (to, expected) => {
  const entries = [{type: 'changeStatus', orderId: 'a', payload: {to}}];

  expect(countUnsyncedTakings(entries)).toBe(expected);
});
