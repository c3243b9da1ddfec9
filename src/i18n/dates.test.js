import {formatDay, formatTime} from './dates';

test('a time has a no-break space before am or pm', () => {
  expect(formatTime('2027-01-14T08:12:00Z')).toBe('4:12\u00A0pm');
});

test.each([
  ['2027-01-13T16:00:00Z', 'Today'],
  ['2027-01-13T15:59:00Z', 'Yesterday'],
  ['2027-01-12T04:00:00Z', '12 Jan'],
])('on 14 January in UTC+8, the day of %s is %s', (time, expectedDay) => {
  expect(formatDay(time, '2027-01-14')).toBe(expectedDay);
});
