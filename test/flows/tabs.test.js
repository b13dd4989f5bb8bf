import { screen } from '@testing-library/react-native';
import * as serviceHooks from '../../src/Hooks/useServices';
import { buildCard, buildService, KEY_VALUE } from '../support/builders';
import {
  choose,
  fill,
  openCard,
  openTab,
  press,
  renderApp,
} from '../support/renderApp';

const renderWithServices = (...fieldSets) =>
  renderApp({
    seed: {
      records: { services: fieldSets.map(fields => buildService(fields)) },
    },
  });
const getLabels = name =>
  screen
    .queryAllByRole('button', { name })
    .map(button => button.props.accessibilityLabel);

describe('Home', () => {
  const upcomingFields = Array.from({ length: 7 }, (_, index) => ({
    name: `S${index}`,
    nextRenewal: `2027-01-2${index}`,
  }));

  it('shows the overdue rows and the next five', async () => {
    await renderWithServices(
      { nextRenewal: '2027-01-08', renewalMode: 'manual' },
      ...upcomingFields,
    );

    expect(getLabels(/, (In \d+|Overdue by 2) days/)).toHaveLength(6);
  });

  it('shows the rest in place on "Show all"', async () => {
    await renderWithServices(...upcomingFields);
    await press('Show all 7');

    expect(getLabels(/, In \d+ days/)).toHaveLength(7);
  });

  it('finds a service by an alias', async () => {
    await renderWithServices({ name: 'Phone', catalogId: 'apple' }, {});
    await fill('Search services', 'itunes');

    expect(getLabels(/a month$/)).toEqual(['Phone, Other, $10.00, a month']);
  });

  it('filters by status', async () => {
    await renderWithServices({ name: 'Old', status: 'cancelled' }, {});
    await press(/^Sort and filter/);
    await choose('Cancelled');
    await press('Done');

    expect(getLabels(/^(Old|Nimbus),/)).toEqual(['Old, Other, Cancelled']);
  });

  it('renders one row again when one service is edited', async () => {
    await renderWithServices({ name: 'A' }, { name: 'B' }, { name: 'C' });
    await openCard('B');
    await press('Edit card');
    await fill('Plan', 'Team');
    // Each row calls this hook once per render.
    const useCredentialCounts = jest.spyOn(serviceHooks, 'useCredentialCounts');

    await press('Save');

    expect(useCredentialCounts).toHaveBeenCalledTimes(1);
  });
});

describe('Keys', () => {
  async function openKeys(fields, keychainFaults) {
    const adapters = await renderApp({ seed: buildCard(fields).seed });
    Object.assign(adapters.keychain.faults, keychainFaults);
    await openTab('Keys');
    return adapters;
  }

  it('copies a key two taps from Home', async () => {
    const { clipboard } = await openKeys();
    await press('Copy prod, Nimbus');

    expect(clipboard.peekText()).toBe(KEY_VALUE);
  });

  it.each([
    ['prod', 1],
    ['ADMIN@', 1],
    ['nimbus', 2],
    ['app store', 2],
    ['zzz', 0],
  ])('for "%s" finds %d', async (query, expectedCount) => {
    await openKeys({ service: { catalogId: 'apple' } });
    await fill('Search keys and accounts', query);

    expect(getLabels(/^Copy /)).toHaveLength(expectedCount);
  });

  it.each([
    ['Expired', { key: { expiryDate: '2027-01-09' } }],
    ['Expires in 30 days', { key: { expiryDate: '2027-02-09' } }],
    ['Service cancelled', { service: { status: 'cancelled' } }],
    ['Not on this device', {}, { hide: true }],
  ])(
    'lists a key under "Needs attention" with the reason "%s"',
    async (reason, fields, keychainFaults = {}) => {
      await openKeys(fields, keychainFaults);
      await choose('Needs attention');

      expect(getLabels(/^prod,/)).toEqual([
        `prod, Nimbus · API key, ${reason}`,
      ]);
    },
  );

  it('does not flag a key that expires in 31 days', async () => {
    await openKeys({ key: { expiryDate: '2027-02-10' } });
    await choose('Needs attention');

    expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
  });

  it('says why a missing key was not copied', async () => {
    await openKeys({}, { hide: true });
    await press('Copy prod, Nimbus');

    expect(screen.getByText(/^Not on this device yet/)).toBeOnTheScreen();
  });
});

describe('Calendar', () => {
  beforeEach(async () => {
    await renderWithServices({ cycle: 'weekly', nextRenewal: '2027-02-01' });
    await openTab('Calendar');
    await press('Next month');
  });

  it('totals the real charges of the month', () => {
    expect(screen.getByText('4 renewals · $40.00')).toBeOnTheScreen();
  });

  it('lists the services of the selected day', async () => {
    await choose('Monday, February 8, 1 renewal');

    expect(getLabels(/^Nimbus,/)).toEqual(['Nimbus, Other, $10.00, Automatic']);
  });

  it('returns to this month on "Today"', async () => {
    await press('Today');

    expect(
      screen.getByRole('radio', { name: /^Today, Sunday, January 10/ }),
    ).toBeChecked();
  });
});

describe('Spending', () => {
  beforeEach(async () => {
    await renderWithServices(
      {
        name: 'Annual',
        price: 12000,
        cycle: 'yearly',
        nextRenewal: '2027-03-02',
        paymentMethod: 'Visa',
      },
      { name: 'Monthly', nextRenewal: '2027-01-15' },
      { name: 'Euro', currency: 'EUR', paymentMethod: 'Visa' },
    );
    await openTab('Spending');
  });

  it('lists the services behind a bar', async () => {
    await press('March 2027, $130.00');

    expect(getLabels(/, Mar \d+,/)).toEqual([
      'Annual, Mar 2, $120.00',
      'Monthly, Mar 15, $10.00',
    ]);
  });

  it('says that the chart leaves out a service with no date', async () => {
    await choose('EUR');

    expect(
      screen.getByText('Leaves out 1 service with no renewal date.'),
    ).toBeOnTheScreen();
  });

  it('lists the services of a payment method in every currency', async () => {
    await press('Visa, $10.00 a month, 50%');

    expect(getLabels(/^(Annual|Monthly|Euro),/)).toEqual([
      expect.stringMatching(/^Annual/),
      expect.stringMatching(/^Euro/),
    ]);
  });
});
