import {buildOrder} from '../../dev/testing/factories';
import {buildOrderSchema, buildOrderValues} from './orderForm';
import {buildOrderEdit, findEditConflict, rebaseValues} from './orderRequests';

const lastEditId = 'edit-1';

function buildEdit(order, changes) {
  const {value} = buildOrderSchema(order).validate({
    ...buildOrderValues(order),
    ...changes,
  });
  return buildOrderEdit(order, value);
}

test.each([
  ['no shipment', undefined],
  ['pickup', {courier: 'pickup'}],
  ['a lower-case number', {courier: 'Lalamove', trackingNumber: 'ab 12'}],
])('an untouched order with %s gives no edit', (_, shipment) => {
  const order = buildOrder({shipment, discount: 100, notes: 'Fragile'});

  expect(buildEdit(order, {})).toBeNull();
});

test('an edit holds the opened lastEditId and only the changed fields', () => {
  const order = buildOrder({lastEditId, customerName: 'Nurul', notes: 'Old'});

  expect(buildEdit(order, {address: ' Ipoh ', notes: ''})).toEqual({
    baseEditId: lastEditId,
    address: 'Ipoh',
    notes: null,
  });
});

test('a changed amount sends the whole pricing', () => {
  const order = buildOrder();

  expect(buildEdit(order, {shippingFee: '8,50'}).pricing).toMatchObject({
    country: 'MY',
    items: [{id: order.items[0].id, unitPrice: 2500, qty: 1}],
    discount: 0,
    shippingFee: 850,
  });
});

test('an order with locked lines never sends pricing', () => {
  const order = buildOrder({status: 'completed'});

  expect(buildEdit(order, {notes: 'Gift'})).toEqual({
    baseEditId: null,
    notes: 'Gift',
  });
});

test('a typed tracking number loses its spaces', () => {
  const edit = buildEdit(buildOrder(), {
    courier: 'pos_laju',
    trackingNumber: 'ep 123 456 789 my',
  });

  expect(edit.shipment).toEqual({
    courier: 'pos_laju',
    trackingNumber: 'EP123456789MY',
  });
});

test.each([
  ['edited', {notes: 'Gift'}, {lastEditId}],
  ['moved', {pricing: {}}, {status: 'in_transit'}],
  ['moved', {shipment: null}, {status: 'in_transit'}],
  [null, {notes: 'Gift'}, {status: 'in_transit'}],
])(
  'the conflict is %s for %j on %j',
  (expectedConflict, changes, overrides) => {
    const conflict = findEditConflict(
      {baseEditId: null, ...changes},
      buildOrder(overrides),
    );

    expect(conflict).toBe(expectedConflict);
  },
);

test('rebasing keeps the typed changes and takes the rest from the current order', () => {
  const order = buildOrder();
  const typedValues = {...buildOrderValues(order), notes: 'Gift'};

  const values = rebaseValues(typedValues, order, {...order, address: 'Ipoh'});

  expect(values).toMatchObject({notes: 'Gift', address: 'Ipoh'});
});

test('rebasing drops a pricing change once the lines are locked', () => {
  const order = buildOrder();
  const typedValues = {...buildOrderValues(order), discount: '5'};

  const values = rebaseValues(typedValues, order, {
    ...order,
    status: 'cancelled',
  });

  expect(values.discount).toBe('');
});
