import {
  buildOrder,
  buildProduct,
  buildVariation,
} from '../../dev/testing/factories';
import {searchOrders, searchProducts} from './search';

const order = buildOrder({
  id: 'abcdefab-0000-4000-8000-000000000000',
  number: '1042',
  customerName: 'Zoë Tan',
  customerPhone: '+60123456789',
  externalRef: 'SHOPEEXYZ',
  shipment: {courier: 'pos_laju', trackingNumber: 'ERMY'},
});

test.each([
  '012-345 6789',
  '+60 12 345 6789',
  '6789',
  'ZOE',
  'ermy',
  '#1042',
  'abcdefab',
  'shopeexyz',
])('the query %j finds the order', query => {
  expect(searchOrders([order], query)).toEqual([order]);
});

test.each(['6789x', '+60', '%', 'z_e'])(
  'the query %j does not find the order',
  query => {
    expect(searchOrders([order], query)).toEqual([]);
  },
);

test('a local Singapore number that starts with 65 is found', () => {
  const singaporeOrder = buildOrder({customerPhone: '+65 6500 0123'});

  expect(searchOrders([singaporeOrder], '65000123')).toEqual([singaporeOrder]);
});

test('a product is found by words from its name and options in any order', () => {
  const product = buildProduct({variations: [buildVariation({label: 'Blue'})]});

  expect(searchProducts([product, buildProduct()], 'blue tote')).toEqual([
    product,
  ]);
});
