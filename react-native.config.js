const fs = require('node:fs');
const path = require('node:path');

const MODULES_DIRECTORY = path.join(__dirname, 'modules');

// Autolinking needs a package.json in each module, beside its podspec.
const localModules = fs
  .readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => [name, { root: path.join(MODULES_DIRECTORY, name) }]);

module.exports = { dependencies: Object.fromEntries(localModules) };
