function createSheetScene(name, changeCloud, expectedText) {
  return {
    name,
    serviceCount: 12,
    async prepare(app) {
      await app.press(/^Sync status/);
      await app.page.evaluate(changeCloud);
      await app.press('Sync now');
      await app.getText(expectedText).waitFor();
    },
  };
}

function signOut(app) {
  return app.page.evaluate(() => window.fakes.syncStore.setCloud(null));
}

module.exports = [
  createSheetScene('sync-synced', () => {}, 'Up to date'),
  createSheetScene(
    'sync-offline',
    () => Object.assign(window.fakes.syncStore.faults, { offline: true }),
    'Can’t reach iCloud',
  ),
  createSheetScene(
    'sync-storage-full',
    () => {
      window.fakes.syncStore.faults.full = true;
      return window.fakes.syncStore.getCloud().deleteData({ isByUser: false });
    },
    'Your iCloud storage is full',
  ),
  createSheetScene(
    'sync-upload-question',
    () => window.fakes.syncStore.getCloud().deleteData(),
    'Upload to iCloud again?',
  ),
  { name: 'sync-home-local-only', serviceCount: 12, prepare: signOut },
  {
    name: 'sync-settings',
    serviceCount: 12,
    async prepare(app) {
      await app.openTab('Settings');
      await app.getButton(/^About/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sync-android',
    async prepare(app) {
      await app.page.goto('/preview?platform=android');
      await app.unlock();
      await app.press(/^Sync status/);
    },
  },
];
