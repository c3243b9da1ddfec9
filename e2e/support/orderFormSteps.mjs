import {loadTranslator} from './translations.mjs';

const translateToEnglish = await loadTranslator('en');

export const NURUL = {
  customerName: 'Nurul Aisyah',
  customerPhone: '012-345 6789',
  address: '7, Jalan Setiabakti 9, 50490 Kuala Lumpur',
};

export function buildProductLine(product, overrides) {
  return {
    productId: product.id,
    variationId: product.variations[0].id,
    nameSnapshot: product.name,
    ...overrides,
  };
}

export async function openNewOrder(phone, t = translateToEnglish) {
  await phone.openTab(t('common.tabs.Orders'));
  await phone.tap(t('orders.newOrder'));
}

export async function openEditOrder(phone, order, t = translateToEnglish) {
  await phone.openTab(t('common.tabs.Orders'));
  await phone.page.getByRole('button', {name: `#${order.number},`}).click();
  await phone.tap(t('orderDetail.more.title'));
  await phone.tap(t('orderDetail.more.edit'));
}

export async function openCustomers(phone, t = translateToEnglish) {
  await phone.openTab(t('common.tabs.Menu'));
  await phone.page.getByRole('button', {name: t('customers.title')}).click();
}

/** Finds a customer's row or suggestion. */
export function getCustomerRow(phone, name) {
  return phone.page.getByRole('button', {name: new RegExp(`^${name}, \\+`)});
}

/** Picks a product in the order form. One with options or in another currency then shows its sheet. */
export async function pickProduct(phone, name, t = translateToEnglish) {
  await phone.tap(t('orderForm.items.add'));
  await phone.page.getByRole('dialog').getByRole('button', {name}).click();
}
