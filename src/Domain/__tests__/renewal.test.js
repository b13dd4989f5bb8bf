import fc from 'fast-check';
import moment from 'moment';
import { buildService } from '../../../test/support/builders';
import { addDays } from '../dates';
import {
  getCancelByDate,
  getChargeDates,
  getNextRenewalDate,
} from '../renewal';
import { advanceOneCycle, editService } from '../serviceEdits';
import { getUpcomingRenewals } from '../serviceList';

describe('getNextRenewalDate', () => {
  it.each([
    [
      'keeps day 31 after shorter months',
      { nextRenewal: '2025-07-31' },
      '2025-10-02',
      '2025-10-31',
    ],
    [
      'keeps a renewal that is today',
      { nextRenewal: '2027-03-15' },
      '2027-03-15',
      '2027-03-15',
    ],
    [
      'advances on the day after',
      { nextRenewal: '2027-03-15' },
      '2027-03-16',
      '2027-04-15',
    ],
    [
      'does not roll a manual plan',
      { nextRenewal: '2026-10-15', renewalMode: 'manual' },
      '2027-01-10',
      '2026-10-15',
    ],
    [
      'does not roll a cancelled plan',
      { nextRenewal: '2026-10-15', status: 'cancelled' },
      '2027-01-10',
      '2026-10-15',
    ],
    [
      'is the end of a trial',
      { trialEndDate: '2027-01-20' },
      '2027-01-10',
      '2027-01-20',
    ],
    [
      'rolls on from an ended trial',
      { trialEndDate: '2026-12-20' },
      '2027-01-10',
      '2027-01-20',
    ],
    ['is null with no date', {}, '2027-01-10', null],
  ])('%s', (_name, fields, today, expected) => {
    expect(getNextRenewalDate(buildService(fields), today)).toBe(expected);
  });

  it('equals stepping with moment until the date has not passed', () => {
    const cycleArbitrary = fc.oneof(
      fc.record({ customMonths: fc.integer({ min: 1, max: 36 }) }),
      fc.record({ customDays: fc.integer({ min: 1, max: 365 }) }),
    );
    const dateArbitrary = fc
      .nat(1500)
      .map(dayCount => addDays('2023-12-01', dayCount));
    fc.assert(
      fc.property(
        cycleArbitrary,
        dateArbitrary,
        dateArbitrary,
        (cycle, nextRenewal, today) => {
          const getDate = index =>
            moment
              .utc(nextRenewal)
              .add(
                index * (cycle.customDays ?? cycle.customMonths),
                cycle.customDays ? 'days' : 'months',
              )
              .format('YYYY-MM-DD');
          let index = 0;
          while (getDate(index) < today) {
            index += 1;
          }
          expect(
            getNextRenewalDate(
              buildService({ cycle: 'custom', ...cycle, nextRenewal }),
              today,
            ),
          ).toBe(getDate(index));
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getChargeDates', () => {
  it('returns to day 31 after February', () => {
    expect(
      getChargeDates(
        buildService({ nextRenewal: '2024-12-31' }),
        '2025-01-01',
        '2025-03-31',
      ),
    ).toEqual(['2025-01-31', '2025-02-28', '2025-03-31']);
  });

  it('returns to 29 February in a leap year', () => {
    const service = buildService({
      nextRenewal: '2024-02-29',
      cycle: 'yearly',
    });

    expect(getChargeDates(service, '2025-01-01', '2028-12-31')).toEqual([
      '2025-02-28',
      '2026-02-28',
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  it('has no charge before the first known one', () => {
    expect(
      getChargeDates(
        buildService({ nextRenewal: '2027-02-01' }),
        '2026-01-01',
        '2027-01-31',
      ),
    ).toEqual([]);
  });
});

describe('editService', () => {
  const lapsedService = buildService({ nextRenewal: '2026-12-31' });

  it('stores the date that the user saw and keeps the anchor day', () => {
    expect(
      editService(lapsedService, { notes: 'x' }, '2027-02-10'),
    ).toMatchObject({
      nextRenewal: '2027-02-28',
      renewalAnchorDay: 31,
    });
  });

  it('resets the anchor day when a date is picked', () => {
    expect(
      editService(lapsedService, { nextRenewal: '2027-02-15' }, '2027-02-10')
        .renewalAnchorDay,
    ).toBe(15);
  });

  it('keeps the charges that have passed', () => {
    const edited = editService(lapsedService, { notes: 'x' }, '2027-02-10');

    expect(getChargeDates(edited, '2027-01-01', '2027-01-31')).toEqual([
      '2027-01-31',
    ]);
  });

  it('has no charge before a trial that was just set', () => {
    const edited = editService(
      lapsedService,
      { trialEndDate: '2027-02-28' },
      '2027-02-10',
    );

    expect(getChargeDates(edited, '2026-01-01', '2027-02-27')).toEqual([]);
  });

  it('starts a monthly cycle from the date that a weekly one had reached', () => {
    const weeklyService = buildService({
      nextRenewal: '2027-01-31',
      cycle: 'weekly',
    });
    const edited = editService(
      weeklyService,
      { cycle: 'monthly' },
      '2027-02-10',
    );

    expect(getChargeDates(edited, '2027-02-01', '2027-03-31')).toEqual([
      '2027-02-14',
      '2027-03-14',
    ]);
  });
});

describe('advanceOneCycle', () => {
  it('advances one cycle only, even if the plan stays overdue', () => {
    const service = buildService({
      nextRenewal: '2026-10-15',
      renewalMode: 'manual',
    });

    expect(advanceOneCycle(service).nextRenewal).toBe('2026-11-15');
  });
});

describe('getUpcomingRenewals', () => {
  it.each([
    ['includes today', { nextRenewal: '2027-01-10' }, 1],
    ['includes day 30', { nextRenewal: '2027-02-09' }, 1],
    ['excludes day 31', { nextRenewal: '2027-02-10' }, 0],
    [
      'includes an overdue manual plan',
      { nextRenewal: '2025-01-01', renewalMode: 'manual' },
      1,
    ],
    [
      'excludes a cancelled plan',
      { nextRenewal: '2027-01-12', status: 'cancelled' },
      0,
    ],
  ])('%s', (_name, fields, expectedCount) => {
    expect(
      getUpcomingRenewals([buildService(fields)], '2027-01-10'),
    ).toHaveLength(expectedCount);
  });

  it('sorts by date', () => {
    const services = ['2027-01-20', '2027-01-12'].map(nextRenewal =>
      buildService({ nextRenewal }),
    );

    expect(
      getUpcomingRenewals(services, '2027-01-10').map(({ date }) => date),
    ).toEqual(['2027-01-12', '2027-01-20']);
  });
});

describe('getCancelByDate', () => {
  it('counts the notice period back from the renewal', () => {
    expect(
      getCancelByDate(
        buildService({ cancellationNoticeDays: 30 }),
        '2027-03-15',
      ),
    ).toBe('2027-02-13');
  });
});
