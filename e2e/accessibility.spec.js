const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./support/app');
const { scenes, setColorScheme, showScene } = require('./support/scenes');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// Both concern the browser's tab order, which a phone does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const scene of scenes) {
  test(`${scene.name} has no label, role or contrast failure`, async ({
    app,
    page,
  }) => {
    await showScene(app, scene);
    for (const colorScheme of ['light', 'dark']) {
      await setColorScheme(page, colorScheme);
      expect(await findViolations(page)).toEqual([]);
    }
  });
}
