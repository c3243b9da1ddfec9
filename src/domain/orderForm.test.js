import {buildItem, buildOrder} from '../../dev/testing/factories';
import {MAX_LINE_COUNT} from './limits';
import {
  buildFormLine,
  buildOrderSchema,
  buildOrderValues,
  calculateFormTotals,
  repriceValues,
} from './orderForm';

const line = buildFormLine(buildItem());

function listErrorCodes(changes, order = buildOrder()) {
  const {error} = buildOrderSchema(order).validate(
    {...buildOrderValues(order), ...changes},
    {abortEarly: false},
  );
  return error?.details.map(({type}) => type) ?? [];
}

test.each([
  ['array.min', {items: []}],
  ['array.max', {items: Array(MAX_LINE_COUNT + 1).fill(line)}],
  ['price.required', {items: [{...line, unitPrice: ' '}]}],
  ['amount.invalid', {items: [{...line, unitPrice: '1,25,0'}]}],
  ['amount.invalid', {shippingFee: '100000000'}],
  ['string.max', {customerName: 'a'.repeat(121)}],
  ['string.max', {notes: 'a'.repeat(2001)}],
  ['phone.invalid', {customerPhone: '012'}],
  ['courier.required', {trackingNumber: 'ABC123'}],
  ['trackingNumber.required', {courier: 'jnt'}],
])('the schema reports %s', (errorCode, changes) => {
  expect(listErrorCodes(changes)).toEqual([errorCode]);
});

test('pickup needs no tracking number', () => {
  expect(listErrorCodes({courier: 'pickup'})).toEqual([]);
});

test('an unchanged phone from a channel is valid whatever its form', () => {
  const order = buildOrder({externalRef: 'W-1', customerPhone: 'ext. 12'});

  expect(listErrorCodes({notes: 'Fragile'}, order)).toEqual([]);
});

test('the total is unknown while a line has no price', () => {
  const items = [line, {...line, unitPrice: ''}];

  expect(
    calculateFormTotals({items, discount: '', shippingFee: ''}),
  ).toBeNull();
});

test('no amount carries over to another currency', () => {
  expect(repriceValues([line], undefined, () => null)).toEqual({
    discount: '',
    shippingFee: '',
    items: [{...line, unitPrice: '', isPriceRequested: true}],
  });
});

test('returning to a currency restores its amounts and keeps the new quantity', () => {
  const earlierValues = {items: [line], discount: '2', shippingFee: '8'};
  const items = [{...line, unitPrice: '9.00', qty: 3}];

  expect(repriceValues(items, earlierValues, () => 100)).toEqual({
    ...earlierValues,
    items: [{...line, qty: 3}],
  });
});
