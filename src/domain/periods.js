// Calendar periods in UTC+8. Dates are local dates, and weeks start on Monday.
import {add} from 'date-fns/add';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {
  addLocalDays,
  formatLocalDate,
  getLocalDate,
  parseLocalDate,
  toLocalTime,
} from './time';

export const PERIODS = ['day', 'week', 'month', 'year'];
/** The API refuses earlier dates. */
export const EARLIEST_DATE = '2000-01-01';

const START_FUNCTIONS = {
  day: startOfDay,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

/** Returns the first date of the period that is `offset` periods after the one containing `localDate`. */
export function getPeriodStart(period, localDate, offset = 0) {
  const startTime = START_FUNCTIONS[period](parseLocalDate(localDate));
  return formatLocalDate(add(startTime, {[`${period}s`]: offset}));
}

/** Returns the last date of the period containing `localDate`. */
export function getPeriodEnd(period, localDate) {
  return addLocalDays(getPeriodStart(period, localDate, 1), -1);
}

/** Returns `{from, to}` for the period at `offset` from the current one; `to` is at most `today`. */
export function getPeriodRange(period, today, offset) {
  const from = getPeriodStart(period, today, offset);
  return {from, to: offset === 0 ? today : getPeriodEnd(period, from)};
}

/** Returns the Monday-first weeks that overlap the month of `localDate`, each as seven dates. */
export function listMonthWeeks(localDate) {
  const lastDate = getPeriodEnd('month', localDate);
  const weeks = [];
  let monday = getPeriodStart('week', getPeriodStart('month', localDate));
  while (monday <= lastDate) {
    weeks.push(listWeekDates(monday));
    monday = addLocalDays(monday, 7);
  }
  return weeks;
}

function listWeekDates(monday) {
  return Array.from({length: 7}, (_, index) => addLocalDays(monday, index));
}

export function getMsUntilMidnight(time) {
  const tomorrow = addLocalDays(getLocalDate(time), 1);
  return parseLocalDate(tomorrow) - toLocalTime(time);
}

/** Sets `bound` ('from' or 'to') of `range` to `date`. The other bound follows if they would cross. */
export function moveRangeBound(range, bound, date) {
  const {from, to} = {...range, [bound]: date};
  return from <= to ? {from, to} : {from: date, to: date};
}
