import {applyKeypadKey, listQuickAmounts} from './cashEntry';

test.each([
  [['6', '0'], '60'],
  [['.', '5'], '0.5'],
  [['0', '0', '7'], '7'],
  [['1', '.', '.', '2'], '1.2'],
  [['1', '.', '2', '3', '4'], '1.23'],
  [['1', '2', 'backspace'], '1'],
  [['backspace'], ''],
  [Array(9).fill('9'), '99999999'],
])('the keys %j give "%s"', (keys, expectedText) => {
  expect(keys.reduce(applyKeypadKey, '')).toBe(expectedText);
});

test.each([
  [5200, [5500, 6000, 10_000]],
  [1850, [2000, 5000, 10_000]],
  [5000, [10_000]],
  [0, []],
  [9_999_999_990, []],
])('the quick amounts for %i are %j', (total, expectedAmounts) => {
  expect(listQuickAmounts(total)).toEqual(expectedAmounts);
});
