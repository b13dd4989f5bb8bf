const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'No chromium is on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
  ],
};

module.exports = { launchOptions };
