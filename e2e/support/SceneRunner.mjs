import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';
import {Account} from './Account.mjs';
import {Phone} from './Phone.mjs';

const STEP_TIMEOUT_MS = 20_000;
const IDLE_MS = 400;
const IDLE_TIMEOUT_MS = 3000;
const DEMO_LOGINS = JSON.parse(
  await readFile(path.join(ROOT_DIRECTORY, 'dev/demo/logins.json')),
);

/** Runs in the page. Remounting is several times faster than loading the bundle and signing in. */
async function remountApp({token, profile}) {
  window.unmountApp();
  const {storage, keychain} = window.services;
  // The user's own cache stays, which saves downloading the demo business for each scene.
  const cachePrefix = `cache/${profile?.user.id}/`;
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => !key.startsWith(cachePrefix)));
  await keychain.clearToken();
  if (token) {
    await keychain.saveToken(token);
    await storage.setItem(
      'app/profile',
      JSON.stringify({formatVersion: 1, value: profile}),
    );
  }
  window.mountApp();
}

/** Runs in the page. Resolves when the DOM has not changed for `idleMs`, or after `timeoutMs`. */
async function waitUntilIdle({idleMs, timeoutMs}) {
  const deadline = Date.now() + timeoutMs;
  let hasChanged = true;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, {subtree: true, childList: true});
  while (hasChanged && Date.now() < deadline) {
    hasChanged = [...document.images].some(image => !image.complete);
    await new Promise(resolve => setTimeout(resolve, idleMs));
  }
  observer.disconnect();
}

/** Shows one scene after another on the same phone. */
export class SceneRunner {
  demoAccountsByRole = {};

  constructor(browser, preview, contextOptions, t) {
    Object.assign(this, {browser, preview, contextOptions, t});
  }

  /** `kind` is 'emptyOwner', the role of a demo login, or null for nobody. */
  async getAccount(kind) {
    if (!kind) {
      return undefined;
    }
    if (kind === 'emptyOwner') {
      return Account.createOwner(this.preview.apiUrl);
    }
    this.demoAccountsByRole[kind] ??= await Account.signIn(
      this.preview.apiUrl,
      DEMO_LOGINS.find(({role}) => role === kind),
    );
    return this.demoAccountsByRole[kind];
  }

  /** Leaves `this.phone` on the scene. Only a scene named `*-loading` may show a skeleton. */
  async showScene(scene) {
    const {browser, preview, contextOptions, t} = this;
    const account = await this.getAccount(scene.account);
    this.phone ??= await Phone.open(browser, preview, contextOptions);
    const {page} = this.phone;
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await page.evaluate(remountApp, {
      token: account?.token,
      profile: await account?.get('/auth/profile'),
    });
    await scene.show(this.phone, {t, account});
    await page
      .getByRole('progressbar', {name: t('common.loading')})
      // A list's footer spins until its next page has loaded.
      .and(page.locator(':not([aria-valuemax])'))
      .first()
      .waitFor({state: scene.name.endsWith('-loading') ? 'visible' : 'hidden'});
    await page.evaluate(waitUntilIdle, {
      idleMs: IDLE_MS,
      timeoutMs: IDLE_TIMEOUT_MS,
    });
  }

  /** Unmounts the app before it restores the network, so that queued changes are never sent. */
  async resetPhone() {
    const {page} = this.phone;
    await page.evaluate(() => window.unmountApp());
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.emulateMedia({colorScheme: 'light'});
    await this.phone.setOffline(false);
  }

  async closePhone() {
    await this.phone?.context.close();
    this.phone = undefined;
  }
}
