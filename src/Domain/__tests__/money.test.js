import fc from 'fast-check';
import { buildService } from '../../../test/support/builders';
import { MAX_PRICE } from '../../Constants/limits';
import { CURRENCY_CODES } from '../currencies';
import {
  describePrice,
  formatMoney,
  formatPriceInput,
  getMonthlyEquivalent,
  getMonthlyTotals,
  parsePrice,
} from '../money';

describe('parsePrice', () => {
  it.each([
    ['14,99', 'EUR', 1499],
    ['14.99', 'EUR', 1499],
    [' €14.99 ', 'EUR', 1499],
    ['14,99 eur', 'EUR', 1499],
    ['1,234.50', 'EUR', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1 234,50', 'EUR', 123450],
    ['1\u202F234,50', 'EUR', 123450],
    ['1’234.50', 'CHF', 123450],
    ['1,23,456.50', 'INR', 12345650],
    ['1.235', 'JOD', 1235],
    ['1,234', 'USD', 123400],
    ['1,234,567', 'USD', 123456700],
    ['1000', 'JPY', 1000],
    ['1000.00', 'JPY', 1000],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['0', 'USD', 0],
    ['1.15', 'USD', 115],
    ['5.25', 'MGA', 525],
  ])('reads "%s" in %s as %d', (text, currency, expected) => {
    expect(parsePrice(text, currency)).toBe(expected);
  });

  it('returns null for blank text', () => {
    expect(parsePrice('  ', 'USD')).toBeNull();
  });

  it.each([
    '-5',
    'abc',
    '1e9',
    '.',
    '$',
    '1,2,3',
    '1.2.3',
    '12,34.50',
    '1 2',
    '€5',
    '0x10',
    '5%',
  ])('rejects "%s" in USD', text => {
    expect(() => parsePrice(text, 'USD')).toThrow(
      'Enter a price such as 14.99.',
    );
  });

  it.each([
    ['9.99', 'CLP', 'CLP has no decimals.'],
    ['0.001', 'USD', 'USD has 2 decimals at most.'],
  ])('rejects the decimals of "%s" in %s', (text, currency, message) => {
    expect(() => parsePrice(text, currency)).toThrow(message);
  });

  it('names the limit for a price above it', () => {
    expect(() => parsePrice('1000000000', 'USD')).toThrow(
      'The highest price is $999,999,999.99.',
    );
  });

  it('reads back every amount that formatPriceInput writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_PRICE }),
        fc.constantFrom(...CURRENCY_CODES),
        (amount, currency) => {
          expect(parsePrice(formatPriceInput(amount, currency), currency)).toBe(
            amount,
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getMonthlyEquivalent', () => {
  it.each([
    [{ price: 6900, cycle: 'yearly' }, 575],
    [{ price: 1000, cycle: 'weekly' }, 4333],
    [{ price: 1000, cycle: 'monthly' }, 1000],
    [{ price: 1000, cycle: 'quarterly' }, 333],
    [{ price: 1000, cycle: 'yearly', currency: 'JPY' }, 83],
    [{ price: 6, cycle: 'yearly' }, 1],
    [{ price: 1001, cycle: 'custom', customMonths: 2 }, 501],
    [{ price: 1000, cycle: 'custom', customDays: 7 }, 4333],
    [{ price: 0 }, 0],
    [{ price: null }, null],
  ])('of %j is %s', (fields, expected) => {
    expect(getMonthlyEquivalent(buildService(fields))).toBe(expected);
  });
});

describe('getMonthlyTotals', () => {
  it('leaves out a cancelled plan', () => {
    const services = [
      buildService({ price: 500 }),
      buildService({ price: 1000, status: 'cancelled' }),
    ];

    expect(getMonthlyTotals(services)).toMatchObject([
      { currency: 'USD', amount: 500 },
    ]);
  });

  it('sums the rounded equivalents, so it matches the cards', () => {
    const services = Array.from({ length: 3 }, () =>
      buildService({ price: 1000, cycle: 'quarterly' }),
    );

    expect(getMonthlyTotals(services)[0].amount).toBe(999);
  });

  it('is empty when no service has a price', () => {
    expect(getMonthlyTotals([buildService({ price: null })])).toEqual([]);
  });
});

describe('formatting', () => {
  it('shows no decimals for JPY', () => {
    expect(formatMoney(83, 'JPY')).toBe('¥83');
  });

  it('labels a price with its cycle', () => {
    expect(
      describePrice(buildService({ cycle: 'custom', customDays: 30 })),
    ).toBe('$10.00 every 30 days');
  });
});
