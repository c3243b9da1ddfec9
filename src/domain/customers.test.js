import {buildOrder} from '../../dev/testing/factories';
import {listContacts, searchContacts} from './customers';

const customerPhoneE164 = '+60123456789';

test('the newest order names the customer and an older one fills in the address', () => {
  const contacts = listContacts([
    buildOrder({customerPhoneE164, customerName: 'Nurul Aisyah'}),
    buildOrder({customerPhoneE164, customerName: 'Nurul', address: 'Ipoh'}),
  ]);

  expect(contacts).toEqual([
    {
      phoneE164: customerPhoneE164,
      name: 'Nurul Aisyah',
      address: 'Ipoh',
      country: 'MY',
    },
  ]);
});

test('an unsynced order belongs to the customer with its typed phone', () => {
  const order = buildOrder({customerPhone: '012-345 6789', syncState: 'local'});

  expect(listContacts([order])[0].phoneE164).toBe(customerPhoneE164);
});

test('an order without a phone has no customer', () => {
  expect(listContacts([buildOrder({customerName: 'Nurul'})])).toEqual([]);
});

test.each(['renee', '012-345', '6789'])('%s finds one contact', query => {
  const expectedContact = {name: 'Renée', phoneE164: customerPhoneE164};
  const contacts = [{name: null, phoneE164: '+6591110000'}, expectedContact];

  expect(searchContacts(contacts, query)).toEqual([expectedContact]);
});
