import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  Column,
  Figure,
  ResourceView,
  Row,
  SectionTitle,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {formatDate} from '../../i18n/dates';
import {createThemedStyles} from '../../theme';

const CHART_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

const formatDay = day => formatDate(day.date, 'd MMM');

/** `resource` holds a `ProductSalesReport`. */
export function ProductSales({resource}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle
        title={t('products.sales.title')}
        detail={t('products.sales.period')}
      />
      <Card>
        <ResourceView
          resource={resource}
          skeleton={
            <Skeleton>
              <Column gap={12}>
                <SkeletonBlock width="60%" height={44} />
                <SkeletonBlock height={CHART_HEIGHT + 22} />
              </Column>
            </Skeleton>
          }>
          {report =>
            report.unitCount > 0 ? (
              <>
                <SalesFigures report={report} />
                <DailyBars days={report.days} />
              </>
            ) : (
              <Text color="textMuted">{t('products.sales.empty')}</Text>
            )
          }
        </ResourceView>
      </Card>
    </>
  );
}

function SalesFigures({report}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={40} style={styles.figures}>
      <Figure
        label={t('products.sales.units')}
        value={formatNumber(report.unitCount)}
      />
      <Figure
        label={t('products.sales.revenue')}
        value={formatMoney(report.revenue, report.currency)}
        details={report.otherCurrencies.map(({revenue, currency}) =>
          formatMoney(revenue, currency),
        )}
      />
    </Row>
  );
}

function DailyBars({days}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const maxUnitCount = Math.max(...days.map(day => day.unitCount));
  const today = days.at(-1);
  const spokenDays = days.map(day => `${formatDay(day)}: ${day.unitCount}`);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${t('products.sales.chart')}. ${spokenDays.join(', ')}`}
      gap={6}>
      <Row gap={5} style={styles.bars}>
        {days.map(day => (
          <View
            key={day.date}
            style={[
              styles.bar,
              day === today && styles.todayBar,
              {height: (day.unitCount / maxUnitCount) * CHART_HEIGHT},
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="micro" color="textMuted">
          {formatDay(days[0])}
        </Text>
        <Text variant="micro" color="textMuted">
          {t('common.today')} ·{' '}
          {t('products.detail.soldCount', {
            units: formatNumber(today.unitCount),
          })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  figures: {alignItems: 'flex-start', flexWrap: 'wrap', rowGap: 8},
  bars: {alignItems: 'flex-end', height: CHART_HEIGHT},
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.chartBar,
  },
  todayBar: {backgroundColor: colors.accent},
}));
