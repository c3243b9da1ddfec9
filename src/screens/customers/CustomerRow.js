import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, CustomerAvatar, Row, Text, Touchable} from '../../components';
import {formatMoney} from '../../domain/money';

export function CustomerRow({customer, onPress}) {
  const {t} = useTranslation();
  const name = customer.name ?? t('common.unnamedCustomer');
  const amounts = customer.totals.map(({spend, currency}) =>
    formatMoney(spend, currency),
  );
  const orderCount = t('common.orderCount', {count: customer.orderCount});
  return (
    <Touchable
      aria-label={[name, customer.phone, ...amounts, orderCount].join(', ')}
      isScaled={false}
      onPress={() => onPress()}>
      <Row gap={12} style={styles.row}>
        <CustomerAvatar name={customer.name} />
        <Column isFlexible gap={2}>
          <Text weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {customer.phone}
          </Text>
        </Column>
        <Column gap={2} align="flex-end">
          {amounts.map(amount => (
            <Text key={amount} weight="semibold" isTabular>
              {amount}
            </Text>
          ))}
          <Text variant="small" color="textMuted">
            {orderCount}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 68, paddingHorizontal: 14, paddingVertical: 10},
});
