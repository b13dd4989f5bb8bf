import {
  buildCard,
  buildKey,
  buildKeychainItem,
  KEY_VALUE,
} from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import {
  deleteAccount,
  deleteKey,
  saveAccount,
  saveKey,
} from '../thunks/credentials';
import { copySecret, readSecret } from '../thunks/secretReads';
import { deleteService } from '../thunks/services';
import { unlockApp } from '../thunks/session';

const { seed, service, key, passwordRef, account } = buildCard();

let device;

const readStoredItem = id =>
  device.run(readSecret(device.getData().secretRefs[id]));

beforeEach(async () => {
  installFakeClock();
  device = await startDevice({ seed });
});

describe('reading', () => {
  it.each([
    ['missing', () => device.keychain.items.delete(key.keychainKey)],
    [
      'stale',
      () =>
        device.keychain.items.set(
          ...buildKeychainItem(key, 'old', {
            secretUpdatedAt: '2019-01-01T00:00:00.000Z',
          }),
        ),
    ],
    [
      'unreadable',
      () => device.keychain.items.set(key.keychainKey, 'not JSON'),
    ],
    ['unreadable', () => Object.assign(device.keychain.faults, { read: true })],
  ])(
    'reports a %s item and copies nothing',
    async (expectedProblem, damageItem) => {
      damageItem();

      expect(await device.run(copySecret(key))).toBe(expectedProblem);
      expect(device.clipboard.peekText()).toBe('');
    },
  );

  it('uses an item that arrived before its newer reference', async () => {
    device.keychain.items.set(
      ...buildKeychainItem(key, 'rotated', {
        secretUpdatedAt: '2026-01-01T00:00:00.000Z',
      }),
    );

    expect((await readStoredItem(key.id)).value).toBe('rotated');
  });

  it('makes no keychain call at launch', async () => {
    const getItem = jest.spyOn(device.keychain, 'getItem');

    await device.restart();

    expect(getItem).not.toHaveBeenCalled();
  });
});

describe('saving a key', () => {
  const newKey = buildKey(service, { label: 'new' });

  it('saves no reference when the keychain write fails', async () => {
    device.keychain.faults.write = true;

    await expect(
      device.run(saveKey(newKey, {}, { value: 'v' })),
    ).rejects.toThrow('Couldn’t write to the keychain');
    expect(device.getData().secretRefs[newKey.id]).toBeUndefined();
  });

  it('leaves no item when the reference cannot be saved', async () => {
    device.storage.faults.write = true;

    await expect(
      device.run(saveKey(newKey, {}, { value: 'v' })),
    ).rejects.toThrow('Couldn’t save');
    expect(device.keychain.items.has(newKey.keychainKey)).toBe(false);
  });

  it('restores the previous value when an overwrite deletes it and then fails', async () => {
    jest
      .spyOn(device.keychain, 'setItem')
      .mockImplementationOnce(async keychainKey => {
        device.keychain.items.delete(keychainKey);
        throw new Error('SecItemAdd failed.');
      });

    await expect(
      device.run(saveKey(key, {}, { value: 'new' })),
    ).rejects.toThrow();
    expect((await readStoredItem(key.id)).value).toBe(KEY_VALUE);
  });

  it('keeps the value and its date when only the label changes', async () => {
    await device.run(saveKey(key, { label: 'live' }, { value: '' }));

    expect(await readStoredItem(key.id)).toMatchObject({
      value: KEY_VALUE,
      secretUpdatedAt: key.secretUpdatedAt,
    });
  });

  it('keeps the value when only the access key ID changes', async () => {
    await device.run(
      saveKey(key, { kind: 'accessKey' }, { value: '', accessKeyId: 'ID1' }),
    );

    expect(await readStoredItem(key.id)).toMatchObject({
      value: KEY_VALUE,
      accessKeyId: 'ID1',
    });
  });

  it('keeps the access key ID when only the value changes', async () => {
    device.keychain.items.set(
      ...buildKeychainItem(key, KEY_VALUE, { accessKeyId: 'ID1' }),
    );

    await device.run(saveKey(key, {}, { value: 'new' }));

    expect(await readStoredItem(key.id)).toMatchObject({
      value: 'new',
      accessKeyId: 'ID1',
    });
  });

  it('replaces an item that cannot be parsed', async () => {
    device.keychain.items.set(key.keychainKey, 'not JSON');

    await device.run(saveKey(key, {}, { value: 'new' }));

    expect((await readStoredItem(key.id)).value).toBe('new');
  });

  it('stamps a rotation after the previous one when the clock is behind', async () => {
    jest.setSystemTime(new Date('2019-01-01'));

    await device.run(saveKey(key, {}, { value: 'new' }));

    expect(device.getData().secretRefs[key.id].secretUpdatedAt).toBe(
      '2020-01-01T12:00:00.001Z',
    );
  });

  it('asks for the value again when the key was deleted while its form was open', async () => {
    await device.run(deleteKey(key.id));

    await expect(
      device.run(saveKey(key, { label: 'live' }, { value: '' })),
    ).rejects.toMatchObject({
      fieldName: 'secretValue',
    });
  });
});

describe('deleting', () => {
  it.each([
    ['a key', deleteKey(key.id), [passwordRef.keychainKey]],
    ['an account', deleteAccount(account.id), [key.keychainKey]],
    [
      'a password',
      saveAccount(account, {}, { password: '', isPasswordRemoved: true }),
      [key.keychainKey],
    ],
    ['a card', deleteService(service.id), []],
  ])(
    '%s removes its keychain items and no others',
    async (_name, thunk, expectedKeys) => {
      await device.run(thunk);

      expect(await device.keychain.listKeys()).toEqual(expectedKeys);
    },
  );

  it('retries a failed removal after a restart', async () => {
    device.keychain.faults.remove = true;
    await device.run(deleteKey(key.id));
    device.keychain.faults.remove = false;

    await device.restart();

    expect(device.keychain.items.has(key.keychainKey)).toBe(false);
  });

  it('keeps an item that was written after the deletion', async () => {
    await device.setAppState('background', 'active');
    await device.run(deleteKey(key.id));
    device.keychain.items.set(
      ...buildKeychainItem(key, 'later', {
        secretUpdatedAt: '2028-01-01T00:00:00.000Z',
      }),
    );

    await device.run(unlockApp());

    expect(device.keychain.items.has(key.keychainKey)).toBe(true);
  });

  it('keeps an item that has no reference yet', async () => {
    const [keychainKey, text] = buildKeychainItem(buildKey(service), 'early');
    device.keychain.items.set(keychainKey, text);

    await device.run(deleteService(service.id));

    expect(await device.keychain.listKeys()).toEqual([keychainKey]);
  });
});
