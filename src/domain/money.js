// Every amount is an integer in minor units.
import {MAX_AMOUNT} from './limits';

export const CURRENCY_BY_COUNTRY = {MY: 'MYR', SG: 'SGD', BN: 'BND'};
export const COUNTRY_BY_CURRENCY = {MYR: 'MY', SGD: 'SG', BND: 'BN'};
export const COUNTRIES = Object.keys(CURRENCY_BY_COUNTRY);

const CURRENCY_PREFIX = /^(RM|MYR|SGD|BND|S\$|B\$|\$)\s*/i;
// A comma before three digits groups thousands; before one or two it is a decimal mark.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;

export function getCurrencySymbol(currency) {
  return currency === 'MYR' ? 'RM' : currency;
}

export function formatNumber(integer) {
  return String(integer)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');
}

/** Formats a non-negative amount as a field holds it: `1234.50`. */
export function formatAmountInput(amount) {
  return `${Math.floor(amount / 100)}.${String(amount % 100).padStart(2, '0')}`;
}

/** Formats an amount for display: `RM1,234.50`, `SGD 25.00`, `−RM5.00`. */
export function formatMoney(amount, currency) {
  const [whole, fraction] = formatAmountInput(Math.abs(amount)).split('.');
  const sign = amount < 0 ? '−' : '';
  const prefix = currency === 'MYR' ? 'RM' : `${currency} `;
  return `${sign}${prefix}${formatNumber(whole)}.${fraction}`;
}

/** Parses typed text without floating point. Returns null if it is not an amount. */
export function parseAmount(text) {
  const number = text.normalize('NFKC').trim().replace(CURRENCY_PREFIX, '');
  const match = GROUPED_AMOUNT.exec(number) ?? UNGROUPED_AMOUNT.exec(number);
  if (!match || !/\d/.test(number)) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  const amount = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return amount <= MAX_AMOUNT ? amount : null;
}
