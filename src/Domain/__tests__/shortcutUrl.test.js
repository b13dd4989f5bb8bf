import { isValidShortcutUrl, normalizeShortcutUrl } from '../shortcutUrl';

describe('shortcut URL', () => {
  it.each([
    'https://example.com',
    'HTTPS://Example.com:8443/a?b=c@d#e',
    ' console.example.com/login ',
    'example.com:8443',
    'https://münchen.example',
    'https://intranet',
  ])('accepts "%s"', text => {
    expect(isValidShortcutUrl(text)).toBe(true);
  });

  it.each([
    '',
    'not a url',
    'https://',
    'http://example.com',
    'ftp://example.com',
    'mailto:a@example.com',
    'tel:123',
    'https://user:secret@example.com',
    'user@example.com',
    'https://example.com\\@other.example',
    'https://example.com/a b',
    '//example.com',
  ])('rejects "%s"', text => {
    expect(isValidShortcutUrl(text)).toBe(false);
  });

  it('adds https:// to a bare host', () => {
    expect(normalizeShortcutUrl('console.example.com')).toBe(
      'https://console.example.com',
    );
  });
});
