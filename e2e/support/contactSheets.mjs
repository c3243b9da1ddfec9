import {readFile} from 'node:fs/promises';
import path from 'node:path';

const IMAGES_PER_SHEET = 8;

async function renderFigure(imagePath) {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<div>${path.basename(imagePath, '.png')}<br><img src="${source}"></div>`;
}

/** Saves the images side by side as `<pathPrefix>-<n>.png`, and resolves with those paths. */
export async function saveContactSheets(browser, imagePaths, pathPrefix) {
  const page = await browser.newPage();
  const sheetPaths = [];
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const figures = await Promise.all(
      imagePaths.slice(index, index + IMAGES_PER_SHEET).map(renderFigure),
    );
    await page.setContent(
      `<main style="display: inline-grid; grid-template-columns: repeat(4, auto); gap: 8px; padding: 8px; background: #ccd; font: 16px sans-serif">${figures.join('')}</main>`,
    );
    sheetPaths.push(`${pathPrefix}-${sheetPaths.length + 1}.png`);
    await page.locator('main').screenshot({path: sheetPaths.at(-1)});
  }
  await page.close();
  return sheetPaths;
}
