import {restartFirstLoad, scrollToEnd} from '../support/captureSteps.mjs';
import {
  LARGE_AMOUNT,
  LARGE_AMOUNT_TEXT,
  LONG_PRODUCT_NAME,
} from '../support/longValues.mjs';
import {
  addToCart,
  createQrPicture,
  openCart,
  typeOnKeypad,
} from '../support/posSteps.mjs';

const openSell = (phone, t) => phone.openTab(t('common.tabs.Sell'));

/** Finds each product through the search field, because a small screen renders only the first rows. */
async function addDemoProducts(phone, t, ...names) {
  await openSell(phone, t);
  const search = phone.page.getByRole('searchbox', {
    name: t('pos.sell.search'),
  });
  for (const name of names) {
    await search.fill(name);
    await addToCart(phone, name);
  }
  await search.fill('');
  await search.blur();
}

/** Leaves the cart open with a total of RM52.00. */
async function openDemoCart(phone, t) {
  await addDemoProducts(phone, t, 'Sambal Bilis', 'Enamel Mug', 'Kopi Tenom');
  await openCart(phone, t('pos.sell.viewCart'));
  await phone.getField(t('pos.discount.amount')).fill('0.50');
}

async function openDemoPayment(phone, t) {
  await openDemoCart(phone, t);
  await phone.tap(t('pos.pay', {amount: 'RM52.00'}));
}

async function addLongProduct(phone, t, account, variations) {
  await account.createProduct({
    name: LONG_PRODUCT_NAME,
    basePrice: LARGE_AMOUNT,
    ...(variations ? {variations} : {stock: 0}),
  });
  await openSell(phone, t);
  await addToCart(phone, LONG_PRODUCT_NAME);
}

async function openLongCart(phone, t, account) {
  await addLongProduct(phone, t, account);
  await openCart(phone, t('pos.sell.viewCart'));
}

async function openLongPayment(phone, t, account) {
  await openLongCart(phone, t, account);
  await phone.tap(t('pos.pay', {amount: LARGE_AMOUNT_TEXT}));
  await typeOnKeypad(phone, '2500000');
}

async function openPaymentQrSettings(phone, t, account) {
  await account.createProduct();
  await openSell(phone, t);
  await addToCart(phone, 'Tote Bag');
  await openCart(phone, t('pos.sell.viewCart'));
  await phone.tap(t('pos.pay', {amount: 'RM25.00'}));
  await phone.selectOption(t('common.paymentMethods.qr'));
  await phone.tap(t('pos.qr.add'));
}

async function uploadPaymentQr(phone, t, account) {
  await openPaymentQrSettings(phone, t, account);
  await phone.pickFile(t('pos.paymentQr.choose'), await createQrPicture(phone));
  await phone.getButton(t('pos.paymentQr.replace')).waitFor();
  await phone.getText(t('pos.qr.downloading')).waitFor({state: 'hidden'});
  await phone.getText(t('pos.paymentQr.saved')).waitFor({state: 'hidden'});
}

const createScene = (name, account, show) => ({
  name: `pos-${name}`,
  account,
  show: (phone, context) => show(phone, context.t, context.account),
});

export const scenes = [
  createScene('sell', 'owner', (phone, t) =>
    addDemoProducts(phone, t, 'Gift Wrap', 'Gift Wrap', 'Enamel Mug'),
  ),
  createScene('sell-empty', 'emptyOwner', openSell),
  createScene('sell-loading', 'emptyOwner', (phone, t) =>
    restartFirstLoad(phone, t('common.tabs.Sell'), () => {}),
  ),
  createScene('sell-error', 'emptyOwner', (phone, t) =>
    restartFirstLoad(phone, t('common.tabs.Sell'), route => route.abort()),
  ),
  createScene('sell-long-values', 'emptyOwner', addLongProduct),
  createScene('sheet-long-values', 'emptyOwner', (phone, t, account) =>
    addLongProduct(phone, t, account, [
      {label: 'Merah Hati / Benang Emas / 4 meter', stock: 2},
      {label: 'Biru', stock: 0},
    ]),
  ),
  createScene('sell-no-match', 'owner', async (phone, t) => {
    await openSell(phone, t);
    await phone.page
      .getByRole('searchbox', {name: t('pos.sell.search')})
      .fill('durian');
  }),
  createScene('sell-offline-staff', 'staff', async (phone, t) => {
    await addDemoProducts(phone, t, ...Array(3).fill('Pandan Candle'));
    await phone.setOffline(true);
  }),
  createScene('sheet-camera-denied', 'owner', async (phone, t) => {
    await openSell(phone, t);
    await phone.denyCamera();
    await phone.tap(t('common.scanner.title'));
  }),
  createScene('sheet-variation', 'owner', async (phone, t) => {
    await openSell(phone, t);
    await phone.page
      .getByRole('searchbox', {name: t('pos.sell.search')})
      .fill('Tote');
    await addToCart(phone, 'Tote Bag');
  }),
  createScene(
    'sheet-other-currency',
    'emptyOwner',
    async (phone, t, account) => {
      await account.createProduct({currency: 'SGD'});
      await openSell(phone, t);
      await addToCart(phone, 'Tote Bag');
    },
  ),
  createScene('sheet-custom-errors', 'owner', async (phone, t) => {
    await openSell(phone, t);
    await phone.tap(t('pos.customLine.title'));
    await phone.tap(t('pos.add'));
  }),
  createScene('sheet-held', 'owner', async (phone, t) => {
    await openDemoCart(phone, t);
    await phone.tap(t('pos.cart.hold'));
    await phone.tap(t('pos.held.count', {count: 1}));
  }),
  createScene('cart', 'owner', openDemoCart),
  createScene('cart-long-values', 'emptyOwner', openLongCart),
  createScene('cart-discount-error', 'owner', async (phone, t) => {
    await openDemoCart(phone, t);
    await phone.getField(t('pos.discount.amount')).fill('99');
    await scrollToEnd(phone);
  }),
  createScene('cart-customer', 'owner', async (phone, t) => {
    await openDemoCart(phone, t);
    await phone.getText(t('pos.customer.add')).click();
  }),
  createScene('pay-cash', 'owner', async (phone, t) => {
    await openDemoPayment(phone, t);
    await typeOnKeypad(phone, '60');
  }),
  createScene('pay-cash-short', 'owner', async (phone, t) => {
    await openDemoPayment(phone, t);
    await typeOnKeypad(phone, '50');
  }),
  createScene('pay-cash-long-values', 'emptyOwner', openLongPayment),
  createScene(
    'pay-complete-long-values',
    'emptyOwner',
    async (phone, t, account) => {
      await openLongPayment(phone, t, account);
      await phone.tap(t('pos.pay', {amount: LARGE_AMOUNT_TEXT}));
      await phone.getText(t('pos.complete.title')).waitFor();
    },
  ),
  createScene('pay-card', 'owner', async (phone, t) => {
    await openDemoPayment(phone, t);
    await phone.selectOption(t('common.paymentMethods.card'));
  }),
  createScene('pay-qr-staff', 'staff', async (phone, t) => {
    await openDemoPayment(phone, t);
    await phone.selectOption(t('common.paymentMethods.qr'));
  }),
  createScene('pay-qr', 'emptyOwner', async (phone, t, account) => {
    await uploadPaymentQr(phone, t, account);
    await phone.tap(t('common.back'));
  }),
  // Offline, so that the sale never reaches the shared demo business.
  createScene('pay-complete-offline', 'owner', async (phone, t) => {
    await openDemoPayment(phone, t);
    await phone.setOffline(true);
    await typeOnKeypad(phone, '60');
    await phone.tap(t('pos.pay', {amount: 'RM52.00'}));
    await phone.getText(t('pos.complete.title')).waitFor();
  }),
  createScene('qr-settings-empty', 'emptyOwner', openPaymentQrSettings),
  createScene(
    'qr-settings-offline',
    'emptyOwner',
    async (phone, t, account) => {
      await uploadPaymentQr(phone, t, account);
      await phone.setOffline(true);
    },
  ),
  createScene(
    'qr-settings-removal',
    'emptyOwner',
    async (phone, t, account) => {
      await uploadPaymentQr(phone, t, account);
      await phone.tap(t('pos.paymentQr.remove'));
    },
  ),
  createScene('sheet-scanner', 'staff', async (phone, t) => {
    await openSell(phone, t);
    await phone.tap(t('common.scanner.title'));
  }),
  createScene('cart-clear', 'emptyOwner', async (phone, t, account) => {
    await openLongCart(phone, t, account);
    await phone.tap(t('pos.cart.clear'));
  }),
  createScene('held-delete', 'emptyOwner', async (phone, t, account) => {
    await openLongCart(phone, t, account);
    await phone.tap(t('pos.cart.hold'));
    await phone.tap(t('pos.held.count', {count: 1}));
    await phone.tap(t('pos.held.delete', {name: LONG_PRODUCT_NAME}));
  }),
];
