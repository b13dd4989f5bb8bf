import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

describe('storage', () => {
  it('writes the text under the unchanged key', async () => {
    await storage.setItem('manifest', '{}');

    expect(AsyncStorage.setItem).toHaveBeenLastCalledWith('manifest', '{}');
  });

  it('reads stored text', async () => {
    await AsyncStorage.setItem('manifest', '{}');

    await expect(storage.getItem('manifest')).resolves.toBe('{}');
  });

  it('resolves with null for a missing key', async () => {
    await expect(storage.getItem('manifest')).resolves.toBeNull();
  });

  it('removes a key', async () => {
    await AsyncStorage.setItem('manifest', '{}');

    await storage.removeItem('manifest');

    await expect(AsyncStorage.getItem('manifest')).resolves.toBeNull();
  });

  it('lists the stored keys', async () => {
    await AsyncStorage.setItem('manifest', '{}');

    await expect(storage.getAllKeys()).resolves.toEqual(['manifest']);
  });

  it.each(['getItem', 'setItem', 'removeItem', 'getAllKeys'])(
    'rejects without the library message when %s fails',
    async method => {
      AsyncStorage[method].mockRejectedValueOnce(new Error('disk is full'));

      await expect(storage[method]('manifest', '{}')).rejects.toEqual(
        new Error(`storage.${method} failed with code E_UNKNOWN`),
      );
    },
  );
});
