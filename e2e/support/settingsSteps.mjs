import {randomUUID} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';

const MAILED_CODE = /^[A-Z0-9]{4} [A-Z0-9]{4}(?=\r?$)/m;

/** Opens a Menu control whose name contains `label`; a row's name also holds its value. */
export async function openMenuItem(phone, label) {
  await phone.openTab('Menu');
  await phone.page.getByRole('button', {name: label}).click();
}

async function findMailedCode(email) {
  const directory = process.env.E2E_MAIL_DIRECTORY;
  const fileName = (await readdir(directory)).find(name =>
    name.endsWith(`-${email}.txt`),
  );
  const text =
    fileName && (await readFile(path.join(directory, fileName), 'utf8'));
  return text?.match(MAILED_CODE)?.[0];
}

export async function waitForMailedCode(email) {
  await expect
    .poll(() => findMailedCode(email), {timeout: 60_000})
    .toBeDefined();
  return findMailedCode(email);
}

export async function postWebsiteOrder(owner) {
  const {key} = await owner.post('/channels/website/key');
  return owner.post(
    '/webhooks/website',
    {
      externalRef: randomUUID(),
      country: 'MY',
      customerName: 'Siti Aminah',
      items: [{name: 'Tote Bag', unitPrice: 2500, qty: 2}],
    },
    {'X-Business-Key': key},
  );
}

export async function removeStaff(owner) {
  const {items} = await owner.get('/members');
  const member = items.find(({role}) => role === 'staff');
  await owner.request('DELETE', `/members/${member.id}`);
}

/** Keeps new orders in the outbox while the phone stays online. */
export function blockOrderRequests(phone) {
  return phone.page.route('**/orders', route => route.abort());
}

export function denyNotifications(phone) {
  return phone.page.evaluate(() => {
    window.services.push.isPermissionGranted = false;
  });
}
