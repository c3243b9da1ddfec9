import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';

export const PICTURE_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/demo/artwork/product-mug.png',
);

/** A Loyverse export with two stores. */
export const TWO_STORE_LINES = [
  'Handle,SKU,Name,Sold by weight,Option 1 name,Option 1 value,Track stock,Price [Bangsar],In stock [Bangsar],Price [Ipoh],In stock [Ipoh]',
  'mug,10001,Enamel Mug,N,,,Y,22.00,7,20.00,4',
];

/**
 * Adds a product through its form and ends on the Products tab. Prices are typed text, such as
 * '25.00'; `price` defaults to the first variation's.
 */
export async function addProduct(
  phone,
  {name, variations = [], price = variations[0].price},
) {
  await phone.openTab('Products');
  await phone.tap('Add product');
  await phone.getField('Name').fill(name);
  await phone.getField('Base price').fill(price);
  for (const [index, variation] of variations.entries()) {
    await phone.tap('Add variation');
    await phone.getField(`Variation ${index + 1} name`).fill(variation.label);
    await phone
      .getField(`Variation ${index + 1} price`)
      .fill(variation.price ?? '');
  }
  await phone.tap('Save product');
  await phone.getField('Base price').waitFor({state: 'detached'});
}

/** Finds the row of a product or variation whose name starts with `name`. */
export function getProductRow(phone, name) {
  return phone.page.getByRole('button', {name: new RegExp(`^${name} `)});
}

export async function openProduct(phone, name) {
  await phone.openTab('Products');
  await getProductRow(phone, name).click();
}

/** Sells `qty` of the product's first variation through the API. */
export function sellProduct(account, {id, name, variations}, qty) {
  return account.createSale({
    items: [
      {productId: id, variationId: variations[0].id, nameSnapshot: name, qty},
    ],
  });
}

export function buildCsvFile(lines) {
  return {
    name: 'products.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  };
}

export async function listProducts(account) {
  return (await account.get('/products')).items;
}

/** Lets the next matching request reach the server, and reports its response as a network error. */
export function dropNextResponse(phone, method, pathname) {
  // Playwright's `route.fetch` cannot resend a file upload, so the fault is injected in the page.
  return phone.page.evaluate(
    expected => {
      const {prototype} = XMLHttpRequest;
      const {open} = prototype;
      prototype.open = function openRequest(requestMethod, url, ...options) {
        if (
          requestMethod === expected.method &&
          url.endsWith(expected.pathname)
        ) {
          prototype.open = open;
          this.addEventListener('load', () =>
            this.dispatchEvent(new ProgressEvent('error')),
          );
        }
        return open.call(this, requestMethod, url, ...options);
      };
    },
    {method, pathname},
  );
}
