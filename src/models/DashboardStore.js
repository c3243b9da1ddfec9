import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {countUnsyncedSales} from '../domain/analytics';
import {
  EARLIEST_DATE,
  getMsUntilMidnight,
  getPeriodStart,
} from '../domain/periods';
import {getLocalDate} from '../domain/time';
import {getAnalytics} from '../services/api/analytics';
import {createPausableComputed} from './pausableComputed';

export const MAX_SAVED_REPORT_COUNT = 16;
const REPORTS_KEY = 'dashboardReports';

/** The selected period and currency, and the latest `{key, analytics, fetchedAt}` reports. */
export class DashboardStore {
  period = 'day';
  /** The first date of a past period, or null to follow `today`. */
  pastStartDate = null;
  selectedCurrency = null;
  /** Most recently fetched first. */
  reports = [];
  /** `{key, error}` of the latest settled request; `error` is null on success. */
  outcome = null;
  isVisible = false;
  lastRequestNumber = 0;
  lastSettledRequestNumber = 0;

  constructor(businessStore) {
    this.businessStore = businessStore;
    this.sync = businessStore.sync;
    this.storage = businessStore.cacheStorage;
    this.clock = businessStore.root.clock;
    this.connectivity = businessStore.root.connectivity;
    this.today = getLocalDate(this.clock.getCurrentTime());
    this.pausableUnsyncedSaleCount = createPausableComputed(
      () => !this.isVisible,
      () => countUnsyncedSales(this.sync.outbox.entries),
    );
    makeObservable(this, {
      isVisible: observableRef,
      period: observableRef,
      pastStartDate: observableRef,
      selectedCurrency: observableRef,
      reports: observableRef,
      outcome: observableRef,
      today: observableRef,
      report: computed,
      error: computed,
      setState: action,
    });
  }

  get startDate() {
    return this.pastStartDate ?? getPeriodStart(this.period, this.today);
  }

  get currency() {
    return this.selectedCurrency ?? this.businessStore.defaultCurrency;
  }

  get key() {
    return `${this.period}/${this.startDate}/${this.currency}`;
  }

  get report() {
    return this.reports.find(report => report.key === this.key);
  }

  get error() {
    return this.outcome?.key === this.key ? this.outcome.error : null;
  }

  get isCurrentPeriod() {
    return this.pastStartDate === null;
  }

  get hasPreviousPeriod() {
    return getPeriodStart(this.period, this.startDate, -1) >= EARLIEST_DATE;
  }

  /** Whether `report` may be behind the server and cannot be refreshed. */
  get isStale() {
    return !this.sync.isOnline || this.error !== null;
  }

  /** Whether `report` came from the latest request and follows the server's events. */
  get isLive() {
    return (
      this.isCurrentPeriod &&
      this.sync.isLive &&
      this.outcome?.key === this.key &&
      !this.error
    );
  }

  /** How many of this phone's sales the figures omit. Not recomputed unless `isVisible`. */
  get unsyncedSaleCount() {
    return this.pausableUnsyncedSaleCount.get();
  }

  setState(state) {
    Object.assign(this, state);
  }

  selectPeriod(period) {
    this.setState({period, pastStartDate: null});
  }

  selectCurrency(currency) {
    const isDefault = currency === this.businessStore.defaultCurrency;
    this.setState({selectedCurrency: isDefault ? null : currency});
  }

  stepPeriod(offset) {
    const startDate = getPeriodStart(this.period, this.startDate, offset);
    const isPast = startDate < getPeriodStart(this.period, this.today);
    this.setState({pastStartDate: isPast ? startDate : null});
  }

  /** Keeps `report` current until the returned function is called. */
  startUpdates() {
    const {connectivity, sync} = this;
    this.setState({isVisible: true});
    const disposers = [
      // Timers are suspended in the background, and a sync may correct the clock.
      reaction(
        () => [connectivity.isAppActive, sync.lastSyncedAt],
        () => this.updateToday(),
        {fireImmediately: true},
      ),
      reaction(
        () =>
          connectivity.isAppActive &&
          [this.key, this.today, sync.revision, sync.isOnline].join(),
        isVisible => isVisible && this.load(),
        {fireImmediately: true},
      ),
    ];
    return () => {
      this.setState({isVisible: false});
      disposers.forEach(dispose => dispose());
      clearTimeout(this.midnightTimer);
    };
  }

  updateToday() {
    const time = this.clock.getCurrentTime();
    this.setState({today: getLocalDate(time)});
    clearTimeout(this.midnightTimer);
    this.midnightTimer = setTimeout(
      () => this.updateToday(),
      getMsUntilMidnight(time),
    );
  }

  async restoreReports() {
    // Unreadable reports are equivalent to none: the server has the figures.
    const reports = await this.storage.read(REPORTS_KEY).catch(() => []);
    this.setState({reports: reports ?? []});
  }

  /** Never rejects; see `error`. */
  async load() {
    const requestNumber = ++this.lastRequestNumber;
    const {key, period, startDate: date, currency} = this;
    this.restoration ??= this.restoreReports();
    const [{value: analytics, reason: error = null}] = await Promise.allSettled(
      [
        getAnalytics(this.businessStore.client, {period, date, currency}),
        this.restoration,
      ],
    );
    // Comparing with the last settled request, not the last sent, lets figures move during a burst.
    if (requestNumber < this.lastSettledRequestNumber) {
      return;
    }
    this.lastSettledRequestNumber = requestNumber;
    if (error) {
      this.setState({outcome: {key, error}});
      return;
    }
    const reports = [
      {key, analytics, fetchedAt: this.clock.getCurrentTime()},
      ...this.reports.filter(report => report.key !== key),
    ].slice(0, MAX_SAVED_REPORT_COUNT);
    this.setState({reports, outcome: {key, error: null}});
    await this.saveReports();
  }

  async saveReports() {
    // A response that arrives after sign-out must not refill the cleared cache.
    if (this.businessStore.root.session.businessStore === this.businessStore) {
      // A failed write only loses the offline copy.
      await Promise.allSettled([this.storage.write(REPORTS_KEY, this.reports)]);
    }
  }
}
