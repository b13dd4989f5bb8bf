// Password managers. Notes and custom fields often hold keys, so they become keys.
import { MAX_CREDENTIAL_COUNT, MAX_NAME_LENGTH } from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { findEntryByHost, findEntryByName, getHost } from './catalogMatch';
import { isOneTimeCodeName } from './columns';
import {
  assertRowCount,
  createAccountEntry,
  createEntry,
  createKeyEntry,
  readRows,
  readText,
  toArray,
  toText,
  truncateText,
} from './entries';

const ONE_TIME_CODE_URI = /otpauth(-migration)?:\/\/\S*/gi;
const ACCOUNT_ID_NAME = /^account[ _-]?(id|number)$/i;
const ANDROID_URL = /^android:\/\/[^@]*@([\w.]+)/;
const BITWARDEN_PERSONAL_TYPES = [3, 4];
const BITWARDEN_TEXT_FIELD_TYPES = [0, 1];

function getTitle({ name, username }, host, urls) {
  // Apple Passwords appends the username.
  const suffix = `(${username})`;
  const title = name.endsWith(suffix)
    ? name.slice(0, -suffix.length).trim()
    : name;
  return title || host || ANDROID_URL.exec(urls[0] ?? '')?.[1] || '';
}

function getSignInFields({ hasPasskey, hasOneTimeCode }) {
  if (hasPasskey) {
    return { signInMethod: 'passkey', passkeyLocation: 'other' };
  }
  return { signInMethod: hasOneTimeCode ? 'authenticator' : 'password' };
}

function readLogin(login) {
  const { username, password, urls, customFields } = login;
  const host = urls.map(getHost).find(Boolean) ?? null;
  const title = truncateText(getTitle(login, host, urls), MAX_NAME_LENGTH);
  if (!title) {
    throw new UserError('It has no name and no address.');
  }
  const catalogEntry =
    findEntryByHost(host ?? getHost(title)) ?? findEntryByName(title);
  const accountIdField = username
    ? customFields.find(
        field => !field.isHidden && ACCOUNT_ID_NAME.test(field.label),
      )
    : null;
  const keys = [
    { label: 'Password', value: username ? '' : password },
    ...customFields.filter(
      field => field !== accountIdField && !isOneTimeCodeName(field.label),
    ),
    { label: username ? `Notes for ${username}` : title, value: login.notes },
  ]
    .map(({ label, value }) => ({
      label: label || 'Custom field',
      value: value.replace(ONE_TIME_CODE_URI, ''),
    }))
    .filter(({ value }) => value.trim() !== '')
    .map(createKeyEntry);
  if (!username && keys.length === 0) {
    throw new UserError('It has no username, password or key.');
  }
  const accountFields = {
    username,
    password,
    url: urls.find(url => /^https:/i.test(url)) ?? urls[0],
    accountId: readText(accountIdField?.value, 'An account ID'),
    ...getSignInFields(login),
  };
  return createEntry({
    name: catalogEntry && getHost(title) ? catalogEntry.name : title,
    catalogId: catalogEntry?.id ?? null,
    category: catalogEntry?.category ?? 'other',
    host,
    isArchived: login.isArchived,
    keys,
    accounts: username ? [createAccountEntry(accountFields)] : [],
  });
}

/** Bitwarden writes "name: value" lines; any other line continues the value above it. */
function parseCustomFields(text) {
  const fields = [];
  let isInsideBlock = false;
  for (const line of text ? text.split(/\r?\n/) : []) {
    // An indented or quoted name belongs to a JSON or YAML value.
    const match = /^(?![\s"{])(.{0,80}?): (.*)$/.exec(line);
    const lastField = fields[fields.length - 1];
    if (lastField && (!match || isInsideBlock)) {
      lastField.value += `\n${line}`;
    } else {
      fields.push({
        label: match?.[1].trim() ?? '',
        value: match?.[2] ?? line,
      });
    }
    // The headers of a PEM block look like fields.
    isInsideBlock =
      (isInsideBlock || line.includes('-----BEGIN')) &&
      !line.includes('-----END');
  }
  return fields;
}

export function readLoginRows(rows) {
  const readRow = ({ fields, keyCells }) =>
    readLogin({
      name: (fields.name ?? '').trim(),
      username: (fields.username || fields.email || '').trim(),
      password: fields.password ?? '',
      urls: (fields.url ?? '').split(/,(?=\s*\w+:\/\/)|\s+/).filter(Boolean),
      notes: (fields.notes ?? '').replace(/\r\n/g, '\n'),
      customFields: [...parseCustomFields(fields.customFields), ...keyCells],
      hasOneTimeCode: Boolean(fields.oneTimeCode?.trim()),
      isArchived: !/^(false|no|0|)$/i.test((fields.archived ?? '').trim()),
    });
  return { source: 'passwordManager', ...readRows(rows, readRow) };
}

function readBitwardenItem({ item }) {
  if (BITWARDEN_PERSONAL_TYPES.includes(item.type)) {
    throw new UserError('Payment cards and identities aren’t imported.');
  }
  const login = item.login ?? {};
  const customFields = toArray(item.fields)
    .filter(field =>
      BITWARDEN_TEXT_FIELD_TYPES.includes(Number(field?.type ?? 0)),
    )
    .map(field => ({
      label: toText(field?.name).trim(),
      value: toText(field?.value),
      isHidden: Number(field?.type) === 1,
    }));
  return readLogin({
    name: toText(item.name).trim(),
    username: toText(login.username).trim(),
    password: toText(login.password),
    urls: toArray(login.uris)
      .map(entry => toText(entry?.uri).trim())
      .filter(Boolean),
    notes: toText(item.notes),
    customFields: [
      { label: 'SSH private key', value: toText(item.sshKey?.privateKey) },
      ...customFields,
    ],
    hasOneTimeCode: Boolean(login.totp),
    hasPasskey: toArray(login.fido2Credentials).length > 0,
    isArchived: Boolean(item.archivedDate || item.deletedDate),
  });
}

export function readBitwardenItems(items) {
  assertRowCount(items.length, MAX_CREDENTIAL_COUNT, 'items');
  const rows = items.map((item, index) => ({
    rowNumber: index + 1,
    item: item ?? {},
  }));
  return { source: 'passwordManager', ...readRows(rows, readBitwardenItem) };
}
