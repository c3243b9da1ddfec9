import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  Screen,
  SegmentedControl,
  SyncBanner,
} from '../../components';
import {PERIODS} from '../../domain/periods';
import {useBusinessStore} from '../../hooks/stores';
import {useComputed} from '../../hooks/useComputed';
import {DashboardStore} from '../../models/DashboardStore';
import {DashboardHeader} from './DashboardHeader';
import {DashboardSkeleton} from './DashboardSkeleton';
import {EmptyDashboard} from './EmptyDashboard';
import {FreshnessNotice} from './FreshnessNotice';
import {MetricCards} from './MetricCards';
import {RevenueCard} from './RevenueCard';
import {RevenueChartCard} from './RevenueChartCard';
import {SalesByChannelCard} from './SalesByChannelCard';
import {ToDoCard} from './ToDoCard';
import {TopProductsCard} from './TopProductsCard';

// The scroll offset at which the revenue amount has passed under the header.
const SUBTITLE_SCROLL_OFFSET = 150;

export const DashboardScreen = observer(function DashboardScreen() {
  const {t} = useTranslation();
  const businessStore = useBusinessStore();
  const [dashboard] = useState(() => new DashboardStore(businessStore));
  const [isScrolled, setIsScrolled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      let stopUpdates;
      // A later task, so that preparing the request does not delay the tab's first frame.
      const timer = setTimeout(() => {
        stopUpdates = dashboard.startUpdates();
      });
      return () => {
        clearTimeout(timer);
        stopUpdates?.();
      };
    }, [dashboard]),
  );

  return (
    <Screen
      header={<DashboardHeader dashboard={dashboard} isScrolled={isScrolled} />}
      avoidsKeyboard={false}
      onRefresh={() =>
        Promise.all([businessStore.sync.refresh(), dashboard.load()])
      }
      onScroll={({nativeEvent}) =>
        setIsScrolled(nativeEvent.contentOffset.y > SUBTITLE_SCROLL_OFFSET)
      }>
      <SyncBanner />
      <SegmentedControl
        label={t('dashboard.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`dashboard.periods.${value}`),
        }))}
        value={dashboard.period}
        onChange={period => dashboard.selectPeriod(period)}
      />
      <FreshnessNotice dashboard={dashboard} />
      <DashboardFigures dashboard={dashboard} />
    </Screen>
  );
});

const DashboardFigures = observer(function DashboardFigures({dashboard}) {
  const {error} = dashboard;
  // Most refetches return the same figures, which then render no card.
  const {latestAnalytics, analytics, key} = useComputed(
    useCallback(
      () => ({
        latestAnalytics: dashboard.reports[0]?.analytics,
        analytics: dashboard.report?.analytics,
        key: dashboard.key,
      }),
      [dashboard],
    ),
  );
  const errorState = error && (
    <ErrorState error={error} onRetry={() => dashboard.load()} />
  );
  if (!latestAnalytics) {
    return errorState ?? <DashboardSkeleton hasRevenueCard />;
  }
  if (!latestAnalytics.hasOrders) {
    return <EmptyDashboard dashboard={dashboard} />;
  }

  return (
    <>
      <RevenueCard dashboard={dashboard} />
      {analytics ? (
        <>
          <MetricCards analytics={analytics} />
          <RevenueChartCard key={key} analytics={analytics} />
          <ToDoCard totals={analytics.totals[0]} />
          <TopProductsCard analytics={analytics} />
          <SalesByChannelCard analytics={analytics} />
        </>
      ) : (
        (errorState ?? <DashboardSkeleton />)
      )}
    </>
  );
});
