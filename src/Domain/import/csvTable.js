import Papa from 'papaparse';
import { MAX_CREDENTIAL_COUNT } from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { compactName, matchHeader } from './columns';
import { assertRowCount } from './entries';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const HEADER_SEARCH_ROW_COUNT = 20;
// Each unbalanced quote costs one more pass over the rest of the file.
const MAX_QUOTE_ERROR_COUNT = 100;

const hasContent = cells => cells.some(cell => cell.trim() !== '');

/** A file typed as "a, b" would otherwise get a space in front of each password. */
function removeSeparatorSpaces(text, delimiter) {
  const cellStart = new RegExp(`(?:^|([${delimiter}]) ?)((?:"[^"]*")*)`, 'gm');
  return text.replace(cellStart, '$1$2');
}

/** The row and the delimiter that give the most known columns, or null. */
export function findHeader(text) {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestHeader = null;
  for (const delimiter of DELIMITERS) {
    const { data, meta } = Papa.parse(prefix, { delimiter });
    const candidates = data.filter(hasContent);
    for (const cells of candidates.slice(0, HEADER_SEARCH_ROW_COUNT)) {
      const header = matchHeader(cells);
      const fieldCount = Object.keys(header?.indexes ?? {}).length;
      // One matching word further down is data, whose cells must not show as column titles.
      const isPlausible = fieldCount > 1 || cells === candidates[0];
      if (isPlausible && fieldCount > (bestHeader?.fieldCount ?? 0)) {
        bestHeader = {
          ...header,
          fieldCount,
          delimiter,
          isSpaced:
            cells.length > 1 &&
            cells.slice(1).every(cell => cell.startsWith(' ')),
          // A file can mix LF and CRLF, so both are split at the LF.
          newline: meta.linebreak === '\r' ? '\r' : '\n',
          rowNumber: data.indexOf(cells) + 1,
        };
      }
    }
  }
  return bestHeader;
}

/** Calls `onRow(cells)` up to the first malformed row. Returns `{ offset, errorCount }` for that row, or null. */
function parseUntilError(text, { delimiter, newline }, onRow) {
  let rowOffset = 0;
  let malformedRow = null;
  Papa.parse(text, {
    delimiter,
    newline,
    step({ data: cells, errors, meta }, parser) {
      if (errors.length > 0) {
        malformedRow = { offset: rowOffset, errorCount: errors.length };
        parser.abort();
        return;
      }
      const rowEnd = text.slice(
        Math.max(rowOffset, meta.cursor - 3),
        meta.cursor,
      );
      // The CR of a CRLF stays in the last cell, unless that cell is quoted.
      if (
        /(^|[^"])\r\n$/.test(rowEnd) ||
        cells[cells.length - 1].endsWith('"\r')
      ) {
        cells.push(cells.pop().replace(/\r$/, ''));
      }
      rowOffset = meta.cursor;
      onRow(cells);
    },
  });
  return malformedRow;
}

function isRepeatedHeader(cells, { titles }) {
  return titles.every(
    (title, index) => compactName(cells[index] ?? '') === compactName(title),
  );
}

/** Shifted cells, or the next line of an unquoted key, could put a secret in another column. */
function findCellCountError(cells, { titles }) {
  if (cells.length === 1 && titles.length > 1) {
    return 'It has only one cell. Put quotes around text of several lines.';
  }
  return hasContent(cells.slice(titles.length))
    ? 'It has more cells than the header. Put quotes around text that contains the separator.'
    : null;
}

/** The non-empty rows under `header`, as `{ rowNumber, cells }` or `{ rowNumber, error }`. */
export function readTableRows(text, header) {
  const rows = [];
  let rowNumber = 0;

  function addRow(cells) {
    rowNumber += 1;
    const isSkipped =
      rowNumber <= header.rowNumber ||
      !hasContent(cells) ||
      (cells[0].trim() === header.titles[0] &&
        header.fieldCount > 1 &&
        isRepeatedHeader(cells, header));
    if (isSkipped) {
      return;
    }
    rows.push({ rowNumber, cells, error: findCellCountError(cells, header) });
    assertRowCount(rows.length, MAX_CREDENTIAL_COUNT, 'rows');
  }

  let remainingText = header.isSpaced
    ? removeSeparatorSpaces(text, header.delimiter)
    : text;
  let quoteErrorCount = 0;
  while (quoteErrorCount <= MAX_QUOTE_ERROR_COUNT) {
    const malformedRow = parseUntilError(remainingText, header, addRow);
    if (!malformedRow) {
      return rows;
    }
    quoteErrorCount += malformedRow.errorCount;
    rowNumber += 1;
    rows.push({ rowNumber, error: 'A quotation mark isn’t closed.' });
    const lineEnd = remainingText.indexOf(header.newline, malformedRow.offset);
    remainingText = lineEnd < 0 ? '' : remainingText.slice(lineEnd + 1);
  }
  throw new UserError(
    'Many rows have a quotation mark that isn’t closed. Open the file in a spreadsheet and save it as CSV again.',
  );
}
