import {setTimeout as sleep} from 'node:timers/promises';
import {test as baseTest, expect} from '@playwright/test';
import {Account} from './Account.mjs';
import {Phone} from './Phone.mjs';
import {Preview} from './Preview.mjs';

const FIRST_BUILD_TIMEOUT_MS = 600_000;
const OWNER_SETUP_TIMEOUT_MS = 300_000;
const DAY_MS = 24 * 60 * 60 * 1000;
const LOCAL_OFFSET_MS = 8 * 60 * 60 * 1000;

/** Waits past midnight in UTC+8 if it is less than `thresholdMs` away. */
async function waitPastMidnightIfNear(thresholdMs) {
  const remainingMs = DAY_MS - ((Date.now() + LOCAL_OFFSET_MS) % DAY_MS);
  if (remainingMs < thresholdMs) {
    await sleep(remainingMs);
  }
}

export const test = baseTest.extend({
  previewUrl: [process.env.E2E_PREVIEW_URL, {scope: 'worker'}],

  preview: [
    async ({previewUrl}, provide) => provide(await Preview.load(previewUrl)),
    {scope: 'worker', timeout: FIRST_BUILD_TIMEOUT_MS},
  ],

  /** The owner of a new, empty business, whose "today" does not change during the test. */
  owner: [
    async ({preview}, provide, testInfo) => {
      await waitPastMidnightIfNear(testInfo.timeout);
      await provide(await Account.createOwner(preview.apiUrl));
    },
    {timeout: OWNER_SETUP_TIMEOUT_MS},
  ],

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
