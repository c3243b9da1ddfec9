import {randomUUID} from 'node:crypto';
import {Account} from '../support/Account.mjs';
import {
  buildRequestStateSteps,
  holdRequests,
} from '../support/captureSteps.mjs';
import {LONG_PERSON_NAME, LONG_PRODUCT_NAME} from '../support/longValues.mjs';
import {addToCart, openCart} from '../support/posSteps.mjs';
import {
  blockOrderRequests,
  denyNotifications,
  openMenuItem,
  postWebsiteOrder,
  removeStaff,
} from '../support/settingsSteps.mjs';

/** Returns a scene that opens the Menu item `getLabel(context)`, then taps the buttons `buttonKeys`. */
function buildMenuScene(name, getLabel, ...buttonKeys) {
  return {
    name: `settings-${name}`,
    account: 'owner',
    async show(phone, context) {
      await openMenuItem(phone, getLabel(context));
      for (const key of buttonKeys) {
        await phone.tap(context.t(key));
      }
    },
  };
}

const translateLabel =
  key =>
  ({t}) =>
    t(key);
const getAccountLabel = ({account}) => account.email;

/** Signs in as new staff of `owner` and makes a sale that stays in the outbox. */
async function queueStaffSale(phone, t, owner) {
  await owner.createProduct();
  const staff = await owner.createStaff();
  await openMenuItem(phone, t('common.signOut'));
  await phone.signIn(staff);
  await blockOrderRequests(phone);
  await phone.openTab(t('common.tabs.Sell'));
  await addToCart(phone, 'Tote Bag');
  await openCart(phone, t('pos.sell.viewCart'));
  await phone.tap(t('pos.pay', {amount: 'RM25.00'}));
  await phone.page
    .getByRole('heading', {name: t('pos.payment.title')})
    .waitFor();
  await phone.tap(t('pos.pay', {amount: 'RM25.00'}));
  await phone.tap(t('pos.complete.newSale'));
  return staff;
}

async function openUnsentSales(phone, {t, account}) {
  const staff = await queueStaffSale(phone, t, account);
  // Signing out on the phone has revoked the token of `account`.
  await removeStaff(await Account.signIn(account.apiUrl, account));
  await phone.signIn(staff);
  await phone.tap(t('settings.unsentSales.view'));
}

export const scenes = [
  {
    name: 'settings-menu',
    account: 'owner',
    show: phone => phone.openTab('Menu'),
  },
  {
    name: 'settings-menu-end',
    account: 'owner',
    async show(phone, {t}) {
      await phone.openTab('Menu');
      await phone.getButton(t('common.signOut')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-menu-staff',
    account: 'staff',
    show: phone => phone.openTab('Menu'),
  },
  {
    name: 'settings-menu-long-values',
    account: 'emptyOwner',
    async show(phone, {account}) {
      await account.request('PATCH', '/account', {name: LONG_PERSON_NAME});
      await account.request('PATCH', '/business', {name: LONG_PRODUCT_NAME});
      await phone.restart();
      await phone.openTab('Menu');
      await phone.getText(LONG_PERSON_NAME).waitFor();
    },
  },
  buildMenuScene('currency', translateLabel('settings.currency.title')),
  buildMenuScene('language', translateLabel('settings.language.title')),
  buildMenuScene('business', translateLabel('settings.business.title')),
  buildMenuScene('account', getAccountLabel),
  buildMenuScene('appearance', translateLabel('settings.appearance.title')),
  buildMenuScene(
    'account-sign-out-everywhere',
    getAccountLabel,
    'settings.signOutEverywhere.label',
  ),
  {
    name: 'settings-account-name',
    account: 'staff',
    async show(phone, {t, account}) {
      await openMenuItem(phone, account.email);
      await phone.getText(t('settings.account.name')).click();
    },
  },
  {
    name: 'settings-account-deletion-confirm',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await openMenuItem(phone, account.email);
      await phone.tap(t('settings.deletion.title'));
      await phone
        .getField(t('settings.password.current'))
        .fill(account.password);
      await phone.tap(t('settings.deletion.submit'));
    },
  },
  ...Object.entries(
    buildRequestStateSteps(
      'settings-account-deletion',
      '**/account/deletion',
      async (phone, {t, account}, intercept) => {
        await openMenuItem(phone, account.email);
        await intercept();
        await phone.tap(t('settings.deletion.title'));
      },
    ),
  ).map(([name, show]) => ({name, account: 'owner', show})),
  {
    name: 'settings-invite-revocation',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.post('/invites', {id: randomUUID()});
      await openMenuItem(phone, t('settings.menu.Staff'));
      await phone.tap(t('settings.invites.revoke'));
    },
  },
  buildMenuScene(
    'account-password',
    getAccountLabel,
    'settings.password.title',
    'settings.password.submit',
  ),
  buildMenuScene(
    'account-deletion',
    getAccountLabel,
    'settings.deletion.title',
  ),
  buildMenuScene(
    'notifications-test',
    translateLabel('settings.menu.Notifications'),
    'settings.notifications.test',
  ),
  {
    name: 'settings-notifications-denied',
    account: 'owner',
    async show(phone, {t}) {
      await denyNotifications(phone);
      await openMenuItem(phone, t('settings.menu.Notifications'));
      await phone.getText(t('settings.notifications.deniedTitle')).waitFor();
    },
  },
  {
    name: 'settings-order-alert',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.createOrder({customerName: 'Mei Ling'});
      await phone.openTab(t('common.tabs.Orders'));
      await phone.getText('Mei Ling').waitFor();
      await postWebsiteOrder(account);
      await phone.getButton(t('settings.alerts.dismiss')).waitFor();
    },
  },
  {
    name: 'settings-staff',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.createStaff();
      await account.post('/invites', {id: randomUUID()});
      await openMenuItem(phone, t('settings.menu.Staff'));
      await phone.getButton(t('settings.invites.revoke')).waitFor();
    },
  },
  buildMenuScene(
    'staff-invite',
    translateLabel('settings.menu.Staff'),
    'settings.invites.open',
  ),
  {
    name: 'settings-staff-removal',
    account: 'owner',
    async show(phone, {t}) {
      await openMenuItem(phone, t('settings.menu.Staff'));
      await phone.tap(t('settings.staff.remove', {name: 'Hafiz Ismail'}));
    },
  },
  {
    name: 'settings-staff-loading',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await holdRequests(phone, '**/members');
      await openMenuItem(phone, t('settings.menu.Staff'));
    },
  },
  {
    name: 'settings-staff-offline',
    account: 'owner',
    async show(phone, {t}) {
      await phone.setOffline(true);
      await openMenuItem(phone, t('settings.menu.Staff'));
      await phone.getButton(t('common.retry')).waitFor();
    },
  },
  {
    name: 'settings-sign-out-warning',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await queueStaffSale(phone, t, account);
      await openMenuItem(phone, t('common.signOut'));
    },
  },
  {
    name: 'settings-unsent-sales',
    account: 'emptyOwner',
    show: openUnsentSales,
  },
  {
    name: 'settings-unsent-sales-discard',
    account: 'emptyOwner',
    async show(phone, context) {
      await openUnsentSales(phone, context);
      await phone.tap(context.t('settings.unsentSales.discard'));
    },
  },
];
