import fc from 'fast-check';
import {MAX_AMOUNT} from './limits';
import {formatMoney, parseAmount} from './money';

test.each([
  [123450, 'MYR', 'RM1,234.50'],
  [2500, 'SGD', 'SGD 25.00'],
  [2500, 'BND', 'BND 25.00'],
  [5, 'MYR', 'RM0.05'],
  [-500, 'MYR', '−RM5.00'],
])('formats %i %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  ['4.35', 435],
  ['19.99', 1999],
  ['8,50', 850],
  ['8,5', 850],
  ['RM 1,250.00', 125000],
  ['1,250', 125000],
  [' rm25 ', 2500],
  ['.5', 50],
  ['25.', 2500],
  ['２５．００', 2500],
])('parses %j as %i', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '1,25,0',
  '1.250',
  '0,125',
  '-5',
  '1e3',
  '.',
  'RM',
  '',
  '100000000',
])('refuses %j', text => {
  expect(parseAmount(text)).toBeNull();
});

test('every displayed amount parses back to itself', () => {
  const currencies = fc.constantFrom('MYR', 'SGD', 'BND');
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT}),
      currencies,
      (amount, currency) => {
        expect(parseAmount(formatMoney(amount, currency))).toBe(amount);
      },
    ),
  );
});

test('any text gives null or an amount that the server accepts', () => {
  const texts = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[0-9.,RM ]{0,30}$/),
  );
  fc.assert(
    fc.property(texts, text => {
      const amount = parseAmount(text) ?? 0;
      expect(
        Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT,
      ).toBe(true);
    }),
  );
});
