import {
  buildAccount,
  buildKey,
  buildService,
} from '../../../test/support/builders';
import { searchCatalog } from '../catalog';
import { createTombstone } from '../records';
import { filterByQuery } from '../search';
import {
  filterEntries,
  getEntriesByName,
  getVisibleService,
  groupCredentials,
  sortEntries,
} from '../serviceList';

const getNames = entries => entries.map(entry => entry.service.name);
const buildEntries = (...fieldSets) =>
  getEntriesByName(fieldSets.map(fields => buildService(fields)));

describe('search', () => {
  const entries = buildEntries(
    { name: 'Café Logs' },
    { name: 'Löschwerk' },
    { name: 'Phone', catalogId: 'apple' },
  );

  it.each([
    ['cafe', 'Café Logs'],
    ['LOGS caf', 'Café Logs'],
    ['lösch'.normalize('NFC'), 'Löschwerk'],
    ['lösch'.normalize('NFD'), 'Löschwerk'],
    ['app store', 'Phone'],
  ])('for "%s" finds %s', (query, expectedName) => {
    expect(getNames(filterByQuery(entries, query))).toEqual([expectedName]);
  });

  it('treats pattern characters as text', () => {
    expect(filterByQuery(entries, '.*(')).toEqual([]);
  });

  it('puts catalogue names that start with the query first', () => {
    expect(searchCatalog('cloud')[0].name).toMatch(/^Cloud/);
  });
});

describe('order and filters', () => {
  const context = { today: '2027-01-10', currencies: ['USD', 'JPY'] };

  it('sorts A–Z ignoring case and accents', () => {
    expect(
      getNames(
        buildEntries({ name: 'Zed' }, { name: 'Éa' }, { name: 'apple' }),
      ),
    ).toEqual(['apple', 'Éa', 'Zed']);
  });

  it('sorts by monthly price within each currency', () => {
    const entries = buildEntries(
      { name: 'a', price: 1000, currency: 'JPY' },
      { name: 'b', price: 6000, cycle: 'yearly' },
      { name: 'c', price: null },
      { name: 'd', price: 2000 },
    );

    expect(getNames(sortEntries(entries, 'price', context))).toEqual([
      'd',
      'b',
      'a',
      'c',
    ]);
  });

  it('sorts by the rolled renewal date, with undated plans last', () => {
    const entries = buildEntries(
      { name: 'a' },
      { name: 'b', nextRenewal: '2020-01-25' },
      { name: 'c', nextRenewal: '2027-01-12' },
    );

    expect(getNames(sortEntries(entries, 'renewal', context))).toEqual([
      'c',
      'b',
      'a',
    ]);
  });

  it('applies the category and status filters together', () => {
    const entries = buildEntries(
      { name: 'a', category: 'dev' },
      { name: 'b', category: 'dev', status: 'cancelled' },
      { name: 'c', status: 'cancelled' },
    );

    expect(
      getNames(
        filterEntries(entries, { category: 'dev', status: 'cancelled' }),
      ),
    ).toEqual(['b']);
  });
});

describe('secrets stay reachable', () => {
  const service = buildService();

  it('shows a deleted card as cancelled while it has a live key', () => {
    const credentials = groupCredentials([buildKey(service)], []);

    expect(
      getVisibleService(createTombstone('services', service), credentials),
    ).toMatchObject({
      name: 'Nimbus',
      status: 'cancelled',
    });
  });

  it('lists a password as a key when its account is deleted', () => {
    const passwordRef = buildKey(service, { kind: 'consolePassword' });
    const tombstone = createTombstone(
      'accounts',
      buildAccount(service, { passwordRefId: passwordRef.id }),
    );

    expect(
      groupCredentials([passwordRef], [tombstone])[service.id].keys,
    ).toEqual([passwordRef]);
  });
});
