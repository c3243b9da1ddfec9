import {
  getMsUntilMidnight,
  getPeriodRange,
  getPeriodStart,
  listMonthWeeks,
  moveRangeBound,
} from './periods';

test.each([
  ['day', '2027-01-01', -1, '2026-12-31'],
  ['week', '2027-01-10', 0, '2027-01-04'],
  ['week', '2027-01-11', 0, '2027-01-11'],
  ['month', '2027-03-31', -1, '2027-02-01'],
  ['year', '2028-02-29', 1, '2029-01-01'],
])(
  'the %s of %s at offset %i starts on %s',
  (period, date, offset, expected) => {
    expect(getPeriodStart(period, date, offset)).toBe(expected);
  },
);

test('the range of the current period ends today', () => {
  expect(getPeriodRange('month', '2028-03-14', 0)).toEqual({
    from: '2028-03-01',
    to: '2028-03-14',
  });
});

test('the range of a past period ends on its last date', () => {
  expect(getPeriodRange('month', '2028-03-14', -1)).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('the weeks of a month run from a Monday to a Sunday', () => {
  const dates = listMonthWeeks('2026-11-15').flat();

  expect([dates[0], dates.at(-1), dates.length]).toEqual([
    '2026-10-26',
    '2026-12-06',
    42,
  ]);
});

test('midnight is that of UTC+8', () => {
  expect(getMsUntilMidnight('2026-10-31T15:59:00Z')).toBe(60_000);
});

test.each([
  ['to', '2027-01-20', {from: '2027-01-05', to: '2027-01-20'}],
  ['to', '2027-01-01', {from: '2027-01-01', to: '2027-01-01'}],
  ['from', '2027-01-20', {from: '2027-01-20', to: '2027-01-20'}],
])('moving %s to %s keeps the range ordered', (bound, date, expected) => {
  expect(
    moveRangeBound({from: '2027-01-05', to: '2027-01-10'}, bound, date),
  ).toEqual(expected);
});
