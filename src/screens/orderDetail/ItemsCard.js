import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AmountRow,
  Badge,
  Button,
  Card,
  CardTitle,
  Column,
  Divider,
  OrderTotals,
  ProductPicture,
  Row,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {isUnpaid} from '../../domain/orders';
import {countUnits} from '../../domain/totals';
import {MarkPaidSheet} from './MarkPaidSheet';

// A longer name takes the row's full width, and its amount goes below it.
const MAX_INLINE_NAME_LENGTH = 40;

export function ItemsCard({order}) {
  const {t} = useTranslation();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const {currency} = order;
  return (
    <Card gap={12}>
      <CardTitle
        title={t('common.itemCount', {count: countUnits(order.items)})}
        detail={<PaymentBadge order={order} />}
      />
      {order.items.map(item => (
        <ItemRow key={item.id} item={item} currency={currency} />
      ))}
      <Divider />
      <OrderTotals totals={order} currency={currency} />
      {order.changeDue > 0 && (
        <Column gap={6}>
          <AmountRow
            label={t('receipts.tendered')}
            amount={order.amountTendered}
            currency={currency}
          />
          <AmountRow
            label={t('receipts.change')}
            amount={order.changeDue}
            currency={currency}
          />
        </Column>
      )}
      {isUnpaid(order) && (
        <Button
          variant="tonal"
          isCompact
          icon="cash-check"
          label={t('orderDetail.payment.markPaid')}
          onPress={() => setIsPaymentOpen(true)}
        />
      )}
      {isPaymentOpen && (
        <MarkPaidSheet order={order} onClose={() => setIsPaymentOpen(false)} />
      )}
    </Card>
  );
}

function PaymentBadge({order}) {
  const {t} = useTranslation();
  if (order.paidAt) {
    const label = t(`orderDetail.payment.paid.${order.paymentMethod}`);
    return <Badge tone="green" icon="check" label={label} />;
  }
  return isUnpaid(order) && <Badge tone="amber" label={t('common.unpaid')} />;
}

function ItemRow({item, currency}) {
  const pricing = `${formatNumber(item.qty)} × ${formatMoney(item.unitPrice, currency)}`;
  const isNameLong = item.nameSnapshot.length > MAX_INLINE_NAME_LENGTH;
  return (
    <Row gap={12} style={isNameLong && styles.tallRow}>
      <ProductPicture
        productId={item.productId}
        name={item.nameSnapshot}
        size={48}
      />
      <Row isFlexible justify="flex-end" style={styles.wrapping}>
        <Column gap={2} style={[styles.texts, isNameLong && styles.fullWidth]}>
          <Text weight="semibold">{item.nameSnapshot}</Text>
          <Text variant="small" color="textMuted">
            {[item.variationLabel, pricing].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Text weight="semibold" isTabular>
          {formatMoney(item.unitPrice * item.qty, currency)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexWrap: 'wrap'},
  tallRow: {alignItems: 'flex-start'},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 104},
  fullWidth: {flexBasis: '100%'},
});
