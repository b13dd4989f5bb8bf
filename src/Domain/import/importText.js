import { formatCount } from '../../Utils/text';

const REVIEW_MESSAGES = {
  spreadsheet: 'Read as a spreadsheet. Check the prices and dates.',
  wallos: 'Read as a Wallos export.',
  renewkeyCsv: 'Read as a Renewkey spreadsheet.',
  backup: 'A Renewkey backup. Newer changes on this device are kept.',
  aws: 'Read as AWS credentials. The secrets go to the keychain.',
  passwordManager:
    'Sign-ins for your cards and popular services start out selected. Passwords and notes go to the keychain. One-time codes and passkeys aren’t imported.',
};

export function describeReview({ source }, targetCard) {
  if (source === 'dotenv') {
    return targetCard
      ? `These keys go to ${targetCard.name}.`
      : 'Read as a .env file.';
  }
  return REVIEW_MESSAGES[source];
}

/** What the `rowNumber` of a row error counts. */
export function getRowNoun({ source, isJson }) {
  if (isJson) {
    return 'Item';
  }
  return source === 'dotenv' ? 'Line' : 'Row';
}

export function hasSecrets({ source, services }) {
  return (
    ['passwordManager', 'aws', 'dotenv'].includes(source) ||
    (source !== 'backup' &&
      services.some(
        ({ keys, accounts }) => keys.length > 0 || accounts[0]?.password,
      ))
  );
}

/** "Added 2 cards, 3 keys and 1 account.", or '' when nothing was added. */
export function describeAdditions({ serviceCount, keyCount, accountCount }) {
  const parts = Object.entries({
    card: serviceCount,
    key: keyCount,
    account: accountCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const lastPart = parts.pop();
  return lastPart
    ? `Added ${[parts.join(', '), lastPart].filter(Boolean).join(' and ')}.`
    : '';
}
