// React Native's URL class accepts any text and misreads hosts, so it is not used.
import { MAX_URL_LENGTH } from '../Constants/limits';

const HOST_LABEL = '[a-z0-9_\\u00a1-\\uffff-]+';
const HTTPS_URL = new RegExp(
  `^https://(${HOST_LABEL}(?:\\.${HOST_LABEL})*|\\[[0-9a-f:]+\\])(?::\\d{1,5})?(?:[/?#].*)?$`,
  'i',
);
const BARE_HOST = /^[^/:?#]+\.[^/:?#]+(:\d+)?([/?#]|$)/;

/** Trims `text` and adds `https://` to a bare host. */
export function normalizeShortcutUrl(text) {
  const trimmedText = text.trim();
  return BARE_HOST.test(trimmedText)
    ? `https://${trimmedText}`
    : trimmedText.replace(/^https:/i, 'https:');
}

/** The lower-case host of an https `url` without credentials; otherwise null. */
export function getShortcutHost(url) {
  if (url.length > MAX_URL_LENGTH || /[\s\\]/.test(url)) {
    return null;
  }
  return HTTPS_URL.exec(url)?.[1].toLowerCase() ?? null;
}

export function isValidShortcutUrl(text) {
  return getShortcutHost(normalizeShortcutUrl(text)) !== null;
}
