// Builds both release bundles into build/ and fails if one includes development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const DEVELOPMENT_PATH =
  /^(dev|test|e2e|bench|node_modules\/react-native-web)\//;

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const sources = buildBundle(platform);
  if (!sources.includes('App.js')) {
    throw new Error(
      `The ${platform} source map does not list App.js, so its paths cannot be checked.`,
    );
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_PATH.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle includes ${developmentSources.join(', ')}.`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}
