import { Platform } from 'react-native';
import { keychain } from '../keychain';

// Only the native object is mocked, so the library's option defaults apply.
const mockNative = {
  getItem: jest.fn(),
  hasItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
  getAllItems: jest.fn(),
};

jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () =>
    function createNativeObject() {
      return mockNative;
    },
}));

const KEY = 'svc.service-id.secret-id';
const SECRET = 'sk-marker-secret';
const SCOPE = { service: 'renewkey', iosSynchronizable: true };

beforeEach(() => {
  Object.values(mockNative).forEach(method => method.mockReset());
});

describe('keychain', () => {
  it('is synchronized on iOS only', () => {
    expect(keychain.isSynchronized).toBe(Platform.OS === 'ios');
  });

  it.each([
    ['getItem', 'getItem'],
    ['setItem', 'setItem'],
    ['removeItem', 'deleteItem'],
    ['listKeys', 'getAllItems'],
  ])(
    'rejects without the native message when %s fails',
    async (method, nativeMethod) => {
      mockNative[nativeMethod].mockRejectedValue(new Error(SECRET));

      await expect(keychain[method](KEY, SECRET)).rejects.toEqual(
        new Error(`keychain.${method} failed with code E_UNKNOWN`),
      );
    },
  );
});

describe('keychain.setItem', () => {
  it('writes a synchronizable item without access control', async () => {
    await keychain.setItem(KEY, SECRET);

    expect(mockNative.setItem.mock.calls).toEqual([
      [{ ...SCOPE, key: KEY, value: SECRET, accessControl: 'none' }],
    ]);
  });
});

describe('keychain.getItem', () => {
  it('reads in the scope of the write, without a prompt', async () => {
    await keychain.getItem(KEY);

    expect(mockNative.getItem.mock.calls).toEqual([
      [{ ...SCOPE, key: KEY, includeValue: true }],
    ]);
  });

  it('checks existence in the scope of the write', async () => {
    await keychain.getItem(KEY);

    expect(mockNative.hasItem.mock.calls).toEqual([[{ ...SCOPE, key: KEY }]]);
  });

  it.each([SECRET, ''])('resolves with the stored value "%s"', async value => {
    mockNative.getItem.mockResolvedValue({ key: KEY, value });

    await expect(keychain.getItem(KEY)).resolves.toBe(value);
  });

  describe.each([
    ['null', null],
    ['an item without a value', { key: KEY }],
  ])('when the library returns %s', (_description, item) => {
    beforeEach(() => mockNative.getItem.mockResolvedValue(item));

    it('resolves with null if no entry exists', async () => {
      mockNative.hasItem.mockResolvedValue(false);

      await expect(keychain.getItem(KEY)).resolves.toBeNull();
    });

    it('rejects if an entry exists', async () => {
      mockNative.hasItem.mockResolvedValue(true);

      await expect(keychain.getItem(KEY)).rejects.toMatchObject({
        code: 'E_UNREADABLE',
      });
    });
  });

  it('keeps the code of an integrity violation', async () => {
    mockNative.getItem.mockRejectedValue(
      new Error('[E_INTEGRITY_VIOLATION] Tampering detected'),
    );

    await expect(keychain.getItem(KEY)).rejects.toMatchObject({
      code: 'E_INTEGRITY_VIOLATION',
    });
  });
});

describe('keychain.removeItem', () => {
  it('deletes in the scope of the write', async () => {
    await keychain.removeItem(KEY);

    expect(mockNative.deleteItem.mock.calls).toEqual([
      [{ ...SCOPE, key: KEY }],
    ]);
  });

  it('resolves when the item is missing', async () => {
    mockNative.deleteItem.mockResolvedValue(false);

    await expect(keychain.removeItem(KEY)).resolves.toBeUndefined();
  });
});

describe('keychain.listKeys', () => {
  beforeEach(() => {
    mockNative.getAllItems.mockResolvedValue([{ key: 'a' }, { key: 'b' }]);
  });

  it('makes one request that excludes values', async () => {
    await keychain.listKeys();

    expect(mockNative.getAllItems.mock.calls).toEqual([
      [{ ...SCOPE, includeValues: false }],
    ]);
  });

  it('resolves with the keys', async () => {
    await expect(keychain.listKeys()).resolves.toEqual(['a', 'b']);
  });
});
