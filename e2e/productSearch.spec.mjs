import {expect, test} from './support/fixtures.mjs';
import {
  addToCart,
  getButtonStartingWith,
  sellForExactCash,
} from './support/posSteps.mjs';
import {getProductRow} from './support/productSteps.mjs';

const PRODUCT_COUNT_PER_WORD = 30;

/** Opens the tab with the products `Batik 10` to `Batik 39` and `Zebra 10` to `Zebra 39`. */
async function openCatalogue(openPhone, owner, tabName) {
  const names = ['Batik', 'Zebra'].flatMap(word =>
    Array.from(
      {length: PRODUCT_COUNT_PER_WORD},
      (_, index) => `${word} ${index + 10}`,
    ),
  );
  await Promise.all(names.map(name => owner.createProduct({name})));
  const phone = await openPhone(owner);
  await phone.openTab(tabName);
  await phone.page.getByRole('button', {name: /Batik 10/}).waitFor();
  return phone;
}

const getSearchField = phone => phone.page.getByRole('searchbox');

test('a search in Sell also replaces the tiles below the keyboard', async ({
  owner,
  openPhone,
}) => {
  const phone = await openCatalogue(openPhone, owner, 'Sell');

  await getSearchField(phone).pressSequentially('zeb');

  await expect(getButtonStartingWith(phone, 'Zebra 18')).toBeInViewport();
  await expect(phone.page.getByRole('button', {name: /Batik/})).toHaveCount(0);
});

test('a search in a scrolled product list starts at its first result', async ({
  owner,
  openPhone,
}) => {
  const phone = await openCatalogue(openPhone, owner, 'Products');
  await getProductRow(phone, 'Batik 10').hover();
  await phone.page.mouse.wheel(0, 1000);
  await expect(getProductRow(phone, 'Batik 10')).toBeHidden();

  await getSearchField(phone).fill('zebra');

  await expect(getProductRow(phone, 'Zebra 10')).toBeInViewport();
});

test('Products is sorted by the current stock after a sale in Sell', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct({name: 'Apron', stock: 50});
  await owner.createProduct({name: 'Beanie', stock: 51});
  const phone = await openPhone(owner);
  await phone.openTab('Products');
  await phone.tap('Sort products');
  await phone.page.getByRole('radio', {name: 'Lowest stock first'}).click();
  await phone.openTab('Sell');
  await addToCart(phone, 'Beanie', 'Beanie');
  await sellForExactCash(phone, 'RM50.00');

  await phone.openTab('Products');

  const getRowTop = async name =>
    (await getProductRow(phone, name).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop('Beanie')) - (await getRowTop('Apron')))
    .toBeLessThan(0);
});
