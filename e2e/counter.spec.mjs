import {openAsBlob} from 'node:fs';
import {expect, test} from './support/fixtures.mjs';
import {
  addToCart,
  createQrPicture,
  openCart,
  openPayment,
  sellForExactCash,
} from './support/posSteps.mjs';
import {PICTURE_PATH} from './support/productSteps.mjs';

async function openSell(openPhone, account) {
  const phone = await openPhone(account);
  await phone.openTab('Sell');
  return phone;
}

async function openQrPayment(phone) {
  await openPayment(phone, 'RM25.00');
  await phone.selectOption('QR');
}

function getQrPicture(phone) {
  return phone.page
    .getByRole('img', {name: 'Payment QR of Kedai Demo'})
    .first();
}

async function uploadPaymentQr({apiUrl, token}) {
  const body = new FormData();
  body.append('file', await openAsBlob(PICTURE_PATH), 'qr.png');
  const response = await fetch(`${apiUrl}/business/payment-qr`, {
    method: 'PUT',
    headers: {Authorization: `Bearer ${token}`},
    body,
  });
  expect(response.status).toBe(200);
}

test('a held cart survives a restart', async ({owner, openPhone}) => {
  await owner.createProduct();
  const phone = await openSell(openPhone, owner);
  await addToCart(phone, 'Tote Bag', 'Tote Bag');
  await openCart(phone);
  await phone.tap('Hold cart');
  await phone.tap('1 held');

  await phone.restart();
  await phone.openTab('Sell');
  await phone.tap('1 held');
  await phone.tap('Resume Tote Bag, RM50.00');

  await expect(phone.getButton('View cart, 2 items, RM50.00')).toBeVisible();
  await expect(phone.getButton('1 held')).toBeHidden();
});

test('a custom line is sold without a product', async ({owner, openPhone}) => {
  const phone = await openSell(openPhone, owner);

  await phone.tap('Custom item');
  await phone.getField('Item name').fill('Hem repair');
  await phone.getField('Price each').fill('8,50');
  await phone.tap('Add item');
  await sellForExactCash(phone, 'RM8.50');

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([
      {items: [{productId: null, nameSnapshot: 'Hem repair', unitPrice: 850}]},
    ]);
});

test('a sale keeps its customer', async ({owner, openPhone}) => {
  await owner.createProduct();
  const phone = await openSell(openPhone, owner);
  await addToCart(phone, 'Tote Bag');
  await openCart(phone);

  await phone.getText('Add customer').click();
  await phone.getField('Customer name').fill('Siti Aminah');
  await phone.getField('Phone').fill('012-345 6789');
  await phone.tap('Save');
  await phone.tap('Pay RM25.00');
  await phone.selectOption('Exact');
  await phone.tap('Pay RM25.00');

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([
      {customerName: 'Siti Aminah', customerPhoneE164: '+60123456789'},
    ]);
});

test("scanning a variation's barcode adds it to the cart", async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({
    variations: [
      {label: 'Red'},
      {label: 'Blue', price: 2700, barcode: '9551234000027'},
    ],
  });
  const phone = await openSell(openPhone, owner);
  await phone.getText('Tote Bag').waitFor();

  await phone.tap('Scan a barcode');
  await phone.scanCode('9551234000027');

  await expect(phone.getButton('View cart, 1 item, RM27.00')).toBeVisible();
});

test("a denied camera leads to the phone's settings", async ({
  owner,
  openPhone,
}) => {
  const phone = await openSell(openPhone, owner);
  await phone.denyCamera();

  await phone.tap('Scan a barcode');
  await phone.tap('Open phone settings');

  await expect(phone.getText('The camera is blocked')).toBeVisible();
  expect(await phone.listDeviceCalls('openSettings')).toHaveLength(1);
});

test("the owner's picked QR shows on Payment", async ({owner, openPhone}) => {
  await owner.createProduct();
  const phone = await openSell(openPhone, owner);
  await addToCart(phone, 'Tote Bag');
  await openQrPayment(phone);

  await phone.tap('Add my QR picture');
  await phone.pickFile('Choose picture', await createQrPicture(phone));
  await phone.getButton('Replace picture').waitFor();
  await phone.tap('Back');

  await expect(getQrPicture(phone)).toBeVisible();
});

test("staff can show the owner's QR offline and cannot change it", async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  await uploadPaymentQr(owner);
  const phone = await openSell(openPhone, await owner.createStaff());
  await addToCart(phone, 'Tote Bag');
  await expect
    .poll(() =>
      phone.page.evaluate(async () =>
        (await caches.open('jualan-files')).keys(),
      ),
    )
    .toHaveLength(1);

  await phone.setOffline(true);
  await phone.restart();
  await phone.openTab('Sell');
  await openQrPayment(phone);

  await expect(getQrPicture(phone)).toBeVisible();
  await expect(phone.getButton('Change my QR picture')).toBeHidden();
});
