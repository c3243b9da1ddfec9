import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Header, PasswordField} from '../../components';
import {accessCodeField} from '../../domain/accessCodes';
import {newPasswordField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {AccessCodeField} from './AccessCodeField';
import {WelcomeLayout} from './WelcomeLayout';

const resetSchema = Joi.object({
  code: accessCodeField,
  newPassword: newPasswordField,
});

export function ResetPasswordScreen({route}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const {email} = route.params;
  const form = useValidatedForm(
    resetSchema,
    {code: '', newPassword: ''},
    {'accessCode.length': t('auth.invalidCode')},
  );
  const reset = useFormSubmission(
    form,
    values => session.resetPassword({email, ...values}),
    {invalid_reset_code: 'code'},
  );
  const resending = useAction(async () => {
    await session.requestPasswordReset(email);
    showToast(t('auth.resetPassword.resent'));
  });

  return (
    <WelcomeLayout
      header={<Header />}
      title={t('auth.resetPassword.title')}
      message={t('auth.resetPassword.message', {email})}>
      <ErrorNotice error={reset.error} />
      <AccessCodeField
        control={form.control}
        label={t('auth.resetPassword.code')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.signUp.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => reset.run()}
      />
      <Button
        label={t('auth.resetPassword.submit')}
        isLoading={reset.isRunning}
        onPress={reset.run}
      />
      <Button
        variant="link"
        label={t('auth.resetPassword.resend')}
        isLoading={resending.isRunning}
        onPress={resending.run}
      />
    </WelcomeLayout>
  );
}
