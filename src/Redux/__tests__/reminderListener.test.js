import fc from 'fast-check';
import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { serviceFieldsArbitrary } from '../../../test/support/arbitraries';
import { buildService } from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { changeIntlTimeZone } from '../../../test/support/changeIntlTimeZone';
import { addDays } from '../../Domain/dates';
import { MAX_REMINDER_COUNT, planReminders } from '../../Domain/reminders';
import { refreshTimeZone } from '../../Domain/timeZone';
import { selectServices } from '../selectors/records';
import {
  deleteService,
  saveService,
  setServiceStatus,
} from '../thunks/services';
import { saveSettings } from '../thunks/session';

const HOUR = 60 * 60 * 1000;

async function startWithServices(...services) {
  const adapters = createFakeAdapters({ platform: 'android' });
  await adapters.notifications.requestPermission();
  return startDevice({ adapters, seed: { records: { services } } });
}

async function returnAfterHours(device, hourCount) {
  await device.setAppState('background');
  jest.setSystemTime(Date.now() + hourCount * HOUR);
  await device.setAppState('active');
}

beforeEach(() => installFakeClock());
afterEach(() => {
  jest.restoreAllMocks();
  refreshTimeZone();
});

describe('reconciling', () => {
  const manualService = buildService({
    nextRenewal: '2027-01-17',
    renewalMode: 'manual',
  });

  it('refills the 50 slots on launch', async () => {
    const services = Array.from({ length: 60 }, (_, index) =>
      buildService({ nextRenewal: addDays('2027-01-20', index % 28) }),
    );
    const device = await startWithServices(...services);
    jest.setSystemTime(new Date(2027, 0, 25));
    device.notifications.deliverDue();
    expect(device.notifications.getPending().length).toBeLessThan(50);

    await device.restart();

    expect(device.notifications.getPending()).toHaveLength(50);
  });

  it('sends no second notification after one has fired', async () => {
    const device = await startWithServices(manualService);
    jest.setSystemTime(new Date(2027, 0, 10, 9));
    device.notifications.deliverDue();

    await returnAfterHours(device, 1);

    expect(device.notifications.getPending()).toEqual([]);
  });

  it('leaves a due reminder that Android has not delivered yet', async () => {
    const device = await startWithServices(manualService);

    await returnAfterHours(device, 1.5);

    expect(device.notifications.getPending()).toHaveLength(1);
  });

  it('cancels a due reminder that is still undelivered a day later', async () => {
    const device = await startWithServices(manualService);

    await returnAfterHours(device, 26);

    expect(device.notifications.getPending()).toEqual([]);
  });

  it('schedules everything again at launch on Android, where a force stop loses the alarms', async () => {
    const device = await startWithServices(manualService);
    const schedule = jest.spyOn(device.notifications, 'schedule');

    await device.restart();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('cancels a due reminder when its service is cancelled', async () => {
    const device = await startWithServices(manualService);
    await returnAfterHours(device, 1.5);

    await device.run(setServiceStatus(manualService.id, 'cancelled'));

    expect(device.notifications.getPending()).toEqual([]);
  });

  it('changes nothing for an edit that affects no reminder', async () => {
    const device = await startWithServices(manualService);
    const calls = ['schedule', 'cancel'].map(name =>
      jest.spyOn(device.notifications, name),
    );

    await device.run(saveService(manualService, { notes: 'x' }));

    expect(calls.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('corrects a time-zone change on the next foreground', async () => {
    const device = await startWithServices(
      buildService({ nextRenewal: '2027-02-17', renewalMode: 'manual' }),
    );

    changeIntlTimeZone('Asia/Tokyo');
    await returnAfterHours(device, 0);

    expect(device.notifications.getPending()[0].fireAt).toBe(
      '2027-02-10T00:00:00.000Z',
    );
  });

  it('schedules on the next foreground what failed before', async () => {
    const device = await startWithServices();
    jest
      .spyOn(device.notifications, 'schedule')
      .mockRejectedValueOnce(new Error('Scheduling failed.'));
    await device.run(saveService(manualService, {}));

    await returnAfterHours(device, 0);

    expect(device.notifications.getPending()).toHaveLength(1);
  });
});

describe('after any sequence of changes', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom(
      'add',
      'add',
      'edit',
      'cancel',
      'reactivate',
      'delete',
      'settings',
      'wait',
      'deliver',
    ),
    index: fc.nat(),
    fields: serviceFieldsArbitrary,
    settings: fc.record({
      defaultReminderDays: fc.nat(60),
      reminderHour: fc.nat(23),
    }),
    hourCount: fc.integer({ min: 1, max: 24 * 40 }),
  });

  function runStep(device, { type, index, fields, settings, hourCount }) {
    const services = selectServices(device.store.getState());
    const service = services[index % services.length];
    const steps = {
      add: () => device.run(saveService(buildService(), fields)),
      edit: () => service && device.run(saveService(service, fields)),
      cancel: () =>
        service && device.run(setServiceStatus(service.id, 'cancelled')),
      reactivate: () =>
        service && device.run(setServiceStatus(service.id, 'active')),
      delete: () => service && device.run(deleteService(service.id)),
      settings: () => device.run(saveSettings(settings)),
      wait: () => returnAfterHours(device, hourCount),
      deliver: () => {
        device.notifications.deliverDue();
        return returnAfterHours(device, 0);
      },
    };
    return steps[type]();
  }

  it('the pending notifications that are not yet due equal the plan', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
        async steps => {
          installFakeClock();
          const device = await startWithServices();
          for (const step of steps) {
            await runStep(device, step);
            const now = new Date();
            const pending = device.notifications.getPending();
            const notDue = pending.filter(
              reminder => reminder.fireAt > now.toISOString(),
            );
            const plan = planReminders({
              services: selectServices(device.store.getState()),
              settings: device.getData().settings,
              now,
              // A due reminder occupies one of Android's slots until it is delivered.
              maxCount: MAX_REMINDER_COUNT - (pending.length - notDue.length),
            });
            const sortById = reminders =>
              [...reminders].sort((a, b) =>
                a.notificationId.localeCompare(b.notificationId),
              );
            expect(sortById(notDue)).toEqual(sortById(plan));
          }
          device.stop();
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
