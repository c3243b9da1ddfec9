import Joi from 'joi';
import {phoneField} from './phoneField';

const schema = Joi.object({country: Joi.string(), phone: phoneField});

test.each([
  ['012-345 6789', 'MY'],
  ['012-345 6789', 'SG'],
  ['9123 4567', 'SG'],
  ['712 4056', 'BN'],
  ['+65 9123 4567', 'MY'],
])('%s is accepted as typed in %s', (phone, country) => {
  expect(schema.validate({country, phone})).toEqual({value: {country, phone}});
});

test.each([
  ['012-34', 'MY', 'phone.invalid'],
  ['call me', 'MY', 'phone.invalid'],
  ['+65 9123 45', 'MY', 'phone.length'],
  ['712 40', 'BN', 'phone.length'],
])('%s in %s gives %s', (phone, country, errorCode) => {
  const {error} = schema.validate({country, phone});

  expect(error.details[0].type).toBe(errorCode);
});
