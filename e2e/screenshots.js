const { test } = require('./support/app');
const { scenes, setColorScheme, showScene } = require('./support/scenes');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });
    for (const scene of scenes) {
      test(scene.name, async ({ app, page }) => {
        await showScene(app, scene);
        for (const colorScheme of ['light', 'dark']) {
          await setColorScheme(page, colorScheme);
          await page.screenshot({
            path: `screenshots/${viewport.width}-${colorScheme}/${scene.name}.png`,
          });
        }
      });
    }
  });
}
