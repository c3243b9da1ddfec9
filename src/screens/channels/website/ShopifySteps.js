import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, PasswordField} from '../../../components';
import {nameField} from '../../../domain/fields';
import {useBusinessStore} from '../../../hooks/stores';
import {showToast} from '../../../hooks/useAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmission} from '../../../hooks/useFormSubmission';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {saveShopifySecret} from '../../../services/api/website';
import {AddressField} from './AddressField';
import {SetupStep} from './SetupStep';

const secretSchema = Joi.object({secret: nameField});

export function ShopifySteps({resource, connection}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const form = useValidatedForm(secretSchema, {secret: ''});
  const {control, formState, reset} = form;
  useDiscardGuard(formState.isDirty);

  async function saveSecret(request) {
    await saveShopifySecret(client, request);
    reset();
    showToast(t('channels.shopify.saved'));
    await resource.load();
  }
  const saving = useFormSubmission(form, saveSecret);

  return (
    <>
      <SetupStep number={1} text={t('channels.shopify.openStep')} />
      <SetupStep number={2} text={t('channels.shopify.addressStep')}>
        <AddressField url={connection.webhookUrl} />
      </SetupStep>
      <SetupStep number={3} text={t('channels.shopify.updateStep')} />
      <SetupStep number={4} text={t('channels.shopify.secretStep')}>
        <PasswordField
          control={control}
          name="secret"
          label={t('channels.shopify.secret')}
          hint={connection.connectedAt && t('channels.shopify.savedHint')}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={() => saving.run()}
        />
        <ErrorNotice error={saving.error} />
        <Button
          isCompact
          label={t('channels.shopify.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      </SetupStep>
      <SetupStep number={5} text={t('channels.shopify.testStep')} />
    </>
  );
}
