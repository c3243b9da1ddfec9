import {expect, test} from './support/fixtures.mjs';
import {getOrderRow, getStatusTab} from './support/orderListSteps.mjs';
import {
  denyNotifications,
  openMenuItem,
  postWebsiteOrder,
} from './support/settingsSteps.mjs';

const ALERT_DEADLINE_MS = 10_000;

const readPushField = (phone, name) =>
  phone.page.evaluate(fieldName => window.services.push[fieldName], name);

/** Resolves with a phone that has finished its first load, whose orders raise no alert. */
async function openLoadedPhone(owner, openPhone) {
  const order = await owner.createOrder();
  const phone = await openPhone(owner);
  await phone.openTab('Orders');
  await expect(getOrderRow(phone, order)).toBeVisible();
  return phone;
}

test('acceptance check 10: a website order plays the chosen sound and is in New', async ({
  owner,
  openPhone,
}) => {
  const phone = await openLoadedPhone(owner, openPhone);
  await openMenuItem(phone, 'Notifications');
  await phone.page.getByRole('radio', {name: 'Gamelan'}).click();
  await phone.tap('Back');
  await expect(
    phone.page.getByRole('button', {name: 'Notifications Gamelan'}),
  ).toBeVisible();

  const order = await postWebsiteOrder(owner);

  // The first sound is the picker's preview.
  await expect
    .poll(() => readPushField(phone, 'playedSounds'), {
      timeout: ALERT_DEADLINE_MS,
      intervals: [250],
    })
    .toEqual(['gamelan', 'gamelan']);
  await phone.openTab('Orders');
  await getStatusTab(phone, 'New').click();
  await expect(getOrderRow(phone, order)).toBeVisible();
});

test('the banner opens its order', async ({owner, openPhone}) => {
  const phone = await openLoadedPhone(owner, openPhone);
  const {number} = await postWebsiteOrder(owner);

  await phone.page.getByRole('button', {name: `New order #${number}`}).click();

  await expect(
    phone.page.getByRole('heading', {name: `Order #${number}`}),
  ).toBeVisible();
});

test('a notification from the background opens its order', async ({
  owner,
  openPhone,
}) => {
  const phone = await openLoadedPhone(owner, openPhone);
  await phone.page.evaluate(() => window.services.appState.setValue(false));
  const {number} = await postWebsiteOrder(owner);
  await expect
    .poll(() => readPushField(phone, 'notifications'))
    .toHaveLength(1);

  await phone.page.evaluate(() => {
    const {appState, push} = window.services;
    appState.setValue(true);
    push.fireMessage({orderId: push.notifications[0].orderId});
  });

  await expect(
    phone.page.getByRole('heading', {name: `Order #${number}`}),
  ).toBeVisible();
});

test('a denied permission shows a banner that opens the phone’s settings', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await denyNotifications(phone);
  await openMenuItem(phone, 'Notifications');
  await expect(phone.getText('Notifications are blocked')).toBeVisible();

  await phone.tap('Open phone settings');

  expect(await phone.listDeviceCalls('openSettings')).toHaveLength(1);
});
