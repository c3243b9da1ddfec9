import {
  buildItem,
  buildOrder,
  buildProfile,
} from '../../../dev/testing/factories';
import {i18n} from '../../i18n';
import {buildPackingSlipsHtml} from './packingSlipHtml';
import {buildReceiptHtml} from './receiptHtml';
import {buildReceiptText} from './receiptText';

const {business} = buildProfile();
const sale = buildOrder({
  id: '3f9a21c7-0000-4000-8000-000000000000',
  source: 'instore',
  createdAt: '2026-10-31T16:05:00Z',
  items: [buildItem({variationLabel: 'Red', unitPrice: 891, qty: 3})],
  isCashRounded: true,
  paymentMethod: 'cash',
  amountTendered: 5000,
});

afterEach(() => i18n.changeLanguage('en'));

test('an unsynced sale has a full receipt under its short reference', () => {
  expect(buildReceiptText(sale, business).split('\n\n')).toEqual([
    'Kedai Demo',
    'Receipt\nReference: 3F9A21C7\n1 Nov 2026, 12:05 am',
    'Gift Wrap, Red\n3 × RM8.91 = RM26.73',
    'Subtotal: RM26.73\nRounding: RM0.02\nTotal: RM26.75',
    'Paid by: Cash\nCash received: RM50.00\nChange: RM23.25',
    'Thank you!',
  ]);
});

test('the receipt follows the language', async () => {
  await i18n.changeLanguage('ms');

  expect(buildReceiptText(sale, business)).toContain('Baki: RM23.25');
  expect(buildReceiptHtml(sale, business)).toContain('<h2>Resit</h2>');
});

test.each([
  [{}, 'Payment: Unpaid'],
  [{paymentMethod: 'qr', status: 'returned'}, 'Status: Returned'],
  [{source: 'website', externalRef: 'shopify:shop:1001'}, 'Website: 1001'],
])('the receipt of an order with %j says %s', (overrides, expectedLine) => {
  const text = buildReceiptText(buildOrder(overrides), business);

  expect(text.split('\n')).toContain(expectedLine);
});

test.each([
  ['receipt', buildReceiptHtml],
  ['packing slip', (order, seller) => buildPackingSlipsHtml([order], seller)],
])('the %s escapes every text that a user can enter', (_, buildHtml) => {
  const markup = '<i>&</i>';
  const order = buildOrder({
    customerName: markup,
    customerPhone: markup,
    address: markup,
    notes: markup,
    externalRef: markup,
    items: [buildItem({nameSnapshot: markup, variationLabel: markup})],
    shipment: {courier: markup, trackingNumber: markup},
  });
  const seller = {...business, name: markup, address: markup, phone: markup};

  const html = buildHtml(order, seller);

  expect(html).not.toContain('<i>');
  expect(html).toContain('&lt;i&gt;&amp;&lt;/i&gt;');
});

test('packing slips have one article for each order, in the given order', () => {
  const orders = [buildOrder(), buildOrder()];

  const articles = buildPackingSlipsHtml(orders, business).split('<article>');

  expect(articles.slice(1)).toEqual(
    orders.map(order => expect.stringContaining(order.shortReference)),
  );
});
