// A contact is `{phoneE164, name, address, country}`. The phone number identifies the customer.
import {parsePhone} from './phoneNumbers';
import {getNationalDigits, getPhoneQueryDigits} from './phones';
import {foldText} from './search';

/** Returns the order's phone in E.164 form, or null. The server sets it only once the order has synced. */
export function getOrderPhoneE164(order) {
  if (!order.syncState) {
    return order.customerPhoneE164;
  }
  return parsePhone(order.customerPhone ?? '', order.country)?.number ?? null;
}

/** Returns one contact per phone. The first entry wins, and later ones fill in what it lacks. */
export function mergeContacts(contacts) {
  const contactsByPhone = new Map();
  for (const {phoneE164, name, address, country} of contacts) {
    const earlier = contactsByPhone.get(phoneE164);
    contactsByPhone.set(phoneE164, {
      phoneE164,
      name: earlier?.name ?? name,
      address: earlier?.address ?? address,
      country: earlier?.country ?? country,
    });
  }
  return [...contactsByPhone.values()];
}

/** Returns the customers of `orders`, which are sorted newest first. */
export function listContacts(orders) {
  const contacts = orders.map(order => ({
    phoneE164: getOrderPhoneE164(order),
    name: order.customerName,
    address: order.address,
    country: order.country,
  }));
  return mergeContacts(contacts.filter(contact => contact.phoneE164));
}

/** Matches as `GET /customers?q=` does. */
export function searchContacts(contacts, query) {
  const text = foldText(query.trim());
  const digits = getPhoneQueryDigits(query);
  return contacts.filter(
    ({name, phoneE164}) =>
      foldText(name ?? '').includes(text) ||
      (digits && getNationalDigits(phoneE164).includes(digits)),
  );
}
