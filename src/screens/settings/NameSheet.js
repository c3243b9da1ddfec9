import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, FormField, Sheet} from '../../components';
import {nameField} from '../../domain/fields';
import {useRootStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';

const nameSchema = Joi.object({name: nameField});

export function NameSheet({onClose}) {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useValidatedForm(nameSchema, {name: session.profile.user.name});
  const saving = useFormSubmission(form, async values => {
    await session.updateAccount(values);
    onClose();
  });

  return (
    <Sheet
      title={t('settings.account.name')}
      subtitle={t('settings.account.nameNote')}
      onOpened={() => form.setFocus('name')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      <FormField
        control={form.control}
        name="name"
        label={t('auth.signUp.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
}
