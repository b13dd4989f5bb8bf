import deburr from 'lodash-es/deburr';

const NON_ASCII = /[^ -~]/;

/** Removes the differences that search and A–Z order ignore: case and accents. */
export function normalizeText(text) {
  const plainText = NON_ASCII.test(text)
    ? deburr(text.normalize('NFKD')).replace(/’/g, "'")
    : text;
  return plainText.toLowerCase();
}

/** The entries whose normalized `searchText` contains every word of `query`. */
export function filterByQuery(entries, query) {
  return normalizeText(query)
    .split(/\s+/)
    .filter(Boolean)
    .reduce(
      (matches, word) =>
        matches.filter(entry => entry.searchText.includes(word)),
      entries,
    );
}
