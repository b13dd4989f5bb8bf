import sortBy from 'lodash-es/sortBy';
import { getDateInMonth, getMonthIndex } from './dates';
import { getPriceOnDate } from './priceHistory';
import { getChargeDates } from './renewal';

const FORECAST_MONTH_COUNT = 12;

/** Returns `[{ service, date, amount }]` in the order of `services`. `amount` is null with no price. */
export function getMonthCharges(services, monthIndex) {
  const startDate = getDateInMonth(monthIndex, 1);
  const endDate = getDateInMonth(monthIndex, 31);
  return services.flatMap(service =>
    getChargeDates(service, startDate, endDate).map(date => ({
      service,
      date,
      amount: getPriceOnDate(service, date),
    })),
  );
}

/** Returns `[{ currency, amount }]` in the order of `currencies`, then of the codes. */
export function sumCharges(charges, currencies = []) {
  const amounts = {};
  for (const { service, amount } of charges.filter(
    charge => charge.amount !== null,
  )) {
    amounts[service.currency] = (amounts[service.currency] ?? 0) + amount;
  }
  return sortBy(
    Object.entries(amounts).map(([currency, amount]) => ({ currency, amount })),
    [({ currency }) => currencies.indexOf(currency), 'currency'],
  );
}

/** Returns `[{ monthIndex, amount }]` for 12 whole months, starting with that of `today`. */
export function getForecast(services, currency, today) {
  const firstMonthIndex = getMonthIndex(today);
  const startDate = getDateInMonth(firstMonthIndex, 1);
  const endDate = getDateInMonth(
    firstMonthIndex + FORECAST_MONTH_COUNT - 1,
    31,
  );
  const months = Array.from({ length: FORECAST_MONTH_COUNT }, (_, offset) => ({
    monthIndex: firstMonthIndex + offset,
    amount: 0,
  }));
  for (const service of services.filter(
    candidate => candidate.currency === currency,
  )) {
    for (const date of getChargeDates(service, startDate, endDate)) {
      months[getMonthIndex(date) - firstMonthIndex].amount +=
        getPriceOnDate(service, date) ?? 0;
    }
  }
  return months;
}
