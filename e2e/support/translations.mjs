import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import i18next from 'i18next';
import {ROOT_DIRECTORY} from '../../dev/stack/paths.mjs';

/** Resolves with the app's `t` function for `language`. */
export async function loadTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  const translation = {};
  for (const fileName of await readdir(directory)) {
    const {name, ext} = path.parse(fileName);
    if (ext === '.json') {
      translation[name] = JSON.parse(
        await readFile(path.join(directory, fileName), 'utf8'),
      );
    }
  }
  return i18next.createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
    interpolation: {escapeValue: false},
  });
}
