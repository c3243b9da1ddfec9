import {getPeriodStart} from '../../src/domain/periods';
import {getLocalDate} from '../../src/domain/time';

/** Returns an `Analytics` with one order per element of `revenues`, in hourly buckets from midnight. */
export function buildAnalytics({
  period = 'day',
  date = getLocalDate(Date.now()),
  currency = 'MYR',
  revenues = [],
  ...overrides
} = {}) {
  const startDate = getPeriodStart(period, date);
  const revenue = revenues.reduce((sum, amount) => sum + amount, 0);
  const orderCount = revenues.length;
  const emptyTotals = {
    currency,
    revenue: 0,
    orderCount: 0,
    averageOrderValue: 0,
    unpaidAmount: 0,
  };
  const averageOrderValue = orderCount && Math.round(revenue / orderCount);
  return {
    period,
    startDate,
    currency,
    totals: [{...emptyTotals, revenue, orderCount, averageOrderValue}],
    previous: emptyTotals,
    buckets: revenues.map((amount, hour) => ({
      startAt: `${startDate}T${String(hour).padStart(2, '0')}:00:00+08:00`,
      revenue: amount,
      orderCount: 1,
    })),
    topProducts: [],
    sources: orderCount > 0 ? [{source: 'instore', revenue, orderCount}] : [],
    hasOrders: orderCount > 0,
    ...overrides,
  };
}
