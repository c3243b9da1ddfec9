import {holdRequests} from '../support/captureSteps.mjs';
import {
  getCustomerRow,
  NURUL,
  openCustomers,
  openNewOrder,
} from '../support/orderFormSteps.mjs';

export const scenes = [
  {
    name: 'customers-list',
    account: 'owner',
    async show(phone, {t}) {
      await openCustomers(phone, t);
      await getCustomerRow(phone, '.+').first().waitFor();
    },
  },
  {
    name: 'customers-detail',
    account: 'owner',
    async show(phone, {t}) {
      await openCustomers(phone, t);
      await getCustomerRow(phone, '.+').first().click();
    },
  },
  {
    name: 'customers-detail-long-values',
    account: 'emptyOwner',
    async show(phone, {t, account}) {
      const customer = {
        ...NURUL,
        customerName: 'Nurul Aisyah binti Abdul Rahman '.repeat(3),
      };
      await account.createOrder({...customer, items: [{unitPrice: 123456789}]});
      await account.createOrder({...customer, country: 'SG'});
      await account.moveOrder(await account.createOrder(customer), 'cancelled');
      await openCustomers(phone, t);
      await getCustomerRow(phone, '.+').click();
    },
  },
  {
    name: 'customers-empty',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openCustomers(phone, t);
      await phone.getText(t('customers.empty.title')).waitFor();
    },
  },
  {
    name: 'customers-loading',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await holdRequests(phone, '**/customers?*');
      await openCustomers(phone, t);
    },
  },
  {
    name: 'customers-offline',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await phone.setOffline(true);
      await openCustomers(phone, t);
      await phone.getButton(t('common.retry')).waitFor();
    },
  },
  {
    name: 'customers-picker-staff',
    account: 'staff',
    async show(phone, {t}) {
      await openNewOrder(phone, t);
      await phone.tap(t('customers.picker.title'));
      await getCustomerRow(phone, '.+').first().waitFor();
    },
  },
  {
    name: 'customers-no-match',
    account: 'owner',
    async show(phone, {t}) {
      await openCustomers(phone, t);
      await phone.page.getByRole('searchbox').fill('Zulkarnain 404');
      await phone.getText(t('customers.noMatch.title')).waitFor();
    },
  },
  {
    name: 'customers-detail-offline',
    account: 'owner',
    async show(phone, {t}) {
      await openCustomers(phone, t);
      await getCustomerRow(phone, '.+').first().waitFor();
      await phone.setOffline(true);
      await getCustomerRow(phone, '.+').first().click();
      await phone.getText(t('customers.detail.savedOnly')).waitFor();
    },
  },
];
