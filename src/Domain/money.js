// An amount is an integer in the currency's minor units.
import sortBy from 'lodash-es/sortBy';
import { MAX_PRICE } from '../Constants/limits';
import { UserError } from '../Utils/errors';
import { memoizeByValue } from '../Utils/memoize';
import { getCurrency } from './currencies';
import { describeCycle, getCycleLength } from './cycle';

// 52 weeks, so that a 7-day cycle equals a weekly one.
const DAYS_PER_YEAR = 364;
const MAX_PRICE_TEXT_LENGTH = 40;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(\d{2,3}\1)*\d{3}$/;
const TRAILING_FRACTION = /^(.*)([.,])(\d*)$/;

function removeCurrencySymbol(text, currency) {
  for (const symbol of getCurrency(currency).symbols) {
    const upperCaseSymbol = symbol.toUpperCase();
    if (
      text.startsWith(upperCaseSymbol) &&
      !/^[A-Z]/.test(text.slice(symbol.length))
    ) {
      return text.slice(symbol.length).trim();
    }
    if (text.endsWith(upperCaseSymbol)) {
      return text.slice(0, -symbol.length).trim();
    }
  }
  return text;
}

/** Returns `[integerText, fractionDigits]`. */
function splitAtDecimalSeparator(text, exponent) {
  const match = TRAILING_FRACTION.exec(text);
  if (!match) {
    return [text, ''];
  }
  const [, integerText, separator, fractionDigits] = match;
  const isGroupSeparator =
    integerText.includes(separator) ||
    (exponent < 3 && GROUPED_INTEGER.test(text));
  return isGroupSeparator ? [text, ''] : [integerText, fractionDigits];
}

/** Returns minor units, or null for blank `text`. Throws a UserError. */
export function parsePrice(text, currency) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const { exponent } = getCurrency(currency);
  const formatMessage = `Enter a price such as ${formatPriceInput(1499, currency)}.`;
  if (trimmedText.length > MAX_PRICE_TEXT_LENGTH) {
    throw new UserError(formatMessage);
  }
  const numberText = removeCurrencySymbol(trimmedText.toUpperCase(), currency);
  const [integerText, fractionDigits] = splitAtDecimalSeparator(
    numberText,
    exponent,
  );
  const isValidInteger =
    /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isValidInteger || integerText + fractionDigits === '') {
    throw new UserError(formatMessage);
  }
  if (/[1-9]/.test(fractionDigits.slice(exponent))) {
    throw new UserError(
      exponent === 0
        ? `${currency} has no decimals.`
        : `${currency} has ${exponent} decimals at most.`,
    );
  }
  const amount = Number(
    integerText.replace(/\D/g, '') +
      fractionDigits.slice(0, exponent).padEnd(exponent, '0'),
  );
  if (amount > MAX_PRICE) {
    throw new UserError(
      `The highest price is ${formatMoney(MAX_PRICE, currency)}.`,
    );
  }
  return amount;
}

/** The plain decimal text that `parsePrice` reads back as `amount`. */
export function formatPriceInput(amount, currency) {
  if (amount === null) {
    return '';
  }
  const { exponent } = getCurrency(currency);
  const digits = String(amount).padStart(exponent + 1, '0');
  return exponent === 0
    ? digits
    : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

const getMoneyFormat = memoizeByValue(currency => {
  const { exponent } = getCurrency(currency);
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
});

export function formatMoney(amount, currency) {
  return getMoneyFormat(currency).format(
    amount / 10 ** getCurrency(currency).exponent,
  );
}

/** "$240.00 yearly", "Free" or "No price". */
export function describePrice(service) {
  if (service.price === null) {
    return 'No price';
  }
  return service.price === 0
    ? 'Free'
    : `${formatMoney(service.price, service.currency)} ${describeCycle(service)}`;
}

function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function getCostOverMonths(service, monthCount) {
  if (service.price === null) {
    return null;
  }
  const { days, months } = getCycleLength(service);
  return days
    ? divideHalfUp(service.price * DAYS_PER_YEAR * monthCount, 12 * days)
    : divideHalfUp(service.price * monthCount, months);
}

export function getMonthlyEquivalent(service) {
  return getCostOverMonths(service, 1);
}

export function getYearlyEquivalent(service) {
  return getCostOverMonths(service, 12);
}

/** Returns `{ value, valueCaption }`, such as "$20.00" and "a month". Either can be absent. */
export function describeMonthlyCost(service) {
  if (service.status === 'cancelled') {
    return { valueCaption: 'Cancelled' };
  }
  if (!service.price) {
    return service.price === 0 ? { value: 'Free' } : {};
  }
  return {
    value: formatMoney(getMonthlyEquivalent(service), service.currency),
    valueCaption: 'a month',
  };
}

export function isBilled(service) {
  return service.status === 'active' && service.price !== null;
}

/** Returns `[{ currency, amount, serviceCount }]`, the most used currency first. */
export function getMonthlyTotals(services) {
  const totals = {};
  for (const service of services.filter(isBilled)) {
    const { currency } = service;
    totals[currency] ??= { currency, amount: 0, serviceCount: 0 };
    totals[currency].amount += getMonthlyEquivalent(service);
    totals[currency].serviceCount += 1;
  }
  return sortBy(Object.values(totals), [
    total => -total.serviceCount,
    'currency',
  ]);
}
