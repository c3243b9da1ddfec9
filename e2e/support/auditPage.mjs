import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';

const AXE_SOURCE = await readFile(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);
// The rules that apply to a phone app; the others concern HTML documents.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];
const MIN_TARGET_SIZE = 44;

/** Runs in the page. */
async function listAxeFindings(rules) {
  const {violations} = await window.axe.run(
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document,
    {runOnly: rules, resultTypes: ['violations'], selectors: false},
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      ({html, any}) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${any[0]?.message ?? ''}`,
    ),
  );
}

/** Runs in the page. A `hitSlop` is not visible in the DOM, so only the laid-out size counts. */
function listControlFindings(minSize) {
  const controls = [
    ...document.querySelectorAll('[tabindex="0"], a, button, input, textarea'),
  ].filter(
    element =>
      element.checkVisibility({visibilityProperty: true}) &&
      !element.closest('[aria-hidden=true]') &&
      // A modal's focus trap adds two empty elements.
      !element.matches('[role=presentation]:empty'),
  );
  return controls.flatMap(control => {
    const name = control.ariaLabel ?? control.textContent;
    // A tap anywhere in a TextField's frame focuses its input.
    const frame =
      control.matches('input, textarea') &&
      control.closest('[tabindex="-1"]:not([role])');
    const {offsetWidth, offsetHeight} = frame || control;
    return [
      control.matches('div:not([role])') && `control-role: "${name}"`,
      Math.min(offsetWidth, offsetHeight) < minSize &&
        `target-size: "${name}" is ${offsetWidth} x ${offsetHeight}`,
    ].filter(Boolean);
  });
}

/** Resolves with one line for each missing role or name, small target and low contrast. */
export async function auditPage(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(AXE_SOURCE);
  }
  return [
    ...(await page.evaluate(listControlFindings, MIN_TARGET_SIZE)),
    ...(await page.evaluate(listAxeFindings, AXE_RULES)),
  ];
}
