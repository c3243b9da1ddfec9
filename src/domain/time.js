// Malaysia, Singapore and Brunei share UTC+8, and the app uses it whatever the phone's zone.
// A "local date" is a `yyyy-MM-dd` string in that zone.
import {UTCDateMini} from '@date-fns/utc/date/mini';
import {addDays} from 'date-fns/addDays';

const LOCAL_OFFSET_MS = 8 * 60 * 60 * 1000;

/** Returns a date whose fields, as date-fns reads them, are the UTC+8 time of `time`. */
export function toLocalTime(time) {
  return new UTCDateMini(new Date(time).getTime() + LOCAL_OFFSET_MS);
}

/** Returns midnight of `localDate` in the form that `toLocalTime` returns. */
export function parseLocalDate(localDate) {
  return new UTCDateMini(localDate);
}

export function formatLocalDate(localTime) {
  return localTime.toISOString().slice(0, 10);
}

export function getLocalDate(time) {
  return formatLocalDate(toLocalTime(time));
}

export function addLocalDays(localDate, dayCount) {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}
