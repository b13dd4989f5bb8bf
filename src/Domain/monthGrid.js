import chunk from 'lodash-es/chunk';
import { getWeekStartByLocale } from 'weekstart';
import { getMonthDates, getWeekday } from './dates';

const DAYS_PER_WEEK = 7;
const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** 0 is Sunday. Hermes has no Intl.Locale week data. */
export function getFirstWeekday(
  locale = new Intl.DateTimeFormat().resolvedOptions().locale,
) {
  return getWeekStartByLocale(locale);
}

export function getWeekdayInitials(firstWeekday) {
  return [
    ...WEEKDAY_INITIALS.slice(firstWeekday),
    ...WEEKDAY_INITIALS.slice(0, firstWeekday),
  ];
}

/** Rows of seven dates; a cell outside the month is null. */
export function getMonthWeeks(monthIndex, firstWeekday) {
  const dates = getMonthDates(monthIndex);
  const leadingCount =
    (getWeekday(dates[0]) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const cellCount =
    Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return chunk(
    Array.from(
      { length: cellCount },
      (_, index) => dates[index - leadingCount] ?? null,
    ),
    DAYS_PER_WEEK,
  );
}
