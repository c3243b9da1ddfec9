import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** Returns a libphonenumber `PhoneNumber`, or null if `phone` is not a possible number. */
export function parsePhone(phone, country) {
  // Of the three countries only Malaysia has a trunk 0, whatever the order's country is.
  const region = /^[( ]*0/.test(phone) ? 'MY' : country;
  const number = parsePhoneNumberFromString(phone, region);
  return number?.isPossible() ? number : null;
}

export function formatPhone(phone, country) {
  return parsePhone(phone, country)?.formatInternational() ?? phone;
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
