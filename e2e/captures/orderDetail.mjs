import {
  addPhoto,
  createPackedOrder,
  CUSTOMER,
  editOrder,
  openOrder,
  openSyncQueue,
  refuseNextUpload,
  shipOffline,
} from '../support/orderDetailSteps.mjs';
import {searchOrders} from '../support/orderListSteps.mjs';

const SHIPMENT_SCREEN_OFFSET = 124;

async function openTrackedOrder(phone, {t, account}) {
  const {items} = await account.get('/orders?status=in_transit');
  const [order] = items.toSorted(
    (a, b) => b.shipment.events.length - a.shipment.events.length,
  );
  await phone.openTab(t('common.tabs.Orders'));
  await searchOrders(phone, order.shortReference);
  await openOrder(phone, order, t);
}

async function openPackedOrder(phone, {t, account}) {
  await openOrder(phone, await createPackedOrder(account), t);
}

async function scrollToShipment(phone, t) {
  const copyButton = phone.getButton(t('orderDetail.shipment.copyNumber'));
  await copyButton.hover();
  const {y} = await copyButton.boundingBox();
  await phone.page.mouse.wheel(0, y - SHIPMENT_SCREEN_OFFSET);
}

/** Leaves one uploaded, one failed and one pending photo, with the phone offline. */
async function addPhotoInEachState(phone, t) {
  const waitForPhoto = (number, name) => {
    const state = t(`orderDetail.proofs.states.${name}`);
    const label = t('orderDetail.proofs.photoLabel', {number, state});
    return phone.getButton(label).locator('img').waitFor();
  };
  await addPhoto(phone, t, 1);
  await waitForPhoto(1, 'uploaded');
  await refuseNextUpload(phone);
  await addPhoto(phone, t, 2);
  await waitForPhoto(2, 'failed');
  await phone.setOffline(true);
  await addPhoto(phone, t, 3);
}

/** A scene that taps the buttons of `labelKeys` on a new order. */
const createSheetScene = (name, ...labelKeys) => ({
  name,
  account: 'emptyOwner',
  async show(phone, context) {
    await openPackedOrder(phone, context);
    await phone.denyCamera();
    for (const key of labelKeys) {
      await phone.tap(context.t(key));
    }
  },
});

export const scenes = [
  {name: 'detail-order', account: 'owner', show: openTrackedOrder},
  {
    name: 'detail-timeline',
    account: 'staff',
    async show(phone, context) {
      await openTrackedOrder(phone, context);
      await scrollToShipment(phone, context.t);
    },
  },
  {
    name: 'detail-photos',
    account: 'emptyOwner',
    async show(phone, context) {
      await openPackedOrder(phone, context);
      await addPhotoInEachState(phone, context.t);
      await scrollToShipment(phone, context.t);
    },
  },
  {
    name: 'detail-viewer',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await openPackedOrder(phone, {t, account});
      await addPhotoInEachState(phone, t);
      const state = t('orderDetail.proofs.states.failed');
      await phone.tap(t('orderDetail.proofs.photoLabel', {number: 2, state}));
    },
  },
  {
    name: 'detail-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const name = 'Nur Aisyah Humaira binti Muhammad Firdaus '.repeat(3);
      const sale = await account.createSale({
        ...CUSTOMER,
        customerName: name.slice(0, 120),
        items: [{nameSnapshot: name, unitPrice: 123_456_789}],
        amountTendered: 200_000_000,
      });
      await openOrder(phone, sale, t);
    },
  },
  {
    name: 'detail-conflict',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await createPackedOrder(account);
      const cancelOrder = () => account.moveOrder(order, 'cancelled');
      await shipOffline(phone, order, cancelOrder, t);
      await phone.getButton(t('orderDetail.notices.openQueue')).waitFor();
    },
  },
  createSheetScene('detail-share', 'common.share'),
  createSheetScene('detail-more', 'orderDetail.more.title'),
  createSheetScene('detail-mark-paid', 'orderDetail.payment.markPaid'),
  createSheetScene('detail-add-photo', 'orderDetail.proofs.add'),
  createSheetScene(
    'detail-camera-denied',
    'orderDetail.proofs.add',
    'orderDetail.addPhoto.camera',
  ),
  {
    name: 'sync-queue-empty',
    account: 'emptyOwner',
    show: (phone, {t}) => openSyncQueue(phone, t),
  },
  {
    name: 'sync-queue-offline',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await createPackedOrder(account);
      const removeShipment = () => editOrder(account, order, {shipment: null});
      await shipOffline(phone, order, removeShipment, t);
      await phone.getButton(t('orderDetail.notices.openQueue')).waitFor();
      await addPhotoInEachState(phone, t);
      await phone.tap(t('orderDetail.payment.markPaid'));
      await phone.page.getByRole('radio', {name: 'QR'}).click();
      await phone.tap(t('orderDetail.payment.save'));
      await phone.tap(t('orderDetail.notices.openQueue'));
    },
  },
];
