import {addLocalDays, getLocalDate} from './time';

test.each([
  ['2026-10-31T15:59:59Z', '2026-10-31'],
  ['2026-10-31T16:00:00Z', '2026-11-01'],
])('%s is on the local date %s', (time, expected) => {
  expect(getLocalDate(time)).toBe(expected);
});

test('adding days crosses a year boundary', () => {
  expect(addLocalDays('2027-01-01', -1)).toBe('2026-12-31');
});
