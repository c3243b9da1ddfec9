import {expect, test} from './support/fixtures.mjs';
import {
  buildProductLine,
  NURUL,
  openNewOrder,
  pickProduct,
} from './support/orderFormSteps.mjs';

test('acceptance check 6: an order for Singapore is in SGD and apart from MYR on the Dashboard', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  await owner.createSale({items: [{unitPrice: 5200}]});
  const phone = await openPhone(owner);
  await openNewOrder(phone);

  await phone.selectOption('Singapore');
  await phone.getField('Name').fill('Jasmine Koh');
  await phone.getField('Phone').fill('9123 4567');
  await pickProduct(phone, 'Tote Bag');
  await phone.getField('Price each in SGD').fill('12');
  await phone.tap('Add · SGD 12.00');
  await phone.getField('Shipping fee').fill('6');
  await phone.tap('Save order');

  await expect
    .poll(async () => (await owner.listOrders())[0])
    .toMatchObject({
      currency: 'SGD',
      total: 1800,
      customerPhoneE164: '+6591234567',
    });
  await phone.tap('Back');
  await phone.openTab('Dashboard');
  await expect(phone.getText('SGD 18.00').first()).toBeVisible();
  await expect(phone.getText('RM52.00').first()).toBeVisible();
});

test('an order saved offline survives a restart and syncs with every field', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({
    variations: [{label: 'Red'}, {label: 'Blue', price: 2700}],
  });
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await pickProduct(phone, 'Tote Bag');
  await phone.setOffline(true);

  await phone.page.getByRole('radio', {name: 'Blue'}).click();
  await phone.tap('Add · RM27.00');
  await phone.tap('Add item');
  await phone.tap('Custom item');
  await phone.getField('Item name').fill('Gift wrap');
  await phone.getField('Price each').fill('3');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Add item'})
    .click();
  await phone.getField('Name').fill(NURUL.customerName);
  await phone.getField('Phone').fill(NURUL.customerPhone);
  await phone.getField('Address').fill(NURUL.address);
  await phone.getField('Shipping fee').fill('8,50');
  await phone.tap('Scan a barcode');
  await phone.scanCode('EP123456789MY');
  await phone.getField('Discount').fill('5');
  await phone.selectOption('Paid');
  await phone.selectOption('QR');
  await phone.getField('Notes (optional)').fill('Leave with the guard');
  await phone.tap('Save order');
  await expect(phone.getText('Order saved')).toBeVisible();
  await phone.restart();
  await phone.setOffline(false);

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([
      {
        ...NURUL,
        status: 'new',
        source: 'manual',
        items: [
          {nameSnapshot: 'Tote Bag', variationLabel: 'Blue', unitPrice: 2700},
          {nameSnapshot: 'Gift wrap', productId: null, unitPrice: 300},
        ],
        total: 3350,
        paymentMethod: 'qr',
        shipment: {courier: 'pos_laju', trackingNumber: 'EP123456789MY'},
        notes: 'Leave with the guard',
      },
    ]);
});

test('a double tap on Save makes one order', async ({owner, openPhone}) => {
  await owner.createProduct();
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await pickProduct(phone, 'Tote Bag');
  await phone.setOffline(true);

  await phone.getButton('Save order').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(phone.getText('Order saved')).toBeVisible();
  await phone.restart();

  await expect(phone.page.getByText('1 pending')).toBeVisible();
});

test('another country asks for each price and offers the last one used', async ({
  owner,
  openPhone,
}) => {
  const tote = await owner.createProduct();
  await owner.createProduct({name: 'Batik Scarf', basePrice: 4500});
  await owner.createOrder({
    country: 'SG',
    items: [buildProductLine(tote, {unitPrice: 1200})],
  });
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await pickProduct(phone, 'Tote Bag');
  await pickProduct(phone, 'Batik Scarf');
  await phone.getField('Shipping fee').fill('8');

  await phone.selectOption('Singapore');
  await phone.tap('Save order');

  await expect(phone.getField('Price of Tote Bag')).toHaveValue('12.00');
  await expect(phone.getField('Price of Batik Scarf')).toHaveValue('');
  await expect(phone.getField('Shipping fee')).toHaveValue('');
  await expect(phone.getText('Enter the price for one.')).toBeVisible();
});

test('returning to the first country restores its typed amounts', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await pickProduct(phone, 'Tote Bag');
  await phone.tap('Change the price of Tote Bag, RM25.00 each');
  await phone.getField('Price of Tote Bag').fill('20');
  await phone.getField('Shipping fee').fill('8');

  await phone.selectOption('Brunei');
  await phone.getField('Price of Tote Bag').fill('7');
  await phone.selectOption('Malaysia');
  await phone.tap('Save order');

  await expect
    .poll(() => owner.listOrders())
    .toMatchObject([{currency: 'MYR', total: 2800}]);
});

test('leaving with unsaved changes asks first', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await phone.getField('Name').fill('Jasmine Koh');

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.getField('Name')).toHaveValue('Jasmine Koh');
  await phone.tap('Back');
  await phone.tap('Discard changes');

  await expect(phone.getField('Name')).toBeHidden();
});

test('field errors keep what was typed', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await phone.getField('Phone').fill('+65 9123 45');
  await phone.getField('Shipping fee').fill('1,25,0');

  await phone.tap('Save order');

  await expect(phone.getText('Enter all 8 digits after +65.')).toBeVisible();
  await expect(phone.getText('Add at least one item.')).toBeVisible();
  await expect(
    phone.getText('Enter an amount such as 25.00 or 1,250.00.'),
  ).toBeVisible();
  await expect(phone.getField('Phone')).toHaveValue('+65 9123 45');
  await expect(phone.getField('Shipping fee')).toHaveValue('1,25,0');
});

test('amounts past the server’s limits are refused until corrected', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const phone = await openPhone(owner);
  await openNewOrder(phone);
  await pickProduct(phone, 'Tote Bag');

  await phone.getField('Shipping fee').fill('99,999,999.99');
  await phone.tap('Save order');
  await expect(
    phone.getText('One order can total at most 99,999,999.99.'),
  ).toBeVisible();
  await phone.getField('Shipping fee').fill('');
  await phone.getField('Discount').fill('25.01');
  await phone.tap('Save order');
  await expect(
    phone.getText('The discount can’t be more than the subtotal.'),
  ).toBeVisible();
  await phone.getField('Discount').fill('25');
  await phone.tap('Save order');

  await expect.poll(() => owner.listOrders()).toMatchObject([{total: 0}]);
});
