import once from 'lodash-es/once';
import sortBy from 'lodash-es/sortBy';
import { UserError } from '../../Utils/errors';
import { CURRENCY_CODES, getCurrency } from '../currencies';

const COMMON_CODES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'NZD',
  'JPY',
  'SEK',
  'NOK',
  'DKK',
  'INR',
];
const MAX_OPTION_COUNT = 4;

// Spellings that the currency table lacks, or gives to other currencies than people mean.
const SPELLINGS = {
  '£': ['GBP'],
  '₩': ['KRW'],
  US$: ['USD'],
  $US: ['USD'],
  AU$: ['AUD'],
  S$: ['SGD'],
  C$: ['CAD', 'NIO'],
  FR: ['CHF', 'XOF', 'XAF'],
  SFR: ['CHF'],
  RS: ['INR', 'PKR', 'LKR', 'NPR'],
  R: ['ZAR', 'BRL'],
  K: ['MMK', 'ZMW', 'PGK'],
  TL: ['TRY'],
  ЛВ: ['BGN'],
  円: ['JPY'],
  元: ['CNY'],
  EUROS: ['EUR'],
  DOLLAR: ['USD', 'CAD', 'AUD', 'NZD'],
  DOLLARS: ['USD', 'CAD', 'AUD', 'NZD'],
};

const normalizeSymbol = text =>
  text.normalize('NFKC').trim().replace(/\.$/, '').toUpperCase();

const getCodesBySymbol = once(() => {
  const codesBySymbol = new Map();
  for (const code of CURRENCY_CODES) {
    const { name, symbols } = getCurrency(code);
    for (const symbol of new Set([name, ...symbols].map(normalizeSymbol))) {
      codesBySymbol.set(symbol, [...(codesBySymbol.get(symbol) ?? []), code]);
    }
  }
  return new Map([...codesBySymbol, ...Object.entries(SPELLINGS)]);
});

/** The currencies that a symbol, a code or an English name can mean. */
export function findCurrencyCodes(text) {
  return getCodesBySymbol().get(normalizeSymbol(text)) ?? [];
}

/** The symbol or code in a column title such as "Price (USD)", or ''. */
export function findTitleSymbol(title) {
  const words = title.split(/[\s()[\]/_]+/).slice(1);
  return words.find(word => findCurrencyCodes(word).length > 0) ?? '';
}

function createCurrencyQuestion(symbol, codes) {
  const orderedCodes = sortBy(codes, code =>
    COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : Infinity,
  );
  return {
    isCurrency: true,
    title: symbol
      ? `Which currency is ${symbol}?`
      : 'Which currency are the prices in?',
    message: symbol
      ? 'Several currencies use this sign, and the file doesn’t say which.'
      : 'Your answer applies to every price that has no currency.',
    options: orderedCodes.slice(0, MAX_OPTION_COUNT).map(code => ({
      value: code,
      label: code,
      detail: getCurrency(code).name,
    })),
  };
}

/** The one currency that fits all `symbols` of a row, asking when there are several. */
export function resolveCurrency(symbols, askQuestion) {
  if (symbols.length === 0) {
    return askQuestion('currency:', () =>
      createCurrencyQuestion('', COMMON_CODES),
    );
  }
  const codeLists = symbols.map(findCurrencyCodes);
  if (codeLists.some(list => list.length === 0)) {
    throw new UserError('The currency isn’t known. Use a code such as USD.');
  }
  // An explicit code settles a sign such as £, which stands for one currency when alone.
  const explicitCode = symbols
    .map(normalizeSymbol)
    .find(code => CURRENCY_CODES.includes(code));
  const fitsSymbol = code => (symbol, index) =>
    codeLists[index].includes(code) ||
    getCurrency(code).symbols.includes(symbol);
  const codes = (explicitCode ? [explicitCode] : codeLists[0]).filter(code =>
    symbols.every(fitsSymbol(code)),
  );
  if (codes.length === 0) {
    throw new UserError('The price and the currency column disagree.');
  }
  return codes.length === 1
    ? codes[0]
    : askQuestion(`currency:${normalizeSymbol(symbols[0]).toLowerCase()}`, () =>
        createCurrencyQuestion(symbols[0], codes),
      );
}
