// Writes the licence notices of the direct dependencies, the packages in the
// release bundles and the bundled assets. Run it after a dependency change.
// Usage: node scripts/generateLicenses.js [entryFile]
const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { dependencies } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/assets/generated/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (?!Holder|and ).+$/gm;

// Standard texts. Any other licence uses the file of its first package.
const LICENSE_TEXT_PATHS = {
  'Apache-2.0': 'node_modules/@playwright/test/LICENSE',
  'CC0-1.0': 'node_modules/simple-icons/LICENSE.md',
  MIT: 'node_modules/react/LICENSE',
  'OFL-1.1': 'src/assets/licenses/Poppins-OFL.txt',
};

function readFile(filePath) {
  return fs
    .readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8')
    .replaceAll('\r\n', '\n');
}

// Hermes stores a string with any non-ASCII character as UTF-16.
function replaceTypography(text) {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function readCopyright(licensePath) {
  const lines = readFile(licensePath).match(COPYRIGHT_LINE_PATTERN) ?? [];
  return [...new Set(lines.map(line => line.trim()))].join('\n');
}

// Hard line breaks are removed so that the text wraps at the screen's width.
function readLicenseText(licensePath) {
  const text = readFile(licensePath)
    .replace(/(END OF TERMS AND CONDITIONS)[^]*/, '$1')
    .replace(/^[^]*?(?=SIL OPEN FONT LICENSE)/, '')
    .replace(/^Copyright (?:\(c\)|\d).*$/gm, '')
    .replace(/^(?:-{3,}$|#+ )/gm, '');
  return replaceTypography(text)
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readPackageNotice(directory) {
  const { name, license, author } = JSON.parse(
    readFile(path.join(directory, 'package.json')),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  const licensePath = fileName && path.join(directory, fileName);
  const authorName = author?.name ?? author?.replace(/ *[<(].*/, '');
  const copyright =
    (licensePath && readCopyright(licensePath)) ||
    `Copyright ${authorName || `the ${name} authors`}`;
  if (typeof license !== 'string') {
    throw new Error(`package.json of ${name} has no license string`);
  }
  return { name, license, copyright, licensePath };
}

function getAssetNotices() {
  return [
    {
      name: 'JetBrains Mono',
      license: 'OFL-1.1',
      copyright: readCopyright('src/assets/licenses/JetBrainsMono-OFL.txt'),
    },
    {
      name: 'Material Design Icons',
      license: 'Apache-2.0',
      copyright: 'Copyright Pictogrammers',
    },
    {
      name: 'Poppins',
      license: 'OFL-1.1',
      copyright: readCopyright('src/assets/licenses/Poppins-OFL.txt'),
    },
    {
      name: 'Simple Icons',
      license: 'CC0-1.0',
      copyright:
        'Simple Icons Collaborators. Brand icons are trademarks of their owners.',
    },
  ];
}

async function findPackageDirectories(entryFile) {
  const directories = Object.entries(dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([name]) => path.join(PROJECT_ROOT, 'node_modules', name));
  const config = await Metro.loadConfig(
    { cwd: PROJECT_ROOT },
    { reporter: { update() {} } },
  );
  for (const platform of ['ios', 'android']) {
    const graph = await Metro.buildGraph(config, {
      entries: [path.resolve(PROJECT_ROOT, entryFile)],
      platform,
      dev: false,
    });
    for (const modulePath of graph.dependencies.keys()) {
      directories.push(modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0]);
    }
  }
  return [...new Set(directories)].filter(Boolean);
}

async function generateLicenses(entryFile = 'index.js') {
  const directories = await findPackageDirectories(entryFile);
  const notices = [...directories.map(readPackageNotice), ...getAssetNotices()];
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  const sortedNotices = [...noticesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );

  const packages = [];
  const texts = {};
  for (const { name, license, copyright, licensePath } of sortedNotices) {
    packages.push({ name, license, copyright });
    texts[license] ??= readLicenseText(
      LICENSE_TEXT_PATHS[license] ?? licensePath,
    );
  }

  fs.writeFileSync(
    path.join(PROJECT_ROOT, OUTPUT_PATH),
    `${JSON.stringify({ packages, texts }, null, 2)}\n`,
  );
  console.log(`Wrote ${packages.length} notices to ${OUTPUT_PATH}.`);
}

generateLicenses(process.argv[2]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
