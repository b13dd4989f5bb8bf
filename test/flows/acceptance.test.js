import { screen } from '@testing-library/react-native';
import { buildCard, buildService, KEY_VALUE } from '../support/builders';
import {
  advanceTime,
  choose,
  fill,
  openCard,
  press,
  renderApp,
  setAppState,
} from '../support/renderApp';

const seedServices = (...services) => ({ records: { services } });
const getTotals = () => screen.getAllByTestId('monthly-total');

async function openSampleCard(changeSeed = seed => seed) {
  const adapters = await renderApp({ seed: changeSeed(buildCard().seed) });
  await openCard('Nimbus');
  return adapters;
}

describe('acceptance check 1', () => {
  it('shows the lock screen and no content on a fresh install', async () => {
    await renderApp({ isLocked: true });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByText('No services yet')).toBeNull();
  });

  it('shows the empty Home with "Add service" after the unlock', async () => {
    await renderApp();

    expect(screen.getByText('No services yet')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Add service' }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 2', () => {
  it('totals 10.00 USD a month after a yearly plan of 120.00 USD is added', async () => {
    await renderApp();
    await press('Add service');
    await press(/^GitHub,/);
    await fill('Price', '120.00');
    await choose('Yearly');
    await press('Save');
    await press('Back');

    expect(screen.getByTestId('monthly-total')).toHaveTextContent('$10.00 USD');
  });
});

describe('acceptance check 3', () => {
  it('shows one total for each currency', async () => {
    await renderApp({
      seed: seedServices(
        buildService({ price: 500 }),
        buildService({ price: 6000, currency: 'EUR', cycle: 'yearly' }),
      ),
    });

    expect(getTotals()[0]).toHaveTextContent('€5.00 EUR');
    expect(getTotals()[1]).toHaveTextContent('$5.00 USD');
  });
});

describe('acceptance check 4', () => {
  it('lists a renewal 20 days ahead under "Renewing in 30 days"', async () => {
    await renderApp({
      seed: seedServices(buildService({ nextRenewal: '2027-01-30' })),
    });

    expect(
      screen.getByRole('button', { name: /^Nimbus, In 20 days/ }),
    ).toBeOnTheScreen();
  });

  it('does not list a renewal 40 days ahead', async () => {
    await renderApp({
      seed: seedServices(buildService({ nextRenewal: '2027-02-19' })),
    });

    expect(
      screen.getByText('Nothing renews in the next 30 days.'),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 5', () => {
  it.each([
    ['manual', 'Nimbus expires in 7 days — renew it yourself.'],
    [
      'auto',
      'Nimbus renews automatically in 7 days — cancel before then if unwanted.',
    ],
  ])(
    'delivers the wording of a %s plan at the fire time',
    async (renewalMode, expectedBody) => {
      const { notifications } = await renderApp({
        seed: seedServices(
          buildService({ nextRenewal: '2027-01-17', renewalMode }),
        ),
      });

      await advanceTime(60 * 60 * 1000);
      notifications.deliverDue();

      expect(notifications.delivered.map(reminder => reminder.body)).toEqual([
        expectedBody,
      ]);
    },
  );
});

describe('acceptance check 6', () => {
  it('stores the keychainKey of a new key and not its value', async () => {
    const service = buildService();
    const { storage, keychain } = await renderApp({
      seed: seedServices(service),
    });
    await openCard('Nimbus');
    await press('Add key');
    await fill('Label', 'prod');
    await fill('Secret value', KEY_VALUE);
    await press('Save');

    const [keychainKey] = await keychain.listKeys();
    const storedText = [...storage.items.values()].join('');
    expect(keychainKey).toMatch(
      new RegExp(`^svc\\.${service.id}\\.[0-9a-f-]{36}$`),
    );
    expect(storedText).toContain(keychainKey);
    expect(storedText).not.toContain(KEY_VALUE);
  });
});

describe('acceptance check 7', () => {
  it('empties the clipboard 31 s after a key is copied', async () => {
    const { clipboard } = await openSampleCard();
    await press('Copy prod');
    expect(clipboard.peekText()).toBe(KEY_VALUE);

    await advanceTime(31000);

    expect(clipboard.peekText()).toBe('');
  });
});

describe('acceptance check 8', () => {
  it('leaves text that was copied after the key', async () => {
    const { clipboard } = await openSampleCard();
    await press('Copy prod');
    await clipboard.copyText('other text');

    await advanceTime(31000);

    expect(clipboard.peekText()).toBe('other text');
  });
});

describe('acceptance check 9', () => {
  it('shows the missing row with Retry when the keychain item is gone', async () => {
    await openSampleCard(seed => ({
      ...seed,
      keychainItems: seed.keychainItems.slice(1),
    }));

    expect(screen.getByText(/^Not on this device yet/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Retry prod' }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 10', () => {
  it('blocks screen capture while a card is open', async () => {
    const { screenCapture } = await openSampleCard();

    expect(screenCapture.isBlocked).toBe(true);
  });

  it('replaces a revealed key with the privacy cover in the app switcher', async () => {
    const adapters = await openSampleCard();
    await press('Reveal prod');

    await setAppState(adapters, 'inactive');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(
      screen.queryByText(KEY_VALUE, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('acceptance check 11', () => {
  it('finds the platform account by "app store"', async () => {
    await renderApp();
    await press('Add service');
    await fill('Search popular services', 'app store');

    expect(
      screen.getByRole('button', { name: /^Apple Account,/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^GitHub,/ })).toBeNull();
  });
});

describe('acceptance check 12', () => {
  beforeEach(async () => {
    await openSampleCard();
    await press('Edit account admin@example.com');
    await choose('Passkey');
    await press('Save');
  });

  it('refuses a passkey with no location', () => {
    expect(
      screen.getByText('Choose where the passkey is kept.'),
    ).toBeOnTheScreen();
  });

  it('saves once "Security key" is picked', async () => {
    await choose('Security key');
    await press('Save');

    expect(screen.getByText('Passkey · Security key')).toBeOnTheScreen();
  });
});
