import {randomUUID} from 'node:crypto';
import {scrollToEnd} from '../support/captureSteps.mjs';
import {
  LARGE_AMOUNT,
  LARGE_AMOUNT_TEXT,
  LONG_PERSON_NAME,
  LONG_PRODUCT_NAME,
} from '../support/longValues.mjs';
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
import {openEditOrder} from '../support/orderFormSteps.mjs';
import {searchOrders} from '../support/orderListSteps.mjs';
import {addToCart, openCart} from '../support/posSteps.mjs';

const SHIPMENT_SCREEN_OFFSET = 124;

async function openTrackedOrder(phone, {t, account}) {
  const {items} = await account.get('/orders?status=in_transit');
  const [order] = items.toSorted(
    (a, b) => b.shipment.events.length - a.shipment.events.length,
  );
  await phone.openTab(t('common.tabs.Orders'));
  await phone.page
    .getByRole('button', {name: /, #\d+, /})
    .first()
    .hover();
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

/** Taps the notification of an order that is not cached, whose request `handleRoute` answers. */
async function openUncachedOrder(phone, t, handleRoute) {
  const orderId = randomUUID();
  await phone.page.route(`**/orders/${orderId}`, handleRoute);
  await phone.openTab(t('common.tabs.Orders'));
  await phone.page.evaluate(
    message => window.services.push.fireMessage(message),
    {orderId},
  );
  await phone.getButton(t('common.back')).waitFor();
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
    name: 'detail-viewer-delete',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await openPackedOrder(phone, {t, account});
      await addPhoto(phone, t);
      const state = t('orderDetail.proofs.states.uploaded');
      await phone.tap(t('orderDetail.proofs.photoLabel', {number: 1, state}));
      await phone.tap(t('orderDetail.viewer.delete'));
    },
  },
  {
    name: 'detail-end',
    account: 'owner',
    async show(phone, context) {
      await openTrackedOrder(phone, context);
      await scrollToEnd(phone);
    },
  },
  {
    name: 'detail-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const sale = await account.createSale({
        ...CUSTOMER,
        customerName: LONG_PERSON_NAME,
        items: [{nameSnapshot: LONG_PRODUCT_NAME, unitPrice: LARGE_AMOUNT}],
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
  {
    name: 'detail-loading',
    account: 'emptyOwner',
    show: (phone, {t}) => openUncachedOrder(phone, t, () => {}),
  },
  {
    name: 'detail-error',
    account: 'emptyOwner',
    show: (phone, {t}) => openUncachedOrder(phone, t, route => route.abort()),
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
    name: 'sync-queue-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const payLabel = t('pos.pay', {amount: LARGE_AMOUNT_TEXT});
      await account.createProduct({basePrice: LARGE_AMOUNT});
      await phone.openTab(t('common.tabs.Sell'));
      await addToCart(phone, 'Tote Bag');
      await phone.setOffline(true);
      await openCart(phone, t('pos.sell.viewCart'));
      await phone.tap(payLabel);
      await phone.getText(t('pos.cash.received')).waitFor();
      await phone.tap(payLabel);
      await phone.tap(t('pos.complete.newSale'));
      await phone.getText(t('common.syncBanner.offline')).click();
    },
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
      await phone
        .getText(t('orderDetail.payment.saved'))
        .waitFor({state: 'hidden'});
    },
  },
  {
    name: 'sync-queue-discard',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await openPackedOrder(phone, {t, account});
      await refuseNextUpload(phone);
      await addPhoto(phone, t);
      await phone.tap(t('common.back'));
      await openSyncQueue(phone, t);
      await phone.tap(t('sync.discard.label'));
    },
  },
  {
    name: 'sync-queue-overwrite',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await account.createOrder(CUSTOMER);
      await openEditOrder(phone, order, t);
      await phone.setOffline(true);
      await phone.getField(t('orderForm.notes.label')).fill('Call first');
      await phone.tap(t('common.saveChanges'));
      await editOrder(account, order, {notes: 'Gift'});
      await phone.setOffline(false);
      await phone.tap(t('orderDetail.notices.openQueue'));
      await phone.tap(t('sync.fixes.overwrite'));
    },
  },
];
