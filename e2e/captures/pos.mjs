import {
  addToCart,
  createQrPicture,
  getButtonStartingWith,
  openCart,
  selectOption,
  typeOnKeypad,
} from '../support/posSteps.mjs';

const LONG_NAME =
  'Kain Songket Terengganu Tenunan Tangan Benang Emas Corak Pucuk Rebung Edisi Terhad Sempena Hari Raya Aidilfitri';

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

async function openPaymentQrSettings(phone, t, account) {
  await account.createProduct();
  await openSell(phone, t);
  await addToCart(phone, 'Tote Bag');
  await openCart(phone, t('pos.sell.viewCart'));
  await phone.tap(t('pos.pay', {amount: 'RM25.00'}));
  await selectOption(phone, t('common.paymentMethods.qr'));
  await phone.tap(t('pos.qr.add'));
}

async function uploadPaymentQr(phone, t, account) {
  await openPaymentQrSettings(phone, t, account);
  await phone.pickFile(t('pos.paymentQr.choose'), await createQrPicture(phone));
  await phone.getButton(t('pos.paymentQr.replace')).waitFor();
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
  createScene('sheet-variation', 'owner', (phone, t) =>
    addDemoProducts(phone, t, 'Tote Bag'),
  ),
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
  createScene('cart-long-name', 'emptyOwner', async (phone, t, account) => {
    await account.createProduct({
      name: LONG_NAME,
      basePrice: 123_456_789,
      stock: 0,
    });
    await openSell(phone, t);
    await getButtonStartingWith(phone, LONG_NAME).click();
    await openCart(phone, t('pos.sell.viewCart'));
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
  createScene('pay-card', 'owner', async (phone, t) => {
    await openDemoPayment(phone, t);
    await selectOption(phone, t('common.paymentMethods.card'));
  }),
  createScene('pay-qr-staff', 'staff', async (phone, t) => {
    await openDemoPayment(phone, t);
    await selectOption(phone, t('common.paymentMethods.qr'));
  }),
  createScene('pay-qr', 'emptyOwner', async (phone, t, account) => {
    await uploadPaymentQr(phone, t, account);
    await phone.tap(t('common.back'));
    await phone.getText(t('pos.paymentQr.saved')).waitFor({state: 'hidden'});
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
];
