import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Card,
  ContactList,
  CustomerPickerSheet,
  FormField,
  IconButton,
  SectionTitle,
  SegmentedControl,
} from '../../components';
import {MAX_NAME_LENGTH} from '../../domain/limits';
import {COUNTRIES} from '../../domain/money';
import {useCustomerSuggestions} from '../../hooks/useCustomerSuggestions';

const SUGGESTION_COUNT = 3;
const MIN_QUERY_LENGTHS = {customerName: 2, customerPhone: 4};

/** `onChangeCountry` is null if the order's prices, and so its country, can no longer change. */
export function CustomerSection({form, onChangeCountry}) {
  const {t} = useTranslation();
  const {control, getValues, setFocus, setValue, watch} = form;
  const [country, customerName, customerPhone] = useWatch({
    control,
    name: ['country', 'customerName', 'customerPhone'],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Suggestions stay until another field changes: hiding them on blur would move the next tap's target.
  const [lastChangedField, setLastChangedField] = useState(null);
  // The form may open with a customer's details already filled in.
  const autofilledCustomerRef = useRef({
    name: customerName,
    phone: customerPhone,
    address: getValues('address'),
  });

  useEffect(() => {
    const subscription = watch((_, {name}) => setLastChangedField(name));
    return () => subscription.unsubscribe();
  }, [watch]);

  /** A detail that the customer lacks keeps what was typed, but not another customer's detail. */
  function fillField(name, value, previousAutofill) {
    const typedValue =
      getValues(name) === previousAutofill ? '' : getValues(name);
    setValue(name, value ?? typedValue, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function fillCustomer(customer) {
    const previous = autofilledCustomerRef.current;
    autofilledCustomerRef.current = customer;
    onChangeCountry?.(customer.country);
    fillField('customerName', customer.name, previous.name);
    fillField('customerPhone', customer.phone, previous.phone);
    fillField('address', customer.address, previous.address);
    setLastChangedField(null);
    setIsPickerOpen(false);
    Keyboard.dismiss();
  }

  function renderSuggestions(name, text) {
    const query = text.trim();
    const isSearchable =
      query.length >= MIN_QUERY_LENGTHS[name] &&
      query.length <= MAX_NAME_LENGTH;
    return (
      lastChangedField === name &&
      isSearchable && (
        <CustomerSuggestions query={query} onSelect={fillCustomer} />
      )
    );
  }

  return (
    <>
      <SectionTitle title={t('orderForm.customer.title')} />
      <Card padding={10} gap={8}>
        {onChangeCountry && (
          <SegmentedControl
            label={t('orderForm.customer.country')}
            options={COUNTRIES.map(value => ({
              value,
              label: t(`common.countries.${value}`),
            }))}
            value={country}
            onChange={onChangeCountry}
          />
        )}
        {/* The system's autofill would offer the seller's own details. */}
        <FormField
          control={control}
          name="customerName"
          label={t('orderForm.customer.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('customerPhone')}
          right={
            <IconButton
              icon="account-search-outline"
              label={t('customers.picker.title')}
              color="link"
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
        {renderSuggestions('customerName', customerName)}
        <FormField
          control={control}
          name="customerPhone"
          label={t('orderForm.customer.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        {renderSuggestions('customerPhone', customerPhone)}
        <FormField
          control={control}
          name="address"
          label={t('orderForm.customer.address')}
          autoCapitalize="words"
          autoComplete="off"
          multiline
        />
      </Card>
      {isPickerOpen && (
        <CustomerPickerSheet
          onSelect={fillCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const CustomerSuggestions = observer(function CustomerSuggestions({
  query,
  onSelect,
}) {
  const {customers} = useCustomerSuggestions(query, SUGGESTION_COUNT);
  return (
    customers.length > 0 && (
      <ContactList customers={customers} onSelect={onSelect} />
    )
  );
});
