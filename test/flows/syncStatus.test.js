import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { buildService } from '../support/builders';
import {
  advanceTime,
  openCard,
  openTab,
  press,
  renderApp,
  setAppState,
} from '../support/renderApp';
import { renderSyncedApp, waitForNextSync } from '../support/syncApp';

const getBadge = text =>
  screen.getByRole('button', { name: `Sync status, ${text}` });
const openSheet = () => press(/^Sync status/);

describe('the badge on Home', () => {
  it.each([
    ['Synced', {}],
    ['Syncing', { delay: 600000 }],
    ['Offline', { offline: true }],
    ['Error', { refuse: true }],
  ])('shows %s', async (text, faults) => {
    const { adapters } = await renderSyncedApp();

    Object.assign(adapters.syncStore.faults, faults);
    await waitForNextSync();

    expect(getBadge(text)).toBeOnTheScreen();
  });

  it('shows Local only with no cloud account', async () => {
    await renderApp();

    expect(getBadge('Local only')).toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  it('lists a card from another device, then stops spinning', async () => {
    const { cloud } = await renderSyncedApp();
    await cloud.saveRecord('services', buildService({ name: 'Cirrus' }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(screen.getByText('Cirrus')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    );
  });
});

describe('the Sync row in Settings', () => {
  it('shows the status and the last sync time', async () => {
    await renderSyncedApp();

    await openTab('Settings');

    expect(
      screen.getByRole('button', {
        name: /^Sync, Synced, Last synced today, 8:00/,
      }),
    ).toBeOnTheScreen();
  });

  it('counts the changes that wait offline', async () => {
    const { adapters } = await renderSyncedApp();
    adapters.syncStore.faults.offline = true;
    await openCard('Nimbus');
    await press('Mark as cancelled');
    await press('Back');

    await openTab('Settings');

    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('opens the sheet, which says what local-only means on this platform', async () => {
    await renderApp();
    await openTab('Settings');

    await press(/^Sync, Local only/);

    const expectedText = Platform.select({
      ios: /sign in to iCloud/,
      android: /If this phone is lost/,
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the sync sheet', () => {
  it('names the cause of an error after Sync now', async () => {
    const { adapters, cloud } = await renderSyncedApp();
    await cloud.deleteData({ isByUser: false });
    adapters.syncStore.faults.full = true;
    await openSheet();

    await press('Sync now');

    expect(screen.getByText('Your iCloud storage is full')).toBeOnTheScreen();
  });

  it('closes when the app locks', async () => {
    const { adapters } = await renderSyncedApp();
    await openSheet();

    await setAppState(adapters, 'background', 'active');

    expect(
      screen.queryByText('Changes waiting', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('the upload question', () => {
  async function openQuestion() {
    const { adapters } = await renderSyncedApp();
    const otherCloud = createFakeCloud({ accountId: 'account-2' });
    await act(async () => adapters.syncStore.setCloud(otherCloud));
    await openSheet();
    return { adapters, otherCloud };
  }

  it('uploads after "Upload to iCloud"', async () => {
    const { otherCloud } = await openQuestion();

    await press('Upload to iCloud');

    expect(otherCloud.getEntries()).toHaveLength(4);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('stays paused after "Not now"', async () => {
    const { otherCloud } = await openQuestion();

    await press('Not now');
    await waitForNextSync();

    expect(otherCloud.getEntries()).toEqual([]);
    expect(getBadge('Paused')).toBeOnTheScreen();
  });

  it('says so when iCloud cannot be reached', async () => {
    const { adapters } = await openQuestion();
    adapters.syncStore.faults.offline = true;

    await press('Upload to iCloud');

    expect(
      screen.getByText('Couldn’t reach iCloud. Try again.'),
    ).toBeOnTheScreen();
  });
});
