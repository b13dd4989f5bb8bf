// Hermes has no Intl.DisplayNames, so names and symbols are resolved here.
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/assets/generated/currencies.json',
);
const displayNames = new Intl.DisplayNames('en', { type: 'currency' });

function getSymbol(currency, currencyDisplay) {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay,
  })
    .formatToParts(1)
    .find(part => part.type === 'currency').value;
}

function describeCurrency({ code, base, exponent }) {
  return {
    name: displayNames.of(code),
    // dinero.js lists MGA and MRU in base 5; their ISO 4217 exponent is 2.
    exponent: base === 10 ? exponent : 2,
    symbols: [
      ...new Set([
        getSymbol(code, 'symbol'),
        getSymbol(code, 'narrowSymbol'),
        code,
      ]),
    ],
  };
}

import('dinero.js/currencies').then(currencies => {
  const entries = Object.values(currencies).map(currency => [
    currency.code,
    describeCurrency(currency),
  ]);
  fs.writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify(Object.fromEntries(entries))}\n`,
  );
});
