import {buildProduct, buildVariation} from '../../dev/testing/factories';
import {findShortage, sortProducts} from './productList';

const getStock = variation => variation.stock;
const PRODUCTS = [
  buildProduct({name: 'A', basePrice: 200, stock: null}),
  buildProduct({name: 'B', basePrice: 300, stock: 5}),
  buildProduct({
    name: 'C',
    basePrice: 100,
    stock: -1,
    updatedAt: '2026-02-01T00:00:00Z',
  }),
];

test.each([
  ['name', 'ABC'],
  ['recent', 'CAB'],
  ['lowestStock', 'CBA'],
  ['lowestPrice', 'CAB'],
  ['highestPrice', 'BAC'],
])('the sort order %s gives %s', (sortOrder, expectedNames) => {
  const products = sortProducts(PRODUCTS, sortOrder, getStock);

  expect(products.map(({name}) => name).join('')).toBe(expectedNames);
});

test.each([
  [[20, null], null],
  [[20, 3, 1], {level: 'low', variationCount: 2}],
  [[20, 0, -1], {level: 'negative', variationCount: 1}],
])('the stocks %j give the shortage %j', (stocks, expected) => {
  const variations = stocks.map(stock => buildVariation({stock}));

  expect(findShortage(buildProduct({variations}), getStock)).toEqual(expected);
});
