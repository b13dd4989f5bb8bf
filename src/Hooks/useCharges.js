import groupBy from 'lodash-es/groupBy';
import { useMemo } from 'react';
import { getForecast, getMonthCharges, sumCharges } from '../Domain/charges';
import { isBilled } from '../Domain/money';
import { getFirstChargeDate } from '../Domain/renewal';
import { getMonthlyBreakdown } from '../Domain/spending';
import { useCurrencies, useServicesByName } from './useServices';
import { useToday } from './useToday';

export function useCalendarMonth(monthIndex) {
  const services = useServicesByName();
  const currencies = useCurrencies();
  return useMemo(() => {
    const charges = getMonthCharges(services, monthIndex);
    return {
      chargeCount: charges.length,
      chargesByDate: groupBy(charges, 'date'),
      totals: sumCharges(charges, currencies),
    };
  }, [services, currencies, monthIndex]);
}

export function useSpending(currency) {
  const services = useServicesByName();
  const today = useToday();
  return useMemo(
    () => ({
      forecast: getForecast(services, currency, today),
      undatedCount: services.filter(
        service =>
          service.currency === currency &&
          isBilled(service) &&
          !getFirstChargeDate(service),
      ).length,
      categories: getMonthlyBreakdown(services, currency, 'category'),
      paymentMethods: getMonthlyBreakdown(services, currency, 'paymentMethod'),
    }),
    [services, currency, today],
  );
}
