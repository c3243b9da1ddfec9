import {expect} from '@playwright/test';

const LOAD_TIMEOUT_MS = 20_000;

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

/** Leaves the requests that match `pattern` unanswered. */
export function holdRequests(phone, pattern) {
  return phone.page.route(pattern, () => {});
}

/** Answers the requests that match `pattern` with status 500. */
export function failRequests(phone, pattern) {
  return phone.page.route(pattern, route =>
    route.fulfill({
      status: 500,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code: 'internal_error', message: 'The request failed.'},
    }),
  );
}

/**
 * Returns the `NAME-loading` and `NAME-error` steps of a screen that loads `pattern`.
 * `openScreen(phone, context, intercept)` awaits `intercept()` just before its last tap.
 */
export function buildRequestStateSteps(name, pattern, openScreen) {
  return {
    [`${name}-loading`]: (phone, context) =>
      openScreen(phone, context, () => holdRequests(phone, pattern)),
    async [`${name}-error`](phone, context) {
      await openScreen(phone, context, () => failRequests(phone, pattern));
      await phone.getButton(context.t('common.retry')).waitFor();
    },
  };
}

export async function scrollToEnd(phone) {
  const {width, height} = phone.page.viewportSize();
  await phone.page.mouse.move(width / 2, height / 2);
  await phone.page.mouse.wheel(0, 10 * height);
}
