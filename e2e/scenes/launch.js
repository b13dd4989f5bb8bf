async function failUnlock(app, faultName) {
  await app.setFault('biometrics', faultName);
  await app.unlock();
  await app.getButton('Try again').waitFor();
}

async function createPreviousCopy(app) {
  await app.openTab('Settings');
  await app.choose('After 1 min');
  await app.page
    .getByRole('radio', { name: 'After 1 min', checked: true })
    .waitFor();
}

module.exports = [
  { name: 'lock', isLocked: true },
  {
    name: 'lock-failed',
    isLocked: true,
    prepare: app => failUnlock(app, 'fail'),
  },
  {
    name: 'lock-no-passcode',
    isLocked: true,
    prepare: app => failUnlock(app, 'noPasscode'),
  },
  {
    name: 'privacy-cover',
    serviceCount: 12,
    prepare: app => app.setAppState('inactive'),
  },
  {
    name: 'recovery',
    serviceCount: 1,
    async prepare(app) {
      await createPreviousCopy(app);
      await app.page.evaluate(() =>
        window.fakes.storage.setItem('renewkey.manifest', '{'),
      );
      await app.page.reload();
      await app.getButton('Use the previous copy').waitFor();
    },
  },
  {
    name: 'newer-format',
    async prepare(app) {
      await app.page.evaluate(async () => {
        const text = '{"_persist":{"version":99}}';
        const manifest = {
          generation: 99,
          chunkCount: 1,
          textLength: text.length,
        };
        await window.fakes.storage.setItem('renewkey.chunk.99.0', text);
        await window.fakes.storage.setItem(
          'renewkey.manifest',
          JSON.stringify(manifest),
        );
      });
      await app.page.reload();
      await app.getText('Update Renewkey').waitFor();
    },
  },
];
