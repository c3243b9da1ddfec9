import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Footnote,
  Header,
  PasswordField,
  Screen,
} from '../../components';
import {newPasswordField, passwordField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {CARD_GAP} from '../../theme';

const passwordSchema = Joi.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useValidatedForm(passwordSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function savePassword(values) {
    await session.changePassword(values);
    allowLeaving();
    showToast(t('settings.password.changed'));
    navigation.goBack();
  }
  const saving = useFormSubmission(form, savePassword, {
    wrong_password: 'currentPassword',
  });

  return (
    <Screen
      header={<Header title={t('settings.password.title')} />}
      footer={
        <Button
          label={t('settings.password.submit')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      <Card gap={CARD_GAP}>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.signUp.passwordHint')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => saving.run()}
        />
      </Card>
      <Footnote>{t('settings.password.note')}</Footnote>
    </Screen>
  );
}
