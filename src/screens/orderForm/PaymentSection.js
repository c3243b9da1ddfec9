import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  FormField,
  Notice,
  OptionTile,
  OrderTotals,
  Row,
  SectionTitle,
  SegmentedControl,
} from '../../components';
import {formatMoney, getCurrencySymbol} from '../../domain/money';
import {isUnpaid} from '../../domain/orders';
import {PAYMENT_APPEARANCES} from '../../theme';
import {useFormTotals} from './useFormTotals';

// Most orders that are typed in come from a chat and are paid by transfer.
const DEFAULT_METHOD = 'online';

export function PaymentSection({
  form: {control},
  currency,
  order,
  isPricingEditable,
}) {
  const {t} = useTranslation();
  const totals = useFormTotals(control);
  const canMarkPaid = !order || isUnpaid(order);
  if (!canMarkPaid && !isPricingEditable) {
    return null;
  }
  const hasPaidTotalChanged =
    order?.paidAt &&
    totals &&
    (totals.total !== order.total || currency !== order.currency);

  return (
    <>
      <SectionTitle
        title={t('orderForm.payment.title')}
        detail={order?.paidAt ? t('orderForm.payment.paid') : undefined}
      />
      <Card padding={10} gap={8}>
        {isPricingEditable && (
          <FormField
            control={control}
            name="discount"
            label={t('common.totals.discount')}
            prefix={getCurrencySymbol(currency)}
            placeholder="0.00"
            inputMode="decimal"
          />
        )}
        {isPricingEditable && totals && (
          <View style={styles.totals}>
            <OrderTotals
              totals={totals}
              currency={currency}
              totalVariant="headline"
            />
          </View>
        )}
        {canMarkPaid && <PaymentChoice control={control} />}
        {hasPaidTotalChanged && (
          <Notice
            tone="amber"
            icon="cash-sync"
            message={t('orderForm.payment.totalChanged', {
              amount: formatMoney(order.total, order.currency),
            })}
          />
        )}
      </Card>
    </>
  );
}

function PaymentChoice({control}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'paymentMethod'});
  return (
    <>
      <SegmentedControl
        label={t('orderForm.payment.title')}
        options={[
          {value: 'unpaid', label: t('common.unpaid')},
          {value: 'paid', label: t('orderForm.payment.paid')},
        ]}
        value={field.value ? 'paid' : 'unpaid'}
        onChange={state =>
          field.onChange(
            state === 'paid' ? (field.value ?? DEFAULT_METHOD) : null,
          )
        }
      />
      {field.value && (
        <Row
          role="radiogroup"
          aria-label={t('orderForm.payment.method')}
          style={styles.methods}>
          {Object.entries(PAYMENT_APPEARANCES).map(([method, {icon}]) => (
            <OptionTile
              key={method}
              icon={icon}
              label={t(`common.paymentMethods.${method}`)}
              isSelected={method === field.value}
              onPress={() => field.onChange(method)}
              style={styles.method}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {padding: 4},
  methods: {flexWrap: 'wrap', alignItems: 'stretch'},
  method: {flexBasis: '45%'},
});
