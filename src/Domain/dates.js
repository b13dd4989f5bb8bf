// A date is a 'YYYY-MM-DD' string with no time zone; string order is date order.
// A month index is year * 12 + zero-based month. A day number counts from 1970-01-01.
import moment from 'moment';
import { memoizeByValue } from '../Utils/memoize';
import { formatCount } from '../Utils/text';
import { convertFromWallTime, convertToWallTime } from './timeZone';

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-\d\d$/;
const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;
const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

// One moment per calendar month: one per charge is too slow on Hermes.
const getMonth = memoizeByValue(monthIndex => {
  const firstDay = moment.utc([Math.floor(monthIndex / 12), monthIndex % 12]);
  const prefix = firstDay.format('YYYY-MM-');
  return {
    firstDayNumber: firstDay.valueOf() / MILLISECONDS_PER_DAY,
    dates: Array.from(
      { length: firstDay.daysInMonth() },
      (_, index) => prefix + String(index + 1).padStart(2, '0'),
    ),
  };
});

export function getToday(now = new Date()) {
  return moment.utc(convertToWallTime(now.getTime())).format(DATE_FORMAT);
}

export function getMillisecondsUntilMidnight(now = new Date()) {
  return (
    Date.parse(getLocalTimestamp(addDays(getToday(now), 1), 0)) - now.getTime()
  );
}

export const getMonthIndex = memoizeByValue(
  date => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1,
);

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Every date of the month, in order. The array is shared: do not modify it. */
export function getMonthDates(monthIndex) {
  return getMonth(monthIndex).dates;
}

/** `dayOfMonth` is clamped to the length of the month. */
export function getDateInMonth(monthIndex, dayOfMonth) {
  const { dates } = getMonth(monthIndex);
  return dates[Math.min(dayOfMonth, dates.length) - 1];
}

export function isValidDate(value) {
  return (
    typeof value === 'string' &&
    DATE_PATTERN.test(value) &&
    getDateInMonth(getMonthIndex(value), getDayOfMonth(value)) === value
  );
}

export const getDayNumber = memoizeByValue(
  date =>
    getMonth(getMonthIndex(date)).firstDayNumber + getDayOfMonth(date) - 1,
);

export const getDateFromDayNumber = memoizeByValue(dayNumber => {
  const day = moment.utc(dayNumber * MILLISECONDS_PER_DAY);
  return getDateInMonth(day.year() * 12 + day.month(), day.date());
});

export function addDays(date, dayCount) {
  return getDateFromDayNumber(getDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate, endDate) {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function formatDate(date, format = 'MMM D, YYYY') {
  return moment.utc(date, DATE_FORMAT).format(format);
}

export function formatShortDate(date) {
  return formatDate(date, 'MMM D');
}

/** "today", "in 1 day" or "in N days", for a `dayCount` of 0 or more. */
export function formatDaysAhead(dayCount) {
  return dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`;
}

export function formatMonth(monthIndex, format = 'MMMM YYYY') {
  return formatDate(getDateInMonth(monthIndex, 1), format);
}

/** 0 is Sunday. */
export function getWeekday(date) {
  return moment.utc(date, DATE_FORMAT).day();
}

/** The ISO timestamp of `hour` o'clock on `date` in the device's time zone. */
export function getLocalTimestamp(date, hour) {
  const wallTime =
    getDayNumber(date) * MILLISECONDS_PER_DAY + hour * MILLISECONDS_PER_HOUR;
  return new Date(convertFromWallTime(wallTime)).toISOString();
}

/** The device's calendar date at an ISO `timestamp`. */
export function getLocalDate(timestamp) {
  return getToday(new Date(timestamp));
}

const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

export function formatHour(hour) {
  return timeFormat.format(hour * MILLISECONDS_PER_HOUR);
}

/** The time of day that the device's clock shows at an ISO `timestamp`. */
export function formatLocalTime(timestamp) {
  return timeFormat.format(convertToWallTime(Date.parse(timestamp)));
}
