import {expect, test} from './support/fixtures.mjs';
import {
  addPhoto,
  createPackedOrder,
  editOrder,
  openOrder,
  openSyncQueue,
  pickPhoto,
  refuseNextUpload,
  shipOffline,
  SHIPMENT,
} from './support/orderDetailSteps.mjs';

const EMPTY_TITLE = 'Everything is synced';

/** Opens the queue with a move to In Transit that the server refused, as the shipment was removed. */
async function openRefusedMove(owner, openPhone) {
  const order = await createPackedOrder(owner);
  const phone = await openPhone(owner);
  await shipOffline(phone, order, () =>
    editOrder(owner, order, {shipment: null}),
  );
  await phone.tap('Open Sync queue');
  await expect(
    phone.getText('This order needs a tracking number first.'),
  ).toBeVisible();
  return {phone, fetchOrder: () => owner.get(`/orders/${order.id}`), order};
}

test('a change that lost a conflict is reported until it is dismissed', async ({
  owner,
  openPhone,
}) => {
  const order = await createPackedOrder(owner);
  const phone = await openPhone(owner);

  await shipOffline(phone, order, () => owner.moveOrder(order, 'cancelled'));
  await phone.tap('Open Sync queue');

  await expect(
    phone.getText(`Move #${order.number} to In Transit`),
  ).toBeVisible();
  await expect(
    phone.getText(/^Someone else changed this order to Cancelled/),
  ).toBeVisible();
  await phone.tap('Dismiss');
  await expect(phone.getText(EMPTY_TITLE)).toBeVisible();
});

test('a refused change is applied by Retry once its cause is gone', async ({
  owner,
  openPhone,
}) => {
  const {phone, order, fetchOrder} = await openRefusedMove(owner, openPhone);
  await editOrder(owner, order, {shipment: SHIPMENT});

  await phone.tap('Retry');

  await expect(phone.getText(EMPTY_TITLE)).toBeVisible();
  expect((await fetchOrder()).status).toBe('in_transit');
});

test('a refused change is discarded only after a confirmation', async ({
  owner,
  openPhone,
}) => {
  const {phone, fetchOrder} = await openRefusedMove(owner, openPhone);

  await phone.tap('Discard');
  await phone.tap('Keep it');
  await phone.tap('Discard');
  await phone.tap('Discard change');

  await expect(phone.getText(EMPTY_TITLE)).toBeVisible();
  expect((await fetchOrder()).status).toBe('pending');
});

test('Add number corrects a move that lacked a tracking number', async ({
  owner,
  openPhone,
}) => {
  const {phone, fetchOrder} = await openRefusedMove(owner, openPhone);

  await phone.tap('Add number');
  await phone.getField('Tracking number').fill('630000000099');
  await phone.tap('Save and mark In Transit');

  await expect(phone.getText(EMPTY_TITLE)).toBeVisible();
  expect(await fetchOrder()).toMatchObject({
    status: 'in_transit',
    shipment: {trackingNumber: '630000000099'},
  });
});

test('Retake replaces a refused photo', async ({owner, openPhone}) => {
  const order = await createPackedOrder(owner);
  const phone = await openPhone(owner);
  await openOrder(phone, order);
  await refuseNextUpload(phone);
  await addPhoto(phone);
  await expect(phone.getButton('Photo 1, Failed')).toBeVisible();
  await phone.tap('Back');
  await openSyncQueue(phone);

  await phone.tap('Retake');
  await pickPhoto(phone, 'Take a photo');

  await expect(phone.getText(EMPTY_TITLE)).toBeVisible();
  expect((await owner.get(`/orders/${order.id}`)).proofs).toHaveLength(1);
});
