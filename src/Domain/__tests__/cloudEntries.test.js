import omit from 'lodash-es/omit';
import { buildCard } from '../../../test/support/builders';
import { buildEntry } from '../../../test/support/syncBackends';
import { parseEntry } from '../cloudEntries';

const { service, key, account } = buildCard();

describe('parseEntry', () => {
  it.each([
    ['services', service, ['notes', 'customDays', 'priceHistory', 'deletedAt']],
    ['secretRefs', key, ['expiryDate', 'deletedAt']],
    ['accounts', account, ['passkeyLocation', 'shortcutUrl', 'deletedAt']],
  ])(
    'fills in the omitted optional fields of %s',
    (name, record, fieldNames) => {
      expect(parseEntry(buildEntry(name, omit(record, fieldNames)))).toEqual(
        record,
      );
    },
  );

  it('keeps an unknown field', () => {
    const record = { ...service, futureField: [1] };

    expect(parseEntry(buildEntry('services', record))).toEqual(record);
  });

  it.each([
    ['an omitted required field', { record: omit(service, 'currency') }],
    ['a value out of range', { record: { ...service, price: -1 } }],
    ['an unknown collection', { collectionName: 'settings' }],
    ['another record’s id', { id: key.id }],
    ['no record', { record: null }],
    ['a string as the record', { record: 'text' }],
  ])('returns null for %s', (_description, fields) => {
    expect(
      parseEntry({ ...buildEntry('services', service), ...fields }),
    ).toBeNull();
  });
});
