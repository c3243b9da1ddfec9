import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures.mjs';
import {
  buildCsvFile,
  dropNextResponse,
  getProductRow,
  listProducts,
  sellProduct,
  TWO_STORE_LINES,
} from './support/productSteps.mjs';

const HEADER = 'Name,Variation,SKU,Price,Stock';

async function openImport(phone) {
  await phone.openTab('Products');
  await phone.tap('Import products');
}

async function previewLines(phone, lines) {
  await openImport(phone);
  await phone.pickFile('Choose a file', buildCsvFile(lines));
}

test('the template is previewed first and then imported', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openImport(phone);
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download the template');
  const template = await readFile(await (await download).path(), 'utf8');

  await phone.pickFile('Choose a file', buildCsvFile([template]));
  await expect(phone.getText('Tote Bag · Blue')).toBeVisible();
  expect(await listProducts(owner)).toEqual([]);
  await phone.tap('Import 2 products');
  await phone.tap('View products');

  await expect(getProductRow(phone, 'Tote Bag')).toContainText('18 in stock');
  await expect(getProductRow(phone, 'Gift Wrap')).toContainText('RM3.50');
});

test('errors are listed by row and column, and block the import', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);

  await previewLines(phone, [HEADER, 'Mug,,MUG,22,5', 'Candle,,CAN,free,5']);

  await expect(phone.getText('Row 3 · Price')).toBeVisible();
  await expect(phone.getText('“free” isn’t a number.')).toBeVisible();
  await expect(
    phone.page.getByRole('button', {name: /^Import \d/}),
  ).toBeHidden();
});

test('a second import updates the product and can keep its stock', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await previewLines(phone, [HEADER, 'Mug,,MUG,22,5']);
  await phone.tap('Import 1 product');
  await phone.tap('View products');

  await previewLines(phone, [HEADER, 'Mug,,MUG,24,9']);
  await phone.page.getByRole('switch', {name: /^Replace stock/}).click();
  await expect(phone.getText('MUG · 5 in stock')).toBeVisible();
  await phone.tap('Import 1 product');

  await expect(phone.getText('Import finished')).toBeVisible();
  expect(await listProducts(owner)).toMatchObject([
    {basePrice: 2400, variations: [{stock: 5}]},
  ]);
});

test('a file with several stores imports the chosen one', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await previewLines(phone, TWO_STORE_LINES);

  await phone.page.getByRole('radio', {name: 'Ipoh'}).click();
  await phone.tap('Import 1 product');

  await expect(phone.getText('Import finished')).toBeVisible();
  expect(await listProducts(owner)).toMatchObject([
    {basePrice: 2000, variations: [{stock: 4}]},
  ]);
});

test('a retry after a lost response does not apply the file again', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await previewLines(phone, [HEADER, 'Mug,,MUG,22,5']);
  await dropNextResponse(phone, 'POST', '/imports/products');
  await phone.tap('Import 1 product');
  await expect(phone.getText('The import wasn’t confirmed')).toBeVisible();
  await sellProduct(owner, (await listProducts(owner))[0], 2);

  await phone.tap('Retry');

  await expect(phone.getText('Import finished')).toBeVisible();
  expect(await listProducts(owner)).toMatchObject([{variations: [{stock: 3}]}]);
});
