const fs = require('node:fs');
const path = require('node:path');
const { findGlyphs } = require('./findGlyphs');

fs.writeFileSync(
  path.join(__dirname, '../src/assets/generated/glyphs.json'),
  `${JSON.stringify(findGlyphs(), null, 2)}\n`,
);
