import Joi from 'joi';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Footnote,
  FormField,
  Header,
  Screen,
} from '../../components';
import {longTextField, makeOptional, nameField} from '../../domain/fields';
import {phoneField} from '../../domain/phoneField';
import {useBusinessStore} from '../../hooks/stores';
import {showToast} from '../../hooks/useAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {CARD_GAP} from '../../theme';

const profileSchema = Joi.object({
  name: nameField,
  // `phoneField` reads a local number in this country.
  country: Joi.string(),
  phone: makeOptional(phoneField),
  address: makeOptional(longTextField),
});

export function BusinessProfileScreen({navigation}) {
  const {t} = useTranslation();
  const store = useBusinessStore();
  const {business} = store;
  const form = useValidatedForm(profileSchema, {
    name: business.name,
    country: business.defaultCountry,
    phone: business.phone ?? '',
    address: business.address ?? '',
  });
  const {control, formState} = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function saveProfile({name, phone, address}) {
    await store.updateBusiness({name, phone, address});
    allowLeaving();
    showToast(t('settings.saved'));
    navigation.goBack();
  }
  const saving = useFormSubmission(form, saveProfile);

  return (
    <Screen
      header={<Header title={t('settings.business.title')} />}
      footer={
        <Button
          label={t('common.saveChanges')}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }>
      <ErrorNotice error={saving.error} />
      <Card gap={CARD_GAP}>
        <FormField
          control={control}
          name="name"
          label={t('settings.business.name')}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="phone"
          label={t('settings.business.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormField
          control={control}
          name="address"
          label={t('settings.business.address')}
          autoComplete="street-address"
          multiline
        />
      </Card>
      <Footnote icon="receipt-text-outline">
        {t('settings.business.note')}
      </Footnote>
    </Screen>
  );
}
