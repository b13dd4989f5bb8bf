import { CaptureProtection } from 'react-native-capture-protection';
import { screenCapture } from '../screenCapture';

jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { prevent: jest.fn(), allow: jest.fn() },
}));

const ALL_CAPTURE_TYPES = { screenshot: true, record: true, appSwitcher: true };

beforeEach(() => {
  CaptureProtection.prevent.mockReset();
  CaptureProtection.allow.mockReset();
});

describe('screenCapture.setBlocked', () => {
  it('prevents every capture type when isBlocked is true', async () => {
    await screenCapture.setBlocked(true);

    expect(CaptureProtection.prevent.mock.calls).toEqual([[ALL_CAPTURE_TYPES]]);
    expect(CaptureProtection.allow).not.toHaveBeenCalled();
  });

  it('allows every capture type when isBlocked is false', async () => {
    await screenCapture.setBlocked(false);

    expect(CaptureProtection.allow.mock.calls).toEqual([[ALL_CAPTURE_TYPES]]);
    expect(CaptureProtection.prevent).not.toHaveBeenCalled();
  });

  it('rejects without the library message when blocking fails', async () => {
    CaptureProtection.prevent.mockRejectedValue(new Error('Activity is null'));

    await expect(screenCapture.setBlocked(true)).rejects.toEqual(
      new Error('screenCapture.setBlocked failed with code E_UNKNOWN'),
    );
  });
});
