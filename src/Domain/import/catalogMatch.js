import once from 'lodash-es/once';
import catalog from '../../assets/catalog.json';
import { compactName } from './columns';

const HOST_PATTERN =
  /^(?:https?:\/\/(?:[^/?#@]*@)?)?((?:[a-z0-9_-]+\.)+[a-z0-9-]+)(?:[:/?#]|$)/i;
const MAX_HOST_SEARCH_LENGTH = 512;

const getEntriesByName = once(() => {
  const entries = new Map();
  for (const entry of catalog) {
    for (const alias of entry.aliases.map(compactName)) {
      // An alias of several entries, such as "Domains", identifies none.
      const isShared = entries.has(alias) && entries.get(alias) !== entry;
      entries.set(alias, isShared ? null : entry);
    }
  }
  catalog.forEach(entry => entries.set(compactName(entry.name), entry));
  return entries;
});

const getEntriesByDomain = once(
  () =>
    new Map(
      catalog.flatMap(entry => entry.domains.map(domain => [domain, entry])),
    ),
);

/** The lower-case host of a web address or a bare host, without "www."; otherwise null. */
export function getHost(url) {
  const host = HOST_PATTERN.exec(
    (url ?? '').trim().slice(0, MAX_HOST_SEARCH_LENGTH),
  )?.[1];
  return host?.toLowerCase().replace(/^www\./, '') ?? null;
}

/** The entry with the longest domain that `host` is in, or null. */
export function findEntryByHost(host) {
  const labels = host?.split('.') ?? [];
  return (
    labels
      .map((_, index) =>
        getEntriesByDomain().get(labels.slice(index).join('.')),
      )
      .find(Boolean) ?? null
  );
}

export function findEntryByName(name) {
  return getEntriesByName().get(compactName(name)) ?? null;
}

/** Also finds a name that is followed by a plan, such as "Netflix Premium". */
export function findEntryByNameWithPlan(name) {
  return (
    findEntryByName(name) ??
    findEntryByName(
      name.replace(
        /\s+(pro|plus|premium|family|duo|teams?|business|basic|standard|individual|personal|\(.*\))$/i,
        '',
      ),
    )
  );
}
