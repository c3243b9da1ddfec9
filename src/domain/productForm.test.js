import {buildProduct, buildVariation} from '../../dev/testing/factories';
import {buildProductValues, findStockLoss, productSchema} from './productForm';

const getStock = variation => variation.stock;
const buildRequest = product =>
  productSchema.validate(buildProductValues(product)).value;

test('a saved product’s request has no stock and no default variation', () => {
  expect(buildRequest(buildProduct({stock: 7}))).toMatchObject({
    basePrice: 2500,
    stock: null,
    variations: [],
  });
});

test('a saved variation’s request has no stock and keeps a price of zero', () => {
  const variations = [buildVariation({label: 'Red', price: 0, stock: 7})];

  expect(buildRequest(buildProduct({variations})).variations).toMatchObject([
    {label: 'Red', price: 0, stock: null},
  ]);
});

test('a repeated label is an error at the later variation', () => {
  const variations = ['Red', ' red '].map(label => buildVariation({label}));

  const {error} = productSchema.validate(
    buildProductValues(buildProduct({variations})),
  );

  expect(error.details).toMatchObject([
    {type: 'label.duplicate', path: ['variations', 1, 'label']},
  ]);
});

test.each([
  [[6, 4], null],
  [[6, null], {removedStock: 10, openingStock: 6}],
  [[null], {removedStock: 10, openingStock: 0}],
])('splitting a stock of 10 into %j gives the loss %j', (stocks, expected) => {
  const variations = stocks.map(stock => buildVariation({stock}));

  expect(
    findStockLoss(buildProduct({stock: 10}), {variations}, getStock),
  ).toEqual(expected);
});

test('removing a variation that has stock is a loss', () => {
  const [red, blue] = [3, 5].map(stock => buildVariation({stock}));
  const product = buildProduct({variations: [red, blue]});

  expect(findStockLoss(product, {variations: [red]}, getStock)).toEqual({
    removedStock: 5,
    openingStock: 0,
  });
});
