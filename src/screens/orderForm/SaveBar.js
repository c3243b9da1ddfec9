import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, Row, Text} from '../../components';
import {formatMoney, getCurrencySymbol} from '../../domain/money';
import {useFormTotals} from './useFormTotals';

export function SaveBar({form, currency, order, isPricingEditable, saving}) {
  const {t} = useTranslation();
  const typedTotals = useFormTotals(form.control);
  const totals = isPricingEditable ? typedTotals : order;
  return (
    <Row gap={12} style={styles.bar}>
      <Column style={styles.total}>
        <Text variant="caption" color="textMuted">
          {t(
            totals?.shippingFee
              ? 'orderForm.totalWithShipping'
              : 'common.totals.total',
          )}
        </Text>
        <Text variant="title2">
          {totals
            ? formatMoney(totals.total, currency)
            : `${getCurrencySymbol(currency)} –`}
        </Text>
      </Column>
      <Button
        label={t(order ? 'common.saveChanges' : 'orderForm.save')}
        isLoading={saving.isRunning}
        onPress={saving.run}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {flexWrap: 'wrap'},
  total: {flexGrow: 1, minWidth: 110},
  button: {flexGrow: 2, flexBasis: 150},
});
