import {expect, test} from './support/fixtures.mjs';
import {getOrderRow} from './support/orderListSteps.mjs';
import {
  addProduct,
  dropNextResponse,
  getProductRow,
  listProducts,
  openProduct,
  PICTURE_PATH,
  sellProduct,
} from './support/productSteps.mjs';

async function saveChanges(phone) {
  await phone.tap('Save changes');
  await expect(phone.getText('Product saved')).toBeVisible();
}

test('a product is added with its variations', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);

  await addProduct(phone, {
    name: 'Tote Bag',
    price: '25',
    variations: [{label: 'Red'}, {label: 'Blue', price: '27,00'}],
  });

  await expect(getProductRow(phone, 'Tote Bag')).toContainText('from RM25.00');
  expect(await listProducts(owner)).toMatchObject([
    {
      basePrice: 2500,
      variations: [
        {label: 'Red', price: null, stock: null},
        {label: 'Blue', price: 2700, stock: null},
      ],
    },
  ]);
});

test('a product is added with a picture and a scanned barcode', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openTab('Products');
  await phone.tap('Add product');

  await phone.pickFile('Library', PICTURE_PATH);
  await phone.getButton('Remove picture').waitFor();
  await phone.getField('Name').fill('Enamel Mug');
  await phone.getField('Base price').fill('22');
  await phone.tap('Scan a barcode');
  await phone.scanCode('09556001234567');
  await phone.tap('Save product');

  await expect(getProductRow(phone, 'Enamel Mug').locator('img')).toHaveCount(
    1,
  );
  expect(await listProducts(owner)).toMatchObject([
    {barcode: '09556001234567', imageUrl: expect.stringContaining('/media/')},
  ]);
});

test('a retry after a lost response makes one product with the corrections', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openTab('Products');
  await phone.tap('Add product');
  await phone.getField('Name').fill('Tote Bga');
  await phone.getField('Base price').fill('25');
  await phone.getField('Opening stock').fill('10');
  await dropNextResponse(phone, 'POST', '/products');
  await phone.tap('Save product');
  await expect(phone.getText('Can’t connect')).toBeVisible();

  await phone.getField('Name').fill('Tote Bag');
  await phone.getField('Opening stock').fill('12');
  await phone.tap('Save product');

  await expect(phone.getText('Product saved')).toBeVisible();
  expect(await listProducts(owner)).toMatchObject([
    {name: 'Tote Bag', variations: [{stock: 12}]},
  ]);
});

test('an edit keeps a sale made while the form was open', async ({
  owner,
  openPhone,
}) => {
  const product = await owner.createProduct({stock: 10});
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');
  await phone.tap('Edit');
  await phone.getField('Name').fill('Canvas Tote');

  await sellProduct(owner, product, 3);
  await saveChanges(phone);

  await expect(phone.getText('Canvas Tote')).toBeVisible();
  await expect(phone.getText('7 in stock')).toBeVisible();
});

test('the first variation takes over the product’s stock', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({stock: 10});
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');
  await phone.tap('Edit');

  await phone.tap('Add variation');
  await phone.getField('Variation 1 name').fill('Red');
  await saveChanges(phone);

  expect(await listProducts(owner)).toMatchObject([
    {variations: [{label: 'Red', stock: 10}]},
  ]);
});

test('the history lists sales and adjustments', async ({owner, openPhone}) => {
  const product = await owner.createProduct({
    variations: [{label: 'Red', stock: 10}],
  });
  const order = await sellProduct(owner, product, 2);
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');
  await getProductRow(phone, 'Red').click();

  await phone.tap('Adjust stock');
  await phone.getField('Quantity received').fill('5');
  await phone.tap('Add stock');
  await expect(phone.getText('13 in stock')).toBeVisible();
  await phone.tap('Adjust stock');
  await phone.page.getByRole('radio', {name: 'Count'}).click();
  await phone.getField('Quantity on the shelf').fill('9');
  await phone.tap('Save count');

  await expect(phone.getText('9 in stock')).toBeVisible();
  for (const text of [
    'Counted',
    '−4',
    'Adjusted',
    '+5',
    `Sold · #${order.number}`,
    '−2',
    'Opening stock',
    '+10',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('stock tracking can be stopped', async ({owner, openPhone}) => {
  await owner.createProduct({stock: 10});
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');

  await phone.tap('Adjust stock');
  await phone.tap('Stop tracking stock');
  await phone.tap('Stop tracking');

  await expect(phone.getText('Not tracked')).toBeVisible();
});

test('past orders keep the name of a deleted product', async ({
  owner,
  openPhone,
}) => {
  const order = await sellProduct(owner, await owner.createProduct(), 1);
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');
  await phone.tap('Edit');

  await phone.tap('Delete');
  await phone.tap('Delete product');

  await expect(phone.getText('No products yet')).toBeVisible();
  await phone.openTab('Orders');
  await getOrderRow(phone, order).click();
  await expect(phone.getText('Tote Bag')).toBeVisible();
});

test('an open product says so when it is deleted elsewhere', async ({
  owner,
  openPhone,
}) => {
  const product = await owner.createProduct();
  const phone = await openPhone(owner);
  await openProduct(phone, 'Tote Bag');

  await owner.request('DELETE', `/products/${product.id}`);

  await expect(phone.getText('This product was deleted')).toBeVisible();
});

test('the filters list low and sold-out products', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({name: 'Mug', stock: 20});
  await owner.createProduct({name: 'Candle', stock: 2});
  await sellProduct(
    owner,
    await owner.createProduct({name: 'Basket', stock: 1}),
    2,
  );
  const phone = await openPhone(owner);
  await phone.openTab('Products');
  const rows = getProductRow(phone, '(Mug|Candle|Basket)');

  await phone.page.getByRole('radio', {name: 'Low stock 2'}).click();
  await expect(rows).toHaveText([/Basket/, /Candle.*2 left/]);
  await phone.page.getByRole('radio', {name: 'Sold out 1'}).click();
  await expect(rows).toHaveText([/Basket.*−1 in stock/]);
});

test('scanning a variation’s barcode opens its product', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({variations: [{label: 'Red', barcode: '9556001'}]});
  const phone = await openPhone(owner);
  await phone.openTab('Products');

  await phone.tap('Scan a barcode');
  await phone.scanCode('9556001');

  await expect(
    phone.page.getByRole('heading', {name: 'Tote Bag'}),
  ).toBeVisible();
});

test('staff read products without controls or sales', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({stock: 10});
  const phone = await openPhone(await owner.createStaff());
  await phone.openTab('Products');
  await expect(getProductRow(phone, 'Tote Bag')).toBeVisible();
  await expect(phone.getButton('Add product')).toBeHidden();
  await expect(phone.getButton('Import products')).toBeHidden();

  await getProductRow(phone, 'Tote Bag').click();

  await expect(phone.getButton('Stock history')).toBeVisible();
  await expect(phone.getButton('Edit')).toBeHidden();
  await expect(phone.getButton('Adjust stock')).toBeHidden();
  await expect(phone.getText('Last 14 days')).toBeHidden();
});
