import {Account} from './support/Account.mjs';
import {expect, test} from './support/fixtures.mjs';
import {addToCart, sellForExactCash} from './support/posSteps.mjs';
import {
  blockOrderRequests,
  openMenuItem,
  waitForMailedCode,
} from './support/settingsSteps.mjs';

const NEW_PASSWORD = 'a brand new password';

async function getSignInStatus(account, password) {
  const {email} = account;
  return (await account.send('POST', '/auth/signin', {email, password})).status;
}

async function submitDeletion(phone, account) {
  await phone.getField('Current password').fill(account.password);
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
}

test('a wrong password shows a message', async ({owner, openPhone}) => {
  const phone = await openPhone();

  await phone.getField('Email').fill(owner.email);
  await phone.getField('Password').fill('not the password');
  await phone.tap('Sign in');

  await expect(
    phone.getText('That email and password don’t match.'),
  ).toBeVisible();
});

test('signing in without a network offers Retry', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOffline(true);
  await phone.getField('Email').fill(owner.email);
  await phone.getField('Password').fill(owner.password);
  await phone.tap('Sign in');
  await expect(phone.getText('Can’t connect')).toBeVisible();

  await phone.setOffline(false);
  await phone.tap('Retry');

  await expect(phone.page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
});

test('a signed-in app that starts without a network opens Orders', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.setOffline(true);

  await phone.restart();

  await expect(
    phone.page.getByRole('tab', {name: 'Orders', selected: true}),
  ).toBeVisible();
  await expect(phone.getText('You’re offline')).toBeVisible();
});

test('the offline banner goes when the network returns', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.setOffline(true);
  await phone.restart();
  await expect(phone.getText('You’re offline')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('You’re offline')).toBeHidden();
});

test('a mailed code resets the password and signs in', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.getField('Email').fill(owner.email);
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  const code = await waitForMailedCode(owner.email);

  await phone.getField('Code from the email').fill(code);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tap('Set new password');

  await expect(phone.page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
  expect(await getSignInStatus(owner, NEW_PASSWORD)).toBe(200);
});

test('changing the password needs the current one', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openMenuItem(phone, owner.email);
  await phone.tap('Change password');
  await phone.getField('Current password').fill('not the password');
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tap('Save password');
  await expect(
    phone.getText('That isn’t your current password.'),
  ).toBeVisible();

  await phone.getField('Current password').fill(owner.password);
  await phone.tap('Save password');

  await expect(phone.getText('Password changed')).toBeVisible();
  expect(await getSignInStatus(owner, NEW_PASSWORD)).toBe(200);
});

test('a new name shows on the Menu', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);
  await openMenuItem(phone, owner.email);
  await phone.tap('Name Aina Rahman');
  await phone.getField('Your name').fill('Aina Sofea');

  await phone.tap('Save');
  await phone.tap('Back');

  await expect(
    phone.page.getByRole('button', {name: 'Aina Sofea Owner'}),
  ).toBeVisible();
});

test('signing out everywhere ends the other sessions', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openMenuItem(phone, owner.email);

  await phone.tap('Sign out everywhere');
  await phone.tap('Sign out all phones');

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect((await owner.send('GET', '/auth/profile')).status).toBe(401);
});

test('an owner sees what goes with the account, and deletes it', async ({
  owner,
  openPhone,
}) => {
  await owner.createOrder();
  const phone = await openPhone(owner);
  await openMenuItem(phone, owner.email);
  await phone.tap('Delete account');
  await expect(phone.getText('1 order')).toBeVisible();

  await submitDeletion(phone, owner);

  await expect(phone.getField('Email')).toHaveValue('');
  expect(await getSignInStatus(owner, owner.password)).toBe(401);
});

test('a user without a business can delete the account', async ({
  openPhone,
  preview,
}) => {
  const account = await Account.signUp(preview.apiUrl, 'Priya Nair');
  const phone = await openPhone(account);
  await phone.tap('Account');
  await phone.tap('Delete account');

  await submitDeletion(phone, account);

  expect(await getSignInStatus(account, account.password)).toBe(401);
});

test('signing out with a pending sale warns, and the next sign-in sends it', async ({
  owner,
  openPhone,
}) => {
  await owner.createProduct();
  const phone = await openPhone(owner);
  await blockOrderRequests(phone);
  await phone.openTab('Sell');
  await addToCart(phone, 'Tote Bag');
  await sellForExactCash(phone, 'RM25.00');
  await openMenuItem(phone, 'Sign out');
  await expect(phone.getText('1 change hasn’t been sent')).toBeVisible();
  await phone.tap('Sign out anyway');
  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await owner.listOrders()).toEqual([]);

  await phone.page.unrouteAll();
  await phone.signIn(owner);

  await expect.poll(() => owner.listOrders()).toMatchObject([{total: 2500}]);
});
