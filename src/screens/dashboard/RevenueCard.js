import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  GradientCard,
  HeadlineAmount,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {calculateChangeRatio, formatPercent} from '../../domain/analytics';
import {formatMoney} from '../../domain/money';
import {useBusinessStore, useServices} from '../../hooks/stores';
import {createThemedStyles} from '../../theme';
import {ChangeBadge} from './Change';
import {LiveBadge} from './LiveBadge';
import {formatPeriodHeading} from './periodLabels';

const MISSING_AMOUNT = '–';

/** The default currency has a line even without sales, because that line selects it again. */
function listCurrencyLines({report, currency}, defaultCurrency) {
  const lines = (report?.analytics.totals.slice(1) ?? []).map(totals => ({
    currency: totals.currency,
    orderCount: totals.orderCount,
    amount: totals.revenue,
  }));
  const hasDefaultCurrency =
    currency === defaultCurrency ||
    lines.some(line => line.currency === defaultCurrency);
  const figures = report && {orderCount: 0, amount: 0};
  return hasDefaultCurrency
    ? lines
    : [{currency: defaultCurrency, ...figures}, ...lines];
}

/** It renders without `dashboard.report` too, so that its controls stay available. */
export const RevenueCard = observer(function RevenueCard({dashboard}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  const {defaultCurrency} = useBusinessStore();
  const {period, currency, isCurrentPeriod} = dashboard;
  const analytics = dashboard.report?.analytics;

  function stepPeriod(offset) {
    haptics.trigger('selection');
    dashboard.stepPeriod(offset);
  }

  function selectCurrency(selectedCurrency) {
    haptics.trigger('selection');
    dashboard.selectCurrency(selectedCurrency);
  }

  return (
    <GradientCard
      currencyLines={listCurrencyLines(dashboard, defaultCurrency)}
      onSelectCurrency={selectCurrency}>
      <Row gap={0} style={styles.heading}>
        <View style={styles.period}>
          <Text
            role="heading"
            weight="semibold"
            color="onGradient"
            style={styles.shrinkable}>
            {formatPeriodHeading(dashboard)}
          </Text>
          {dashboard.isLive && <LiveBadge />}
        </View>
        <StepButton
          icon="chevron-left"
          label={t(`dashboard.previous.${period}`)}
          isDisabled={!dashboard.hasPreviousPeriod}
          onPress={() => stepPeriod(-1)}
        />
        <StepButton
          icon="chevron-right"
          label={t(`dashboard.next.${period}`)}
          isDisabled={isCurrentPeriod}
          onPress={() => stepPeriod(1)}
        />
      </Row>
      <Text variant="small" color="onGradientMuted">
        {t('dashboard.revenue')}
      </Text>
      <HeadlineAmount
        text={
          analytics
            ? formatMoney(analytics.totals[0].revenue, currency)
            : MISSING_AMOUNT
        }
      />
      <Row style={styles.comparison}>
        {analytics && (
          <Comparison analytics={analytics} isCurrentPeriod={isCurrentPeriod} />
        )}
      </Row>
    </GradientCard>
  );
});

function Comparison({analytics, isCurrentPeriod}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {period, currency, totals, previous} = analytics;
  const ratio = calculateChangeRatio(totals[0].revenue, previous.revenue);
  const group = isCurrentPeriod ? 'comparedToElapsed' : 'comparedToWhole';
  return (
    <>
      <ChangeBadge difference={ratio} text={formatPercent(ratio)} />
      <Text variant="small" color="onGradientMuted" style={styles.shrinkable}>
        {t(`dashboard.${group}.${period}`, {
          amount: formatMoney(previous.revenue, currency),
        })}
      </Text>
    </>
  );
}

function StepButton({icon, label, isDisabled, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.stepTarget, isDisabled && styles.disabled]}>
      <View style={styles.stepShape}>
        <Icon name={icon} color="onGradient" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  heading: {marginTop: -8, marginRight: -11},
  period: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    paddingVertical: 4,
  },
  shrinkable: {flexShrink: 1},
  comparison: {minHeight: 22, marginTop: 4},
  stepTarget: {padding: 5},
  stepShape: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 11,
    backgroundColor: colors.gradientOverlay,
  },
  disabled: {opacity: 0.4},
}));
