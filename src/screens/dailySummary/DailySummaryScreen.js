import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CalendarSheet,
  GradientCard,
  Header,
  HeadlineAmount,
  IconButton,
  ResourceView,
  Screen,
  Text,
} from '../../components';
import {countUnsyncedTakings} from '../../domain/analytics';
import {formatMoney} from '../../domain/money';
import {useBusinessStore, useServices, useToday} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {formatDate, formatShortDate} from '../../i18n/dates';
import {getDailySummary} from '../../services/api/dailySummary';
import {CashDrawerCard} from './CashDrawerCard';
import {SummarySkeleton} from './SummarySkeleton';
import {buildSummaryText} from './summaryText';
import {TakingsCards} from './TakingsCards';
import {UnsyncedSalesWarning} from './UnsyncedSalesWarning';

export const DailySummaryScreen = observer(function DailySummaryScreen() {
  const {t} = useTranslation();
  const {share} = useServices();
  const {business, sync} = useBusinessStore();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const resource = useRemoteResource(
    useCallback(client => getDailySummary(client, date), [date]),
    {isLive: true},
  );
  const unsyncedSaleCount = countUnsyncedTakings(sync.outbox.entries);
  const sharing = useAction(() =>
    share.shareText({
      title: t('dashboard.dailySummary.title'),
      message: buildSummaryText(resource.data, {
        businessName: business.name,
        unsyncedSaleCount,
      }),
    }),
  );

  return (
    <Screen
      header={
        <Header
          title={t('dashboard.dailySummary.title')}
          subtitle={`${formatDate(date, 'EEEE')}, ${formatShortDate(date, today)}`}
          right={
            <>
              <IconButton
                icon="calendar-blank-outline"
                label={t('dashboard.dailySummary.chooseDay')}
                onPress={() => setIsCalendarOpen(true)}
              />
              <IconButton
                icon="share-variant-outline"
                label={t('common.share')}
                isDisabled={!resource.data}
                onPress={sharing.run}
              />
            </>
          }
        />
      }
      onRefresh={() => Promise.all([sync.refresh(), resource.load()])}>
      {unsyncedSaleCount > 0 && (
        <UnsyncedSalesWarning saleCount={unsyncedSaleCount} />
      )}
      <ResourceView resource={resource} skeleton={<SummarySkeleton />}>
        {summary => (
          <SummaryFigures
            key={summary.date}
            summary={summary}
            onSummaryChange={savedSummary => resource.setData(savedSummary)}
          />
        )}
      </ResourceView>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('dashboard.dailySummary.chooseDay')}
          value={date}
          onSelect={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
});

function SummaryFigures({summary: {date, currencies}, onSummaryChange}) {
  const {t} = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const figures =
    currencies.find(({currency}) => currency === selectedCurrency) ??
    currencies[0];
  const currencyLines = currencies
    .filter(row => row !== figures)
    .map(({currency, saleCount, takings}) => ({
      currency,
      orderCount: saleCount,
      amount: takings,
    }));
  return (
    <>
      <GradientCard
        currencyLines={currencyLines}
        onSelectCurrency={setSelectedCurrency}>
        <Text variant="small" color="onGradientMuted">
          {t('dashboard.dailySummary.takingsIn', {
            count: figures.saleCount,
            currency: figures.currency,
          })}
        </Text>
        <HeadlineAmount
          variant="title1"
          text={formatMoney(figures.takings, figures.currency)}
        />
      </GradientCard>
      <TakingsCards figures={figures} />
      <CashDrawerCard
        key={figures.currency}
        date={date}
        currency={figures.currency}
        drawer={figures.cashDrawer}
        onSummaryChange={onSummaryChange}
      />
    </>
  );
}
