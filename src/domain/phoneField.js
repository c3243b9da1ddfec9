import {codeField} from './fields';
import {parsePhone} from './phoneNumbers';

// Malaysian numbers vary in length, so they get the general message.
const FIXED_LENGTH_FORMATS = [
  {country: 'SG', callingCode: '65', digitCount: 8},
  {country: 'BN', callingCode: '673', digitCount: 7},
];

function findFixedLengthFormat(phone, country) {
  const isLocal = !/^[( ]*[+0]/.test(phone);
  return FIXED_LENGTH_FORMATS.find(format =>
    isLocal
      ? format.country === country
      : phone.startsWith(`+${format.callingCode}`),
  );
}

/** A possible phone number, kept as typed. A local number is read in the form's `country` field. */
export const phoneField = codeField.custom((phone, helpers) => {
  const country = helpers.state.ancestors[0]?.country ?? 'MY';
  if (parsePhone(phone, country)) {
    return phone;
  }
  const format = findFixedLengthFormat(phone, country);
  return helpers.error(format ? 'phone.length' : 'phone.invalid', format);
});
