import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { serviceArbitrary } from '../../../test/support/arbitraries';
import { buildService } from '../../../test/support/builders';
import { getForecast, getMonthCharges, sumCharges } from '../charges';
import { getMonthIndex } from '../dates';
import { getMonthlyTotals } from '../money';
import { getPriceChanges } from '../priceHistory';
import { editService } from '../serviceEdits';
import { getMonthlyBreakdown, getServicesPaidWith } from '../spending';

const TODAY = '2027-01-10';
const servicesArbitrary = fc.array(serviceArbitrary, { maxLength: 25 });

describe('charges', () => {
  it.each([
    ['2027-02-01', 4],
    ['2027-03-01', 5],
  ])('counts the weekly charges in the month of %s', (date, expectedCount) => {
    const service = buildService({
      cycle: 'weekly',
      nextRenewal: '2027-02-01',
    });

    expect(getMonthCharges([service], getMonthIndex(date))).toHaveLength(
      expectedCount,
    );
  });

  it('gives Calendar and Spending the same total for every month', () => {
    fc.assert(
      fc.property(
        servicesArbitrary,
        fc.constantFrom('USD', 'EUR', 'JPY'),
        (services, currency) => {
          for (const { monthIndex, amount } of getForecast(
            services,
            currency,
            TODAY,
          )) {
            const total = sumCharges(
              getMonthCharges(services, monthIndex),
            ).find(sum => sum.currency === currency);
            expect(total?.amount ?? 0).toBe(amount);
          }
        },
      ),
      { seed: 1 },
    );
  });

  it.each(['category', 'paymentMethod'])(
    'splits the total on Home by %s with nothing left over',
    fieldName => {
      fc.assert(
        fc.property(servicesArbitrary, services => {
          for (const { currency, amount } of getMonthlyTotals(services)) {
            expect(
              sumBy(
                getMonthlyBreakdown(services, currency, fieldName),
                'amount',
              ),
            ).toBe(amount);
          }
        }),
        { seed: 1 },
      );
    },
  );

  it('lists the services of a payment method in every currency and letter case', () => {
    const services = [
      buildService({ paymentMethod: 'Visa' }),
      buildService({ paymentMethod: 'VISA', currency: 'EUR' }),
      buildService({ paymentMethod: 'PayPal' }),
    ];

    expect(getServicesPaidWith(services, 'Visa')).toEqual(services.slice(0, 2));
  });
});

describe('price history', () => {
  const raisedService = editService(
    buildService({ nextRenewal: '2026-12-05' }),
    { price: 1200 },
    TODAY,
  );

  it('records the old price with its date and its effect on a year', () => {
    expect(getPriceChanges(raisedService)).toMatchObject([
      { date: TODAY, oldTerms: { price: 1000 }, yearlyDifference: 2400 },
    ]);
  });

  it('adds no entry for a correction on the same day', () => {
    expect(
      getPriceChanges(editService(raisedService, { price: 1250 }, TODAY)),
    ).toMatchObject([{ oldTerms: { price: 1000 }, newTerms: { price: 1250 } }]);
  });

  it('removes the entry when the change is reverted on the same day', () => {
    expect(
      editService(raisedService, { price: 1000 }, TODAY).priceHistory,
    ).toEqual([]);
  });

  it('adds no entry on the day that the card was created', () => {
    const service = buildService({
      createdAt: new Date(2027, 0, 10, 8).toISOString(),
    });

    expect(editService(service, { price: 1200 }, TODAY).priceHistory).toEqual(
      [],
    );
  });

  it('does not compare prices in different currencies', () => {
    expect(
      getPriceChanges(
        editService(buildService(), { currency: 'EUR' }, TODAY),
      )[0].yearlyDifference,
    ).toBeNull();
  });

  it('charges the old price before the change and the new one after it', () => {
    const amounts = getForecast([raisedService], 'USD', TODAY).map(
      month => month.amount,
    );

    expect(amounts.slice(0, 2)).toEqual([1000, 1200]);
  });
});
