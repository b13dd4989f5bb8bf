import { act, screen } from '@testing-library/react-native';
import { buildService } from '../support/builders';
import {
  advanceTime,
  choose,
  createAdapters,
  openCard,
  openTab,
  press,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';

const service = buildService({
  nextRenewal: '2027-02-28',
  renewalMode: 'manual',
});
const seed = { records: { services: [service] } };

async function pressReminder({ notifications }, serviceId) {
  await act(async () => notifications.press({ serviceId }));
  await advanceTime();
}

async function denyPermission() {
  const adapters = await renderApp({ seed, isNotificationGranted: false });
  adapters.notifications.faults.deny = true;
  await press('Continue');
  return adapters;
}

describe('the notification permission', () => {
  it('is not asked for while no reminder is needed', async () => {
    await renderApp({ isNotificationGranted: false });

    expect(screen.queryByText('Get renewal reminders?')).toBeNull();
  });

  it('is asked for with a reason, and then the reminder is scheduled', async () => {
    const { notifications } = await renderApp({
      seed,
      isNotificationGranted: false,
    });
    expect(
      screen.getByText(/to warn you before a plan renews/),
    ).toBeOnTheScreen();

    await press('Continue');

    expect(notifications.getPending()).toHaveLength(1);
  });

  it('is asked for only once an open sheet has closed', async () => {
    const adapters = await renderApp({ seed });
    await press(/^Sort and filter/);
    adapters.notifications.faults.deny = true;
    await setAppState(adapters, 'inactive', 'active');
    await advanceTime();
    expect(screen.queryByText('Get renewal reminders?')).toBeNull();

    await press('Done');

    expect(screen.getByText('Get renewal reminders?')).toBeOnTheScreen();
  });

  it('is not asked for again after "Not now"', async () => {
    const adapters = await renderApp({ seed, isNotificationGranted: false });
    await press('Not now');

    await restartApp(adapters);

    expect(screen.queryByText('Get renewal reminders?')).toBeNull();
  });

  it('once denied, leads from the banner to the system settings', async () => {
    const { notifications } = await denyPermission();
    await openTab('Settings');
    await press('Turn on');

    expect(notifications.settingsOpenCount).toBe(1);
  });

  it('once denied, is the reason that the card gives for having no reminder', async () => {
    await denyPermission();
    await openCard('Nimbus');

    expect(
      screen.getByText('None, because notifications are off'),
    ).toBeOnTheScreen();
  });

  it('once revoked in the system settings, shows the banner', async () => {
    const adapters = await renderApp({ seed });
    await openTab('Settings');
    adapters.notifications.faults.deny = true;

    await setAppState(adapters, 'inactive', 'active');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('tapping a reminder', () => {
  it('opens its card after the unlock of a cold start', async () => {
    const adapters = await createAdapters({ seed });
    adapters.notifications.press({ serviceId: service.id });

    await renderApp({ adapters });

    expect(
      screen.getByRole('button', { name: 'Mark renewed' }),
    ).toBeOnTheScreen();
  });

  it('leads to Home when the card was deleted', async () => {
    const adapters = await renderApp({ seed });
    await openTab('Settings');

    await pressReminder(adapters, buildService().id);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('Settings', () => {
  it('moves the reminders to a new lead time and hour', async () => {
    const { notifications } = await renderApp({ seed });
    await openTab('Settings');
    await press(/^Remind me/);
    await choose('3 days before a renewal');
    await press(/^Time of day/);
    await choose(/^6:00\sPM$/);

    expect(notifications.getPending()[0].fireAt).toBe(
      new Date(2027, 1, 25, 18).toISOString(),
    );
  });

  it.each(['After 5 min', 'Dark'])(
    'keeps "%s" over a restart',
    async optionName => {
      const adapters = await renderApp();
      await openTab('Settings');
      await choose(optionName);

      await restartApp(adapters);
      await openTab('Settings');

      expect(screen.getByRole('radio', { name: optionName })).toBeChecked();
    },
  );

  it('applies the appearance to native controls', async () => {
    const { nativeTheme } = await renderApp();
    await openTab('Settings');
    await choose('Dark');

    expect(nativeTheme.appearance).toBe('dark');
  });

  it('states in About that there is no tracking', async () => {
    await renderApp();
    await openTab('Settings');
    await press(/^About/);

    expect(
      screen.getByText('No ads, no tracking and no analytics.'),
    ).toBeOnTheScreen();
  });
});
