async function openImportExport(app) {
  await app.openTab('Settings');
  await app.press(/^Import and export/);
}

/** `content` is text or a Buffer. */
async function chooseImportFile(app, name, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

module.exports = { chooseImportFile, openImportExport };
