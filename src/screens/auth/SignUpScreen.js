import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmailField,
  ErrorNotice,
  FormField,
  Header,
  PasswordField,
} from '../../components';
import {emailField, nameField, newPasswordField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {WelcomeLayout} from './WelcomeLayout';

const signUpSchema = Joi.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const {control, handleSubmit, setError, setFocus} = useValidatedForm(
    signUpSchema,
    {
      name: '',
      email: '',
      password: '',
    },
  );

  async function submitAccount(values) {
    try {
      await session.signUp(values);
    } catch (error) {
      if (error.code !== 'email_taken' && !error.fields?.email) {
        throw error;
      }
      const key =
        error.code === 'email_taken'
          ? 'errors.email_taken'
          : 'auth.signUp.invalidEmail';
      setError('email', {message: t(key)}, {shouldFocus: true});
    }
  }
  const signUp = useAction(handleSubmit(submitAccount), {onError: null});

  return (
    <WelcomeLayout
      header={<Header />}
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}>
      <ErrorNotice error={signUp.error} />
      <FormField
        control={control}
        name="name"
        label={t('auth.signUp.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('common.password')}
        hint={t('auth.signUp.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => signUp.run()}
      />
      <Button
        label={t('auth.signUp.submit')}
        isLoading={signUp.isRunning}
        onPress={signUp.run}
      />
    </WelcomeLayout>
  );
}
