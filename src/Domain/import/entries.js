// An entry is a service as a file describes it: the Service fields without id and
// timestamps, plus `keys` and `accounts`, which hold their secret values.
import * as limits from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { formatInteger } from '../../Utils/text';
import { checkSecretSize } from '../fieldRules';
import { createService } from '../records';
import { isValidShortcutUrl, normalizeShortcutUrl } from '../shortcutUrl';

const { id, createdAt, updatedAt, deletedAt, ...SERVICE_DEFAULTS } =
  createService({ id: '', name: '' });

const SECRET_URL_PARAMETER =
  /(token|key|secret|pass|pwd|code|sig|auth|session)\w{0,20}=/i;

export function pickServiceFields(entry) {
  const fields = {};
  for (const fieldName in SERVICE_DEFAULTS) {
    fields[fieldName] = entry[fieldName];
  }
  return fields;
}

export function createEntry(fields) {
  return { ...SERVICE_DEFAULTS, keys: [], accounts: [], ...fields };
}

/** Trimmed text, or null when blank. `title` names the value in the error. */
export function readText(text, title, maxLength = limits.MAX_TEXT_LENGTH) {
  const trimmedText = (text ?? '').trim();
  if (trimmedText.length > maxLength) {
    throw new UserError(
      `${title} can have up to ${formatInteger(maxLength)} characters.`,
    );
  }
  return trimmedText || null;
}

export function truncateText(text, maxLength) {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function readSecret(value) {
  const message = checkSecretSize(value);
  if (message) {
    throw new UserError(message);
  }
  return value;
}

export function createKeyEntry({ label, value, ...fields }) {
  return {
    kind: 'apiKey',
    accessKeyId: null,
    ...fields,
    // Leaves room for the number that tells equal labels apart.
    label: truncateText(label.trim(), limits.MAX_TEXT_LENGTH - 8),
    value: readSecret(value),
  };
}

/** A shortcut is synced and exported, so it loses a query or fragment that holds a secret. */
function readShortcutUrl(url) {
  return url && isValidShortcutUrl(url)
    ? normalizeShortcutUrl(url).replace(/[?#].*/, suffix =>
        SECRET_URL_PARAMETER.test(suffix) ? '' : suffix,
      )
    : null;
}

export function createAccountEntry({ username, password, url, ...fields }) {
  return {
    role: 'admin',
    accountId: null,
    signInMethod: 'password',
    passkeyLocation: null,
    ...fields,
    username: readText(username, 'A username'),
    password: password ? readSecret(password) : null,
    shortcutUrl: readShortcutUrl(url),
  };
}

/** A JSON value as cell text; '' for anything but a string, a number or a boolean. */
export function toText(value) {
  return typeof value === 'object' ? '' : String(value ?? '');
}

export function toArray(value) {
  return Array.isArray(value) ? value : [];
}

export function assertRowCount(rowCount, maxRowCount, noun) {
  if (rowCount > maxRowCount) {
    throw new UserError(
      `This file has more than ${formatInteger(maxRowCount)} ${noun}, the most that Renewkey holds. Remove some and try again.`,
    );
  }
}

/**
 * Returns `{ services, rowErrors }` for `rows`, `[{ rowNumber, error }]`. A UserError
 * from `readRow` rejects only that row; its message never quotes a cell.
 */
export function readRows(rows, readRow) {
  const services = [];
  const rowErrors = [];
  for (const row of rows) {
    const { rowNumber } = row;
    if (row.error) {
      rowErrors.push({ rowNumber, message: row.error });
      continue;
    }
    try {
      services.push({ ...readRow(row), rowNumber });
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      rowErrors.push({ rowNumber, message: error.message });
    }
  }
  return { services, rowErrors };
}
