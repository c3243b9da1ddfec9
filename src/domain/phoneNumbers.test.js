import {formatPhone} from './phoneNumbers';

test.each([
  ['0123456789', 'MY', '+60 12-345 6789'],
  ['+601123456789', 'SG', '+60 11-2345 6789'],
  ['03 2141 0188', 'MY', '+60 3-2141 0188'],
  ['082 241 018', 'MY', '+60 82-241 018'],
  ['91234567', 'SG', '+65 9123 4567'],
  ['7123456', 'BN', '+673 712 3456'],
])('%s in %s is formatted as %s', (phone, country, expected) => {
  expect(formatPhone(phone, country)).toBe(expected);
});

test('an impossible number is kept as typed', () => {
  expect(formatPhone('******89', 'MY')).toBe('******89');
});
