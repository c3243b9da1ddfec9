import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {formatNumber} from '../domain/money';
import * as en from './en';
import * as ms from './ms';

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: {...en}}, ms: {translation: {...ms}}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML. Receipts escape their own values.
  interpolation: {escapeValue: false},
});

// The built-in `number` format needs Intl.
i18n.services.formatter.add('grouped', formatNumber);

/** Returns an error in the user's words. */
export function describeError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}
