import fc from 'fast-check';
import { addDays } from '../../src/Domain/dates';
import { buildService } from './builders';

const dateArbitrary = fc
  .integer({ min: -800, max: 400 })
  .map(dayCount => addDays('2027-01-10', dayCount));

const cycleArbitrary = fc.oneof(
  fc.record({
    cycle: fc.constantFrom('weekly', 'monthly', 'quarterly', 'yearly'),
  }),
  fc.record({
    cycle: fc.constant('custom'),
    customMonths: fc.integer({ min: 1, max: 36 }),
  }),
  fc.record({
    cycle: fc.constant('custom'),
    customDays: fc.integer({ min: 1, max: 365 }),
  }),
);

const contractArbitrary = fc.record({
  name: fc.constantFrom('Nimbus', 'Café Logs', 'Sakura'),
  category: fc.constantFrom('dev', 'cloud', 'media'),
  price: fc.option(fc.nat(100000)),
  currency: fc.constantFrom('USD', 'EUR', 'JPY'),
  nextRenewal: fc.option(dateArbitrary),
  renewalMode: fc.constantFrom('auto', 'manual'),
  paymentMethod: fc.constantFrom('Visa', 'visa', 'PayPal', null),
  reminderDays: fc.option(fc.nat(60), { freq: 2 }),
  cancellationNoticeDays: fc.oneof(fc.constant(null), fc.nat(90)),
});

/** Valid values of the card form, as service fields. */
export const serviceFieldsArbitrary = fc
  .tuple(contractArbitrary, cycleArbitrary)
  .map(([contract, cycle]) => ({
    ...contract,
    customMonths: null,
    customDays: null,
    ...cycle,
  }));

export const serviceArbitrary = fc
  .tuple(
    fc.uuid(),
    serviceFieldsArbitrary,
    fc.constantFrom('active', 'active', 'active', 'cancelled'),
  )
  .map(([id, fields, status]) => buildService({ id, ...fields, status }));
