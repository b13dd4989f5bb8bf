import { changeIntlTimeZone } from '../../../test/support/changeIntlTimeZone';
import {
  addDays,
  getLocalTimestamp,
  countDaysBetween,
  formatDate,
  getMillisecondsUntilMidnight,
  getMonthIndex,
  getToday,
  isValidDate,
} from '../dates';
import { getFirstWeekday, getMonthWeeks } from '../monthGrid';
import { refreshTimeZone } from '../timeZone';

afterEach(() => global.resetTimeZone());

describe('dates', () => {
  it('takes today from the device calendar, not from UTC', () => {
    global.setTimeZone('Pacific/Auckland');

    expect(getToday(new Date('2027-01-09T18:00:00Z'))).toBe('2027-01-10');
  });

  it('counts 1 day from 23:30 to the next date', () => {
    expect(
      countDaysBetween(getToday(new Date(2027, 0, 10, 23, 30)), '2027-01-11'),
    ).toBe(1);
  });

  it('formats a date without shifting it', () => {
    expect(formatDate('2025-09-01')).toBe('Sep 1, 2025');
  });

  it('adds days across a daylight saving change', () => {
    expect(addDays('2027-03-10', 30)).toBe('2027-04-09');
  });

  it('measures the time to local midnight', () => {
    expect(getMillisecondsUntilMidnight(new Date(2027, 0, 10, 23, 59))).toBe(
      60000,
    );
  });

  it.each(['2027-02-29', '2027-13-01', '2027-01-00', '2027-1-1', '', null])(
    'rejects the date %j',
    value => {
      expect(isValidDate(value)).toBe(false);
    },
  );
});

describe('after a time-zone change that Date has not noticed', () => {
  function moveToTimeZone(timeZone) {
    changeIntlTimeZone(timeZone);
    refreshTimeZone();
  }

  afterEach(() => {
    jest.restoreAllMocks();
    refreshTimeZone();
  });

  it.each([
    ['2027-01-10T14:59:59.000Z', '2027-01-10'],
    ['2027-01-10T15:00:00.000Z', '2027-01-11'],
  ])('at %s, today in Tokyo is %s', (timestamp, expected) => {
    moveToTimeZone('Asia/Tokyo');

    expect(getToday(new Date(timestamp))).toBe(expected);
  });

  it.each([
    ['America/New_York', '2027-03-13', 12, '2027-03-13T17:00:00.000Z'],
    ['America/New_York', '2027-03-14', 9, '2027-03-14T13:00:00.000Z'],
    ['America/New_York', '2027-03-14', 2, '2027-03-14T07:00:00.000Z'],
    ['Europe/Berlin', '2027-03-28', 2, '2027-03-28T01:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-10', 0, '2027-01-09T18:15:00.000Z'],
  ])('in %s, %s at hour %d is %s', (timeZone, date, hour, expected) => {
    moveToTimeZone(timeZone);

    expect(getLocalTimestamp(date, hour)).toBe(expected);
  });
});

describe('month grid', () => {
  it.each([
    ['en-US', 0],
    ['en-GB', 1],
    ['de-DE', 1],
    ['en-DE', 1],
    ['ar-EG', 6],
  ])('starts the week of %s on weekday %d', (locale, expected) => {
    expect(getFirstWeekday(locale)).toBe(expected);
  });

  it.each([
    [0, 5],
    [1, 4],
  ])(
    'with first weekday %d puts Friday 1 January 2027 in column %d',
    (firstWeekday, expected) => {
      expect(
        getMonthWeeks(getMonthIndex('2027-01-01'), firstWeekday)[0].indexOf(
          '2027-01-01',
        ),
      ).toBe(expected);
    },
  );
});
