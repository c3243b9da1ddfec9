import {reaction} from 'mobx';
import {startSignedInPhone} from '../../dev/testing/createTestPhone';
import {buildOrder} from '../../dev/testing/factories';

let phone;
let observedNames;

beforeEach(async () => {
  phone = await startSignedInPhone();
  observedNames = [];
  reaction(
    () => phone.store.business,
    business => observedNames.push(business.name),
  );
});

async function renameOnServer(name) {
  phone.server.profile.business = {...phone.server.profile.business, name};
  phone.server.revision += 1;
  await phone.sync();
}

test('a new order does not notify the observers of the business', async () => {
  const order = phone.server.saveOrder(buildOrder());

  await phone.sync();

  expect(phone.store.orders.get(order.id)).toBeDefined();
  expect(observedNames).toEqual([]);
});

test('a setting changed on another phone notifies the observers of the business', async () => {
  await renameOnServer('Kedai Baru');

  expect(observedNames).toEqual(['Kedai Baru']);
});

test('a response older than the change feed does not restore a previous setting', async () => {
  const staleRow = phone.store.businessRow;
  await renameOnServer('Kedai Baru');

  phone.store.setBusiness(staleRow);

  expect(phone.store.business.name).toBe('Kedai Baru');
});
