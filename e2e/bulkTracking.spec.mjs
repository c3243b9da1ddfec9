import {expect, test} from './support/fixtures.mjs';

/** Creates three Pending orders, fails to move them together, and opens the sheet on the newest. */
async function openTrackingQueue(owner, openPhone) {
  for (const customerName of ['Farah', 'Daniel', 'Arjun']) {
    await owner.moveOrder(await owner.createOrder({customerName}), 'pending');
  }
  const phone = await openPhone(owner);
  await phone.openTab('Orders');
  await phone.getText('Farah').waitFor();
  await phone.tap('Select orders');
  await phone.tap('Select all');
  await phone.tap('Move 3 to In Transit');
  await phone.tap('Add tracking numbers');
  await phone.getText('3 orders to go').waitFor();
  return phone;
}

async function listShipments(owner) {
  const orders = await owner.listOrders();
  return orders.map(({customerName, status, shipment}) => [
    customerName,
    status,
    shipment?.trackingNumber,
  ]);
}

test('one sheet takes each order’s tracking number in turn', async ({
  owner,
  openPhone,
}) => {
  const phone = await openTrackingQueue(owner, openPhone);
  const numberField = phone.getField('Tracking number');
  await phone.page.getByRole('radio', {name: 'J&T Express'}).click();

  await numberField.fill('630000000003');
  await phone.tap('Save and next');
  await expect(numberField).toHaveValue('');
  await phone.tap('Skip');
  await numberField.fill('630000000001');
  await phone.tap('Save and mark In Transit');

  await expect(phone.getText('1 order wasn’t moved')).toBeVisible();
  await expect
    .poll(() => listShipments(owner))
    .toEqual([
      ['Arjun', 'in_transit', '630000000003'],
      ['Daniel', 'pending', undefined],
      ['Farah', 'in_transit', '630000000001'],
    ]);
});

test('own delivery moves all the remaining orders at once', async ({
  owner,
  openPhone,
}) => {
  const phone = await openTrackingQueue(owner, openPhone);

  await phone.page.getByRole('radio', {name: 'Own delivery'}).click();
  await phone.tap('Mark all 3 In Transit');

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject(
      Array(3).fill({
        status: 'in_transit',
        shipment: {courier: 'own_delivery'},
      }),
    );
});
