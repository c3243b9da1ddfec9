import {expect, test} from './support/fixtures.mjs';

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
