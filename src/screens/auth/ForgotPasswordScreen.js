import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {Button, EmailField, ErrorNotice, Header} from '../../components';
import {emailField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {WelcomeLayout} from './WelcomeLayout';

const emailSchema = Joi.object({email: emailField});

export function ForgotPasswordScreen({navigation, route}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useValidatedForm(emailSchema, {email: route.params.email});
  const openResetScreen = ({email}) =>
    navigation.navigate('ResetPassword', {email});
  const sending = useFormSubmission(form, async values => {
    await session.requestPasswordReset(values.email);
    openResetScreen(values);
  });

  return (
    <WelcomeLayout
      header={<Header />}
      title={t('auth.forgotPassword.title')}
      message={t('auth.forgotPassword.message')}>
      <ErrorNotice error={sending.error} />
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={() => sending.run()}
      />
      <Button
        label={t('auth.forgotPassword.submit')}
        isLoading={sending.isRunning}
        onPress={sending.run}
      />
      <Button
        variant="link"
        label={t('auth.forgotPassword.hasCode')}
        onPress={form.handleSubmit(openResetScreen)}
      />
    </WelcomeLayout>
  );
}
