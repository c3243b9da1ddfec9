import {buildItem} from '../../dev/testing/factories';
import {
  calculateDiscount,
  createCart,
  mergeLine,
  shouldRoundCash,
} from './cart';

test.each([
  ['amount', '', {amount: 0}],
  ['amount', '4,35', {amount: 435}],
  ['amount', '25', {amount: 2500}],
  ['amount', '25.01', {amount: 0, errorCode: 'discount_too_large'}],
  ['amount', '1,25,0', {amount: 0, errorCode: 'invalid_amount'}],
  ['percent', '12.5', {amount: 313}],
  ['percent', '10 %', {amount: 250}],
  ['percent', '100', {amount: 2500}],
  ['percent', '100.01', {amount: 0, errorCode: 'invalid_percent'}],
  ['percent', '-5', {amount: 0, errorCode: 'invalid_percent'}],
])('the %s discount "%s" on 2500 gives %j', (type, text, expected) => {
  const items = [buildItem({unitPrice: 2500})];

  expect(calculateDiscount({items, discount: {type, text}})).toEqual(expected);
});

test.each([
  ['the same variation and price', {variationId: 'red'}, [2, 1]],
  ['another price', {variationId: 'red', unitPrice: 1}, [1, 1, 1]],
  ['another variation', {variationId: 'blue'}, [1, 1, 1]],
  ['no variation', {variationId: null}, [1, 1, 1]],
])('merging a line with %s', (_, fields, expectedQuantities) => {
  const items = [
    buildItem({variationId: 'red'}),
    buildItem({variationId: null}),
  ];

  const mergedItems = mergeLine(items, buildItem(fields));

  expect(mergedItems.map(item => item.qty)).toEqual(expectedQuantities);
});

test.each([
  [true, 'MY', 'cash', true],
  [false, 'MY', 'cash', false],
  [true, 'SG', 'cash', false],
  [true, 'MY', 'qr', false],
])(
  'with the setting %s, rounding in %s for %s is %s',
  (isCashRoundingEnabled, country, paymentMethod, expected) => {
    const cart = {...createCart('id'), country};

    expect(shouldRoundCash({isCashRoundingEnabled}, cart, paymentMethod)).toBe(
      expected,
    );
  },
);
