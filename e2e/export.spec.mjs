import {readFile} from 'node:fs/promises';
import {getLocalDate, getRevenue, pickDate} from './support/dashboardSteps.mjs';
import {expect, test} from './support/fixtures.mjs';

async function openExport(phone) {
  await phone.openTab('Menu');
  await phone.tap('Export');
}

async function downloadCsv(phone, buttonName) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

/** Returns the sum in major units. No cell of `csv` may contain a comma. */
function sumColumn(csv, columnName) {
  const [header, ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const index = header.indexOf(columnName);
  return rows.reduce((sum, row) => sum + Number(row[index]), 0).toFixed(2);
}

test('the totals of an export equal the Dashboard’s for the same period', async ({
  owner,
  openPhone,
}) => {
  await owner.createSale({items: [{unitPrice: 5200}, {qty: 2}], discount: 350});
  await owner.createOrder({shippingFee: 800});
  await owner.createOrder({country: 'SG', items: [{unitPrice: 6400}]});
  await owner.moveOrder(await owner.createSale(), 'returned');
  await owner.createSale({createdAt: `${getLocalDate(-40)}T12:00:00+08:00`});
  const phone = await openPhone(owner);
  await phone.selectOption('Month');
  await expect(getRevenue(phone)).toHaveText('RM131.50');
  await expect(phone.getText('SGD 64.00')).toBeVisible();
  await openExport(phone);
  await phone.selectOption('This month');

  const csv = await downloadCsv(phone, 'Export orders');

  expect(sumColumn(csv, 'Total MYR')).toBe('131.50');
  expect(sumColumn(csv, 'Total SGD')).toBe('64.00');
});

test('a custom range exports the orders of its dates only', async ({
  owner,
  openPhone,
}) => {
  const yesterday = getLocalDate(-1);
  await owner.createSale({
    items: [{unitPrice: 1800}],
    createdAt: `${yesterday}T23:59:00+08:00`,
  });
  await owner.createSale();
  const phone = await openPhone(owner);
  await openExport(phone);
  await phone.page.getByRole('button', {name: /^To \d/}).click();
  await pickDate(phone, yesterday);

  const csv = await downloadCsv(phone, 'Export orders');

  expect(sumColumn(csv, 'Total MYR')).toBe('18.00');
});

test('the product export lists the catalogue', async ({owner, openPhone}) => {
  await owner.createProduct({name: 'Kopi Tenom'});
  const phone = await openPhone(owner);
  await openExport(phone);

  const csv = await downloadCsv(phone, 'Export products');

  expect(csv).toContain('Kopi Tenom');
});
