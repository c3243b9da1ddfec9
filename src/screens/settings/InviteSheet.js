import Joi from 'joi';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateId} from 'uuid';
import {Button, EmailField, ErrorNotice, Sheet} from '../../components';
import {emailField, makeOptional} from '../../domain/fields';
import {useBusinessStore} from '../../hooks/stores';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {createInvite} from '../../services/api/team';

const inviteSchema = Joi.object({email: makeOptional(emailField)});

export function InviteSheet({onCreated, onClose}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  // One id for every attempt, so that a retry after a lost response makes one invite.
  const [id] = useState(generateId);
  const form = useValidatedForm(inviteSchema, {email: ''});
  const creation = useFormSubmission(
    form,
    async ({email}) => {
      onCreated(await createInvite(client, {id, email}));
      onClose();
    },
    {invalid_request: 'email'},
  );

  return (
    <Sheet
      title={t('settings.invites.open')}
      subtitle={t('settings.invites.sheetMessage')}
      onOpened={() => form.setFocus('email')}
      onClose={onClose}
      footer={
        <Button
          label={t('settings.invites.submit')}
          isLoading={creation.isRunning}
          onPress={creation.run}
        />
      }>
      <ErrorNotice error={creation.error} />
      <EmailField
        control={form.control}
        label={t('settings.invites.email')}
        hint={t('settings.invites.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => creation.run()}
      />
    </Sheet>
  );
}
