// Writes the Simple Icons glyph and colour of each catalogue entry.
// Review every added icon: unrelated brands can share a slug.
const fs = require('node:fs');
const path = require('node:path');
const simpleIcons = require('simple-icons');
const catalog = require('../src/assets/catalog.json');

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/assets/generated/brandIcons.json',
);
const MAX_PATH_LENGTH = 4000;

// The default slug is the catalogue id without hyphens; null selects no icon.
const SLUG_OVERRIDES = {
  'apple-developer': 'apple',
  bunny: 'bunnydotnet',
  fly: 'flydotio',
  gemini: 'googlegemini',
  'google-workspace': 'google',
  mistral: 'mistralai',
  plausible: 'plausibleanalytics',
};

const iconsBySlug = new Map(
  Object.values(simpleIcons).map(icon => [icon.slug, icon]),
);

function findIcon(catalogId) {
  return iconsBySlug.get(
    catalogId in SLUG_OVERRIDES
      ? SLUG_OVERRIDES[catalogId]
      : catalogId.replaceAll('-', ''),
  );
}

// An icon with its own licence is outside the package's CC0 dedication.
function canBundleIcon(icon) {
  const isPublicDomain = !icon.license || icon.license.type === 'CC0-1.0';
  return isPublicDomain && icon.path.length <= MAX_PATH_LENGTH;
}

const brandIcons = {};
for (const { id } of catalog) {
  const icon = findIcon(id);
  if (icon && canBundleIcon(icon)) {
    brandIcons[id] = { color: `#${icon.hex}`, path: icon.path };
  }
}

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(brandIcons, null, 2)}\n`);
console.log(
  `Wrote ${Object.keys(brandIcons).length} icons for ${catalog.length} entries.`,
);
