import {generateEmail, PASSWORD} from '../support/Account.mjs';

async function submitSignUp(phone, t) {
  await phone.tap(t('auth.signIn.createAccount'));
  await phone.getField(t('auth.signUp.name')).fill('Aina Rahman');
  await phone.getField(t('common.email')).fill(generateEmail());
  await phone.getField(t('common.password')).fill(PASSWORD);
  await phone.tap(t('auth.signUp.submit'));
}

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
      await submitSignUp(phone, t);
      await phone.getField(t('auth.createBusiness.name')).fill('Kedai Demo');
    },
  },
  {
    name: 'auth-join-error',
    account: null,
    async show(phone, {t}) {
      await submitSignUp(phone, t);
      await phone.tap(t('auth.createBusiness.join'));
      await phone.getField(t('auth.join.code')).fill('K7M2 QX9D');
      await phone.tap(t('auth.join.submit'));
      await phone.getText(t('errors.invite_not_found')).waitFor();
    },
  },
  {
    name: 'auth-forgot-password',
    account: null,
    show: (phone, {t}) => phone.tap(t('auth.signIn.forgotPassword')),
  },
  {
    name: 'auth-reset-password',
    account: null,
    async show(phone, {t}) {
      await phone.getField(t('common.email')).fill('aina@example.com');
      await phone.tap(t('auth.signIn.forgotPassword'));
      await phone.tap(t('auth.forgotPassword.hasCode'));
    },
  },
  {
    name: 'auth-recovery',
    account: null,
    show: phone =>
      phone.page.evaluate(() => {
        window.unmountApp();
        window.mountApp();
        window.services.keychain.getToken = () =>
          Promise.reject(new Error('The keychain is locked.'));
      }),
  },
  {
    name: 'auth-wrong-password',
    account: null,
    async show(phone, {t}) {
      await phone.getField(t('common.email')).fill(generateEmail());
      await phone.getField(t('common.password')).fill(PASSWORD);
      await phone.tap(t('auth.signIn.submit'));
      await phone.page.getByRole('alert').waitFor();
    },
  },
];
