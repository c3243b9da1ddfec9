import {restartFirstLoad} from '../support/captureSteps.mjs';
import {LARGE_AMOUNT, LONG_PERSON_NAME} from '../support/longValues.mjs';
import {
  getOrderRow,
  getStatusTab,
  searchOrders,
  swipeOrder,
} from '../support/orderListSteps.mjs';

async function openOrders(phone, t) {
  await phone.openTab(t('common.tabs.Orders'));
  await phone.page
    .getByRole('tab', {name: new RegExp(`^${t('orders.all')}, \\d`)})
    .waitFor();
}

/** Creates the newest order of an empty business, moves it through `statuses` and shows it. */
async function showOrder(phone, {t, account}, ...statuses) {
  await account.createOrder({
    customerName: LONG_PERSON_NAME,
    items: [{unitPrice: LARGE_AMOUNT}],
  });
  const order = await account.createOrder({
    customerName: 'Lim Mei Ling',
    paymentMethod: 'qr',
  });
  const {status} = await account.moveOrder(order, ...statuses);
  await openOrders(phone, t);
  await getOrderRow(phone, order)
    .getByText(t(`common.statuses.${status}`))
    .waitFor();
  return order;
}

async function selectAllOrders(phone, t) {
  await phone.tap(t('orders.selection.start'));
  await phone.tap(t('orders.selection.selectAll'));
}

async function selectNewOrders(phone, t) {
  await openOrders(phone, t);
  await getStatusTab(phone, t('common.statuses.new')).click();
  await selectAllOrders(phone, t);
}

export const scenes = [
  {
    name: 'orders-list',
    account: 'owner',
    show: (phone, {t}) => openOrders(phone, t),
  },
  {
    name: 'orders-empty',
    account: 'emptyOwner',
    show: (phone, {t}) => openOrders(phone, t),
  },
  {
    name: 'orders-loading',
    account: 'emptyOwner',
    show: (phone, {t}) =>
      restartFirstLoad(phone, t('common.tabs.Orders'), () => {}),
  },
  {
    name: 'orders-error',
    account: 'emptyOwner',
    show: (phone, {t}) =>
      restartFirstLoad(phone, t('common.tabs.Orders'), route => route.abort()),
  },
  {
    name: 'orders-no-matches',
    account: 'staff',
    async show(phone, {t}) {
      await openOrders(phone, t);
      await searchOrders(phone, 'Zulkarnain 404');
      await phone.getText(t('orders.noMatches.title')).waitFor();
    },
  },
  {
    name: 'orders-swipe',
    account: 'emptyOwner',
    async show(phone, context) {
      await swipeOrder(
        phone,
        await showOrder(phone, context, 'pending', 'in_transit'),
        'left',
      );
    },
  },
  {
    name: 'orders-return',
    account: 'emptyOwner',
    async show(phone, context) {
      await swipeOrder(
        phone,
        await showOrder(phone, context, 'pending', 'in_transit'),
        'left',
      );
      await phone.tap(context.t('orders.swipe.returned'));
    },
  },
  {
    name: 'orders-tracking',
    account: 'emptyOwner',
    async show(phone, context) {
      await swipeOrder(
        phone,
        await showOrder(phone, context, 'pending'),
        'right',
      );
      await phone
        .getField(context.t('orders.tracking.number'))
        .fill('630418827465');
    },
  },
  {
    name: 'orders-offline',
    account: 'emptyOwner',
    async show(phone, context) {
      const order = await showOrder(phone, context);
      await phone.setOffline(true);
      await swipeOrder(phone, order, 'right');
      await searchOrders(phone, 'i');
    },
  },
  {
    name: 'orders-failed',
    account: 'emptyOwner',
    async show(phone, context) {
      await phone.page.route('**/orders/*/status', route =>
        route.fulfill({
          status: 409,
          headers: {'Access-Control-Allow-Origin': '*'},
          json: {code: 'status_move_not_allowed', message: 'Refused.'},
        }),
      );
      await swipeOrder(phone, await showOrder(phone, context), 'right');
      await phone.getText(context.t('orders.failures.changeStatus')).waitFor();
    },
  },
  {
    name: 'orders-selection',
    account: 'owner',
    show: (phone, {t}) => selectNewOrders(phone, t),
  },
  {
    name: 'orders-pick-list',
    account: 'owner',
    async show(phone, {t}) {
      await selectNewOrders(phone, t);
      await phone.tap(t('common.share'));
    },
  },
  {
    name: 'orders-partial-failure',
    account: 'emptyOwner',
    async show(phone, context) {
      await showOrder(phone, context, 'pending');
      await selectAllOrders(phone, context.t);
      await phone.tap(context.t('orders.bulk.advance', {count: 2}));
    },
  },
  {
    name: 'orders-bulk-cancel',
    account: 'emptyOwner',
    async show(phone, context) {
      await showOrder(phone, context);
      await selectAllOrders(phone, context.t);
      await phone.tap(context.t('orders.bulk.cancel', {count: 2}));
    },
  },
  {
    name: 'orders-bulk-tracking',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      for (const customerName of ['Farah', 'Daniel', LONG_PERSON_NAME]) {
        const order = await account.createOrder({customerName});
        await account.moveOrder(order, 'pending');
      }
      await openOrders(phone, t);
      await phone.page
        .getByRole('tab', {name: `${t('common.statuses.pending')}, 3`})
        .waitFor();
      await selectAllOrders(phone, t);
      const status = t('common.statuses.in_transit');
      await phone.tap(t('orders.bulk.advanceTo', {count: 3, status}));
      await phone.tap(t('orders.bulk.report.addTracking'));
    },
  },
  {
    name: 'orders-undo',
    account: 'emptyOwner',
    async show(phone, context) {
      await swipeOrder(phone, await showOrder(phone, context), 'right');
    },
  },
];
