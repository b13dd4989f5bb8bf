import fc from 'fast-check';
import omit from 'lodash-es/omit';
import Papa from 'papaparse';
import {
  buildAccount,
  buildKey,
  buildService,
} from '../../../../test/support/builders';
import { CURRENCY_CODES } from '../../currencies';
import { addDays } from '../../dates';
import { parseImportFile } from '../../import/parseImportFile';
import { createBackup } from '../backup';
import { createServicesCsv } from '../servicesCsv';

const TODAY = '2027-01-10';

const textArbitrary = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.string({
      unit: fc.constantFrom(...'=+-@\'",;\t\r\n 1/a£&'),
      maxLength: 8,
    }),
    fc.constantFrom('Total', 'n/a', 'GitHub', '&amp;', 'Name'),
  )
  .map(text => text.trim())
  .filter(text => text !== '' && text.length <= 80 && !text.includes('\0'));
const dateArbitrary = fc.nat(2000).map(dayCount => addDays(TODAY, dayCount));
const termsArbitrary = fc
  .tuple(
    fc.constantFrom(...CURRENCY_CODES),
    fc.oneof(
      fc.record({
        cycle: fc.constantFrom('weekly', 'monthly', 'quarterly', 'yearly'),
      }),
      fc
        .integer({ min: 1, max: 36 })
        .map(customMonths => ({ cycle: 'custom', customMonths })),
      fc
        .integer({ min: 1, max: 365 })
        .map(customDays => ({ cycle: 'custom', customDays })),
    ),
  )
  .map(([currency, cycle]) => ({
    currency,
    customMonths: null,
    customDays: null,
    ...cycle,
  }));
const priceArbitrary = fc.oneof(
  fc.nat(99999),
  fc.integer({ min: 0, max: 99999999999 }),
);

const serviceArbitrary = fc
  .tuple(
    termsArbitrary,
    fc.record({
      name: textArbitrary,
      catalogId: fc.constantFrom(null, 'github'),
      category: fc.constantFrom(
        'dev',
        'cloud',
        'media',
        'productivity',
        'other',
      ),
      plan: fc.option(textArbitrary),
      price: fc.option(priceArbitrary),
      nextRenewal: fc.option(dateArbitrary),
      renewalAnchorDay: fc.option(fc.integer({ min: 1, max: 31 })),
      firstChargeDate: fc.option(dateArbitrary),
      trialEndDate: fc.option(dateArbitrary),
      cancellationNoticeDays: fc.option(fc.nat(365)),
      reminderDays: fc.option(fc.nat(60)),
      renewalMode: fc.constantFrom('auto', 'manual'),
      status: fc.constantFrom('active', 'cancelled'),
      paymentMethod: fc.option(textArbitrary),
      notes: fc.option(textArbitrary),
      priceHistory: fc.array(
        fc
          .tuple(termsArbitrary, priceArbitrary, dateArbitrary)
          .map(([terms, price, endDate]) => ({ ...terms, price, endDate })),
        { maxLength: 2 },
      ),
    }),
  )
  .map(([terms, fields]) => buildService({ ...terms, ...fields }));
const servicesArbitrary = fc.array(serviceArbitrary, {
  minLength: 1,
  maxLength: 4,
});

const getFields = service =>
  omit(service, [
    'id',
    'createdAt',
    'updatedAt',
    'deletedAt',
    'rowNumber',
    'keys',
    'accounts',
  ]);
const importCsv = services =>
  parseImportFile({ text: createServicesCsv(services, TODAY) });
const getCells = service =>
  Papa.parse(createServicesCsv([service], TODAY), { header: true }).data[0];

describe('the spreadsheet export', () => {
  it('imports back as the same services, with no question', () => {
    fc.assert(
      fc.property(servicesArbitrary, services => {
        const result = importCsv(services);

        expect(result).toMatchObject({
          questions: [],
          rowErrors: [],
          ignoredColumns: [],
        });
        expect(result.services.map(getFields)).toEqual(services.map(getFields));
      }),
      { numRuns: 300 },
    );
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['@home', "'@home"],
    ['007', "'007"],
    ["'=1", "''=1"],
    ['£5 plan', '£5 plan'],
  ])('keeps the name %s as text and imports it unchanged', (name, cell) => {
    const service = buildService({ name });

    expect(getCells(service).Name).toBe(cell);
    expect(importCsv([service]).services[0].name).toBe(name);
  });

  it('keeps every currency of a service without a price', () => {
    const services = CURRENCY_CODES.map(currency =>
      buildService({ currency, price: null }),
    );

    expect(
      importCsv(services).services.map(({ currency }) => currency),
    ).toEqual(CURRENCY_CODES);
  });

  it('starts with a byte-order mark', () => {
    expect(createServicesCsv([], TODAY)).toMatch(/^\ufeffName,/);
  });

  it('gives an auto plan the date on its card, with its anchor day', () => {
    expect(getCells(buildService({ nextRenewal: '2026-10-31' }))).toMatchObject(
      {
        'Next renewal': '2027-01-31',
        'Anchor day': '31',
        'First charge': '2026-10-31',
      },
    );
  });
});

describe('the backup', () => {
  it('imports back as the same records', () => {
    fc.assert(
      fc.property(servicesArbitrary, textArbitrary, (services, label) => {
        const secretRefs = services.map(service =>
          buildKey(service, { label }),
        );
        const accounts = services.map(service =>
          buildAccount(service, { username: label }),
        );
        const text = createBackup({ services, secretRefs, accounts });

        expect(parseImportFile({ text }).services).toEqual(
          services.map((service, index) => ({
            ...service,
            keys: [secretRefs[index]],
            accounts: [accounts[index]],
          })),
        );
      }),
    );
  });
});
