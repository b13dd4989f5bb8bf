import fc from 'fast-check';
import { serviceArbitrary } from '../../../test/support/arbitraries';
import { buildKey, buildService } from '../../../test/support/builders';
import { addDays, getLocalTimestamp } from '../dates';
import { planReminders } from '../reminders';
import { getChargeDates } from '../renewal';

const SETTINGS = { defaultReminderDays: 7, reminderHour: 9 };
const getNow = () => new Date(2027, 0, 10, 8);
const getNineOClock = (month, day) =>
  new Date(2027, month - 1, day, 9).toISOString();

function createPlan(
  services,
  { secretRefs = [], now = getNow(), settings = SETTINGS } = {},
) {
  return planReminders({ services, secretRefs, settings, now });
}

afterEach(() => global.resetTimeZone());

describe('wording', () => {
  it.each([
    [
      {},
      'Nimbus renews automatically in 7 days — cancel before then if unwanted.',
    ],
    [
      { renewalMode: 'manual' },
      'Nimbus expires in 7 days — renew it yourself.',
    ],
    [
      { renewalMode: 'manual', reminderDays: 1 },
      'Nimbus expires in 1 day — renew it yourself.',
    ],
    [
      { renewalMode: 'manual', reminderDays: 0 },
      'Nimbus expires today — renew it yourself.',
    ],
    [
      { cancellationNoticeDays: 14 },
      'Nimbus renews automatically in 21 days — cancel by Feb 14 if unwanted.',
    ],
    [
      { trialEndDate: '2027-02-28' },
      'Nimbus ends its trial in 7 days and will then cost $10.00 monthly — cancel before then if unwanted.',
    ],
  ])('for %j', (fields, expectedBody) => {
    expect(
      createPlan([buildService({ nextRenewal: '2027-02-28', ...fields })])[0]
        .body,
    ).toBe(expectedBody);
  });

  it('mentions a trial only for its first charge', () => {
    const plan = createPlan([
      buildService({ nextRenewal: '2027-02-28', trialEndDate: '2027-02-28' }),
    ]);

    expect(plan[1].body).toMatch(/^Nimbus renews automatically/);
  });
});

describe('fire times', () => {
  it('plans the later cycles of an auto plan', () => {
    const plan = createPlan([buildService({ nextRenewal: '2027-02-28' })]);

    expect(plan.slice(0, 2).map(reminder => reminder.fireAt)).toEqual([
      getNineOClock(2, 21),
      getNineOClock(3, 21),
    ]);
  });

  it('plans only the next cycle of a manual plan', () => {
    expect(
      createPlan([
        buildService({ nextRenewal: '2027-02-28', renewalMode: 'manual' }),
      ]),
    ).toHaveLength(1);
  });

  it('fires on the morning of the renewal when reminderDays is 0', () => {
    const service = buildService({
      nextRenewal: '2027-03-15',
      reminderDays: 0,
    });

    expect(
      createPlan([service], { now: new Date(2027, 2, 15, 8) })[0].fireAt,
    ).toBe(getNineOClock(3, 15));
  });

  it('uses the offset of the fire date across a daylight saving change', () => {
    global.setTimeZone('America/New_York');

    expect(
      createPlan([buildService({ nextRenewal: '2027-03-17' })])[0].fireAt,
    ).toBe('2027-03-10T14:00:00.000Z');
  });

  it('counts back from the cancel-by date', () => {
    const service = buildService({
      nextRenewal: '2027-02-28',
      cancellationNoticeDays: 14,
    });

    expect(createPlan([service])[0].fireAt).toBe(getNineOClock(2, 7));
  });

  it.each([
    [
      'whose time has passed',
      { nextRenewal: '2027-01-16', renewalMode: 'manual' },
    ],
    ['that is cancelled', { nextRenewal: '2027-02-28', status: 'cancelled' }],
    [
      'that is deleted',
      { nextRenewal: '2027-02-28', deletedAt: '2027-01-01T00:00:00.000Z' },
    ],
    ['with no date', {}],
  ])('plans nothing for a plan %s', (_name, fields) => {
    expect(createPlan([buildService(fields)])).toEqual([]);
  });

  it('plans a reminder before a key expires', () => {
    const service = buildService();

    expect(
      createPlan([service], {
        secretRefs: [buildKey(service, { expiryDate: '2027-02-01' })],
      }),
    ).toMatchObject([
      {
        serviceId: service.id,
        fireAt: getNineOClock(1, 25),
        body: 'The Nimbus key “prod” expires in 7 days — replace it before then.',
      },
    ]);
  });
});

describe('the limit of 50', () => {
  const buildServices = (count, renewalMode) =>
    Array.from({ length: count }, (_, index) =>
      buildService({ nextRenewal: addDays('2027-02-01', index), renewalMode }),
    );

  it('asks the user to open the app in the last slot when more remain', () => {
    const plan = createPlan(buildServices(60, 'auto'));

    expect(plan).toHaveLength(50);
    expect(plan[49]).toMatchObject({
      serviceId: null,
      body: expect.stringContaining('open Renewkey'),
    });
  });

  it('uses the last slot for a renewal when none remains', () => {
    expect(createPlan(buildServices(50, 'manual'))[49].body).toMatch(
      /^Nimbus expires/,
    );
  });

  it('keeps the earliest of all fire times', () => {
    const getAllFireTimes = service => {
      const leadDays =
        (service.reminderDays ?? 7) + (service.cancellationNoticeDays ?? 0);
      const dates =
        service.renewalMode === 'auto'
          ? getChargeDates(service, '2027-01-10', '2999-12-31', 250)
          : getChargeDates(service, '1900-01-01', '2999-12-31', 1);
      return dates.map(date => getLocalTimestamp(addDays(date, -leadDays), 9));
    };
    fc.assert(
      fc.property(
        fc.uniqueArray(serviceArbitrary, {
          maxLength: 70,
          size: 'max',
          selector: ({ id }) => id,
        }),
        services => {
          const fireTimes = services
            .flatMap(getAllFireTimes)
            .filter(time => time > getNow().toISOString());
          expect(createPlan(services).map(reminder => reminder.fireAt)).toEqual(
            fireTimes.sort().slice(0, 50),
          );
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});
