import currencies from '../assets/generated/currencies.json';

export const CURRENCY_CODES = Object.keys(currencies);

const currencyCodeSet = new Set(CURRENCY_CODES);

export function isCurrencyCode(value) {
  return currencyCodeSet.has(value);
}

/** Returns `{ name, exponent, symbols }`; `exponent` is the ISO 4217 one. */
export function getCurrency(code) {
  return currencies[code];
}
