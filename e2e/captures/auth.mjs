import {generateEmail, PASSWORD} from '../support/Account.mjs';

export const scenes = [
  {
    name: 'auth-sign-in',
    account: null,
    show: (phone, {t}) => phone.getButton(t('auth.signIn.submit')).waitFor(),
  },
  {
    name: 'auth-sign-in-offline',
    account: null,
    async show(phone, {t}) {
      await phone.setOffline(true);
      await phone.getField(t('common.email')).fill('aina@example.com');
      await phone.getField(t('common.password')).fill(PASSWORD);
      await phone.tap(t('auth.signIn.submit'));
      await phone.getButton(t('common.retry')).waitFor();
    },
  },
  {
    name: 'auth-sign-up-errors',
    account: null,
    async show(phone, {t}) {
      await phone.tap(t('auth.signIn.createAccount'));
      await phone.tap(t('auth.signUp.submit'));
    },
  },
  {
    name: 'auth-create-business',
    account: null,
    async show(phone, {t}) {
      await phone.tap(t('auth.signIn.createAccount'));
      await phone.getField(t('auth.signUp.name')).fill('Aina Rahman');
      await phone.getField(t('common.email')).fill(generateEmail());
      await phone.getField(t('common.password')).fill(PASSWORD);
      await phone.tap(t('auth.signUp.submit'));
      await phone.getField(t('auth.createBusiness.name')).fill('Kedai Demo');
    },
  },
];
