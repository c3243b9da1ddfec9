import {buildItem, buildOrder} from '../../dev/testing/factories';
import {buildPickList} from './pickList';

test('a variation that was renamed between two orders is one line', () => {
  const orders = ['Tote Bag', 'Beg Tote'].map(nameSnapshot =>
    buildOrder({
      items: [buildItem({nameSnapshot, variationId: 'red', qty: 2})],
    }),
  );

  expect(buildPickList(orders).lines).toEqual([{name: 'Tote Bag', qty: 4}]);
});

test('items without a product are summed by name', () => {
  const items = ['Gift Wrap', 'Card', 'gift wrap'].map(nameSnapshot =>
    buildItem({nameSnapshot}),
  );

  expect(buildPickList([buildOrder({items})]).lines).toEqual([
    {name: 'Card', qty: 1},
    {name: 'Gift Wrap', qty: 2},
  ]);
});

test('a cancelled order is left out', () => {
  expect(buildPickList([buildOrder({status: 'cancelled'})])).toEqual({
    orders: [],
    lines: [],
  });
});
