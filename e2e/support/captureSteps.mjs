import {expect} from '@playwright/test';

const LOAD_TIMEOUT_MS = 20_000;

export const LARGE_AMOUNT = 123_456_789;
export const LARGE_AMOUNT_TEXT = 'RM1,234,567.89';
// Both names have the maximum length, 120 characters.
export const LONG_PRODUCT_NAME =
  'Kain Songket Terengganu Tenunan Tangan Benang Emas Corak Pucuk Rebung Edisi Terhad Sempena Hari Raya Aidilfitri Keluarga';
export const LONG_CUSTOMER_NAME = 'Siti Nur Aisyah binti Abdul Rahman '
  .repeat(4)
  .slice(0, 120);

/** Restarts on the tab `tabName` with an empty cache, whose first load `handleRoute` answers. */
export async function restartFirstLoad(phone, tabName, handleRoute) {
  await phone.openTab(tabName);
  // A first load that is still running would store its position after the removal.
  await expect
    .poll(
      () => phone.page.evaluate(() => window.services.storage.getAllKeys()),
      {timeout: LOAD_TIMEOUT_MS},
    )
    .toContainEqual(expect.stringContaining('position'));
  await phone.page.route('**/changes*', handleRoute);
  await phone.page.evaluate(async () => {
    const {storage} = window.services;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => /position|orders\//.test(key)));
  });
  await phone.restart();
  await phone.openTab(tabName);
}
