import once from 'lodash-es/once';
import sortBy from 'lodash-es/sortBy';
import catalog from '../assets/catalog.json';
import { memoizeByValue } from '../Utils/memoize';
import { filterByQuery, normalizeText } from './search';

const entriesById = new Map(catalog.map(entry => [entry.id, entry]));

export function getCatalogEntry(catalogId) {
  return entriesById.get(catalogId) ?? null;
}

/** The normalized name and aliases of an entry; '' for an unknown `catalogId`. */
export const getCatalogSearchText = memoizeByValue(catalogId => {
  const entry = getCatalogEntry(catalogId);
  return entry ? normalizeText([entry.name, ...entry.aliases].join(' ')) : '';
});

const getSearchableEntries = once(() =>
  sortBy(
    catalog.map(entry => ({
      ...entry,
      searchText: getCatalogSearchText(entry.id),
    })),
    'searchText',
  ),
);

/** A–Z, with names that start with `query` first. A null `category` matches all. */
export function searchCatalog(query, category = null) {
  const prefix = normalizeText(query.trim());
  const matches = filterByQuery(getSearchableEntries(), query).filter(
    entry => category === null || entry.category === category,
  );
  return sortBy(matches, entry => !entry.searchText.startsWith(prefix));
}
