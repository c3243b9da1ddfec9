import {holdRequests} from '../support/captureSteps.mjs';
import {getLocalDate} from '../support/dashboardSteps.mjs';
import {LARGE_AMOUNT, LONG_PERSON_NAME} from '../support/longValues.mjs';

async function openDailySummary(phone, t) {
  await phone.openTab(t('common.tabs.Menu'));
  await phone.tap(t('settings.menu.DailySummary'));
}

async function openLoadedSummary(phone, t) {
  await openDailySummary(phone, t);
  await phone.getText(t('dashboard.dailySummary.drawer.title')).waitFor();
}

export const scenes = [
  {
    name: 'daily-summary',
    account: 'owner',
    show: (phone, {t}) => openLoadedSummary(phone, t),
  },
  {
    name: 'daily-summary-counted',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.createSale({items: [{unitPrice: 22100}]});
      await account.moveOrder(await account.createSale(), 'returned');
      await account.request(
        'PATCH',
        `/daily-summary/${getLocalDate()}/cash-drawers/MYR`,
        {openingFloat: 10000, countedCash: 31900},
      );
      await openLoadedSummary(phone, t);
      await phone
        .getText(t('dashboard.dailySummary.drawer.expected'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'daily-summary-empty',
    account: 'emptyOwner',
    show: (phone, {t}) => openLoadedSummary(phone, t),
  },
  {
    name: 'daily-summary-calendar',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openLoadedSummary(phone, t);
      await phone.tap(t('dashboard.dailySummary.chooseDay'));
    },
  },
  {
    name: 'daily-summary-drawer',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openLoadedSummary(phone, t);
      await phone.getText(t('dashboard.dailySummary.drawer.counted')).click();
      await phone
        .getField(t('dashboard.dailySummary.drawer.openingFloat'))
        .fill('100');
    },
  },
  {
    name: 'daily-summary-offline',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await phone.setOffline(true);
      await openDailySummary(phone, t);
      await phone.getButton(t('common.retry')).waitFor();
    },
  },
  {
    name: 'daily-summary-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.request('PATCH', '/account', {name: LONG_PERSON_NAME});
      await account.createSale({items: [{unitPrice: LARGE_AMOUNT}]});
      await account.createSale({paymentMethod: 'card'});
      await openLoadedSummary(phone, t);
    },
  },
  {
    name: 'daily-summary-loading',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await holdRequests(phone, '**/daily-summary?*');
      await openDailySummary(phone, t);
    },
  },
];
