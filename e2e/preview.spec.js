const { expect, test } = require('./support/app');

test('at phone width the page is only the app', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByText('Device controls')).toHaveCount(0);
});

test('2,000 sample services survive a reload', async ({ app, page }) => {
  await app.launch(2000);
  await page.reload();
  await app.unlock();
  await app.fill('Search services', 'GitHub Ops');

  await expect(app.getButton(/^GitHub Ops,/)).toBeVisible();
});

test('the search field stays in view while the list scrolls', async ({
  app,
  page,
}) => {
  await app.launch(60);
  await app.unlock();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1500);

  await expect(app.getText('Renewing in 30 days')).not.toBeInViewport();
  await expect(app.getField('Search services')).toBeInViewport();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel loads sample services', async ({ app }) => {
    await app.launch();
    await app.press('Load 12');
    await app.getText('Reminders (50 pending)').waitFor();
    await app.unlock();

    await expect(app.getButton(/^Apple Account,/)).toBeVisible();
  });

  test('a reminder tapped in the panel opens its card after the unlock', async ({
    app,
  }) => {
    await app.launch(1);
    await app.press('Tap');
    await app.unlock();

    await expect(app.getButton('Edit card')).toBeVisible();
  });
});
