import { UserError } from '../../Utils/errors';
import { getCurrency } from '../currencies';
import { parsePrice } from '../money';
import { findCurrencyCodes, resolveCurrency } from './currencyCells';

const MAX_PRICE_TEXT_LENGTH = 60;
const CYCLE_SUFFIX =
  /\s*(\/|\bper\b|\ba\s|(?=\b(every|weekly|monthly|quarterly|yearly|annually)\b))\s*/i;
const PRICE_PARTS =
  /^(\D*?)\s*((?:\d|(?:^|\B)[.,]\d)[\d.,\s'’]*?)(?:[.,][-–—]{1,2})?\s*(\D*)$/;
const THREE_DIGIT_TAIL = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Splits "$10/month" into `{ symbols, numberText, cycleText }`; null when it has no number. */
export function splitPrice(text) {
  if (text.length > MAX_PRICE_TEXT_LENGTH) {
    return null;
  }
  const suffix = CYCLE_SUFFIX.exec(text);
  const amountText = suffix ? text.slice(0, suffix.index) : text;
  // The accounting format writes zero as a dash beside the symbol.
  const match = PRICE_PARTS.exec(
    amountText.replace(/^free$/i, '0').replace(/^(\D*?)-(\D*)$/, '$1 0$2'),
  );
  return (
    match && {
      symbols: [match[1], match[3]]
        .flatMap(part => part.split(/\s+/))
        .filter(Boolean),
      numberText: match[2],
      cycleText: suffix ? text.slice(suffix.index + suffix[0].length) : '',
    }
  );
}

/** The decimal separator that the unambiguous prices among `texts` share, or null. */
function inferDecimalSeparator(texts) {
  const separators = new Set(
    texts
      .map(text => /([.,])\d\d?$/.exec(splitPrice(text)?.numberText ?? '')?.[1])
      .filter(Boolean),
  );
  return separators.size === 1 ? [...separators][0] : null;
}

function createSeparatorQuestion(numberText, separator, exponent) {
  const [integerDigits, tailDigits] = numberText.split(separator);
  const options = [
    {
      value: separator === '.' ? ',' : '.',
      label: integerDigits + tailDigits,
      detail: `“${separator}” separates thousands`,
    },
    {
      value: separator,
      label: `About ${Math.round(Number(`${integerDigits}.${tailDigits}`))}`,
      detail: `“${separator}” comes before the decimals`,
    },
  ];
  return {
    title: `How much is ${numberText}?`,
    message: 'Your answer applies to every price written this way.',
    options: exponent < 3 ? options : options.reverse(),
  };
}

/**
 * Returns `readPrice(text, currencyText)`, which gives `{ price, currency }`. `allTexts`
 * are the file's prices. `hasDecimalPoint` says that a program wrote them with one.
 */
export function createPriceReader({
  allTexts,
  titleSymbol,
  hasDecimalPoint,
  askQuestion,
}) {
  const inferredSeparator = inferDecimalSeparator(allTexts);

  function resolveSeparator(numberText, currency) {
    const separator = THREE_DIGIT_TAIL.exec(numberText)?.[1];
    const { exponent } = getCurrency(currency);
    if (!separator || exponent === 0) {
      return numberText;
    }
    const decimalSeparator =
      inferredSeparator ??
      (hasDecimalPoint && separator === '.'
        ? '.'
        : askQuestion('decimalSeparator', () =>
            createSeparatorQuestion(numberText, separator, exponent),
          ));
    // With a fourth digit, parsePrice cannot take the separator for a group separator.
    return separator === decimalSeparator
      ? `${numberText}0`
      : numberText.replace(separator, '');
  }

  return function readPrice(text, currencyText) {
    const parts = text ? splitPrice(text) : { symbols: [], numberText: '' };
    const hasKnownSymbols = parts?.symbols.every(
      symbol => findCurrencyCodes(symbol).length > 0,
    );
    if (!hasKnownSymbols) {
      throw new UserError(
        'The price can’t be read. Write it like 14.99 or 14.99 USD.',
      );
    }
    const rowSymbols = [currencyText, ...parts.symbols].filter(Boolean);
    const symbols =
      rowSymbols.length > 0 ? rowSymbols : [titleSymbol].filter(Boolean);
    if (!/[1-9]/.test(parts.numberText)) {
      // No amount depends on the currency, so it is not worth a question.
      const [currency = 'USD', otherCode] = findCurrencyCodes(symbols[0] ?? '');
      return { price: text ? 0 : null, currency: otherCode ? 'USD' : currency };
    }
    const isSettledByTitle =
      !currencyText &&
      findCurrencyCodes(symbols[0] ?? '').length > 1 &&
      findCurrencyCodes(titleSymbol).some(code =>
        findCurrencyCodes(symbols[0]).includes(code),
      );
    const currency = resolveCurrency(
      isSettledByTitle ? [...symbols, titleSymbol] : symbols,
      askQuestion,
    );
    return {
      price: parsePrice(resolveSeparator(parts.numberText, currency), currency),
      currency,
    };
  };
}
