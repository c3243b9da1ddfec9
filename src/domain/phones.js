// The server's `phones.py` gives the same results.
const PHONE_CHARACTERS = /^[0-9\s()+.\-\u2010-\u2015\u202a-\u202e]*$/;
const INTERNATIONAL_PREFIX = /^(?:\+|00)(?:600?|65|673)/;
// Without "+", only the length tells a country code from a local number such as 6512 3456.
const BARE_COUNTRY_CODE = /^(?:60(?=\d{8})0?|65(?=\d{8}$)|673(?=\d{7}$))/;
const TRUNK_PREFIX = /^0/;

/** Returns the digits of `phone` without its country code or trunk 0. */
export function getNationalDigits(phone) {
  const compactPhone = phone.replace(/[^0-9+]/g, '');
  const prefix = [INTERNATIONAL_PREFIX, BARE_COUNTRY_CODE, TRUNK_PREFIX].find(
    pattern => pattern.test(compactPhone),
  );
  return compactPhone.replace(prefix ?? '', '').replace(/\+/g, '');
}

/** Returns the digits that `query` searches for, or '' if it is not a phone number. */
export function getPhoneQueryDigits(query) {
  return PHONE_CHARACTERS.test(query) ? getNationalDigits(query) : '';
}
