import {randomUUID} from 'node:crypto';
import {
  LARGE_AMOUNT,
  LONG_PERSON_NAME,
  LONG_PRODUCT_NAME,
} from '../support/longValues.mjs';
import {
  NURUL,
  openEditOrder,
  openNewOrder,
  pickProduct,
} from '../support/orderFormSteps.mjs';

async function fillOrder(phone, {t, account}) {
  await account.createProduct({variations: [{label: 'Blue', stock: 1}]});
  await openNewOrder(phone, t);
  await phone.getField(t('orderForm.customer.name')).fill('Jasmine Koh');
  await phone
    .getField(t('orderForm.customer.address'))
    .fill('Blk 212 Bishan St 23, #08-14, 570212');
  await pickProduct(phone, 'Tote Bag', t);
  await phone.tap(t('pos.addAmount', {amount: 'RM25.00'}));
  await phone.tap(t('common.quantity.increase', {name: 'Tote Bag, Blue'}));
}

const scrollToField = (phone, label) =>
  phone
    .getField(label)
    .evaluate(field => field.scrollIntoView({block: 'nearest'}));

export const scenes = [
  {
    name: 'order-form-empty',
    account: 'emptyOwner',
    show: (phone, {t}) => openNewOrder(phone, t),
  },
  {
    name: 'order-form-errors',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await fillOrder(phone, {t, account});
      await phone.getField(t('orderForm.customer.phone')).fill('+65 9123 45');
      await phone.tap(t('orderForm.save'));
    },
  },
  {
    name: 'order-form-other-currency',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await fillOrder(phone, {t, account});
      await phone.selectOption(t('common.countries.SG'));
      await scrollToField(
        phone,
        t('orderForm.items.priceOf', {name: 'Tote Bag, Blue'}),
      );
    },
  },
  {
    name: 'order-form-payment',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      await fillOrder(phone, {t, account});
      await phone.getField(t('orderForm.delivery.shippingFee')).fill('8.00');
      await phone
        .getField(t('orderForm.delivery.optionalNumber'))
        .fill('NVMY12345678');
      await phone.selectOption(t('orderForm.payment.paid'));
      await scrollToField(phone, t('orderForm.notes.label'));
    },
  },
  {
    name: 'order-form-products',
    account: 'owner',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.tap(t('orderForm.items.add'));
      await phone.page.getByRole('dialog').getByText('RM').first().waitFor();
    },
  },
  {
    name: 'order-form-no-products',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.tap(t('orderForm.items.add'));
    },
  },
  {
    name: 'order-form-courier',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.tap(
        `${t('orders.tracking.courier')}, ${t('orderForm.delivery.noCourier')}`,
      );
    },
  },
  {
    name: 'order-form-suggestions-staff',
    account: 'staff',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.getField(t('orderForm.customer.name')).fill('Nur');
      await phone.page.getByRole('button', {name: ', +60'}).first().waitFor();
    },
  },
  {
    name: 'order-form-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await account.createOrder({
        ...NURUL,
        customerName: LONG_PERSON_NAME,
        items: [{nameSnapshot: LONG_PRODUCT_NAME, unitPrice: LARGE_AMOUNT}],
      });
      await openEditOrder(phone, order, t);
      await phone.getButton(t('orderForm.items.add')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'order-form-locked',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await account.createOrder({...NURUL, shippingFee: 800});
      await account.moveOrder(order, 'pending', 'in_transit');
      await openEditOrder(phone, order, t);
    },
  },
  {
    name: 'order-form-conflict',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const order = await account.createOrder(NURUL);
      await openEditOrder(phone, order, t);
      await phone.getButton(t('common.saveChanges')).waitFor();
      await account.post(`/orders/${order.id}/edits`, {
        id: randomUUID(),
        baseEditId: null,
        notes: 'Gift',
      });
      await phone.getButton(t('orderForm.conflicts.loadLatest')).waitFor();
    },
  },
  {
    name: 'order-form-discard',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.getField(t('orderForm.customer.name')).fill('Jasmine Koh');
      await phone.tap(t('common.back'));
    },
  },
];
