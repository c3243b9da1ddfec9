import {buildItem} from '../../dev/testing/factories';
import {MAX_AMOUNT, MAX_LINE_COUNT, MAX_QUANTITY} from './limits';
import {calculatePercentage, findPricingError} from './totals';

test('a percentage rounds half up', () => {
  expect(calculatePercentage(105, 1000)).toBe(11);
});

test.each([
  ['no_items', {items: []}],
  [
    'too_many_lines',
    {items: Array.from({length: MAX_LINE_COUNT + 1}, () => buildItem())},
  ],
  ['quantity_too_large', {items: [buildItem({qty: MAX_QUANTITY + 1})]}],
  [
    'total_too_large',
    {items: [buildItem({unitPrice: MAX_AMOUNT})], shippingFee: 1},
  ],
  ['discount_too_large', {items: [buildItem({unitPrice: 100})], discount: 101}],
  [null, {items: [buildItem({unitPrice: 100})], discount: 100}],
])('finds the pricing error %s', (expected, pricing) => {
  expect(findPricingError(pricing)).toBe(expected);
});
