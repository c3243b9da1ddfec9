import Joi from 'joi';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CustomerPickerSheet,
  FormField,
  Header,
  Screen,
} from '../../components';
import {makeOptional, nameField} from '../../domain/fields';
import {phoneField} from '../../domain/phoneField';
import {formatPhone} from '../../domain/phoneNumbers';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useValidatedForm} from '../../hooks/useValidatedForm';

const customerSchema = Joi.object({
  name: makeOptional(nameField),
  phone: makeOptional(phoneField),
  country: Joi.string(),
});

export function SaleCustomerScreen({navigation}) {
  const {t} = useTranslation();
  const {cart} = useBusinessStore();
  const [savedCustomer] = useState(() => cart.current.customer);
  const [isPicking, setIsPicking] = useState(false);
  const {control, formState, handleSubmit, setFocus} = useValidatedForm(
    customerSchema,
    {
      name: savedCustomer?.name ?? '',
      phone: savedCustomer?.phone ?? '',
      country: cart.country,
    },
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function saveCustomer(customer) {
    cart.setCustomer(customer);
    allowLeaving();
    navigation.goBack();
  }

  function handlePick({name, phone, country}) {
    setIsPicking(false);
    // A local number from another country would be read in the cart's country.
    saveCustomer({name, phone: formatPhone(phone, country)});
  }

  const saving = useAction(
    handleSubmit(({name, phone}) =>
      saveCustomer(name || phone ? {name, phone} : null),
    ),
  );

  return (
    <Screen
      header={<Header title={t('pos.customer.title')} />}
      isFooterPlain
      footer={<Button label={t('common.save')} onPress={saving.run} />}>
      <Button
        variant="tonal"
        icon="account-search-outline"
        label={t('pos.customer.choose')}
        onPress={() => setIsPicking(true)}
      />
      <FormField
        control={control}
        name="name"
        label={t('pos.customer.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('pos.customer.phone')}
        hint={t('pos.customer.hint')}
        inputMode="tel"
        autoComplete="off"
      />
      {savedCustomer && (
        <Button
          variant="destructiveLink"
          label={t('pos.customer.remove')}
          onPress={() => saveCustomer(null)}
        />
      )}
      {isPicking && (
        <CustomerPickerSheet
          onSelect={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
