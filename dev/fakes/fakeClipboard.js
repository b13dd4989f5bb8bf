/** Includes the native expiry of modules/secure-clipboard, as `platform` implements it. */
export function createFakeClipboard(appLifecycle, platform = 'ios') {
  let clip = { text: '' };
  let expiryTimer;

  const isUnreadable = () =>
    platform === 'android' && appLifecycle.getState() === 'background';

  return {
    peekText: () => clip.text,
    async copyText(text) {
      clip = { text };
    },
    async copySecret(value, timeoutSeconds) {
      const secretClip = { text: value };
      clip = secretClip;
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => {
        if (clip === secretClip || isUnreadable()) {
          clip = { text: '' };
        }
      }, timeoutSeconds * 1000);
    },
    getText: async () => (isUnreadable() ? '' : clip.text),
    async clear() {
      clip = { text: '' };
    },
  };
}
