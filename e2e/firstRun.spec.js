const { expect, test } = require('./support/app');

const KEY_VALUE = 'example-key-7f3a';

async function addYearlyPlan(app, name, price, currency) {
  await app.startNewCard(name);
  await app.fill('Price', price);
  await app.press(/^Currency/);
  await app.fill('Search currencies', currency);
  await app.choose(new RegExp(`^${currency},`));
  await app.choose('Yearly');
  await app.press('Save');
  await app.getButton('Add key').waitFor();
}

async function addGitHubWithKey(app) {
  await addYearlyPlan(app, 'GitHub', '120.00', 'USD');
  await app.press('Add key');
  await app.fill('Label', 'prod');
  await app.fill('Secret value', KEY_VALUE);
  await app.press('Save');
  await app.getButton('Reveal prod').waitFor();
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.unlock();
});

test('two yearly plans give two monthly totals that survive a reload', async ({
  app,
  page,
}) => {
  await addYearlyPlan(app, 'GitHub', '120.00', 'USD');
  await app.press('Back');
  await addYearlyPlan(app, 'Figma', '60,00', 'EUR');
  await page.reload();
  await app.unlock();

  await expect(page.getByTestId('monthly-total')).toHaveText([
    '€5.00 EUR',
    '$10.00 USD',
  ]);
});

test('a key can be revealed after a reload', async ({ app, page }) => {
  await addGitHubWithKey(app);
  await page.reload();
  await app.unlock();
  await app.openCard('GitHub');
  await app.press('Reveal prod');

  await expect(app.getText(KEY_VALUE)).toBeVisible();
});

test('copying a key puts it on the clipboard', async ({ app, page }) => {
  await addGitHubWithKey(app);
  await app.press('Copy prod');

  await expect
    .poll(() => page.evaluate(() => window.fakes.clipboard.peekText()))
    .toBe(KEY_VALUE);
});

test('the browser storage of the app holds the reference and not the value', async ({
  app,
  page,
}) => {
  await addGitHubWithKey(app);
  await page.reload();
  await app.unlock();
  const storedText = await page.evaluate(() => {
    const { items } = window.fakes.storage;
    return [...items.keys()].map(items.get).join('');
  });

  expect(storedText).toContain('"keychainKey":"svc.');
  expect(storedText).not.toContain(KEY_VALUE);
});

test('typing into the hidden secret field keeps every character', async ({
  app,
}) => {
  await addYearlyPlan(app, 'GitHub', '120.00', 'USD');
  await app.press('Add key');
  await app.getField('Secret value').pressSequentially('ab-"cdX');
  await app.getField('Secret value').press('Backspace');
  await app.press('Show secret value');

  await expect(app.getField('Secret value')).toHaveValue('ab-"cd');
});
