import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Footnote,
  FormField,
  Header,
  Notice,
  PasswordField,
  Screen,
  Text,
} from '../../../components';
import {buildCredentialSchema} from '../../../domain/channels';
import {useBusinessStore, useToday} from '../../../hooks/stores';
import {showToast, useAction} from '../../../hooks/useAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormSubmission} from '../../../hooks/useFormSubmission';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {formatDateTime} from '../../../i18n/dates';
import * as accountsApi from '../../../services/api/couriers';
import {CARD_GAP} from '../../../theme';

/** Edits `route.params.account`, which lists the credential fields and never their values. */
export function CourierAccountScreen({navigation, route}) {
  const {t} = useTranslation();
  const {client} = useBusinessStore();
  const confirm = useConfirm();
  const {account} = route.params;
  const {provider, fields, savedAt} = account;
  const name = t(`channels.couriers.providers.${provider}.name`);
  const form = useValidatedForm(
    useMemo(() => buildCredentialSchema(fields), [fields]),
    Object.fromEntries(fields.map(field => [field.name, ''])),
    {
      'credential.numeric': t('channels.couriers.numericError'),
      'credential.ascii': t('channels.couriers.asciiError'),
    },
  );
  const {control, formState, setFocus} = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeScreen(message) {
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  async function saveAccount(credentials) {
    await accountsApi.saveCourierAccount(client, provider, credentials);
    closeScreen(t('channels.couriers.saved', {name}));
  }

  async function removeAccount() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('channels.couriers.removeTitle', {name}),
      message: t('channels.couriers.removeMessage'),
      confirmLabel: t('channels.couriers.removeConfirm'),
    });
    if (isConfirmed) {
      await accountsApi.deleteCourierAccount(client, provider);
      closeScreen(t('channels.couriers.removed', {name}));
    }
  }
  const saving = useFormSubmission(form, saveAccount);
  const removal = useAction(removeAccount);

  return (
    <Screen
      header={<Header title={name} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      {savedAt && <AccountNotice account={account} />}
      <Card gap={CARD_GAP}>
        <Text variant="small">
          {t(`channels.couriers.providers.${provider}.source`)}
        </Text>
        {fields.map((field, index) => {
          const nextField = fields[index + 1];
          return (
            <CredentialField
              key={field.name}
              control={control}
              field={field}
              enterKeyHint={nextField ? 'next' : 'done'}
              onSubmitEditing={() =>
                nextField ? setFocus(nextField.name) : saving.run()
              }
            />
          );
        })}
      </Card>
      <Footnote icon="lock-outline">{t('channels.couriers.privacy')}</Footnote>
      {savedAt && (
        <Button
          variant="destructiveOutline"
          icon="trash-can-outline"
          label={t('channels.couriers.remove')}
          onPress={removal.run}
        />
      )}
    </Screen>
  );
}

function AccountNotice({account: {savedAt, errorCode, errorAt}}) {
  const {t} = useTranslation();
  const today = useToday();
  return errorCode ? (
    <Notice
      tone={errorCode === 'credentials_rejected' ? 'red' : 'amber'}
      icon="alert-circle-outline"
      message={t(`channels.couriers.errors.${errorCode}`, {
        time: formatDateTime(errorAt, today),
      })}
    />
  ) : (
    <Notice
      tone="green"
      icon="check-circle-outline"
      title={t('channels.couriers.savedAt', {
        time: formatDateTime(savedAt, today),
      })}
      message={t('channels.couriers.replaceHint')}
    />
  );
}

function CredentialField({field: {name, isSecret, isNumeric}, ...props}) {
  const {t} = useTranslation();
  const Field = isSecret ? PasswordField : FormField;
  return (
    <Field
      name={name}
      label={t(`channels.couriers.fields.${name}`)}
      inputMode={isNumeric ? 'numeric' : 'text'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
