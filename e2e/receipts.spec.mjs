import {expect, test} from './support/fixtures.mjs';
import {CUSTOMER, openOrder, SHIPMENT} from './support/orderDetailSteps.mjs';

const MARKUP = '<i>Mug</i> & "Co"';

async function shareOffline(phone, order, buttonName) {
  await openOrder(phone, order);
  await phone.setOffline(true);
  await phone.tap('Share');
  await phone.tap(buttonName);
  await expect(phone.getButton(buttonName)).toBeHidden();
}

/** Resolves with the body of the shared document, as Chromium renders it. */
async function renderSharedDocument(phone) {
  expect(await phone.listDeviceCalls('shareFile')).toHaveLength(1);
  const [{html}] = await phone.listDeviceCalls('createPdf');
  const page = await phone.context.newPage();
  await page.setContent(html);
  return page.locator('body');
}

test('the text receipt is shared offline with its reference, rounding and change', async ({
  owner,
  openPhone,
}) => {
  const sale = await owner.createSale({
    items: [{unitPrice: 2673}],
    isCashRounded: true,
    amountTendered: 5000,
  });
  const phone = await openPhone(owner);

  await shareOffline(phone, sale, 'Receipt as text');

  const [{message}] = await phone.listDeviceCalls('shareText');
  expect(message.split('\n')).toEqual(
    expect.arrayContaining([
      `Reference: ${sale.shortReference}`,
      'Rounding: RM0.02',
      'Total: RM26.75',
      'Change: RM23.25',
    ]),
  );
});

test('the PDF receipt is shared offline, and HTML in a name stays text', async ({
  owner,
  openPhone,
}) => {
  const sale = await owner.createSale({items: [{nameSnapshot: MARKUP}]});
  const phone = await openPhone(owner);

  await shareOffline(phone, sale, 'Receipt as PDF');

  const body = await renderSharedDocument(phone);
  await expect(body).toContainText(MARKUP);
  await expect(body).toContainText(sale.shortReference);
  await expect(body.locator('i')).toHaveCount(0);
});

test('a packing slip has the address, the parcel and the items, and no prices', async ({
  owner,
  openPhone,
}) => {
  const order = await owner.createOrder({
    ...CUSTOMER,
    shipment: SHIPMENT,
    items: [{qty: 3}],
  });
  const phone = await openPhone(owner);

  await shareOffline(phone, order, 'Packing slip');

  const body = await renderSharedDocument(phone);
  await expect(body).toContainText(CUSTOMER.address);
  await expect(body).toContainText(SHIPMENT.trackingNumber);
  await expect(body.getByRole('row', {name: 'Gift Wrap 3'})).toBeVisible();
  await expect(body).not.toContainText('RM');
});
