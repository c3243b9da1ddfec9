// Form field schemas. Each error code has its text under `validation` in the translations.
import Joi from 'joi';
import {normalizeTrackingNumber} from './couriers';
import {MAX_CODE_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH} from './limits';
import {parseAmount} from './money';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const nameField = Joi.string().trim().max(MAX_NAME_LENGTH);
export const codeField = Joi.string().trim().max(MAX_CODE_LENGTH);
export const longTextField = Joi.string().trim().max(MAX_LONG_TEXT_LENGTH);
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
