import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmailField,
  ErrorNotice,
  Notice,
  PasswordField,
  Text,
} from '../../components';
import {emailField, passwordField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {WelcomeLayout} from './WelcomeLayout';

const signInSchema = Joi.object({email: emailField, password: passwordField});

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const {endedSessionEmail} = session;
  const form = useValidatedForm(signInSchema, {
    email: endedSessionEmail ?? '',
    password: '',
  });
  const {control, getValues, setFocus} = form;
  const signIn = useFormSubmission(form, values => session.signIn(values));
  const canRetry = signIn.error?.isUnreachable;

  return (
    <WelcomeLayout
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
      bottom={
        <>
          <Text variant="small" color="textMuted" align="center">
            {t('auth.signIn.newUser')}
          </Text>
          <Button
            variant="outline"
            label={t('auth.signIn.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }>
      {endedSessionEmail && !signIn.error ? (
        <Notice
          tone="amber"
          icon="lock-clock"
          title={t('auth.sessionEnded.title')}
          message={t('auth.sessionEnded.message')}
        />
      ) : null}
      <ErrorNotice error={signIn.error} />
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('common.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => signIn.run()}
      />
      <Button
        icon={canRetry && 'refresh'}
        label={t(canRetry ? 'common.retry' : 'auth.signIn.submit')}
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
      <Button
        variant="link"
        label={t('auth.signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {email: getValues('email')})
        }
      />
    </WelcomeLayout>
  );
}
