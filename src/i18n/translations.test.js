import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {i18n} from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function flattenTexts(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenTexts(child, key ? `${key}.${name}` : name),
      );
}

/** Returns each key with the sorted names of the values that its text interpolates. */
function describeTexts(language) {
  const texts = flattenTexts(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    texts.map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))].sort(),
    ]),
  );
}

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap(source =>
      [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key),
    );
}

test('Malay has the keys and placeholders that English has', () => {
  expect(describeTexts('ms')).toEqual(describeTexts('en'));
});

test('every key in the source has a text', () => {
  const missingKeys = listLiteralKeys().filter(
    key => !i18n.exists(key, {count: 1}),
  );

  expect(missingKeys).toEqual([]);
});

test('a count of a thousand or more is grouped', () => {
  expect(i18n.t('common.itemCount', {count: 1200})).toBe('1,200 items');
});
