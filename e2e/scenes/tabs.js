const TAB_NAMES = ['Home', 'Calendar', 'Keys', 'Spending'];
const SERVICE_COUNTS = [0, 1, 12, 600];

const tabScenes = TAB_NAMES.flatMap(tabName =>
  SERVICE_COUNTS.map(serviceCount => ({
    name: `${tabName.toLowerCase()}-${serviceCount}`,
    serviceCount,
    prepare: app => app.openTab(tabName),
  })),
);

function createTabScene(name, tabName, prepare) {
  return {
    name,
    serviceCount: 60,
    async prepare(app) {
      await app.openTab(tabName);
      await prepare(app);
    },
  };
}

module.exports = [
  ...tabScenes,
  createTabScene('home-search', 'Home', app =>
    app.fill('Search services', 'cloud'),
  ),
  createTabScene('home-no-matches', 'Home', app =>
    app.fill('Search services', 'zzz'),
  ),
  createTabScene('home-sort', 'Home', app => app.press(/^Sort and filter/)),
  createTabScene('calendar-day', 'Calendar', app =>
    app.choose(/, [2-9] renewals/),
  ),
  createTabScene('keys-attention', 'Keys', app =>
    app.choose('Needs attention'),
  ),
  createTabScene('keys-no-matches', 'Keys', app =>
    app.fill('Search keys and accounts', 'zzz'),
  ),
  createTabScene('spending-month', 'Spending', app => app.press(/^March 2027/)),
  createTabScene('spending-payment-method', 'Spending', app =>
    app.press(/^Visa 4242/),
  ),
  createTabScene('settings', 'Settings', () => {}),
  createTabScene('settings-time', 'Settings', app => app.press(/^Time of day/)),
  createTabScene('settings-notifications-off', 'Settings', async app => {
    await app.setFault('notifications', 'deny');
    await app.setAppState('inactive');
    await app.setAppState('active');
    await app.press('Not now');
  }),
  createTabScene('about', 'Settings', app => app.press(/^About/)),
  createTabScene('licenses', 'Settings', async app => {
    await app.press(/^About/);
    await app.press(/^Licences/);
  }),
];
