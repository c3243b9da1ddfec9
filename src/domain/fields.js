// Form field schemas. Each error code has its text under `validation` in the translations.
import Joi from 'joi';
import {normalizeTrackingNumber} from './couriers';
import {MAX_CODE_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH} from './limits';
import {parseAmount} from './money';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
// NUL and lone surrogates. The group keeps pairs, because Babel's rewrite of the u flag is inexact.
const UNSTORABLE_CHARACTERS =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const OUTER_WHITESPACE = /^\s+|\s+$/g;

// Cleans as the server's `clean_text` does, so that text that is blank there is blank here.
// Joi's `trim` would run before the replacement.
const textField = Joi.string()
  .replace(UNSTORABLE_CHARACTERS, '$1')
  .replace(OUTER_WHITESPACE, '');

// Joi counts UTF-16 code units, which are never fewer than the server's code points.
export const nameField = textField.max(MAX_NAME_LENGTH);
export const codeField = textField.max(MAX_CODE_LENGTH);
export const longTextField = textField.max(MAX_LONG_TEXT_LENGTH);
export const emailField = Joi.string().trim().email({tlds: false});
export const passwordField = Joi.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);

/** Converts typed text to minor units. */
export const amountField = Joi.string()
  .trim()
  .custom(
    (text, helpers) => parseAmount(text) ?? helpers.error('amount.invalid'),
  );

/** Lets `field` be left blank, which gives `blankValue`. */
export function makeOptional(field, blankValue = null) {
  return field.empty('').default(blankValue);
}

/** The length is checked last, because upper-casing can lengthen text. */
export const trackingNumberField = Joi.string()
  .trim()
  .custom(normalizeTrackingNumber)
  .max(MAX_CODE_LENGTH);
