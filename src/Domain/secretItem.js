// A keychain item is the JSON text of `{ value, secretUpdatedAt, accessKeyId }`.

export function serializeSecretItem({
  value,
  secretUpdatedAt,
  accessKeyId = null,
}) {
  return JSON.stringify({ value, secretUpdatedAt, accessKeyId });
}

/** Returns null for malformed `text`. A JSON error quotes its input, so none escapes. */
export function parseSecretItem(text) {
  try {
    const { value, secretUpdatedAt, accessKeyId = null } = JSON.parse(text);
    const isValid =
      typeof value === 'string' &&
      value !== '' &&
      !Number.isNaN(Date.parse(secretUpdatedAt));
    return isValid ? { value, secretUpdatedAt, accessKeyId } : null;
  } catch {
    return null;
  }
}
