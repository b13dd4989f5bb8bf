import { createSampleData } from '../../../dev/sampleData';
import {
  buildAccount,
  buildKey,
  buildService,
} from '../../../test/support/builders';
import { COLLECTION_NAMES, createTombstone } from '../records';
import { findInvalidField } from '../recordValidation';

const service = buildService();

describe('findInvalidField', () => {
  it.each(COLLECTION_NAMES)('accepts the tombstones of %s', collectionName => {
    const records = createSampleData(40, '2027-01-10').records[collectionName];
    const invalidFields = records.map(record =>
      findInvalidField(collectionName, createTombstone(collectionName, record)),
    );

    expect(invalidFields.filter(Boolean)).toEqual([]);
  });

  it.each([
    ['services', 'name', buildService({ name: 'x'.repeat(81) })],
    ['services', 'price', buildService({ price: 9.99 })],
    ['services', 'currency', buildService({ currency: 'constructor' })],
    ['services', 'cycle', buildService({ cycle: 'custom' })],
    ['services', 'nextRenewal', buildService({ nextRenewal: '2027-02-30' })],
    ['services', 'priceHistory', buildService({ priceHistory: [null] })],
    ['services', 'id', null],
    [
      'secretRefs',
      'keychainKey',
      buildKey(service, { keychainKey: 'svc.other' }),
    ],
    [
      'accounts',
      'passkeyLocation',
      buildAccount(service, { signInMethod: 'passkey' }),
    ],
    [
      'accounts',
      'shortcutUrl',
      buildAccount(service, { shortcutUrl: 'http://example.com' }),
    ],
  ])('names the invalid %s field %s', (collectionName, fieldName, record) => {
    expect(findInvalidField(collectionName, record)).toBe(fieldName);
  });
});
