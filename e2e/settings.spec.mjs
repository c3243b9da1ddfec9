import {expect, test} from './support/fixtures.mjs';
import {openMenuItem} from './support/settingsSteps.mjs';

test('Bahasa Melayu applies to the app and to the account’s mail', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openMenuItem(phone, 'Language');

  await phone.selectOption('Bahasa Melayu');

  await expect(phone.getButton('Log keluar')).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/auth/profile')).user.language)
    .toBe('ms');
});

test('the dark appearance survives a restart', async ({owner, openPhone}) => {
  const phone = await openPhone(owner);
  const heading = phone.page.getByRole('heading', {name: 'Menu'});
  await openMenuItem(phone, 'Appearance');
  await phone.selectOption('Dark');
  await expect(heading).toHaveCSS('color', 'rgb(245, 247, 252)');

  await phone.restart();
  await phone.openTab('Menu');

  await expect(heading).toHaveCSS('color', 'rgb(245, 247, 252)');
});

test('the owner’s business settings reach the server', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await openMenuItem(phone, 'Business profile');
  await phone.getField('Business name').fill('Kedai Aina');
  await phone.getField('Phone (optional)').fill('012-345 6789');
  await phone.tap('Save changes');
  await phone.page.getByRole('switch', {name: '5-sen cash rounding'}).click();
  await openMenuItem(phone, 'Default currency');
  await phone.page.getByRole('radio', {name: 'Singapore'}).click();

  await phone.tap('Save');

  await expect(phone.getButton('Default currency SGD')).toBeVisible();
  expect((await owner.get('/auth/profile')).business).toMatchObject({
    name: 'Kedai Aina',
    phone: '012-345 6789',
    isCashRoundingEnabled: true,
    defaultCountry: 'SG',
  });
});
