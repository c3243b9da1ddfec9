// `npm run capture -- [--only PREFIX] [--language en|ms]`: screenshots and audits every scene in e2e/captures/.
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import {ROOT_DIRECTORY} from '../dev/stack/paths.mjs';
import playwrightConfig from '../playwright.config.mjs';
import {auditPage} from './support/auditPage.mjs';
import {saveContactSheets} from './support/contactSheets.mjs';
import setUpStack from './support/globalSetup.mjs';
import {Preview} from './support/Preview.mjs';
import {SceneRunner} from './support/SceneRunner.mjs';
import {loadTranslator} from './support/translations.mjs';

const SCENE_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/captures');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/captures');
// A scene is set up once per language. The audit sees the last variant, so it covers both themes.
const SETUPS_BY_LANGUAGE = {
  en: {
    contextOptions: {locale: 'en-GB'},
    variants: [
      {name: 'light'},
      {name: 'large-text', fontScale: 1.3},
      {name: 'dark', colorScheme: 'dark'},
    ],
  },
  ms: {
    contextOptions: {
      locale: 'ms-MY',
      viewport: {width: 320, height: 568},
      insets: {top: 20, bottom: 0},
    },
    variants: [{name: 'small-malay'}],
  },
};

const getImagePath = (directoryName, scene) =>
  path.join(OUTPUT_DIRECTORY, directoryName, `${scene.name}.png`);

async function loadScenes(prefixes) {
  const fileNames = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(name => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules
    .flatMap(({scenes}) => scenes)
    .filter(({name}) => prefixes.some(prefix => name.startsWith(prefix)));
}

/**
 * Runs in the page. A browser has no text-size setting, so this enlarges each text as the phone's
 * setting would. Returns the function that restores the sizes.
 */
function enlargeText(fontScale) {
  const keyframesByElement = [
    ...document.querySelectorAll(
      '[dir=auto], [dir=auto] span, input, textarea',
    ),
  ].flatMap(element => {
    const {fontSize, lineHeight, fontFamily} = getComputedStyle(element);
    const keyframe = {
      fontSize: `${parseFloat(fontSize) * fontScale}px`,
      lineHeight: `${parseFloat(lineHeight) * fontScale}px`,
    };
    return fontFamily.includes('Icons') ? [] : [[element, keyframe]];
  });
  // An animation overrides the inline styles without changing them.
  const animations = keyframesByElement.map(([element, keyframe]) =>
    element.animate(keyframe, {fill: 'forwards'}),
  );
  return () => animations.forEach(animation => animation.cancel());
}

/** Runs in the page. The first frame delivers media and layout events, and the next paints their result. */
const waitForFrames = () =>
  new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );

/** Sets the `fontScale` that the app's layouts read. */
async function setFontScale(page, fontScale) {
  await page.evaluate(value => {
    window.fontScale = value;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.evaluate(waitForFrames);
}

async function saveVariant(page, scene, {name, colorScheme, fontScale}) {
  if (colorScheme) {
    await page.emulateMedia({colorScheme});
  }
  let restoreText;
  if (fontScale) {
    await setFontScale(page, fontScale);
    restoreText = await page.evaluateHandle(enlargeText, fontScale);
  }
  await page.evaluate(waitForFrames);
  await page.screenshot({path: getImagePath(name, scene), caret: 'initial'});
  if (fontScale) {
    await restoreText.evaluate(restore => restore());
    await setFontScale(page, 1);
  }
}

/** Resolves with the scene's problems: a failed step, uncaught errors and audit findings. */
async function captureScene(runner, scene, variants) {
  try {
    await runner.showScene(scene);
    const {page, pageErrors} = runner.phone;
    for (const variant of variants) {
      await saveVariant(page, scene, variant);
    }
    const findings = await auditPage(page);
    await runner.resetPhone();
    return [...pageErrors.splice(0), ...findings];
  } catch (error) {
    await Promise.allSettled(
      variants.map(({name}) =>
        runner.phone?.page.screenshot({path: getImagePath(name, scene)}),
      ),
    );
    await runner.closePhone();
    return [error.message];
  }
}

async function captureLanguage(browser, preview, scenes, language) {
  const {contextOptions, variants} = SETUPS_BY_LANGUAGE[language];
  const t = await loadTranslator(language);
  const runner = new SceneRunner(browser, preview, contextOptions, t);
  let failureCount = 0;
  for (const scene of scenes) {
    const problems = await captureScene(runner, scene, variants);
    const status = problems.length > 0 ? 'FAILED' : 'passed';
    console.log(
      [`${status} ${language} ${scene.name}`, ...new Set(problems)].join(
        '\n  ',
      ),
    );
    failureCount += Math.sign(problems.length);
  }
  await runner.closePhone();
  for (const {name} of variants) {
    await saveContactSheets(
      browser,
      scenes.map(scene => getImagePath(name, scene)),
      path.join(OUTPUT_DIRECTORY, 'sheets', name),
    );
  }
  console.log(
    `${language}: ${failureCount} of ${scenes.length} scenes failed.`,
  );
  if (failureCount > 0) {
    process.exitCode = 1;
  }
}

async function captureScenes(previewUrl, {only, language: languages}) {
  const preview = await Preview.load(previewUrl);
  const scenes = await loadScenes(only);
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  await Promise.all(
    languages.map(language =>
      captureLanguage(browser, preview, scenes, language),
    ),
  );
  await browser.close();
}

const {values: options} = parseArgs({
  options: {
    only: {type: 'string', multiple: true, default: ['']},
    language: {
      type: 'string',
      multiple: true,
      default: Object.keys(SETUPS_BY_LANGUAGE),
    },
  },
});

const stopStack = await setUpStack({hasDemoData: true});
try {
  await captureScenes(process.env.E2E_PREVIEW_URL, options);
} finally {
  await stopStack?.();
}
