import { screen } from '@testing-library/react-native';
import { seedDevice } from '../../dev/seedDevice';
import { createChunkedStorage } from '../../src/Redux/persistence/chunkedStorage';
import { buildService } from '../support/builders';
import {
  advanceTime,
  createAdapters,
  press,
  renderApp,
} from '../support/renderApp';

let adapters;

const launchApp = () => renderApp({ adapters, isLocked: true });

async function expectServiceAfterUnlock() {
  await press('Unlock');
  expect(screen.getByRole('button', { name: /^Nimbus,/ })).toBeOnTheScreen();
}

beforeEach(async () => {
  adapters = await createAdapters({
    seed: { records: { services: [buildService()] } },
  });
});

describe('opening stored data', () => {
  it('writes nothing after a failed read', async () => {
    adapters.storage.faults.read = true;
    const setItem = jest.spyOn(adapters.storage, 'setItem');

    await launchApp();
    await advanceTime(60000);

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('opens on Retry once the read works', async () => {
    adapters.storage.faults.read = true;
    await launchApp();
    adapters.storage.faults.read = false;

    await press('Retry');

    await expectServiceAfterUnlock();
  });

  it('opens the previous copy on request', async () => {
    await seedDevice(adapters, { settings: { reminderHour: 1 } });
    adapters.storage.items.delete('renewkey.chunk.2.0');
    await launchApp();

    await press('Use the previous copy');

    await expectServiceAfterUnlock();
  });

  it('waits for a read that takes a minute', async () => {
    const { getItem } = adapters.storage;
    jest
      .spyOn(adapters.storage, 'getItem')
      .mockImplementationOnce(
        key =>
          new Promise(resolve =>
            setTimeout(() => resolve(getItem(key)), 60000),
          ),
      );
    await launchApp();

    await advanceTime(60000);

    await expectServiceAfterUnlock();
  });

  it('asks for an update and leaves a newer format untouched', async () => {
    await createChunkedStorage(adapters.storage).writeText(
      '{"_persist":{"version":99}}',
    );
    const itemsBefore = new Map(adapters.storage.items);

    await launchApp();

    expect(screen.getByText('Update Renewkey')).toBeOnTheScreen();
    expect(adapters.storage.items).toEqual(itemsBefore);
  });
});
