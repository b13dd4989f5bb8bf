import { createSampleData } from '../../../dev/sampleData';
import { buildKey, buildService } from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import {
  MAX_CREDENTIAL_COUNT,
  MAX_SERVICE_COUNT,
} from '../../Constants/limits';
import { selectServices } from '../selectors/records';
import { saveKey } from '../thunks/credentials';
import {
  deleteService,
  markRenewed,
  saveService,
  setServiceStatus,
} from '../thunks/services';

const startWithService = service =>
  startDevice({
    platform: 'android',
    seed: { records: { services: [service] } },
  });

beforeEach(() => installFakeClock());

describe('services', () => {
  it('returns to day 30 after February, across a restart and a note edit', async () => {
    const { id } = buildService();
    let device = await startWithService(
      buildService({ id, nextRenewal: '2027-01-30', renewalMode: 'manual' }),
    );

    const { current } = await device.run(markRenewed(id));
    device = await device.restart();
    await device.run(saveService(current, { notes: 'Paid' }));
    await device.run(markRenewed(id));

    expect([
      current.nextRenewal,
      device.getData().services[id].nextRenewal,
    ]).toEqual(['2027-02-28', '2027-03-30']);
  });

  it('writes nothing when an auto plan rolls forward', async () => {
    const device = await startWithService(
      buildService({ nextRenewal: '2027-01-10' }),
    );
    const setItem = jest.spyOn(device.storage, 'setItem');

    await jest.advanceTimersByTimeAsync(48 * 60 * 60 * 1000);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('stores the rolled date on cancelling', async () => {
    const service = buildService({ nextRenewal: '2025-03-20' });
    const device = await startWithService(service);

    const { current } = await device.run(
      setServiceStatus(service.id, 'cancelled'),
    );

    expect(current).toMatchObject({
      status: 'cancelled',
      nextRenewal: '2027-01-20',
    });
  });

  it('drops the notes and payment method from a tombstone', async () => {
    const service = buildService({ notes: 'Private', paymentMethod: 'Visa' });
    const device = await startWithService(service);

    await device.run(deleteService(service.id));

    expect(device.getData().services[service.id]).toMatchObject({
      name: 'Nimbus',
      notes: null,
      paymentMethod: null,
    });
  });

  it('keeps both of two saves that overlap', async () => {
    const service = buildService();
    const device = await startWithService(service);

    await Promise.all([
      device.run(saveService(service, { plan: 'Pro' })),
      device.run(saveService(service, { notes: 'x' })),
    ]);

    expect(
      (await device.restart()).getData().services[service.id],
    ).toMatchObject({ plan: 'Pro', notes: 'x' });
  });
});

describe('a store at its limits', () => {
  const { records } = createSampleData(MAX_SERVICE_COUNT, '2027-01-10');
  const [firstService] = records.services;
  const spareCount = MAX_CREDENTIAL_COUNT - records.secretRefs.length;
  const secretRefs = records.secretRefs.concat(
    Array.from({ length: spareCount }, () => buildKey(firstService)),
  );
  const startFullDevice = () =>
    startDevice({
      platform: 'android',
      seed: { records: { ...records, secretRefs } },
    });

  it('saves an edit and opens whole again', async () => {
    const device = await startFullDevice();
    await device.run(saveService(firstService, { notes: 'é'.repeat(5000) }));

    const restarted = await device.restart();

    expect(selectServices(restarted.store.getState())).toHaveLength(
      MAX_SERVICE_COUNT,
    );
    expect(
      JSON.stringify(restarted.getData()) === JSON.stringify(device.getData()),
    ).toBe(true);
  });

  it('refuses another service and names the limit', async () => {
    const device = await startFullDevice();

    await expect(device.run(saveService(buildService(), {}))).rejects.toThrow(
      'up to 5,000 services',
    );
  });

  it('refuses another key and names the limit', async () => {
    const device = await startFullDevice();

    await expect(
      device.run(saveKey(buildKey(firstService), {}, { value: 'v' })),
    ).rejects.toThrow('up to 20,000 keys and accounts');
  });
});
