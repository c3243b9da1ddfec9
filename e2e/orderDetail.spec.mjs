import {expect, test} from './support/fixtures.mjs';
import {
  addPhoto,
  createPackedOrder,
  CUSTOMER,
  openOrder,
  pickPhoto,
} from './support/orderDetailSteps.mjs';

const TRACKING_URL = 'https://www.jtexpress.my/tracking/630418791203';

async function createShippedOrder(owner) {
  return owner.moveOrder(await createPackedOrder(owner), 'in_transit');
}

async function expectThumbnail(phone, buttonName) {
  const image = phone.getButton(buttonName).locator('img');
  await expect(image).toHaveJSProperty('complete', true);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('acceptance check 9: a delivery photo is uploaded and shows on a second phone', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(await owner.createStaff());
  await openOrder(phone, order);

  await addPhoto(phone);

  await expectThumbnail(phone, 'Photo 1, Uploaded');
  const secondPhone = await openPhone(owner);
  await openOrder(secondPhone, order);
  await expectThumbnail(secondPhone, 'Photo 1, Uploaded');
});

test('a photo added offline survives a restart and reaches the second phone', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(owner);
  await openOrder(phone, order);
  const secondPhone = await openPhone(owner);
  await openOrder(secondPhone, order);
  await phone.setOffline(true);

  await addPhoto(phone);
  await phone.restart();
  await openOrder(phone, order);
  await expectThumbnail(phone, 'Photo 1, Pending');
  await phone.setOffline(false);

  await expectThumbnail(secondPhone, 'Photo 1, Uploaded');
  expect((await owner.get(`/orders/${order.id}`)).proofs).toHaveLength(1);
});

test('a denied camera is explained and the library still works', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(owner);
  await openOrder(phone, order);
  await phone.denyCamera();

  await phone.tap('Add photo');
  await phone.tap('Take a photo');
  await expect(phone.getText('The camera is blocked')).toBeVisible();
  await pickPhoto(phone, 'Choose from library');

  await expectThumbnail(phone, 'Photo 1, Uploaded');
});

test('a photo is deleted from the viewer after a confirmation', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(owner);
  await openOrder(phone, order);
  await addPhoto(phone);

  await phone.tap('Photo 1, Uploaded');
  await phone.tap('Delete photo');
  await phone.tap('Delete');

  await expect(phone.getButton('Add photo')).toBeVisible();
  await expect(phone.getButton('Photo 1, Uploaded')).toBeHidden();
  await expect
    .poll(async () => (await owner.get(`/orders/${order.id}`)).proofs)
    .toEqual([]);
});

test('an unpaid order is marked as paid with a method', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder(CUSTOMER);
  const phone = await openPhone(owner);
  await openOrder(phone, order);

  await phone.tap('Mark as paid');
  await phone.page.getByRole('radio', {name: 'QR'}).click();
  await phone.tap('Record payment');

  await expect(phone.getText('Paid by QR')).toBeVisible();
  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({paymentMethod: 'qr', paidAt: expect.any(String)});
});

test('the courier link and the WhatsApp draft hold the tracking address', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(owner);
  await openOrder(phone, order);

  await phone.tap('Open courier tracking');
  await phone.tap('WhatsApp');

  const [courierUrl, chatUrl] = await phone.listDeviceCalls('openUrl');
  expect(courierUrl).toBe(TRACKING_URL);
  expect(chatUrl).toContain('https://wa.me/60134827710?');
  expect(new URL(chatUrl).searchParams.get('text').split('\n')).toEqual([
    `Hi Farah Nadia, this is Kedai Demo. Your order #${order.number} is on its way.`,
    'Tracking number: 630418791203 (J&T Express)',
    `Track it here: ${TRACKING_URL}`,
  ]);
});

test('without courier credentials, there is no timeline and the owner is offered to connect', async ({
  owner,
  openPhone,
}) => {
  const order = await createShippedOrder(owner);
  const phone = await openPhone(owner);

  await openOrder(phone, order);

  await expect(phone.getText(/^No timeline is available/)).toBeVisible();
  await expect(
    phone.getButton('Connect J&T Express for a timeline'),
  ).toBeVisible();
});

test('an order is cancelled from its menu, and the history names the member', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder(CUSTOMER);
  const phone = await openPhone(await owner.createStaff());
  await openOrder(phone, order);

  await phone.tap('More actions');
  await phone.tap('Cancel order');
  await expect(phone.getText(`Cancel #${order.number}?`)).toBeVisible();
  await phone.tap('Cancel order');

  await expect(phone.getText('by Hafiz Ismail')).toBeVisible();
  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({status: 'cancelled'});
});
