// The dotenv package and Node's parser skip bad lines and cut values without saying so.
import { MAX_CREDENTIAL_COUNT } from '../../Constants/limits';
import {
  assertRowCount,
  createEntry,
  createKeyEntry,
  readRows,
} from './entries';

const ASSIGNMENT = /^\s*(?:export\s+)?([\w.-]+)\s*=[ \t]*/;
const IGNORED_LINE = /^\s*(#|$)/;
const MAX_VALUE_LINE_COUNT = 1000;

const splitLines = text => text.split(/\r\n?|\n/);

/** Whether one of the first `lineCount` lines is an assignment. Excel's "sep=;" is none. */
export function isDotenv(text, lineCount = 3) {
  return splitLines(text)
    .filter(line => !IGNORED_LINE.test(line) && !/^sep=.$/.test(line))
    .slice(0, lineCount)
    .some(line => ASSIGNMENT.test(line));
}

function findUnescapedQuote(text, quote) {
  let index = text.indexOf(quote);
  while (index > 0 && text[index - 1] === '\\') {
    index = text.indexOf(quote, index + 1);
  }
  return index;
}

/** `firstLine` follows the opening quote. Returns `{ value, lineCount }`, or null if unclosed. */
function readQuotedValue(quote, firstLine, lines, lineIndex) {
  const valueLines = [];
  let line = firstLine;
  while (line !== undefined && valueLines.length < MAX_VALUE_LINE_COUNT) {
    const quoteIndex = findUnescapedQuote(line, quote);
    if (quoteIndex >= 0) {
      if (!IGNORED_LINE.test(line.slice(quoteIndex + 1))) {
        break;
      }
      valueLines.push(line.slice(0, quoteIndex));
      return { value: valueLines.join('\n'), lineCount: valueLines.length };
    }
    valueLines.push(line);
    line = lines[lineIndex + valueLines.length];
  }
  // As in dotenv, a pair of quotes around one line is removed whatever is between them.
  const trimmedLine = firstLine.trimEnd();
  return trimmedLine.endsWith(quote)
    ? { value: trimmedLine.slice(0, -1), lineCount: 1 }
    : null;
}

/** Returns `{ label, value, warning, lineCount }` or `{ error }`. */
function readAssignment(lines, lineIndex) {
  const match = ASSIGNMENT.exec(lines[lineIndex]);
  if (!match) {
    return { error: 'It isn’t written as NAME=value.' };
  }
  const label = match[1];
  const valueText = lines[lineIndex].slice(match[0].length);
  if (/^["'`]/.test(valueText)) {
    const quote = valueText[0];
    const quoted = readQuotedValue(quote, valueText.slice(1), lines, lineIndex);
    if (!quoted) {
      return { error: 'A quotation mark isn’t closed, or text follows it.' };
    }
    const value =
      quote === '"' ? quoted.value.replace(/\\n/g, '\n') : quoted.value;
    // Shells remove this backslash, dotenv keeps it, and Node ends the value at it.
    const warning = value.includes(`\\${quote}`)
      ? 'The backslash before a quote is kept.'
      : null;
    return { label, value, warning, lineCount: quoted.lineCount };
  }
  const [value, comment] = valueText.split('#');
  const isCut = comment !== undefined && /\S$/.test(value);
  if (value.startsWith('-----BEGIN') && !value.includes('-----END')) {
    return { error: 'A value of several lines needs quotes around it.' };
  }
  return {
    label,
    value: value.trim(),
    warning: isCut
      ? 'Cut at “#”. To keep the rest, put the value in quotes.'
      : null,
  };
}

/** One entry with a key for each name. Its card is the user's choice. */
export function readDotenv(text) {
  const lines = splitLines(text);
  const rowsByLabel = new Map();
  const errorRows = [];
  for (let index = 0; index < lines.length; index += 1) {
    if (IGNORED_LINE.test(lines[index])) {
      continue;
    }
    const { lineCount = 1, ...row } = {
      rowNumber: index + 1,
      ...readAssignment(lines, index),
    };
    index += lineCount - 1;
    // The last line of unquoted base64 looks like a name followed by "=" or "==".
    if (row.error || /^=?$/.test(row.value)) {
      rowsByLabel.delete(row.label);
      errorRows.push({ error: 'It has no value.', ...row });
    } else {
      const repeatWarning = rowsByLabel.has(row.label)
        ? 'Set more than once. The last value is used.'
        : null;
      rowsByLabel.set(row.label, {
        ...row,
        warning: row.warning ?? repeatWarning,
      });
    }
    assertRowCount(
      rowsByLabel.size + errorRows.length,
      MAX_CREDENTIAL_COUNT,
      'keys',
    );
  }
  const { services: keys, rowErrors } = readRows(
    [...rowsByLabel.values(), ...errorRows],
    createKeyEntry,
  );
  return {
    source: 'dotenv',
    services: keys.length > 0 ? [createEntry({ name: '.env', keys })] : [],
    rowErrors,
  };
}
