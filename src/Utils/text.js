import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value) {
  return value < 1000 ? String(value) : integerFormat.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the truthy entries of `parts` for a row's subtitle. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function trimToNull(text) {
  return text.trim() || null;
}

/** Whether `text` is over `maxByteCount` in UTF-8, where a code unit takes one to three bytes. */
export function exceedsByteCount(text, maxByteCount) {
  if (text.length * 3 <= maxByteCount) {
    return false;
  }
  return (
    text.length > maxByteCount ||
    utf8fromStringLoose(text).length > maxByteCount
  );
}
