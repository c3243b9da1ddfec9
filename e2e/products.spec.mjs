import {expect, test} from './support/fixtures.mjs';
import {addProduct, getProductRow} from './support/productSteps.mjs';

test('a product is added with its variations', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);

  await addProduct(phone, {
    name: 'Tote Bag',
    price: '25',
    variations: [{label: 'Red'}, {label: 'Blue', price: '27,00'}],
  });

  await expect(getProductRow(phone, 'Tote Bag')).toContainText('from RM25.00');
  expect((await owner.get('/products')).items).toMatchObject([
    {
      basePrice: 2500,
      variations: [
        {label: 'Red', price: null, stock: null},
        {label: 'Blue', price: 2700, stock: null},
      ],
    },
  ]);
});
