import {getPeriodEnd, getPeriodStart} from '../../domain/periods';
import {i18n} from '../../i18n';
import {
  formatDate,
  formatDayHeading,
  formatShortDate,
  formatTime,
} from '../../i18n/dates';

const HOUR_MS = 60 * 60 * 1000;
const AXIS_PATTERNS = {day: 'h aaa', week: 'EEE', month: 'd', year: 'MMM'};

/** Returns `Today, 14 Jan`, `4–10 Jan`, `January 2027` or `2027`. */
export function formatPeriodDates({period, startDate, today}) {
  if (period === 'day') {
    return formatDayHeading(startDate, today);
  }
  if (period !== 'week') {
    return formatDate(startDate, period === 'month' ? 'MMMM yyyy' : 'yyyy');
  }
  const endDate = getPeriodEnd(period, startDate);
  const isOneMonth = getPeriodStart('month', endDate) <= startDate;
  const start = formatDate(startDate, isOneMonth ? 'd' : 'd MMM');
  return `${start}–${formatShortDate(endDate, today)}`;
}

/** Returns `formatPeriodDates`, after a name for the current and the previous week. */
export function formatPeriodHeading(selection) {
  const {period, startDate, today} = selection;
  const dates = formatPeriodDates(selection);
  if (period === 'week' && startDate === getPeriodStart(period, today)) {
    return i18n.t('dashboard.thisWeek', {dates});
  }
  if (period === 'week' && startDate === getPeriodStart(period, today, -1)) {
    return i18n.t('dashboard.lastWeek', {dates});
  }
  return dates;
}

export function formatBucketAxisLabel(period, startAt) {
  return formatTime(startAt, AXIS_PATTERNS[period]);
}

/** Returns `1–2 pm`, `Sat 9 Jan` or `January`. */
export function formatBucketName(period, startAt) {
  if (period !== 'day') {
    return formatTime(startAt, period === 'year' ? 'MMMM' : 'EEE d MMM');
  }
  const endAt = Date.parse(startAt) + HOUR_MS;
  const isSameHalfDay = formatTime(startAt, 'a') === formatTime(endAt, 'a');
  const start = formatTime(startAt, isSameHalfDay ? 'h' : 'h aaa');
  return `${start}–${formatTime(endAt, 'h aaa')}`;
}
