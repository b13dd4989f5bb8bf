import sortBy from 'lodash-es/sortBy';
import { getMonthlyEquivalent, isBilled } from './money';

/**
 * Splits the monthly total in `currency` by a service field, ignoring letter case.
 * Returns `[{ value, amount }]`, the largest first.
 */
export function getMonthlyBreakdown(services, currency, fieldName) {
  const groups = new Map();
  for (const service of services) {
    if (service.currency === currency && isBilled(service)) {
      const groupKey = service[fieldName]?.toLowerCase();
      const group = groups.get(groupKey) ?? {
        value: service[fieldName],
        amount: 0,
      };
      group.amount += getMonthlyEquivalent(service);
      groups.set(groupKey, group);
    }
  }
  return sortBy([...groups.values()], group => -group.amount);
}

/** The active services in every currency: a replaced bank card affects them all. */
export function getServicesPaidWith(services, paymentMethod) {
  return services.filter(
    service =>
      service.status === 'active' &&
      service.paymentMethod?.toLowerCase() === paymentMethod?.toLowerCase(),
  );
}
