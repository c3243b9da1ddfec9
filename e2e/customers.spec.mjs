import {expect, test} from './support/fixtures.mjs';
import {
  getCustomerRow,
  NURUL,
  openCustomers,
  openNewOrder,
  pickProduct,
} from './support/orderFormSteps.mjs';

const RACHEL = {
  customerName: 'Rachel Tan',
  customerPhone: '+65 8123 4470',
  country: 'SG',
};

const getCustomerRows = phone => getCustomerRow(phone, '.+');
const getSearchField = phone =>
  phone.page.getByRole('searchbox', {name: 'Search name or phone'});

async function openNurul(openPhone, owner) {
  const phone = await openPhone(owner);
  await openCustomers(phone);
  await getCustomerRow(phone, 'Nurul Aisyah').click();
  return phone;
}

test('orders with one phone written in two ways are one customer', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder(NURUL);
  await owner.createOrder({...NURUL, customerPhone: '+60123456789'});
  const phone = await openPhone(owner);

  await openCustomers(phone);

  await expect(getCustomerRows(phone)).toHaveAccessibleName(
    'Nurul Aisyah, +60 12-345 6789, RM50.00, 2 orders',
  );
});

test('search finds a customer by phone', async ({owner, openPhone}) => {
  await owner.createOrder(NURUL);
  await owner.createOrder(RACHEL);
  const phone = await openPhone(owner);
  await openCustomers(phone);

  await getSearchField(phone).fill('012-345');

  await expect(getCustomerRows(phone)).toHaveText([/Nurul Aisyah/]);
});

test('Top spenders puts the highest spend first', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder({...NURUL, items: [{qty: 4}]});
  await owner.createOrder({...RACHEL, country: 'MY'});
  const phone = await openPhone(owner);
  await openCustomers(phone);
  await expect(getCustomerRows(phone)).toHaveText([/Rachel/, /Nurul/]);

  await phone.page.getByRole('radio', {name: 'Top spenders'}).click();

  await expect(getCustomerRows(phone)).toHaveText([/Nurul/, /Rachel/]);
});

test('scrolling loads the customers after the first page', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder(NURUL);
  for (let index = 10; index < 65; index++) {
    await owner.createOrder({
      customerName: `Buyer ${index}`,
      customerPhone: `01970000${index}`,
    });
  }
  const phone = await openPhone(owner);
  await openCustomers(phone);
  await getCustomerRow(phone, 'Buyer 60').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(getCustomerRow(phone, 'Nurul Aisyah')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('a customer shows spend per currency and every order', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder(NURUL);
  await owner.createOrder({
    ...NURUL,
    country: 'SG',
    items: [{unitPrice: 1200}],
  });
  await owner.moveOrder(await owner.createOrder(NURUL), 'cancelled');
  await owner.createOrder(RACHEL);

  const phone = await openNurul(openPhone, owner);

  await expect(phone.page.getByLabel('Total spent, RM25.00')).toBeVisible();
  await expect(phone.page.getByLabel('Total spent, SGD 12.00')).toBeVisible();
  await expect(
    phone.page.getByRole('button', {name: /^#\d+, Today/}),
  ).toHaveText([/Cancelled/, /SGD 12.00/, /RM25.00/]);
});

test('a new order for a customer has their details and joins their history', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  await owner.createOrder(NURUL);
  const phone = await openNurul(openPhone, owner);

  await phone.tap('New order for this customer');
  await expect(phone.getField('Address')).toHaveValue(NURUL.address);
  await pickProduct(phone, 'Tote Bag');
  await phone.tap('Save order');
  await expect(phone.getButton('Save order')).toBeHidden();
  await phone.tap('Back');

  await expect(phone.page.getByLabel('Total spent, RM50.00')).toBeVisible();
  await expect(
    phone.page.getByRole('button', {name: /^#\d+, Today/}),
  ).toHaveCount(2);
});

test('staff get autofill and no totals', async ({owner, openPhone}) => {
  await owner.createOrder(NURUL);
  const phone = await openPhone(await owner.createStaff());
  await openNewOrder(phone);

  await phone.tap('Choose a customer');
  await expect(getCustomerRow(phone, 'Nurul Aisyah')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).not.toContainText(/RM|order/);
  await getCustomerRow(phone, 'Nurul Aisyah').click();

  await expect(phone.getField('Phone')).toHaveValue('+60 12-345 6789');
  await expect(phone.getField('Address')).toHaveValue(NURUL.address);
});

test('typing a name offline suggests the customer and sets their country', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder(RACHEL);
  const phone = await openPhone(owner);
  await phone.openTab('Orders');
  await expect(phone.getText('Rachel Tan')).toBeVisible();
  await phone.setOffline(true);
  await openNewOrder(phone);

  await phone.getField('Name').fill('rach');
  await getCustomerRow(phone, 'Rachel Tan').click();

  await expect(phone.getField('Phone')).toHaveValue('+65 8123 4470');
  await expect(phone.getText('Priced in SGD')).toBeVisible();
});
