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
