// Dates in the current language, in UTC+8.
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ms} from 'date-fns/locale/ms';
import {
  addLocalDays,
  getLocalDate,
  parseLocalDate,
  toLocalTime,
} from '../domain/time';
import {i18n} from './index';

const LOCALES = {en: enGB, ms};

function formatLocalTime(localTime, pattern) {
  return format(localTime, pattern, {locale: LOCALES[i18n.language]});
}

/** Formats an ISO time with a date-fns pattern; by default `4:12 pm`, which never wraps. */
export function formatTime(time, pattern = 'h:mm\u00A0aaa') {
  return formatLocalTime(toLocalTime(time), pattern);
}

/** Formats a `yyyy-MM-dd` date with a date-fns pattern. */
export function formatDate(localDate, pattern) {
  return formatLocalTime(parseLocalDate(localDate), pattern);
}

function getRelativeDayName(localDate, today) {
  if (localDate === today) {
    return i18n.t('common.today');
  }
  return localDate === addLocalDays(today, -1)
    ? i18n.t('common.yesterday')
    : null;
}

/** Returns `13 Jan`, with the year if it is not the year of `today`. */
export function formatShortDate(localDate, today) {
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(localDate, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** Returns `Today, 14 Jan`, `Yesterday, 13 Jan` or `Tue, 12 Jan`. */
export function formatDayHeading(localDate, today) {
  const dayName =
    getRelativeDayName(localDate, today) ?? formatDate(localDate, 'EEE');
  return `${dayName}, ${formatShortDate(localDate, today)}`;
}

/** Returns the day of an ISO time: `Today` or `12 Jan`. */
export function formatDay(time, today) {
  const localDate = getLocalDate(time);
  return (
    getRelativeDayName(localDate, today) ?? formatShortDate(localDate, today)
  );
}

/** Returns `Today, 2:14 pm` or `12 Jan, 6:40 pm`. */
export function formatDateTime(time, today) {
  return `${formatDay(time, today)}, ${formatTime(time)}`;
}

/** As `formatDateTime`, without the day if it is `today`. */
export function formatRecentTime(time, today) {
  return getLocalDate(time) === today
    ? formatTime(time)
    : formatDateTime(time, today);
}
