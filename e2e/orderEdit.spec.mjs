import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures.mjs';
import {
  buildProductLine,
  NURUL,
  openEditOrder,
} from './support/orderFormSteps.mjs';

test('an edit moves stock by the difference', async ({owner, openPhone}) => {
  const product = await owner.createProduct({
    variations: [{label: 'Red', stock: 4}],
  });
  const order = await owner.createOrder({
    items: [buildProductLine(product, {qty: 4})],
  });
  const phone = await openPhone(owner);
  await openEditOrder(phone, order);

  await phone.tap('One less Tote Bag');
  await phone.tap('Save changes');

  await expect
    .poll(async () => (await owner.get(`/products/${product.id}`)).variations)
    .toMatchObject([{stock: 1}]);
});

test('the stock warning counts what the edited order already holds', async ({
  owner,
  openPhone,
}) => {
  const product = await owner.createProduct({
    variations: [{label: 'Red', stock: 4}],
  });
  const order = await owner.createOrder({
    items: [buildProductLine(product, {qty: 3})],
  });
  const phone = await openPhone(owner);
  await openEditOrder(phone, order);
  const warning = phone.getText('Only 4 in stock. You can still save.');

  await phone.getField('Quantity of Tote Bag').fill('5');
  await expect(warning).toBeVisible();
  await phone.tap('One less Tote Bag');

  await expect(warning).toBeHidden();
});

test('an edit made elsewhere is reported and both edits are kept', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder(NURUL);
  const phone = await openPhone(owner);
  await openEditOrder(phone, order);
  await phone.getField('Notes (optional)').fill('Gift');

  await owner.post(`/orders/${order.id}/edits`, {
    id: randomUUID(),
    baseEditId: null,
    address: 'Ipoh',
    shipment: null,
  });
  await expect(
    phone.getText('This order was just edited elsewhere'),
  ).toBeVisible();
  await phone.tap('Load the latest order');
  await expect(phone.getField('Address')).toHaveValue('Ipoh');
  await phone.tap('Save changes');

  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({address: 'Ipoh', notes: 'Gift'});
});

test('a website order with an incomplete phone takes a note and a payment', async ({
  owner,
  openPhone,
}) => {
  const {key} = await owner.post('/channels/website/key');
  const order = await owner.post(
    '/webhooks/website',
    {
      externalRef: 'W-1',
      country: 'MY',
      customerPhone: '012-34',
      items: [{name: 'Tote Bag', unitPrice: 2500, qty: 1}],
    },
    {'X-Business-Key': key},
  );
  const phone = await openPhone(owner);
  await openEditOrder(phone, order);

  await phone.getField('Notes (optional)').fill('Ask for the phone');
  await phone.selectOption('Paid');
  await phone.tap('Save changes');

  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({
      customerPhone: '012-34',
      notes: 'Ask for the phone',
      paymentMethod: 'online',
    });
});
