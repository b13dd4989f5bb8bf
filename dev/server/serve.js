// Serves the browser preview. `--release` serves a minified production bundle.
const Metro = require('metro');
const { createPreviewConfig } = require('./createPreviewConfig');

const HOST = '127.0.0.1';
const PROGRESS_INTERVAL = 3000;

const port = Number(process.env.PORT ?? 8081);
const isRelease = process.argv.includes('--release');
const bundlePath = `/dev/index.bundle?platform=web&dev=${!isRelease}&minify=${isRelease}`;

function createProgressReporter() {
  let lastPrintTime = Date.now();
  return {
    update({ type, transformedFileCount, totalFileCount, error }) {
      if (type === 'bundling_error') {
        console.error(error.message);
      }
      if (
        type.startsWith('bundle_transform_progressed') &&
        transformedFileCount > 0 &&
        Date.now() - lastPrintTime > PROGRESS_INTERVAL
      ) {
        lastPrintTime = Date.now();
        console.log(`  ${transformedFileCount} of ${totalFileCount} modules`);
      }
    },
  };
}

function exitWithError(error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Set PORT to another one.`
      : error.message,
  );
  process.exit(1);
}

async function servePreview() {
  console.log('Building the preview. The first build takes about a minute.');
  const config = createPreviewConfig({
    port,
    bundlePath,
    reporter: createProgressReporter(),
  });
  await Metro.runServer(config, { host: HOST, onError: exitWithError });
  const origin = `http://${HOST}:${port}`;
  const response = await fetch(origin + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The bundle request failed with status ${response.status}: ${body}`,
    );
  }
  console.log(`Renewkey is ready at ${origin}/preview`);
}

servePreview().catch(exitWithError);
