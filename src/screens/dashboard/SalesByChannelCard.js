import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, CardTitle, Row, Text} from '../../components';
import {formatPercent} from '../../domain/analytics';
import {formatMoney} from '../../domain/money';
import {SOURCE_APPEARANCES} from '../../theme';

const AMOUNT_CHARACTER_WIDTH = 10;

export function SalesByChannelCard({analytics: {sources, totals, currency}}) {
  const {t} = useTranslation();
  const totalRevenue = totals[0].revenue;
  if (totalRevenue === 0) {
    return null;
  }
  const rows = sources.map(({source, revenue}) => ({
    source,
    ratio: revenue / totalRevenue,
    amountText: formatMoney(revenue, currency),
    backgroundColor: SOURCE_APPEARANCES[source].barColor,
  }));
  // The first row has the longest amount. Sharing its width aligns the percentages.
  const minWidth = rows[0].amountText.length * AMOUNT_CHARACTER_WIDTH;
  return (
    <Card padding={15} gap={9}>
      <CardTitle
        title={t('dashboard.salesByChannel')}
        detail={formatMoney(totalRevenue, currency)}
      />
      <Row aria-hidden gap={3} style={styles.bar}>
        {rows.map(({source, ratio, backgroundColor}) => (
          <View
            key={source}
            style={[styles.segment, {flexGrow: ratio * 100, backgroundColor}]}
          />
        ))}
      </Row>
      {rows.map(({source, ratio, amountText, backgroundColor}) => (
        <Row key={source} accessible gap={10}>
          <View style={[styles.swatch, {backgroundColor}]} />
          <Row isFlexible gap={4} justify="space-between" style={styles.texts}>
            <Text>{t(`common.sources.${source}`)}</Text>
            <Text variant="small" color="textMuted" isTabular>
              {formatPercent(ratio)}
            </Text>
          </Row>
          <Text weight="semibold" align="right" isTabular style={{minWidth}}>
            {amountText}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {marginVertical: 3},
  segment: {minWidth: 4, height: 10, borderRadius: 5},
  swatch: {width: 10, height: 10, borderRadius: 3},
  texts: {flexWrap: 'wrap'},
});
