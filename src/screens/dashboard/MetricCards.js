import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Row, Text} from '../../components';
import {calculateChangeRatio, formatPercent} from '../../domain/analytics';
import {formatMoney, formatNumber} from '../../domain/money';
import {CARD_GAP} from '../../theme';
import {Change} from './Change';

// A longer average does not fit beside the order count on a small phone.
const MAX_INLINE_AMOUNT_LENGTH = 11;

export function MetricCards({analytics}) {
  const {t} = useTranslation();
  const {currency, previous} = analytics;
  const {orderCount, averageOrderValue} = analytics.totals[0];
  const countDifference = orderCount - previous.orderCount;
  // A period without orders has no average to compare.
  const averageRatio =
    orderCount > 0
      ? calculateChangeRatio(averageOrderValue, previous.averageOrderValue)
      : null;
  const averageText = formatMoney(averageOrderValue, currency);
  const canWrap = averageText.length > MAX_INLINE_AMOUNT_LENGTH;
  return (
    <Row gap={CARD_GAP} style={[styles.cards, canWrap && styles.wrapping]}>
      <MetricCard
        label={t('dashboard.ordersIn', {currency})}
        value={formatNumber(orderCount)}
        style={styles.countCard}>
        <Change
          difference={countDifference}
          text={formatNumber(Math.abs(countDifference))}
        />
      </MetricCard>
      <MetricCard
        label={t('dashboard.averageOrderValue')}
        value={averageText}
        style={styles.averageCard}>
        <Change difference={averageRatio} text={formatPercent(averageRatio)} />
      </MetricCard>
    </Row>
  );
}

function MetricCard({label, value, style, children}) {
  return (
    <Card
      accessible
      role="group"
      padding={12}
      gap={2}
      style={[styles.card, style]}>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Row gap={2} justify="space-between" style={styles.wrapping}>
        <Text variant="title2" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: {alignItems: 'stretch'},
  card: {flexShrink: 1, paddingHorizontal: 15},
  countCard: {flexGrow: 1, flexShrink: 0},
  averageCard: {flexGrow: 1.2},
  wrapping: {flexWrap: 'wrap'},
});
