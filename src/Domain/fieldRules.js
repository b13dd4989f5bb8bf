// Each check returns the message for the user, or null when the text is valid.
import { MAX_SECRET_BYTES, MAX_TEXT_LENGTH } from '../Constants/limits';
import { exceedsByteCount, formatInteger } from '../Utils/text';

export function checkLength(text, maxLength = MAX_TEXT_LENGTH) {
  return text.trim().length > maxLength
    ? `Use ${formatInteger(maxLength)} characters or fewer.`
    : null;
}

export function checkRequiredText(text, emptyMessage, maxLength) {
  return text.trim() === '' ? emptyMessage : checkLength(text, maxLength);
}

export function checkInteger(text, minimum, maximum) {
  const isValid =
    /^\d+$/.test(text.trim()) &&
    Number(text) >= minimum &&
    Number(text) <= maximum;
  return isValid ? null : `Enter a whole number from ${minimum} to ${maximum}.`;
}

export function checkOptionalInteger(text, minimum, maximum) {
  return text.trim() === '' ? null : checkInteger(text, minimum, maximum);
}

export function checkSecretSize(value) {
  return exceedsByteCount(value, MAX_SECRET_BYTES)
    ? `A secret can be up to ${MAX_SECRET_BYTES / 1024} KB.`
    : null;
}

/** An empty `value` is valid: it keeps the stored secret, or means that there is none. */
export function checkSecret(value) {
  if (value !== '' && value.trim() === '') {
    return 'This has only spaces or line breaks. Delete them, or enter a value.';
  }
  return checkSecretSize(value);
}
