import { UserError } from '../../Utils/errors';
import { addDays, formatDate, isValidDate } from '../dates';
import { normalizeText } from '../search';

const MAX_DATE_TEXT_LENGTH = 60;
const SERIAL_DATE_ORIGIN = '1899-12-30';
// English, German and French, without accents. Any prefix of three letters or more matches.
const MONTH_NAMES = [
  'january janvier',
  'february fevrier',
  'march marz mrz mars',
  'april avril',
  'may mai',
  'june juni juin',
  'july juli juillet',
  'august aout',
  'september septembre',
  'october oktober octobre',
  'november novembre',
  'december dezember decembre',
];
const ORDER_LABELS = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};
const TIME_SUFFIX = /(t|,?\s+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

/** The numbers and words of a date, without its time, weekday and ordinal suffix. */
function splitDate(text) {
  const dateText = normalizeText(text.slice(0, MAX_DATE_TEXT_LENGTH))
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return dateText.match(/\d+|[a-z]+/g) ?? [];
}

function createDate(year, month, day) {
  const date = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isValidDate(date) ? date : null;
}

/** Returns `{ date }`, or a date for each key of ORDER_LABELS when the order is unknown. */
function getReadings(text) {
  if (isValidDate(text)) {
    return { date: text };
  }
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text)) {
    return { date: addDays(SERIAL_DATE_ORIGIN, Math.floor(Number(text))) };
  }
  const parts = splitDate(text);
  if (parts.length !== 3) {
    return {};
  }
  const [first, second, third] = parts;
  const word = parts.find(part => /^[a-z]{3}/.test(part));
  if (word) {
    const month = String(
      MONTH_NAMES.findIndex(names => ` ${names}`.includes(` ${word}`)) + 1,
    );
    const numbers = parts.filter(part => part !== word);
    const [day, year = ''] = /^\d{4}$/.test(first)
      ? numbers.reverse()
      : numbers;
    return { date: createDate(year, month, day ?? '') };
  }
  return first.length === 4
    ? { date: createDate(first, second, third) }
    : {
        dayFirst: createDate(third, second, first),
        monthFirst: createDate(third, first, second),
        yearFirst:
          /^\d\d[/-]\d\d?[/-]\d\d?$/.test(text) &&
          createDate(first, second, third),
      };
}

/** The order that the unambiguous dates among `texts` share, or null. */
function inferOrder(texts) {
  const orders = new Set();
  for (const text of texts) {
    const { dayFirst, monthFirst } = getReadings(text.trim());
    if (Boolean(dayFirst) !== Boolean(monthFirst)) {
      orders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  }
  return orders.size === 1 ? [...orders][0] : null;
}

/** True for 27/03/04, where the first number is nearer to the current year than the last. */
function isYearFirstLikely(text) {
  const { yearFirst, dayFirst } = getReadings(text);
  const getDistance = date =>
    Math.abs(date.slice(0, 4) - new Date().getFullYear());
  return (
    yearFirst && dayFirst && getDistance(yearFirst) < getDistance(dayFirst)
  );
}

function createOrderQuestion(text, orders) {
  const readings = getReadings(text);
  return {
    title: `Which date is ${splitDate(text).join('/')}?`,
    message: 'Your answer applies to every date written this way.',
    options: orders.map(value => ({
      value,
      label: formatDate(readings[value], 'MMMM D, YYYY'),
      detail: ORDER_LABELS[value],
    })),
  };
}

/** Returns `readDate(text, title)`, which gives null for a blank. `allTexts` are the file's dates. */
export function createDateReader(allTexts, askQuestion) {
  const inferredOrder = inferOrder(allTexts);
  const yearFirstText = allTexts.find(isYearFirstLikely);
  const isYearFirst =
    yearFirstText &&
    askQuestion('yearOrder', () =>
      createOrderQuestion(yearFirstText, ['yearFirst', 'dayFirst']),
    ) === 'yearFirst';
  return function readDate(text, title) {
    if (!text) {
      return null;
    }
    const readings = getReadings(text);
    const { date, dayFirst, monthFirst, yearFirst } = readings;
    if (isYearFirst && yearFirst) {
      return yearFirst;
    }
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return readings[
        inferredOrder ??
          askQuestion('dateOrder', () =>
            createOrderQuestion(text, ['monthFirst', 'dayFirst']),
          )
      ];
    }
    const onlyDate = date ?? dayFirst ?? monthFirst;
    if (!onlyDate) {
      throw new UserError(
        `${title} isn’t a full date. Write it like 2027-03-31.`,
      );
    }
    return onlyDate;
  };
}
