import {
  action,
  compareShallow,
  compareStructural,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import {
  buildDayItems,
  countByTab,
  filterByChips,
  matchesChips,
} from '../domain/orderList';
import {getCreationTime} from '../domain/orders';
import {OPEN_STATUSES} from '../domain/orderStatus';
import {searchOrders} from '../domain/search';
import {OlderOrderPager} from './OlderOrderPager';
import {OrderCountSnapshot} from './OrderCountSnapshot';
import {OrderSelectionStore} from './OrderSelectionStore';
import {createPausableComputed} from './pausableComputed';
import {PausableOrders} from './PausableOrders';

export const SEARCH_DEBOUNCE_MS = 300;
const COUNT_THROTTLE_MS = 500;
const DEFAULT_FILTER = {
  status: 'all',
  query: '',
  sources: [],
  isUnpaid: false,
  isProblemsOnly: false,
};

/** The Orders tab: filters the cache at once, and asks the server only for what the cache lacks. */
export class OrderListStore {
  filter = DEFAULT_FILTER;
  isDebouncing = false;
  /** The order whose swipe actions are showing. */
  swipedOrderId = null;
  disposers = [];

  /** While `isVisible` is false, changes cause no request. */
  constructor(businessStore, isVisible = true) {
    this.pausableOrders = new PausableOrders(businessStore, isVisible);
    this.businessStore = businessStore;
    this.orderStore = businessStore.orders;
    this.sync = businessStore.sync;
    this.selection = new OrderSelectionStore(businessStore);
    this.pager = new OlderOrderPager(this.orderStore, this.filter);
    this.unfilteredCounts = new OrderCountSnapshot(businessStore);
    this.countSnapshot = this.unfilteredCounts;
    this.pausableCounts = this.pausableOrders.createComputed(
      () => this.countOrders(),
      compareStructural,
    );
    // Changes whenever the counts must be fetched again; false while they cannot be, or
    // while events would outdate the response.
    this.countRequestKey = createPausableComputed(
      () => !this.pausableOrders.isVisible,
      () =>
        this.canRequest &&
        !this.sync.isDebouncingEvents && [
          this.countSnapshot,
          this.sync.revision,
          this.sync.orderCache.rowsById.size,
        ],
    );
    makeObservable(this, {
      filter: observableRef,
      isDebouncing: observableRef,
      swipedOrderId: observableRef,
      pager: observableRef,
      countSnapshot: observableRef,
      matches: computed,
      orders: computed,
      hasMore: computed,
      items: computedStruct,
      areCountsExact: computed,
      setFilter: action,
      endDebounce: action,
      setSwipedOrderId: action,
    });
  }

  get query() {
    return this.filter.query.trim();
  }

  get isNarrowed() {
    const {sources, isUnpaid, isProblemsOnly} = this.filter;
    return (
      this.query !== '' || sources.length > 0 || isUnpaid || isProblemsOnly
    );
  }

  /**
   * The order down to which the cache is complete, or null if it holds every order.
   * Cached orders that are older came from searches and have gaps between them.
   */
  get cacheBoundary() {
    return this.pausableOrders.cacheBoundary.get();
  }

  /** Whether the server may hold matches that the cache lacks. */
  get needsServer() {
    return (
      this.sync.isLoaded &&
      this.cacheBoundary !== null &&
      !this.filter.isProblemsOnly
    );
  }

  get hasMore() {
    return (
      this.needsServer &&
      !OPEN_STATUSES.includes(this.filter.status) &&
      this.pager.hasMore
    );
  }

  /** The phone's orders that pass the search and the chips, in any status. */
  get matches() {
    const orders = this.filter.isProblemsOnly
      ? this.listProblemOrders()
      : this.pausableOrders.list.get();
    return filterByChips(searchOrders(orders, this.query), this.filter);
  }

  get orders() {
    const {status} = this.filter;
    const orders = this.matches.filter(
      order => status === 'all' || order.status === status,
    );
    // Older rows wait for their page, unless they are search results or no page can arrive.
    if (!this.hasMore || this.query || !this.sync.isOnline) {
      return orders;
    }
    const oldestTime = getCreationTime(
      this.pager.lastOrder ?? this.cacheBoundary,
    );
    return orders.filter(order => getCreationTime(order) >= oldestTime);
  }

  get items() {
    return buildDayItems(this.orders, this.hasMore);
  }

  get counts() {
    return this.pausableCounts.get();
  }

  /** False while the counts that include closed orders are only lower bounds. */
  get areCountsExact() {
    return !this.needsServer || this.countSnapshot.isExact;
  }

  get canRequest() {
    return this.needsServer && this.sync.isOnline && !this.isDebouncing;
  }

  get shouldFetchPage() {
    const {isLoading, error, requestedCount, lastOrder} = this.pager;
    const isPageNeeded =
      this.orders.length < requestedCount || (this.query !== '' && !lastOrder);
    return (
      this.pausableOrders.isVisible &&
      this.canRequest &&
      this.hasMore &&
      !isLoading &&
      !error &&
      isPageNeeded
    );
  }

  countOrders() {
    const uncachedGroups = this.needsServer
      ? this.countSnapshot.uncachedGroups.filter(group =>
          matchesChips(group, this.filter),
        )
      : [];
    return countByTab([...this.matches, ...uncachedGroups]);
  }

  listProblemOrders() {
    const problemIds = new Set(
      this.selection.problems.map(({order}) => order.id),
    );
    return this.orderStore.list.filter(({id}) => problemIds.has(id));
  }

  start() {
    const {sync, selection} = this;
    // Counts that cannot be read or fetched stay as they are, or show as lower bounds.
    Promise.allSettled([this.unfilteredCounts.restore()]);
    this.disposers = [
      this.pausableOrders.startRefreshing(),
      reaction(
        () => this.shouldFetchPage && this.pager,
        pager =>
          pager && pager.fetchPageAfter(pager.lastOrder ?? this.cacheBoundary),
        {fireImmediately: true},
      ),
      reaction(
        () => this.countRequestKey.get(),
        isNeeded =>
          isNeeded && Promise.allSettled([this.countSnapshot.refresh()]),
        {
          fireImmediately: true,
          equals: compareShallow,
          delay: COUNT_THROTTLE_MS,
        },
      ),
      reaction(
        () => sync.isOnline,
        () => this.pager.setState({error: null}),
      ),
      // A first load empties the cache, and with it the pages fetched so far.
      reaction(
        () => sync.isLoaded,
        () => this.setFilter({}),
      ),
      reaction(
        () => this.filter.isProblemsOnly && selection.problems.length === 0,
        isResolved => isResolved && this.setFilter({isProblemsOnly: false}),
      ),
    ];
  }

  stop() {
    clearTimeout(this.debounceTimer);
    this.disposers.splice(0).forEach(dispose => dispose());
  }

  setVisible(isVisible) {
    this.pausableOrders.setVisible(isVisible);
  }

  setFilter(changes) {
    const previousQuery = this.query;
    this.filter = {...this.filter, ...changes};
    this.pager = new OlderOrderPager(this.orderStore, this.filter);
    this.swipedOrderId = null;
    if (this.query !== previousQuery) {
      this.countSnapshot = this.query
        ? new OrderCountSnapshot(this.businessStore, this.query)
        : this.unfilteredCounts;
      this.isDebouncing = true;
      clearTimeout(this.debounceTimer);
      this.debounceTimer = setTimeout(
        () => this.endDebounce(),
        SEARCH_DEBOUNCE_MS,
      );
    }
  }

  resetFilter(changes) {
    this.setFilter({...DEFAULT_FILTER, ...changes});
  }

  toggleSource(source) {
    const {sources} = this.filter;
    this.setFilter({
      sources: sources.includes(source)
        ? sources.filter(name => name !== source)
        : [...sources, source],
    });
  }

  endDebounce() {
    this.isDebouncing = false;
  }

  setSwipedOrderId(orderId) {
    this.swipedOrderId = orderId;
  }

  /** Asks for at least one more order than the list has. It also retries a failed page. */
  requestMore() {
    this.pager.setState({requestedCount: this.orders.length + 1, error: null});
  }
}
