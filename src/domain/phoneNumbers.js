import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** Returns a libphonenumber `PhoneNumber`, or null if `phone` is not a possible number. */
export function parsePhone(phone, country) {
  // Of the three countries only Malaysia has a trunk 0, whatever the order's country is.
  const region = /^[( ]*0/.test(phone) ? 'MY' : country;
  const number = parsePhoneNumberFromString(phone, region);
  return number?.isPossible() ? number : null;
}

/** Formats `phone` as the server does, such as `+60 12-345 6789`. An impossible number is kept as typed. */
export function formatPhone(phone, country) {
  const number = parsePhone(phone, country);
  if (!number) {
    return phone;
  }
  // `formatInternational` replaces the hyphen that Malaysian numbers are written with.
  return number.countryCallingCode === '60'
    ? `+60 ${number.formatNational().replace(/^0/, '')}`
    : number.formatInternational();
}

/** Returns the `tel:` address of `phone`, or null if it is not a possible number. */
export function getCallUrl(phone, country) {
  return parsePhone(phone, country)?.getURI() ?? null;
}

/** Returns the address of a WhatsApp chat with a draft, or null if `phone` is not a possible number. */
export function getWhatsAppUrl(phone, country, message) {
  const digits = parsePhone(phone, country)?.number.slice(1);
  const query = message ? `?text=${encodeURIComponent(message)}` : '';
  return digits ? `https://wa.me/${digits}${query}` : null;
}
