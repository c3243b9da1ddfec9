import {LARGE_AMOUNT, LONG_PRODUCT_NAME} from '../support/longValues.mjs';
import {sellProduct} from '../support/productSteps.mjs';
import {openMenuItem} from '../support/settingsSteps.mjs';

const SCROLL_MARGIN = 26;

const waitForFigures = (phone, t) =>
  phone.getText(t('dashboard.averageOrderValue')).waitFor();

async function selectPeriod(phone, t, period) {
  await waitForFigures(phone, t);
  await phone.page
    .getByRole('radio', {name: t(`dashboard.periods.${period}`), exact: true})
    .click();
  await waitForFigures(phone, t);
}

const scrollToText = (phone, text) =>
  phone.getText(text).evaluate((element, margin) => {
    let scrollView = element;
    while (getComputedStyle(scrollView).overflowY !== 'auto') {
      scrollView = scrollView.parentElement;
    }
    scrollView.scrollTop +=
      element.getBoundingClientRect().top -
      scrollView.getBoundingClientRect().top -
      margin;
  }, SCROLL_MARGIN);

/** Signs in again, which clears the saved reports, with `handleRoute` answering `GET /analytics`. */
async function signInWithoutReports(phone, {t, account}, handleRoute) {
  await phone.page.route('**/analytics?*', handleRoute);
  await openMenuItem(phone, t('common.signOut'));
  await phone.signIn(account);
}

export const scenes = [
  {
    name: 'dashboard-day',
    account: 'owner',
    show: (phone, {t}) => waitForFigures(phone, t),
  },
  {
    name: 'dashboard-scrolled',
    account: 'owner',
    async show(phone, {t}) {
      await selectPeriod(phone, t, 'week');
      await scrollToText(phone, t('dashboard.toDo.title'));
    },
  },
  {
    name: 'dashboard-last-week',
    account: 'owner',
    async show(phone, {t}) {
      await selectPeriod(phone, t, 'week');
      await phone.tap(t('dashboard.previous.week'));
      await waitForFigures(phone, t);
    },
  },
  {
    name: 'dashboard-month-chart',
    account: 'owner',
    async show(phone, {t}) {
      await selectPeriod(phone, t, 'month');
      await phone.tap(t('dashboard.previous.month'));
      await scrollToText(phone, t('dashboard.averageOrderValue'));
    },
  },
  {
    name: 'dashboard-year-sgd',
    account: 'owner',
    async show(phone, {t}) {
      await selectPeriod(phone, t, 'year');
      await phone.tap(t('dashboard.previous.year'));
      await phone.page.getByRole('button', {name: /^SGD/}).click();
      await waitForFigures(phone, t);
    },
  },
  {
    name: 'dashboard-empty',
    account: 'emptyOwner',
    show: (phone, {t}) => phone.getText(t('dashboard.empty.title')).waitFor(),
  },
  {
    name: 'dashboard-large-amounts',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.createSale({items: [{unitPrice: 41152263, qty: 3}]});
      await waitForFigures(phone, t);
    },
  },
  {
    name: 'dashboard-long-values-scrolled',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const {id, variations} = await account.createProduct({
        name: LONG_PRODUCT_NAME,
      });
      await account.createSale({
        items: [
          {
            productId: id,
            variationId: variations[0].id,
            nameSnapshot: LONG_PRODUCT_NAME,
            unitPrice: LARGE_AMOUNT,
          },
        ],
      });
      await sellProduct(account, await account.createProduct(), 12);
      await account.createOrder();
      await phone.getText(t('common.sources.manual')).waitFor();
      await scrollToText(phone, t('dashboard.topProducts.title'));
    },
  },
  {
    name: 'dashboard-no-sales-in-period',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await account.createSale();
      await waitForFigures(phone, t);
      await phone.tap(t('dashboard.previous.day'));
      await waitForFigures(phone, t);
    },
  },
  {
    name: 'dashboard-loading',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await signInWithoutReports(phone, {t, account}, () => {});
      await phone.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'dashboard-error',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await signInWithoutReports(phone, {t, account}, route => route.abort());
      await phone.getButton(t('common.retry')).waitFor();
    },
  },
  {
    name: 'dashboard-offline',
    account: 'owner',
    async show(phone, {t}) {
      await waitForFigures(phone, t);
      await phone.setOffline(true);
    },
  },
];
