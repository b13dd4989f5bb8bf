const fs = require('node:fs');
const path = require('node:path');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const STRING_LITERAL = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

/** The entries of the icon font whose name is a whole string literal under src/. */
function findGlyphs() {
  const literals = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(
      fileName => fileName.endsWith('.js') && !fileName.includes('__tests__'),
    )
    .flatMap(
      fileName =>
        fs
          .readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')
          .match(STRING_LITERAL) ?? [],
    );
  const names = [...new Set(literals)]
    .filter(name => Object.hasOwn(glyphMap, name))
    .sort();
  return Object.fromEntries(names.map(name => [name, glyphMap[name]]));
}

module.exports = { findGlyphs };
