import Clipboard from '@react-native-clipboard/clipboard';
import { NativeModules } from 'react-native';
import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

const SECRET = 'sk-marker-secret';

beforeEach(() => {
  Clipboard.getString.mockReset();
  Clipboard.setString.mockReset();
  NativeModules.SecureClipboard = { copySecret: jest.fn() };
});

describe('clipboard', () => {
  it('copies plain text with the library', async () => {
    await clipboard.copyText('octocat');

    expect(Clipboard.setString.mock.calls).toEqual([['octocat']]);
  });

  it('passes a secret and its timeout to the native module', async () => {
    await clipboard.copySecret(SECRET, 30);

    expect(NativeModules.SecureClipboard.copySecret.mock.calls).toEqual([
      [SECRET, 30],
    ]);
  });

  it('rejects with the code only when the secret copy fails', async () => {
    NativeModules.SecureClipboard.copySecret.mockRejectedValue(
      Object.assign(new Error(SECRET), { code: 'E_COPY_FAILED' }),
    );

    await expect(clipboard.copySecret(SECRET, 30)).rejects.toEqual(
      new Error('clipboard.copySecret failed with code E_COPY_FAILED'),
    );
  });

  it('does not fall back to a plain copy without the native module', async () => {
    delete NativeModules.SecureClipboard;

    await expect(clipboard.copySecret(SECRET, 30)).rejects.toThrow();
    expect(Clipboard.setString).not.toHaveBeenCalled();
  });

  it('reads the current text', async () => {
    Clipboard.getString.mockResolvedValue('octocat');

    await expect(clipboard.getText()).resolves.toBe('octocat');
  });

  it('rejects without the library message when the read fails', async () => {
    Clipboard.getString.mockRejectedValue(new Error(SECRET));

    await expect(clipboard.getText()).rejects.toEqual(
      new Error('clipboard.getText failed with code E_UNKNOWN'),
    );
  });

  it('clears by writing an empty string', async () => {
    await clipboard.clear();

    expect(Clipboard.setString.mock.calls).toEqual([['']]);
  });
});
