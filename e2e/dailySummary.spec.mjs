import {
  getFigureGroup,
  getLocalDate,
  pickDate,
} from './support/dashboardSteps.mjs';
import {expect, test} from './support/fixtures.mjs';
import {addToCart, sellForExactCash} from './support/posSteps.mjs';

async function openDailySummary(phone) {
  await phone.openTab('Menu');
  await phone.tap('Daily summary');
}

async function saveDrawerField(phone, label, text) {
  await phone.page.getByRole('button', {name: /^Counted/}).click();
  await phone.getField(label).fill(text);
  await phone.tap('Save');
}

test('a float of RM100.00 and takings of RM97.00 expect RM170.00 in cash', async ({
  owner,
  openPhone,
}) => {
  await owner.createSale({items: [{unitPrice: 5200}], amountTendered: 10000});
  await owner.createSale({items: [{unitPrice: 1800}], amountTendered: 2000});
  await owner.createSale({items: [{unitPrice: 2700}], paymentMethod: 'qr'});
  const phone = await openPhone(owner);
  await openDailySummary(phone);

  await saveDrawerField(phone, 'Opening float', '100');

  await expect(getFigureGroup(phone, 'Expected')).toContainText('RM170.00');
  await expect(
    phone.getText('Takings · 3 sales in MYR').locator('..'),
  ).toContainText('RM97.00');
  await expect(getFigureGroup(phone, 'Cash')).toContainText('RM70.00');
  await expect(getFigureGroup(phone, 'QR')).toContainText('RM27.00');
});

test('a count shows the difference and who counted', async ({
  owner,
  openPhone,
}) => {
  await owner.createSale({items: [{unitPrice: 5200}]});
  const phone = await openPhone(owner);
  await openDailySummary(phone);

  await saveDrawerField(phone, 'Counted cash', '50,00');

  await expect(phone.getText('RM2.00 short')).toBeVisible();
  await expect(phone.getText(/^Counted by Aina Rahman/)).toBeVisible();
});

test('an invalid amount gets a message and survives closing the sheet', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openDailySummary(phone);
  await saveDrawerField(phone, 'Counted cash', '1,25,0');
  await expect(
    phone.getText('Enter an amount such as 25.00 or 1,250.00.'),
  ).toBeVisible();

  await phone.tap('Close');
  await phone.page.getByRole('button', {name: /^Counted/}).click();

  await expect(phone.getField('Counted cash')).toHaveValue('1,25,0');
});

test('a return is refunded today and stays in the takings of its own day', async ({
  owner,
  openPhone,
}) => {
  const yesterday = getLocalDate(-1);
  const sale = await owner.createSale({
    createdAt: `${yesterday}T12:00:00+08:00`,
  });
  await owner.moveOrder(sale, 'returned');
  const phone = await openPhone(owner);
  await openDailySummary(phone);
  await expect(getFigureGroup(phone, '1 refund')).toContainText('−RM25.00');

  await phone.tap('Choose a day');
  await pickDate(phone, yesterday);

  await expect(getFigureGroup(phone, 'Aina Rahman')).toContainText('RM25.00');
  await expect(phone.getText('Refunds')).toBeHidden();
});

test('the shared text has the takings and the expected cash', async ({
  owner,
  openPhone,
}) => {
  await owner.createSale({items: [{unitPrice: 5200}]});
  const phone = await openPhone(owner);
  await openDailySummary(phone);

  await phone.tap('Share');

  const [{message}] = await phone.listDeviceCalls('shareText');
  expect(message).toContain('Takings · 1 sale in MYR: RM52.00');
  expect(message).toContain('Expected: RM52.00');
});

test('an unsynced sale is reported until it has synced', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const phone = await openPhone(owner);
  await phone.openTab('Sell');
  await addToCart(phone, 'Tote Bag');
  await phone.setOffline(true);
  await sellForExactCash(phone, 'RM25.00');

  await phone.openTab('Dashboard');
  await expect(
    phone.getText('1 sale on this phone isn’t counted yet.'),
  ).toBeVisible();
  await openDailySummary(phone);
  await expect(phone.getText('1 sale hasn’t synced')).toBeVisible();

  await phone.setOffline(false);
  await expect(getFigureGroup(phone, 'Expected')).toContainText('RM25.00');
  await expect(phone.getText('1 sale hasn’t synced')).toBeHidden();
});
