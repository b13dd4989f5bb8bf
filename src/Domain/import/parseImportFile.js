import { MAX_CREDENTIAL_COUNT, MAX_IMPORT_BYTES } from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { BACKUP_FORMAT } from '../export/backup';
import { getAwsProfileRows, isAwsProfileFile, readAwsRows } from './aws';
import { readBackup } from './backupFile';
import { getExtraColumns, getFields, hasColumn, matchHeader } from './columns';
import { findHeader, readTableRows } from './csvTable';
import { findTitleSymbol } from './currencyCells';
import { isDotenv, readDotenv } from './dotenv';
import { assertRowCount, toText } from './entries';
import { readBitwardenItems, readLoginRows } from './logins';
import { readSpreadsheetRows } from './spreadsheet';
import { getWallosDataRows, unescapeWallosFields } from './wallos';

const MAX_JSON_COLUMN_COUNT = 100;

export const FILE_MESSAGES = {
  tooLarge: `This file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB, the most that Renewkey reads. Export a smaller part, or leave out images.`,
  notText:
    'This file isn’t UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or export from your password manager as unencrypted CSV.',
  empty: 'This file is empty. Export it again, then choose the new file.',
  noRows:
    'This file has nothing to import. Check that the export includes your items.',
  encrypted:
    'This export is encrypted. In Bitwarden, export again and choose “.json” or “.csv”, not “.json (Encrypted)”.',
  damagedJson: 'This JSON file is damaged or cut short. Export it again.',
  unrecognised:
    'Renewkey doesn’t know this format. A spreadsheet needs a header row with titles such as Name and Price, and a .env file needs NAME=value lines.',
};

function getSpreadsheetSource(header) {
  if (hasColumn(header, 'Catalogue ID') && hasColumn(header, 'Anchor day')) {
    return 'renewkeyCsv';
  }
  return hasColumn(header, 'Payment Cycle') && hasColumn(header, 'Paid By')
    ? 'wallos'
    : 'spreadsheet';
}

function readTable(header, tableRows, askQuestion) {
  const extraColumns = getExtraColumns(header);
  const keyColumns = extraColumns.filter(column => column.isKey);
  const source = getSpreadsheetSource(header);
  const rows = tableRows.map(({ rowNumber, error, cells = [] }) => {
    const fields = error ? {} : getFields(header, cells);
    return {
      rowNumber,
      error,
      fields: source === 'wallos' ? unescapeWallosFields(fields) : fields,
      keyCells: keyColumns.map(({ title, index }) => ({
        label: title,
        value: cells[index] ?? '',
      })),
    };
  });
  const ignoredColumns = extraColumns
    .filter(
      ({ index, isKey }) =>
        !isKey && tableRows.some(({ cells }) => cells?.[index]?.trim()),
    )
    .map(({ title, index }) => title || `column ${index + 1}`);
  if (header.kind !== 'spreadsheet') {
    const readCredentialRows =
      header.kind === 'aws' ? readAwsRows : readLoginRows;
    return { ...readCredentialRows(rows), ignoredColumns };
  }
  const { price, monthlyPrice, yearlyPrice } = header.indexes;
  const titleSymbol = findTitleSymbol(
    header.titles[price ?? monthlyPrice ?? yearlyPrice] ?? '',
  );
  return {
    ...readSpreadsheetRows(rows, { source, titleSymbol, askQuestion }),
    ignoredColumns,
  };
}

function readJsonArray(objects, askQuestion) {
  assertRowCount(objects.length, MAX_CREDENTIAL_COUNT, 'items');
  const titles = [
    ...new Set(
      objects.flatMap(object =>
        typeof object === 'object' ? Object.keys(object ?? {}) : [],
      ),
    ),
  ].slice(0, MAX_JSON_COLUMN_COUNT);
  const header = matchHeader(titles);
  if (!header) {
    throw new UserError(
      objects.length === 0 ? FILE_MESSAGES.noRows : FILE_MESSAGES.unrecognised,
    );
  }
  const rows = objects.map((object, index) => ({
    rowNumber: index + 1,
    cells: titles.map(title => toText(object?.[title])),
  }));
  return readTable(header, rows, askQuestion);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file.
    throw new UserError(FILE_MESSAGES.damagedJson);
  }
}

function readJson(value, askQuestion) {
  if (Array.isArray(value)) {
    return readJsonArray(value, askQuestion);
  }
  if (value.format === BACKUP_FORMAT) {
    return readBackup(value);
  }
  if (value.format === 'wallos-user-data') {
    return readSpreadsheetRows(getWallosDataRows(value), {
      source: 'wallos',
      askQuestion,
    });
  }
  if (value.encrypted === true) {
    throw new UserError(FILE_MESSAGES.encrypted);
  }
  if (Array.isArray(value.items)) {
    return readBitwardenItems(value.items);
  }
  throw new UserError(FILE_MESSAGES.unrecognised);
}

function readContent(fileName, text, askQuestion) {
  if (/^\s*(\{\s*["}]|\[\s*[{\]])/.test(text)) {
    return { ...readJson(parseJson(text), askQuestion), isJson: true };
  }
  if (isAwsProfileFile(text)) {
    return readAwsRows(getAwsProfileRows(text));
  }
  const header = findHeader(text);
  // A comment or a comma-separated value in a .env file can match as a header.
  if (
    header ? !/\.[ct]sv$/i.test(fileName) && isDotenv(text, 1) : isDotenv(text)
  ) {
    return readDotenv(text);
  }
  if (!header) {
    throw new UserError(FILE_MESSAGES.unrecognised);
  }
  return readTable(header, readTableRows(text, header), askQuestion);
}

/**
 * Returns `{ source, services, rowErrors, questions, ignoredColumns }`, or throws a
 * UserError when the whole file is unusable. `answers` maps question ids to option
 * values. While `questions` is not empty, `services` assume each first option and
 * must not be saved.
 */
export function parseImportFile({ fileName = '', text, answers = {} }) {
  if (text.length > MAX_IMPORT_BYTES) {
    throw new UserError(FILE_MESSAGES.tooLarge);
  }
  if (text.includes('\0')) {
    throw new UserError(FILE_MESSAGES.notText);
  }
  const content = text.replace(/^\ufeff+/, '');
  if (!/\S/.test(content)) {
    throw new UserError(FILE_MESSAGES.empty);
  }
  const questionsById = new Map();

  function askQuestion(id, createQuestion) {
    if (answers[id] === undefined && !questionsById.has(id)) {
      questionsById.set(id, { id, ...createQuestion() });
    }
    return answers[id] ?? questionsById.get(id).options[0].value;
  }

  const result = readContent(fileName, content, askQuestion);
  if (result.services.length + result.rowErrors.length === 0) {
    throw new UserError(FILE_MESSAGES.noRows);
  }
  return {
    ignoredColumns: [],
    ...result,
    questions: [...questionsById.values()],
  };
}
