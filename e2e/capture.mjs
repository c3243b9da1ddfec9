// `npm run capture -- [--only PREFIX] [--variant NAME]`: screenshots every scene in e2e/captures/.
import {mkdir, readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import {ROOT_DIRECTORY} from '../dev/stack/paths.mjs';
import playwrightConfig from '../playwright.config.mjs';
import {Account} from './support/Account.mjs';
import {saveContactSheets} from './support/contactSheets.mjs';
import setUpStack from './support/globalSetup.mjs';
import {Phone} from './support/Phone.mjs';
import {Preview} from './support/Preview.mjs';
import {loadTranslator} from './support/translations.mjs';

const SCENE_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/captures');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/captures');
// Covers a sheet's slide and the pictures' first download.
const SETTLE_MS = 900;
const SCENE_TIMEOUT_MS = 20_000;
const VARIANTS = {
  light: {locale: 'en-GB'},
  dark: {locale: 'en-GB', colorScheme: 'dark'},
  'small-malay': {
    locale: 'ms-MY',
    viewport: {width: 320, height: 568},
    insets: {top: 20, bottom: 0},
  },
  'large-text': {locale: 'en-GB', fontScale: 1.3},
};

async function loadScenes(prefix) {
  const fileNames = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(name => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules
    .flatMap(({scenes}) => scenes)
    .filter(({name}) => name.startsWith(prefix));
}

async function getAccount(kind, apiUrl) {
  if (kind === 'emptyOwner') {
    return Account.createOwner(apiUrl);
  }
  const logins = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'dev/demo/logins.json')),
  );
  const login = logins.find(({role}) => role === kind);
  return login && Account.signIn(apiUrl, login);
}

/** A browser has no text-size setting, so this enlarges each text as the phone's setting would. */
function enlargeText(fontScale) {
  const elements = [
    ...document.querySelectorAll('[dir=auto], input, textarea'),
  ];
  const sizes = elements.map(element => {
    const {fontSize, lineHeight, fontFamily} = getComputedStyle(element);
    return {
      element,
      fontSize,
      lineHeight,
      isIcon: fontFamily.includes('Icons'),
    };
  });
  for (const {element, fontSize, lineHeight} of sizes.filter(
    ({isIcon}) => !isIcon,
  )) {
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

/** Resolves with whether the scene ran without an error. The screenshot is saved either way. */
async function captureScene(
  browser,
  preview,
  scene,
  {fontScale, ...contextOptions},
  imagePath,
) {
  const t = await loadTranslator(contextOptions.locale.slice(0, 2));
  const account = await getAccount(scene.account, preview.apiUrl);
  const phone = await Phone.open(browser, preview, contextOptions);
  phone.page.setDefaultTimeout(SCENE_TIMEOUT_MS);
  try {
    if (account) {
      await phone.signIn(account);
    }
    await scene.show(phone, {t, account});
    await phone.page.waitForTimeout(SETTLE_MS);
    if (fontScale) {
      await phone.page.evaluate(enlargeText, fontScale);
    }
  } catch (error) {
    phone.pageErrors.push(error.message);
  }
  await phone.page.screenshot({path: imagePath});
  await phone.context.close();
  console.log(
    phone.pageErrors.length > 0 ? 'FAILED' : 'saved',
    path.relative(ROOT_DIRECTORY, imagePath),
    ...phone.pageErrors,
  );
  return phone.pageErrors.length === 0;
}

async function captureScenes(previewUrl, {only, variant: variantNames}) {
  const preview = await Preview.load(previewUrl);
  const scenes = await loadScenes(only);
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  for (const variantName of variantNames) {
    const directory = path.join(OUTPUT_DIRECTORY, variantName);
    await mkdir(directory, {recursive: true});
    const imagePaths = scenes.map(({name}) =>
      path.join(directory, `${name}.png`),
    );
    for (const [index, scene] of scenes.entries()) {
      if (
        !(await captureScene(
          browser,
          preview,
          scene,
          VARIANTS[variantName],
          imagePaths[index],
        ))
      ) {
        process.exitCode = 1;
      }
    }
    const sheetPrefix = path.join(
      OUTPUT_DIRECTORY,
      `${variantName}-${only || 'all'}`,
    );
    console.log(
      'Contact sheets:',
      ...(await saveContactSheets(browser, imagePaths, sheetPrefix)),
    );
  }
  await browser.close();
}

const {values: options} = parseArgs({
  options: {
    only: {type: 'string', default: ''},
    variant: {type: 'string', multiple: true, default: Object.keys(VARIANTS)},
  },
});

const stopStack = await setUpStack({hasDemoData: true});
try {
  await captureScenes(process.env.E2E_PREVIEW_URL, options);
} finally {
  await stopStack?.();
}
