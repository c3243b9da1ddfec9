import {randomUUID} from 'node:crypto';
import {Account} from './support/Account.mjs';
import {expect, test} from './support/fixtures.mjs';
import {addToCart, sellForExactCash} from './support/posSteps.mjs';
import {
  blockOrderRequests,
  openMenuItem,
  waitForMailedCode,
} from './support/settingsSteps.mjs';

async function submitInviteCode(phone, code) {
  await phone.tap('I have an invite code');
  await phone.getField('Invite code').fill(code);
  await phone.tap('Join business');
}

test('acceptance check 12: staff have no Dashboard and cannot change business settings', async ({
  owner,
  openPhone,
}) => {
  const staff = await owner.createStaff();
  const phone = await openPhone(staff);

  await phone.openTab('Menu');
  const response = await staff.send('PATCH', '/business', {
    name: 'Kedai Hafiz',
  });

  await expect(phone.getButton('Sync queue')).toBeVisible();
  await expect(phone.page.getByRole('tab', {name: 'Dashboard'})).toHaveCount(0);
  await expect(
    phone.page.getByRole('button', {
      name: /Business profile|Default currency|Channels|Customers|Daily summary|Export/,
    }),
  ).toHaveCount(0);
  expect(response.status).toBe(403);
});

test('a new user joins with a mailed invite and lands on Orders', async ({
  owner,
  openPhone,
  preview,
}) => {
  const newUser = await Account.signUp(preview.apiUrl, 'Priya Nair');
  const ownerPhone = await openPhone(owner);
  await openMenuItem(ownerPhone, 'Staff');
  await ownerPhone.tap('Invite staff');
  await ownerPhone.getField('Email (optional)').fill(newUser.email);
  await ownerPhone.tap('Create invite');
  const code = await waitForMailedCode(newUser.email);
  const phone = await openPhone(newUser);

  await submitInviteCode(phone, code.toLowerCase());

  await expect(
    phone.page.getByRole('tab', {name: 'Orders', selected: true}),
  ).toBeVisible();
  await expect(ownerPhone.getButton('Remove Priya Nair')).toBeVisible();
});

test('an invite can be shared, and is refused once revoked', async ({
  owner,
  openPhone,
  preview,
}) => {
  const {code} = await owner.post('/invites', {id: randomUUID()});
  const ownerPhone = await openPhone(owner);
  await openMenuItem(ownerPhone, 'Staff');
  await ownerPhone.tap('Share');
  const [{message}] = await ownerPhone.listDeviceCalls('shareText');
  expect(message.replaceAll(' ', '')).toContain(code);

  await ownerPhone.tap('Revoke');
  await ownerPhone.tap('Revoke invite');
  await expect(ownerPhone.getText('No invites yet')).toBeVisible();
  const phone = await openPhone(
    await Account.signUp(preview.apiUrl, 'Priya Nair'),
  );
  await submitInviteCode(phone, code);

  await expect(
    phone.getText('This invite was withdrawn. Ask the owner for a new one.'),
  ).toBeVisible();
});

test('a removed member is signed out and can share the sale that was never sent', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const staff = await owner.createStaff();
  const phone = await openPhone(staff);
  await blockOrderRequests(phone);
  await phone.openTab('Sell');
  await addToCart(phone, 'Tote Bag');
  await sellForExactCash(phone, 'RM25.00');
  const ownerPhone = await openPhone(owner);
  await openMenuItem(ownerPhone, 'Staff');

  await ownerPhone.tap('Remove Hafiz Ismail');
  await expect(
    ownerPhone.getText(/Sales that their phone hasn’t sent/),
  ).toBeVisible();
  await ownerPhone.tap('Remove from team');
  await expect(phone.getText('You’ve been signed out')).toBeVisible();
  await phone.signIn(staff);
  await phone.tap('See unsent sales');
  await phone.tap('Share as text');

  const [{message}] = await phone.listDeviceCalls('shareText');
  expect(message).toContain('Tote Bag: 1 × RM25.00 = RM25.00');
  expect(await owner.listOrders()).toEqual([]);
});
