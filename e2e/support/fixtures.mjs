import {test as baseTest, expect} from '@playwright/test';
import {Account} from './Account.mjs';
import {Phone} from './Phone.mjs';
import {Preview} from './Preview.mjs';

const FIRST_BUILD_TIMEOUT_MS = 600_000;

export const test = baseTest.extend({
  previewUrl: [process.env.E2E_PREVIEW_URL, {scope: 'worker'}],

  preview: [
    async ({previewUrl}, provide) => provide(await Preview.load(previewUrl)),
    {scope: 'worker', timeout: FIRST_BUILD_TIMEOUT_MS},
  ],

  /** The owner of a new, empty business. */
  owner: async ({preview}, provide) =>
    provide(await Account.createOwner(preview.apiUrl)),

  /** `openPhone(account?, contextOptions?)` opens another phone, signed in if `account` is given. */
  openPhone: async ({browser, preview}, provide) => {
    const phones = [];
    await provide(async (account, contextOptions) => {
      const phone = await Phone.open(browser, preview, contextOptions);
      phones.push(phone);
      if (account) {
        await phone.signIn(account);
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context.close()));
    expect(
      phones.flatMap(phone => phone.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});

export {expect};
