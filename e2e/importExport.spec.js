const fs = require('node:fs');
const { expect, test } = require('./support/app');
const { chooseImportFile, openImportExport } = require('./support/importFiles');

test('a spreadsheet imports from the empty Home after one question', async ({
  app,
}) => {
  await app.launch();
  await app.unlock();
  await app.press('Import from a file');
  await chooseImportFile(
    app,
    'costs.csv',
    'Service;Cost;Billing\r\nCafé Logs;120,00 $;annual\r\n',
  );
  await app.press(/^CAD/);
  await app.press('Import 1 item');
  await app.press('Done');

  await expect(app.page.getByTestId('monthly-total')).toHaveText(/10\.00 CAD/);
});

for (const exportName of ['Spreadsheet', 'Backup']) {
  test(`a downloaded ${exportName.toLowerCase()} imports as nothing new`, async ({
    app,
    page,
  }) => {
    await app.launch(12);
    await app.unlock();
    await openImportExport(app);
    const downloadEvent = page.waitForEvent('download');
    await app.press(new RegExp(`^${exportName},`));
    const download = await downloadEvent;
    await chooseImportFile(
      app,
      download.suggestedFilename(),
      fs.readFileSync(await download.path()),
    );

    await expect(app.getText('Nothing new in this file')).toBeVisible();
  });
}
