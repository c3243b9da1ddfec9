import {when} from 'mobx';
import {buildRefusal, FakeServer} from '../../dev/FakeServer';
import {
  PICKED_PHOTO,
  startSignedInPhone,
} from '../../dev/testing/createTestPhone';
import {buildProfile, buildSaleRequest} from '../../dev/testing/factories';

let server;
let phone;

async function queueSale() {
  const request = buildSaleRequest();
  server.failRequests('POST /orders', {count: Infinity});
  await phone.store.orders.createOrder(request);
  return request;
}

async function signInAs(profile) {
  await phone.root.session.signOut();
  server.profile = profile;
  await phone.signIn();
}

const listOrphanedOrderIds = () =>
  phone.root.session.orphanedOutboxes.orders.map(({id}) => id);

beforeEach(async () => {
  server = new FakeServer();
  server.routes['POST /account/deletion'] = () => ({});
  server.routes['PATCH /account'] = ({body}) =>
    Object.assign(server.profile.user, body);
  phone = await startSignedInPhone(server);
});

test('a sale for a former business is listed in the next one', async () => {
  const sale = await queueSale();

  await signInAs({...buildProfile(), user: server.profile.user});

  expect(listOrphanedOrderIds()).toEqual([sale.id]);
  expect(phone.store.sync.outbox.entries).toEqual([]);
});

test('a sale for the current business is not orphaned', async () => {
  await queueSale();

  await signInAs(server.profile);

  expect(listOrphanedOrderIds()).toEqual([]);
});

test('another user does not see an orphaned sale', async () => {
  await queueSale();

  await signInAs(buildProfile());

  expect(listOrphanedOrderIds()).toEqual([]);
});

test('deleting the account removes its keys, photos and token', async () => {
  const {storage, files, keychain} = phone.services;
  const sale = await queueSale();
  await phone.store.orders.addProof(sale.id, PICKED_PHOTO);

  await phone.root.session.deleteAccount('correct horse battery');

  expect([...storage.values].join()).not.toContain(server.profile.user.id);
  expect([...files.paths]).toEqual([]);
  expect(await keychain.getToken()).toBeNull();
});

test('deleting an account keeps another user’s unsent sale', async () => {
  const firstProfile = server.profile;
  await queueSale();
  await signInAs(buildProfile());

  await phone.root.session.deleteAccount('correct horse battery');

  server.profile = firstProfile;
  await phone.signIn();
  expect(phone.root.session.unsentEntryCount).toBe(1);
});

test('a refused deletion keeps the session and the outbox', async () => {
  await queueSale();
  server.failRequests('POST /account/deletion', {
    response: buildRefusal(422, 'wrong_password'),
  });

  await expect(phone.root.session.deleteAccount('wrong')).rejects.toMatchObject(
    {code: 'wrong_password'},
  );

  expect(phone.root.session.unsentEntryCount).toBe(1);
});

test('a language chosen offline reaches the account on the next start', async () => {
  phone.setOnline(false);
  await phone.root.session.changeLanguage('ms');
  await phone.stop();
  phone.setOnline(true);

  await phone.start();
  await when(() => phone.root.session.profile.user.language === 'ms');

  expect(server.profile.user.language).toBe('ms');
});
