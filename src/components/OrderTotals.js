import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatMoney} from '../domain/money';
import {listTotalLines} from '../domain/totals';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A label with its amount at the right. */
export function AmountRow({label, amount, currency, variant = 'body', color}) {
  return (
    <Row justify="space-between" style={styles.amountRow}>
      <Text variant={variant} color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} isTabular>
        {formatMoney(amount, currency)}
      </Text>
    </Row>
  );
}

/** `totals` is an order or the result of `calculateTotals`. */
export function OrderTotals({
  totals,
  currency,
  lineVariant,
  totalVariant = 'title2',
}) {
  const {t} = useTranslation();
  return (
    <Column gap={6}>
      {listTotalLines(totals).map(({name, amount}) => (
        <AmountRow
          key={name}
          label={t(`common.totals.${name}`)}
          amount={amount}
          currency={currency}
          variant={lineVariant}
          color={name === 'discount' ? 'green' : undefined}
        />
      ))}
      <Row justify="space-between" style={styles.total}>
        <Text variant="headline">{t('common.totals.total')}</Text>
        <Text variant={totalVariant}>
          {formatMoney(totals.total, currency)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  amountRow: {alignItems: 'flex-start'},
  label: {flexShrink: 1},
  total: {flexWrap: 'wrap', rowGap: 0, marginTop: 2},
});
