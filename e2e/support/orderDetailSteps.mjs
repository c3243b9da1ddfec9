import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';
import {getOrderRow} from './orderListSteps.mjs';
import {loadTranslator} from './translations.mjs';

const translateToEnglish = await loadTranslator('en');

export const SHIPMENT = {courier: 'jnt', trackingNumber: '630418791203'};
export const CUSTOMER = {
  customerName: 'Farah Nadia',
  customerPhone: '013-482 7710',
  address: '18, Jalan Anggerik Vanilla 31/98, 40460 Shah Alam, Selangor',
};

export async function openOrder(phone, order, t = translateToEnglish) {
  await phone.openTab(t('common.tabs.Orders'));
  await getOrderRow(phone, order).click();
  await phone.getButton(t('orderDetail.more.title')).waitFor();
}

export async function openSyncQueue(phone, t = translateToEnglish) {
  await phone.openTab(t('common.tabs.Menu'));
  await phone.tap(t('settings.menu.SyncQueue'));
}

/** Picks a demo photo with the button `buttonName` of an open photo sheet. */
export async function pickPhoto(phone, buttonName, photoNumber = 1) {
  await phone.pickFile(
    buttonName,
    path.join(ROOT_DIRECTORY, `dev/demo/artwork/proof-${photoNumber}.png`),
  );
  await phone.getButton(buttonName).waitFor({state: 'detached'});
}

export async function addPhoto(phone, t = translateToEnglish, photoNumber = 1) {
  await phone.tap(t('orderDetail.proofs.add'));
  await pickPhoto(phone, t('orderDetail.addPhoto.camera'), photoNumber);
}

/** Makes the next photo upload get the server's answer to an oversized file. */
export function refuseNextUpload(phone) {
  return phone.page.route(
    '**/orders/*/proofs',
    route =>
      route.fulfill({
        status: 413,
        headers: {'Access-Control-Allow-Origin': '*'},
        json: {code: 'image_too_large', message: 'The file exceeds 1 MB.'},
      }),
    {times: 1},
  );
}

export async function editOrder(account, {id: orderId}, fields) {
  const {lastEditId} = await account.get(`/orders/${orderId}`);
  return account.post(`/orders/${orderId}/edits`, {
    id: randomUUID(),
    baseEditId: lastEditId,
    ...fields,
  });
}

/** Resolves with a Pending order that has a shipment. */
export async function createPackedOrder(account) {
  const order = await account.createOrder({...CUSTOMER, shipment: SHIPMENT});
  return account.moveOrder(order, 'pending');
}

/** Marks a Pending `order` In Transit offline, awaits `changeOnServer`, and then reconnects. */
export async function shipOffline(
  phone,
  order,
  changeOnServer,
  t = translateToEnglish,
) {
  const getAdvanceLabel = status =>
    t('orderDetail.advance', {status: t(`common.statuses.${status}`)});
  await openOrder(phone, order, t);
  await phone.setOffline(true);
  await phone.tap(getAdvanceLabel('in_transit'));
  await phone.getButton(getAdvanceLabel('completed')).waitFor();
  await changeOnServer();
  await phone.setOffline(false);
}
