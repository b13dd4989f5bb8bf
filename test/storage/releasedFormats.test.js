import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { COLLECTION_NAMES, isLive } from '../../src/Domain/records';
import { findInvalidField } from '../../src/Domain/recordValidation';
import { openDatabase } from '../../src/Redux/persistence/database';
import { readKeychainItem } from '../../src/Redux/thunks/secretReads';
import fixture from './format-1.json';

describe('data stored in format version 1', () => {
  let adapters;
  let data;

  beforeEach(async () => {
    const maps = {
      storage: new Map(Object.entries(fixture.storage)),
      keychain: new Map(Object.entries(fixture.keychain)),
    };
    adapters = createFakeAdapters({ maps });
    ({ data } = await openDatabase(adapters.storage));
  });

  it('opens with every stored value', () => {
    expect(data).toMatchObject(fixture.expectedData);
  });

  it.each(COLLECTION_NAMES)('has only valid %s', collectionName => {
    const invalidFields = Object.values(data[collectionName]).map(record =>
      findInvalidField(collectionName, record),
    );

    expect(new Set(invalidFields)).toEqual(new Set([null]));
  });

  it('has a readable keychain item for each live secret', async () => {
    const reads = await Promise.all(
      Object.values(data.secretRefs)
        .filter(isLive)
        .map(secretRef => readKeychainItem(adapters.keychain, secretRef)),
    );

    expect(reads.map(read => read.item)).toMatchObject([
      { value: 'example-key-1', accessKeyId: 'EXAMPLEID' },
      { value: 'example-password-1' },
    ]);
  });
});
