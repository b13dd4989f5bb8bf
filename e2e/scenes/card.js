const LONG_NAME =
  'The Extraordinarily Long-Named International Hosting and Domain Registration Co.';

function createCardScene(name, serviceName, prepare) {
  return {
    name,
    serviceCount: 12,
    async prepare(app) {
      await app.openCard(serviceName);
      await prepare?.(app);
    },
  };
}

function createKeychainFaultScene(name, faultName) {
  return createCardScene(name, 'GitHub', async app => {
    await app.setFault('keychain', faultName);
    await app.setAppState('inactive');
    await app.setAppState('active');
    await app.getButton(/^Retry/).scrollIntoViewIfNeeded();
  });
}

async function addLongNamedCard(app) {
  await app.startNewCard('GitHub');
  await app.fill('Name', LONG_NAME);
  await app.fill('Price', '1234567.89');
  await app.pickDate('Next renewal', '2027-01-25');
  await app.page.getByRole('checkbox', { name: /free trial/ }).click();
  await app.fill('Notice days', '5');
  await app.press('Save');
}

module.exports = [
  createCardScene('card', 'Cloudflare'),
  createCardScene('card-overdue', 'DigitalOcean'),
  createCardScene('card-cancelled', 'Vercel'),
  createCardScene('card-revealed', 'GitHub', app => app.press('Reveal prod')),
  createCardScene('card-end', 'Cloudflare', async app => {
    await app.press(/^Copy password/);
    await app.getButton('Delete card').scrollIntoViewIfNeeded();
  }),
  createCardScene('card-delete', 'GitHub', app => app.press('Delete card')),
  createCardScene('card-review-keys', 'GitHub', app =>
    app.press('Mark as cancelled'),
  ),
  createKeychainFaultScene('card-missing-secret', 'hide'),
  createKeychainFaultScene('card-unreadable-secret', 'read'),
  createCardScene('edit-card', 'Figma', app => app.press('Edit card')),
  createCardScene('edit-card-end', 'Figma', async app => {
    await app.press('Edit card');
    await app.fill('Payment method', '');
    await app.getText(/Notes aren’t stored/).scrollIntoViewIfNeeded();
  }),
  createCardScene('edit-card-errors', 'Figma', async app => {
    await app.press('Edit card');
    await app.fill('Name', '');
    await app.fill('Price', 'abc');
    await app.choose('Custom');
    await app.press('Save');
  }),
  createCardScene('edit-card-currency', 'Figma', async app => {
    await app.press('Edit card');
    await app.press(/^Currency/);
  }),
  createCardScene('edit-card-date', 'Figma', async app => {
    await app.press('Edit card');
    await app.press(/^Next renewal/);
  }),
  createCardScene('edit-card-discard', 'Figma', async app => {
    await app.press('Edit card');
    await app.fill('Plan', 'Enterprise');
    await app.press('Back');
  }),
  createCardScene('new-key', 'GitHub', async app => {
    await app.press('Add key');
    await app.fill('Label', 'R2 uploads');
    await app.choose('Access key');
    await app.fill('Secret value', 'example-value-0O1lI');
  }),
  createCardScene('edit-key', 'GitHub', async app => {
    await app.press('Edit prod');
    await app.press('Show secret value');
  }),
  createCardScene('edit-account', 'GitHub', app => app.press(/^Edit account/)),
  createCardScene('new-account-errors', 'GitHub', async app => {
    await app.press('Add account');
    await app.fill('Username', 'admin@example.com');
    await app.choose('Passkey');
    await app.fill('Sign-in page', 'http://example.com');
    await app.press('Save');
  }),
  { name: 'add-service', prepare: app => app.press('Add service') },
  {
    name: 'add-service-no-matches',
    async prepare(app) {
      await app.press('Add service');
      await app.fill('Search popular services', 'Nimbus Host');
    },
  },
  {
    name: 'notification-prompt',
    async prepare(app) {
      await addLongNamedCard(app);
      await app.getButton('Continue').waitFor();
    },
  },
  {
    name: 'card-long-name',
    async prepare(app) {
      await addLongNamedCard(app);
      await app.press('Continue');
    },
  },
  {
    name: 'home-long-name',
    async prepare(app) {
      await addLongNamedCard(app);
      await app.press('Continue');
      await app.press('Back');
    },
  },
];
