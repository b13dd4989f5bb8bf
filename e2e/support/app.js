const { test: baseTest, expect } = require('@playwright/test');

// The libraries still use props that only react-native-web has deprecated.
const RENDERER_DEPRECATIONS =
  /props\.pointerEvents is deprecated|"shadow\*" style props|TouchableWithoutFeedback is deprecated/;

/** The steps that flows, scenes and the benchmark share. */
function createAppDriver(page) {
  const app = {
    page,
    getButton: name =>
      page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .first(),
    getText: text => page.getByText(text).filter({ visible: true }).first(),
    getField: name => page.getByRole('textbox', { name, exact: true }),
    press: name => app.getButton(name).click(),
    choose: name => page.getByRole('radio', { name }).first().click(),
    fill: (name, text) => app.getField(name).fill(text),
    openTab: name => page.getByRole('tab', { name }).click(),
    unlock: () => app.press('Unlock'),
    setAppState: state =>
      page.evaluate(
        nextState => window.fakes.appLifecycle.setState(nextState),
        state,
      ),
    setFault: (adapterName, faultName, value = true) =>
      page.evaluate(
        fault => {
          window.fakes[fault.adapterName].faults[fault.faultName] = fault.value;
        },
        { adapterName, faultName, value },
      ),
    async launch(serviceCount) {
      await page.goto(
        serviceCount ? `/preview?serviceCount=${serviceCount}` : '/preview',
      );
      await app.getButton('Unlock').waitFor({ timeout: 60000 });
    },
    async startNewCard(name) {
      await app.press('Add service');
      await app.fill('Search popular services', name);
      await app.press(new RegExp(`^${name},`));
    },
    async openCard(name) {
      await app.fill('Search services', name);
      await app.getButton('Cancel search').waitFor();
      await app.press(new RegExp(`^${name},`));
    },
    async pickDate(label, date) {
      await app.press(new RegExp(`^${label},`));
      await app.fill('Date as YYYY-MM-DD', date);
      await app.press('Done');
    },
  };
  return app;
}

/** Provides `app`, and fails a test that logs a warning or contacts another host. */
const test = baseTest.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !RENDERER_DEPRECATIONS.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (/^http/.test(request.url()) && !request.url().startsWith(baseURL)) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await provideFixture(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { createAppDriver, expect, test };
