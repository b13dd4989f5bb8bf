import { buildCard, KEY_VALUE, PASSWORD } from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { appLocked } from '../slices/sessionSlice';
import { copySecret } from '../thunks/secretReads';

const { seed, key, passwordRef } = buildCard();
const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => installFakeClock());

// The native expiry is off here, so that only the app's timer can clear the clipboard.
describe('the foreground timer', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice({ seed });
    device.clipboard.copySecret = device.clipboard.copyText;
    await device.run(copySecret(key));
  });

  it.each([
    [29, KEY_VALUE],
    [30, ''],
  ])('after %d s leaves "%s"', async (seconds, expected) => {
    await advanceSeconds(seconds);

    expect(device.clipboard.peekText()).toBe(expected);
  });

  it('still clears after the app locks', async () => {
    await advanceSeconds(5);
    device.store.dispatch(appLocked());
    await advanceSeconds(25);

    expect(device.clipboard.peekText()).toBe('');
  });

  it.each([
    ['another secret', passwordRef, PASSWORD],
    ['the same secret', key, KEY_VALUE],
  ])('keeps %s copied at 20 s until 50 s', async (_name, secretRef, value) => {
    await advanceSeconds(20);
    await device.run(copySecret(secretRef));

    await advanceSeconds(29);
    expect(device.clipboard.peekText()).toBe(value);
    await advanceSeconds(1);
    expect(device.clipboard.peekText()).toBe('');
  });

  it('does not read the clipboard after an app switch', async () => {
    const getText = jest.spyOn(device.clipboard, 'getText');

    await device.setAppState('background', 'active');
    await advanceSeconds(31);

    expect(getText).not.toHaveBeenCalled();
  });
});

describe('the native expiry', () => {
  it.each(['ios', 'android'])(
    'leaves nothing to paste 31 s after an app switch on %s',
    async platform => {
      const device = await startDevice({ seed, platform });
      await device.run(copySecret(key));

      await device.setAppState('background');
      await advanceSeconds(31);

      expect(device.clipboard.peekText()).toBe('');
    },
  );
});
