import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  FormField,
  Row,
  ScanButton,
  SectionTitle,
  TextField,
} from '../../components';
import {isSelfDelivery, suggestCourier} from '../../domain/couriers';
import {getCurrencySymbol} from '../../domain/money';
import {useRootStore} from '../../hooks/stores';
import {CourierField} from './CourierField';

export function DeliverySection({
  form: {control, clearErrors},
  currency,
  order,
  isPricingEditable,
}) {
  const {t} = useTranslation();
  const {preferences} = useRootStore();
  const courier = useController({control, name: 'courier'}).field;
  const number = useController({control, name: 'trackingNumber'});
  // A suggestion replaces an earlier suggestion, but never a courier that somebody chose.
  const isSuggestedRef = useRef(false);
  const isNumberRequired = courier.value && !isSelfDelivery(courier.value);

  function chooseCourier(code) {
    isSuggestedRef.current = false;
    courier.onChange(code);
    if (!code) {
      number.field.onChange('');
    }
    clearErrors('trackingNumber');
  }

  function changeNumber(text) {
    if (!courier.value || isSuggestedRef.current) {
      isSuggestedRef.current = true;
      courier.onChange(suggestCourier(text, preferences.values.lastCourier));
    }
    number.field.onChange(text);
  }

  return (
    <>
      <SectionTitle title={t('orderForm.delivery.title')} />
      <Card padding={10} gap={8}>
        <Row style={styles.fields}>
          {isPricingEditable && (
            <FormField
              control={control}
              name="shippingFee"
              label={t('orderForm.delivery.shippingFee')}
              prefix={getCurrencySymbol(currency)}
              placeholder="0.00"
              inputMode="decimal"
              style={styles.field}
            />
          )}
          <CourierField
            value={courier.value}
            isRequired={order?.status === 'in_transit'}
            onChange={chooseCourier}
            style={styles.field}
          />
        </Row>
        <TextField
          ref={number.field.ref}
          label={t(
            isNumberRequired
              ? 'orders.tracking.number'
              : 'orderForm.delivery.optionalNumber',
          )}
          value={number.field.value}
          onChangeText={changeNumber}
          onBlur={number.field.onBlur}
          error={number.fieldState.error?.message}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          right={<ScanButton onScan={changeNumber} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexWrap: 'wrap', alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
});
