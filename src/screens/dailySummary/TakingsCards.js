import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Card,
  CardTitle,
  Divider,
  EmptyState,
  IconTile,
  Initials,
  Row,
  Text,
} from '../../components';
import {formatMoney} from '../../domain/money';
import {PAYMENT_APPEARANCES} from '../../theme';
import {getMemberName} from './summaryText';

const TILE_SIZE = 28;
// Past either limit, every row has its count under its label. The width is at font scale 1.
const MIN_INLINE_WIDTH = 360;
const MAX_INLINE_TAKINGS = 999_999;

/** `figures` is a `CurrencySummary`. */
export function TakingsCards({figures}) {
  const {t} = useTranslation();
  const {currency, paymentMethods, members, saleCount, refundCount} = figures;
  const {width, fontScale} = useWindowDimensions();
  const isStacked =
    width / fontScale < MIN_INLINE_WIDTH ||
    figures.takings > MAX_INLINE_TAKINGS;
  const describeTakings = row => ({
    isStacked,
    countText: t('dashboard.dailySummary.saleCount', {count: row.saleCount}),
    amountText: formatMoney(row.takings, currency),
  });

  if (saleCount + refundCount === 0) {
    return (
      <Card padding={0}>
        <EmptyState
          icon="cash-register"
          title={t('dashboard.dailySummary.empty.title')}
          message={t('dashboard.dailySummary.empty.message')}
        />
      </Card>
    );
  }
  return (
    <>
      {saleCount > 0 && (
        <>
          <TakingsCard title={t('dashboard.dailySummary.byMethod')}>
            {paymentMethods
              .filter(row => row.saleCount > 0)
              .map(row => (
                <MethodRow
                  key={row.paymentMethod}
                  paymentMethod={row.paymentMethod}
                  {...describeTakings(row)}
                />
              ))}
          </TakingsCard>
          <TakingsCard title={t('dashboard.dailySummary.byStaff')}>
            {members.map(member => (
              <TakingsRow
                key={member.userId ?? 'channels'}
                left={<MemberTile member={member} />}
                label={getMemberName(member)}
                {...describeTakings(member)}
              />
            ))}
          </TakingsCard>
        </>
      )}
      {refundCount > 0 && (
        <RefundsCard figures={figures} isStacked={isStacked} />
      )}
    </>
  );
}

function RefundsCard({
  figures: {currency, paymentMethods, netTakings},
  isStacked,
}) {
  const {t} = useTranslation();
  return (
    <TakingsCard title={t('dashboard.dailySummary.refunds')}>
      {paymentMethods
        .filter(row => row.refundCount > 0)
        .map(({paymentMethod, refundCount, refunds}) => (
          <MethodRow
            key={paymentMethod}
            paymentMethod={paymentMethod}
            isStacked={isStacked}
            countText={t('dashboard.dailySummary.refundCount', {
              count: refundCount,
            })}
            amountText={formatMoney(-refunds, currency)}
          />
        ))}
      <Divider />
      <TakingsRow
        label={t('dashboard.dailySummary.netTakings')}
        amountText={formatMoney(netTakings, currency)}
      />
    </TakingsCard>
  );
}

function TakingsCard({title, children}) {
  return (
    <Card padding={15} gap={6} style={styles.card}>
      <CardTitle title={title} />
      {children}
    </Card>
  );
}

function MemberTile({member}) {
  return member.name ? (
    <Initials name={member.name} size={TILE_SIZE} />
  ) : (
    <IconTile icon="web" tone="grey" size={TILE_SIZE} isRound />
  );
}

function MethodRow({paymentMethod, ...props}) {
  const {t} = useTranslation();
  return (
    <TakingsRow
      left={
        <IconTile {...PAYMENT_APPEARANCES[paymentMethod]} size={TILE_SIZE} />
      }
      label={t(`common.paymentMethods.${paymentMethod}`)}
      {...props}
    />
  );
}

function TakingsRow({left, label, countText, amountText, isStacked}) {
  return (
    <Row accessible role="group" gap={10} style={styles.row}>
      {left}
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {countText && (
          <Text variant="small" color="textMuted" style={styles.count}>
            {countText}
          </Text>
        )}
      </View>
      <Text weight="semibold" align="right" isTabular style={styles.amount}>
        {amountText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 12},
  row: {minHeight: TILE_SIZE},
  texts: {flex: 1, minWidth: 0},
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  label: {flexShrink: 1},
  count: {flexShrink: 0},
  amount: {minWidth: 84},
});
