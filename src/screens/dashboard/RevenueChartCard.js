import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart, Button, Card, CardTitle, EmptyState} from '../../components';
import {formatAxisAmount, selectChartBuckets} from '../../domain/analytics';
import {formatMoney} from '../../domain/money';
import {formatBucketAxisLabel, formatBucketName} from './periodLabels';

export function RevenueChartCard({analytics}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {period, currency, buckets, totals} = analytics;
  const title = t(`dashboard.chartTitles.${period}`);

  if (totals[0].revenue === 0) {
    return (
      <Card padding={0}>
        <EmptyState
          icon="chart-bar"
          title={t('dashboard.noRevenue.title', {currency})}
          message={t('dashboard.noRevenue.message')}
          style={styles.emptyState}>
          <Button
            variant="tonal"
            icon="storefront-outline"
            label={t('dashboard.noRevenue.action')}
            onPress={() => navigation.navigate('Sell')}
          />
        </EmptyState>
      </Card>
    );
  }

  const bars = selectChartBuckets(period, buckets).map(bucket => ({
    value: bucket.revenue,
    axisLabel: formatBucketAxisLabel(period, bucket.startAt),
    title: formatMoney(bucket.revenue, currency),
    detail: `${formatBucketName(period, bucket.startAt)} · ${t('common.orderCount', {count: bucket.orderCount})}`,
  }));
  return (
    <Card padding={15}>
      <CardTitle title={title} detail={currency} />
      <View style={styles.chart}>
        <BarChart
          bars={bars}
          label={title}
          formatAxisValue={formatAxisAmount}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyState: {paddingTop: 24, paddingBottom: 16},
  // The chart has its own padding.
  chart: {marginHorizontal: -9, marginBottom: -13},
});
