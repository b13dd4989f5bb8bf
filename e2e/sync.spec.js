const { expect, test } = require('./support/app');

async function syncNow(app) {
  await app.press(/^Sync status/);
  await app.press('Sync now');
  await app.press('Close');
}

test('at 320 wide the longest sync badge leaves the title whole', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch(1);
  await app.unlock();
  await page.evaluate(() => window.fakes.syncStore.setCloud(null));
  await app.getText('Local only').waitFor();

  const overflowWidth = await page
    .getByRole('heading', { name: 'Renewkey' })
    .evaluate(title => title.scrollWidth - title.clientWidth);

  expect(overflowWidth).toBe(0);
});

test.describe('with the sync controls', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('a deletion on another device arrives after a reload', async ({
    app,
    page,
  }) => {
    await app.launch(1);
    await app.press('Delete the first card');
    await page.reload();
    await app.unlock();

    await expect(app.getText('No services yet')).toBeVisible();
  });

  test('a key from another device waits for its secret', async ({ app }) => {
    await app.launch(1);
    await app.unlock();
    await app.press('Add a key without its secret');
    await syncNow(app);
    await app.openCard('Apple Account');

    await expect(app.getText(/^Not on this device yet/)).toBeVisible();
  });

  test('a disconnected cloud shows as offline', async ({ app, page }) => {
    await app.launch(1);
    await app.unlock();
    await page.getByLabel('Disconnect').check();
    await syncNow(app);

    await expect(app.getButton('Sync status, Offline')).toBeVisible();
  });

  test('a first sync uploads 2,000 services', async ({ app }) => {
    await app.launch(2000);
    await app.unlock();
    await app.press('Force a first sync');
    await app.getText('iCloud (0 records)').waitFor();
    await syncNow(app);

    await expect(app.getText('iCloud (11000 records)')).toBeVisible({
      timeout: 30000,
    });
    await expect(app.getButton('Sync status, Synced')).toBeVisible();
  });
});
