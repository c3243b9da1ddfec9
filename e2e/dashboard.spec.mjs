import {generateEmail, PASSWORD} from './support/Account.mjs';
import {
  getFigureGroup,
  getLocalDate,
  getRevenue,
} from './support/dashboardSteps.mjs';
import {expect, test} from './support/fixtures.mjs';
import {addToCart, sellForExactCash} from './support/posSteps.mjs';

test('acceptance check 1: a new business has zero revenue and no sales yet', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Create an account');
  await phone.getField('Your name').fill('Aina Rahman');
  await phone.getField('Email').fill(generateEmail());
  await phone.getField('Password').fill(PASSWORD);
  await phone.tap('Create account');

  await phone.getField('Business name').fill('Kedai Demo');
  await phone.page.getByRole('radio', {name: 'Malaysia'}).click();
  await phone.tap('Create business');

  await expect(phone.getText('No sales yet')).toBeVisible();
  await expect(phone.getText('RM0.00')).toBeVisible();
  await expect(phone.getText('Kedai Demo')).toBeVisible();
});

test('the set-up checklist follows the products and channels', async ({
  owner,
  openPhone,
}) => {
  await owner.post('/channels/website/key');
  const phone = await openPhone(owner);
  await expect(phone.getText('2 of 3')).toBeVisible();

  await owner.createProduct();

  await expect(phone.getText('3 of 3')).toBeVisible();
});

test('the arrows step through days up to today', async ({owner, openPhone}) => {
  await owner.createSale({items: [{unitPrice: 5200}]});
  await owner.createSale({
    items: [{unitPrice: 1800}],
    createdAt: `${getLocalDate(-1)}T12:00:00+08:00`,
  });
  const phone = await openPhone(owner);
  await expect(getRevenue(phone)).toHaveText('RM52.00');
  await expect(phone.getButton('Next day')).toBeDisabled();

  await phone.tap('Previous day');
  await expect(getRevenue(phone)).toHaveText('RM18.00');

  await phone.tap('Next day');
  await expect(getRevenue(phone)).toHaveText('RM52.00');
});

test('a past year is compared with the year before', async ({
  owner,
  openPhone,
}) => {
  const year = Number(getLocalDate().slice(0, 4));
  await owner.createSale({
    items: [{unitPrice: 3000}],
    createdAt: `${year - 1}-06-15T12:00:00+08:00`,
  });
  await owner.createSale({
    items: [{unitPrice: 2000}],
    createdAt: `${year - 2}-06-15T12:00:00+08:00`,
  });
  const phone = await openPhone(owner);

  await phone.selectOption('Year');
  await phone.tap('Previous year');

  await expect(getRevenue(phone)).toHaveText('RM30.00');
  await expect(phone.getText('vs RM20.00 the year before')).toBeVisible();
  await expect(phone.page.getByLabel('Up 50.0%').first()).toBeVisible();
  await expect(phone.page.getByRole('slider')).toContainText('June · 1 order');
});

test('the line of another currency shows its figures, and leads back', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder({country: 'SG', items: [{unitPrice: 4000}]});
  await owner.createOrder({country: 'SG', items: [{unitPrice: 2400}]});
  const phone = await openPhone(owner);

  await phone.page.getByRole('button', {name: 'Singapore · 2 orders'}).click();

  await expect(getRevenue(phone)).toHaveText('SGD 64.00');
  await expect(getFigureGroup(phone, 'Average order value')).toContainText(
    'SGD 32.00',
  );
  await phone.page.getByRole('button', {name: 'Malaysia · 0 orders'}).click();
  await expect(getRevenue(phone)).toHaveText('RM0.00');
});

test('a drag across the chart selects the nearest bar', async ({
  owner,
  openPhone,
}) => {
  const date = getLocalDate(-1);
  await owner.createSale({
    items: [{unitPrice: 5200}],
    createdAt: `${date}T08:30:00+08:00`,
  });
  await owner.createSale({
    items: [{unitPrice: 1800}],
    createdAt: `${date}T20:30:00+08:00`,
  });
  const phone = await openPhone(owner);
  await phone.tap('Previous day');
  const chart = phone.page.getByRole('slider', {name: 'Revenue by hour'});
  await expect(chart).toContainText('8–9 am · 1 order');
  const {x, y, width} = await chart.boundingBox();

  await chart.hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width - 2, y + 110, {steps: 8});

  await expect(chart).toContainText('8–9 pm · 1 order');
});

test('a top product opens Product Detail', async ({owner, openPhone}) => {
  const product = await owner.createProduct({sku: 'TOTE-01'});
  await owner.createSale({
    items: [{productId: product.id, nameSnapshot: product.name, qty: 2}],
  });
  const phone = await openPhone(owner);

  await phone.page.getByRole('button', {name: /Tote Bag 2 sold/}).click();

  await expect(phone.getText(/TOTE-01/).first()).toBeVisible();
});

test('the unpaid amount opens the unpaid orders', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder({
    customerName: 'Nurul Aisyah',
    items: [{unitPrice: 4800}],
  });
  await owner.createSale({customerName: 'Rachel Tan'});
  const phone = await openPhone(owner);

  await phone.page.getByRole('button', {name: 'RM48.00 unpaid'}).click();

  await expect(phone.getText('Nurul Aisyah')).toBeVisible();
  await expect(phone.getText('Rachel Tan')).toBeHidden();
});

test('after a restart without a network, the last figures are dated', async ({
  owner,
  openPhone,
}) => {
  await owner.createSale({items: [{unitPrice: 5200}]});
  const phone = await openPhone(owner);
  await expect(phone.getText('Live')).toBeVisible();
  await phone.setOffline(true);

  await phone.restart();
  await phone.openTab('Dashboard');

  await expect(getRevenue(phone)).toHaveText('RM52.00');
  await expect(
    phone.getText(/^Last updated: Today, \d+:\d\d\s[ap]m$/),
  ).toBeVisible();
  await expect(phone.getText('Live')).toBeHidden();
});

test('a sale on one phone moves the Dashboard on another', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const ownerPhone = await openPhone(owner);
  await expect(ownerPhone.getText('No sales yet')).toBeVisible();
  const staffPhone = await openPhone(await owner.createStaff());
  await staffPhone.openTab('Sell');

  await addToCart(staffPhone, 'Tote Bag');
  await sellForExactCash(staffPhone, 'RM25.00');

  await expect(getRevenue(ownerPhone)).toHaveText('RM25.00');
});
