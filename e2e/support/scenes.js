const fs = require('node:fs');
const path = require('node:path');

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const SCENE_TIME = new Date('2027-01-10T08:00:00Z');
const IDLE_DURATION = 450;

/** A scene is one screen in one state: `{ name, serviceCount, isLocked, prepare(app) }`. */
const scenes = fs
  .readdirSync(SCENE_DIRECTORY)
  .flatMap(fileName => require(path.join(SCENE_DIRECTORY, fileName)));

async function showScene(app, { serviceCount = 0, isLocked = false, prepare }) {
  await app.page.clock.setSystemTime(SCENE_TIME);
  await app.launch(serviceCount);
  if (!isLocked) {
    await app.unlock();
  }
  await prepare?.(app);
  await app.page.evaluate(() => document.fonts.ready);
}

/** Runs in the page. Resolves once nothing has changed for `idleDuration`, so animations have ended. */
function waitUntilIdle(idleDuration) {
  return new Promise(resolve => {
    let timer = setTimeout(resolve, idleDuration);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleDuration);
    }).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
  });
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitUntilIdle, IDLE_DURATION);
}

module.exports = { scenes, setColorScheme, showScene };
