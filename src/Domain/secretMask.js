// While a secret field is hidden, its native input holds one placeholder per
// character and never the secret, so a screen reader cannot read it aloud.
// A private-use code point, which no keyboard types.
const PLACEHOLDER = '\uE000';

export function maskSecret(value) {
  return PLACEHOLDER.repeat(Array.from(value).length);
}

/**
 * The value after the user changed `maskSecret(value)` into `inputText`. The caret
 * is hidden, so new text is appended and deleted text is taken from the end.
 */
export function applyMaskedEdit(value, inputText) {
  const typedParts = inputText.split(PLACEHOLDER);
  const keptCount = typedParts.length - 1;
  return Array.from(value).slice(0, keptCount).join('') + typedParts.join('');
}
