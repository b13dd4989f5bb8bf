const {
  chooseImportFile,
  openImportExport,
} = require('../support/importFiles');

const SPREADSHEET = [
  'Service,Plan,Price,Billing,Next renewal,Owner',
  'Netflix,Premium,€17.99,monthly,2027-01-24,Sam',
  'Hetzner,CX22,€4.51,monthly,2027-02-01,Sam',
  'Fastmail,,€60,annual,2027-06-15,Sam',
  'Fastmail,,€60,annual,2027-06-15,Sam',
  'GitHub,Team,€44,every 3 months,2027-03-02,Sam',
  'Gym,,ask Kim,monthly,,Kim',
  'Allotment,,€30,yearly,spring,Kim',
].join('\n');

const LOGINS = [
  'name,url,username,password,note',
  'github.com,https://github.com/login,sam@example.com,example-password-1,',
  'dash.cloudflare.com,https://dash.cloudflare.com/,ops@example.com,example-password-2,example-token',
  'app.netlify.com,https://app.netlify.com/,sam@example.com,example-password-3,',
  'library.example,https://library.example/,sam,example-password-4,',
].join('\n');

const DOTENV = 'API_KEY=example-key-1\nWEBHOOK_SECRET=example#key-2\nEMPTY=\n';

const createScene = (name, fileName, content, finish) => ({
  name: `import-${name}`,
  serviceCount: 12,
  async prepare(app) {
    await openImportExport(app);
    await chooseImportFile(app, fileName, content);
    await finish(app);
  },
});

const waitForReview = app => app.getButton(/^Import \d/).waitFor();

async function importSelection(app, expectedText) {
  await app.press(/^Import \d/);
  await app.getText(expectedText).waitFor();
}

module.exports = [
  { name: 'import-start', serviceCount: 12, prepare: openImportExport },
  {
    name: 'import-start-empty',
    prepare: app => app.press('Import from a file'),
  },
  {
    name: 'import-paste',
    async prepare(app) {
      await app.press('Import from a file');
      await app.press('Paste .env text');
      await app.fill('Variables', DOTENV);
    },
  },
  createScene('question', 'costs.csv', 'Name,Price\nNimbus,$5', app =>
    app.getText('Which currency is $?').waitFor(),
  ),
  createScene('review', 'subscriptions.csv', SPREADSHEET, waitForReview),
  createScene('row-errors', 'subscriptions.csv', SPREADSHEET, app =>
    app.press('Show all'),
  ),
  createScene('review-logins', 'Chrome Passwords.csv', LOGINS, waitForReview),
  createScene('card', '.env', DOTENV, app =>
    app.getText('Choose a card').waitFor(),
  ),
  createScene('review-keys', '.env', DOTENV, async app => {
    await app.press(/^GitHub/);
    await waitForReview(app);
  }),
  createScene('progress', 'Chrome Passwords.csv', LOGINS, async app => {
    await app.page.evaluate(() => {
      let writeCount = 0;
      window.fakes.keychain.setItem = () =>
        new Promise(resolve => (writeCount += 1) < 4 && resolve());
    });
    await importSelection(app, '2 of 3 items');
  }),
  createScene('result', 'Chrome Passwords.csv', LOGINS, app =>
    importSelection(app, 'Delete the original file'),
  ),
  createScene('stopped', 'Chrome Passwords.csv', LOGINS, async app => {
    await app.setFault('keychain', 'write');
    await importSelection(app, 'Import stopped');
  }),
  createScene('error', 'vault.json', '{"encrypted":true}', app =>
    app.getText('Nothing was imported').waitFor(),
  ),
];
