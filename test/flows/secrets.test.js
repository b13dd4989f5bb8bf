import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildCard, buildKeychainItem, KEY_VALUE } from '../support/builders';
import {
  advanceTime,
  choose,
  createAdapters,
  fill,
  openCard,
  openTab,
  press,
  renderApp,
  setAppState,
} from '../support/renderApp';

const { seed, key } = buildCard();
const EVERYWHERE = { includeHiddenElements: true };

async function openSampleCard(keychainFaults) {
  const adapters = await renderApp({ seed });
  Object.assign(adapters.keychain.faults, keychainFaults);
  await openCard('Nimbus');
  return adapters;
}

async function leaveAndUnlock(adapters) {
  await setAppState(adapters, 'inactive', 'background', 'active');
  await press('Unlock');
}

describe('revealing', () => {
  it('hides the value again after 30 s', async () => {
    await openSampleCard();
    await press('Reveal prod');
    await advanceTime(28000);
    expect(screen.getByText(KEY_VALUE)).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.queryByText(KEY_VALUE)).toBeNull();
  });

  it('leaves the value hidden after a lock', async () => {
    const adapters = await openSampleCard();
    await press('Reveal prod');

    await leaveAndUnlock(adapters);

    expect(
      screen.getByRole('button', { name: 'Reveal prod' }),
    ).toBeOnTheScreen();
  });

  it('makes one keychain call per secret when a card opens', async () => {
    const adapters = await createAdapters({ seed });
    const getItem = jest.spyOn(adapters.keychain, 'getItem');
    await renderApp({ adapters });

    await openCard('Nimbus');

    expect(getItem.mock.calls.flat().sort()).toEqual(
      seed.keychainItems.map(([keychainKey]) => keychainKey).sort(),
    );
  });
});

describe('secret states', () => {
  it('words the missing row for the platform', async () => {
    await openSampleCard({ hide: true });
    const advice =
      Platform.OS === 'ios'
        ? 'waiting for keychain sync'
        : 'use Edit to add it';

    expect(
      screen.getAllByText(`Not on this device yet — ${advice}`),
    ).toHaveLength(2);
  });

  it('finds an item that has arrived on Retry', async () => {
    const { keychain } = await openSampleCard({ hide: true });
    keychain.faults.hide = false;

    await press('Retry prod');

    expect(screen.getByRole('button', { name: 'Copy prod' })).toBeOnTheScreen();
  });

  it('finds an item that has arrived on foreground', async () => {
    const adapters = await openSampleCard({ hide: true });
    adapters.keychain.faults.hide = false;

    await setAppState(adapters, 'inactive', 'active');

    expect(screen.getByRole('button', { name: 'Copy prod' })).toBeOnTheScreen();
  });

  it('shows an error row, not the missing row, for an item that cannot be decrypted', async () => {
    await openSampleCard({ read: true });

    expect(
      screen.getAllByText(/^Couldn’t read this from the keychain/),
    ).toHaveLength(2);
    expect(screen.queryByText(/^Not on this device/)).toBeNull();
  });
});

describe('the key form', () => {
  const TWO_LINE_SECRET = 'first\'--"\nsecond ';

  async function startNewKey() {
    const adapters = await openSampleCard();
    await press('Add key');
    await fill('Label', 'staging');
    await fill('Secret value', TWO_LINE_SECRET);
    return adapters;
  }

  it('keeps a pasted secret out of the rendered tree', async () => {
    await startNewKey();

    expect(screen.queryByDisplayValue(/second/, EVERYWHERE)).toBeNull();
    expect(screen.queryByText(/second/, EVERYWHERE)).toBeNull();
  });

  it('stores a pasted secret with identical code points', async () => {
    const { clipboard } = await startNewKey();
    await press('Save');
    await press('Copy staging');

    expect(clipboard.peekText()).toBe(TWO_LINE_SECRET);
  });

  it('keeps the draft, masked, across a lock', async () => {
    const adapters = await startNewKey();
    await press('Show secret value');

    await leaveAndUnlock(adapters);
    expect(screen.queryByDisplayValue(/second/)).toBeNull();
    await press('Show secret value');

    expect(screen.getByLabelText('Secret value').props.value).toBe(
      TWO_LINE_SECRET,
    );
  });

  it.each([
    ['Edit prod', 'Secret value'],
    ['Edit account admin@example.com', 'Password'],
  ])(
    'in "%s" refuses to replace the secret with a line break',
    async (buttonName, label) => {
      const { keychain } = await openSampleCard();
      await press(buttonName);
      await fill(label, '\n');
      await press('Save');

      expect(
        screen.getByText(/^This has only spaces or line breaks/),
      ).toBeOnTheScreen();
      expect([...keychain.items]).toEqual(seed.keychainItems);
    },
  );

  it('refuses a secret over 32 KB', async () => {
    await startNewKey();
    await fill('Secret value', 'é'.repeat(16385));
    await press('Save');

    expect(screen.getByText('A secret can be up to 32 KB.')).toBeOnTheScreen();
  });

  it('copies the access key ID separately', async () => {
    const { clipboard } = await startNewKey();
    await choose('Access key');
    await fill('Access key ID', 'EXAMPLEID');
    await press('Save');
    await press('Copy access key ID of staging');

    expect(clipboard.peekText()).toBe('EXAMPLEID');
  });

  it('loads the stored access key ID without counting it as a change', async () => {
    const secretRefs = [{ ...key, kind: 'accessKey' }];
    const keychainItems = [
      buildKeychainItem(key, KEY_VALUE, { accessKeyId: 'EXAMPLEID' }),
    ];
    await renderApp({
      seed: {
        records: { services: seed.records.services, secretRefs },
        keychainItems,
      },
    });
    await openCard('Nimbus');
    await press('Edit prod');
    expect(screen.getByLabelText('Access key ID')).toHaveDisplayValue(
      'EXAMPLEID',
    );

    await press('Back');

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('deletes a key after confirmation', async () => {
    await openSampleCard();
    await press('Edit prod');
    await press('Delete key');
    await press('Delete');

    expect(screen.getByText(/^No keys yet/)).toBeOnTheScreen();
  });
});

describe('capture blocking and the lock', () => {
  it('never unblocks between two screens that can show a secret', async () => {
    const { screenCapture } = await renderApp({ seed });
    const setBlocked = jest.spyOn(screenCapture, 'setBlocked');

    await openTab('Keys');
    await press(/^prod, Nimbus/);
    await press('Edit prod');
    await press('Back');
    await press('Back');

    expect(new Set(setBlocked.mock.calls.flat())).toEqual(new Set([true]));
  });

  it('allows capture again on Home', async () => {
    const { screenCapture } = await openSampleCard();
    await press('Back');
    await advanceTime();

    expect(screenCapture.isBlocked).toBe(false);
  });

  it('covers an open sheet as well as the screen under it', async () => {
    const adapters = await openSampleCard();
    await press('Edit prod');
    await press(/^Expiry date/);

    await setAppState(adapters, 'inactive');

    expect(screen.getAllByTestId('privacy-cover', EVERYWHERE)).toHaveLength(2);
  });

  it('closes a dialog on lock', async () => {
    const adapters = await openSampleCard();
    await press('Delete card');

    await leaveAndUnlock(adapters);

    expect(screen.queryByText('Delete Nimbus?')).toBeNull();
  });

  it('offers a retry after a failed authentication', async () => {
    const { biometrics } = await renderApp({ isLocked: true });
    biometrics.faults.fail = true;
    await press('Unlock');
    biometrics.faults.fail = false;

    await press('Try again');

    expect(screen.getByText('No services yet')).toBeOnTheScreen();
  });

  it('explains how to set a passcode when the device has none', async () => {
    const { biometrics } = await renderApp({ isLocked: true });
    biometrics.faults.noPasscode = true;
    await press('Unlock');

    expect(
      screen.getByText(/need a device passcode\. Set one in Settings/),
    ).toBeOnTheScreen();
  });
});
