import { UserError } from '../../Utils/errors';
import { findEntryByName, getHost } from './catalogMatch';
import {
  createAccountEntry,
  createEntry,
  createKeyEntry,
  readRows,
  readText,
} from './entries';

const PROFILE_FIELDS = {
  aws_access_key_id: 'accessKeyId',
  aws_secret_access_key: 'secretAccessKey',
};

function readAwsRow({ fields }) {
  const { id, name, category } = findEntryByName('AWS');
  const { password, url } = fields;
  const username = readText(fields.username, 'A username');
  const value = fields.secretAccessKey?.trim();
  // Older files give a sign-in link even to a user who has no console password.
  const hasAccount = Boolean(username && (password || !value));
  if (!value && !(username && (password || url))) {
    throw new UserError('It has no secret access key and no sign-in.');
  }
  const keyFields = {
    label: username ?? 'Access key',
    kind: 'accessKey',
    accessKeyId: readText(fields.accessKeyId, 'An access key ID'),
    value,
  };
  const accountId = /^([^.]+)\.signin\./.exec(getHost(url) ?? '')?.[1] ?? null;
  return createEntry({
    name,
    category,
    catalogId: id,
    keys: value ? [createKeyEntry(keyFields)] : [],
    accounts: hasAccount
      ? [
          createAccountEntry({
            username,
            password,
            url,
            role: 'user',
            accountId: readText(accountId, 'An account ID'),
          }),
        ]
      : [],
  });
}

export function readAwsRows(rows) {
  return { source: 'aws', ...readRows(rows, readAwsRow) };
}

export function isAwsProfileFile(text) {
  return (
    /^\[.+\][ \t]*\r?$/m.test(text) && /^aws_secret_access_key\b/im.test(text)
  );
}

/** The profiles of the AWS CLI's `credentials` file, as rows. */
export function getAwsProfileRows(text) {
  const rows = [];
  text.split(/\r?\n/).forEach((line, index) => {
    const profileName = /^\[(.+)\]$/.exec(line.trim())?.[1];
    const [, name, value] = /^(aws_\w+)\s*=(.*)$/i.exec(line.trim()) ?? [];
    const field = PROFILE_FIELDS[name?.toLowerCase()];
    if (profileName) {
      rows.push({ rowNumber: index + 1, fields: { username: profileName } });
    } else if (field && rows.length > 0) {
      rows[rows.length - 1].fields[field] = value;
    }
  });
  return rows;
}
