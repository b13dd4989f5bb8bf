// Each table maps a field to its column names, the preferred name first.
import { normalizeText } from '../search';

const LOGIN_COLUMNS = {
  name: 'name, title, service, site, account name',
  url: 'url, login uri, website, urls, web site, link',
  username: 'username, login username, login, user',
  email: 'email',
  password: 'password, login password',
  notes: 'notes, note, extra, comments',
  customFields: 'fields',
  oneTimeCode: 'otpauth, login totp, totp, one-time password',
  archived: 'archived, archived date',
};

const AWS_COLUMNS = {
  username: 'user name',
  password: 'password',
  accessKeyId: 'access key id, aws access key id',
  secretAccessKey: 'secret access key, aws secret key',
  url: 'console sign-in url, console login link',
};

/** "Monthly cost", "Cost (monthly)", "Price/mo" and so on. */
const getPeriodPriceNames = periods =>
  ['price', 'cost', 'fee', 'amount']
    .flatMap(noun => periods.flatMap(period => [period + noun, noun + period]))
    .join();

const SPREADSHEET_COLUMNS = {
  name: `name, service, service name, subscription, subscription name, title,
    product, app, tool, vendor, provider, merchant, company, item, abo, dienst,
    anbieter, nom, abonnement, サービス, サービス名`,
  plan: 'plan, plan name, tier, package',
  price: `price, cost, amount, fee, charge, billing amount, payment amount,
    subscription cost, subscription price, preis, kosten, betrag, prix, montant,
    料金, 金額`,
  monthlyPrice: `${getPeriodPriceNames(['monthly', 'per month', 'month', 'mo'])},
    per month, monthly`,
  yearlyPrice: `${getPeriodPriceNames(['yearly', 'annual', 'per year', 'year', 'yr'])},
    per year, yearly, annual`,
  currency: 'currency, currency code, ccy, währung, devise, 通貨',
  cycle: `cycle, billing cycle, payment cycle, billing, schedule, frequency,
    billing frequency, payment frequency, billing period, billing interval,
    interval, period, recurrence, billed, term, intervall, turnus, fréquence,
    支払い周期`,
  nextRenewal: `next renewal, renewal date, next renewal date, next payment,
    next payment date, next billing date, next billing, next bill, next bill date,
    next charge, next charge date, next due, next due date, due date, due, renews on, billing date,
    payment date, nächste zahlung, prochain paiement, 次回更新日`,
  // Not a contract field: password managers have this column too.
  expiry: 'expiry date, expiration date, expires, expiry',
  renewalMode: `auto-renew, auto-renewal, auto-renews, renewal mode,
    renewal type, auto-pay, auto`,
  renewal: 'renewal, renews',
  status: 'status, active, state',
  category: 'category',
  paymentMethod:
    'payment method, paid with, paid via, payment, card, card used',
  notes:
    'notes, note, comments, comment, remarks, description, memo, notizen, メモ',
  trialEndDate: 'trial end, trial ends, trial end date',
  cancellationNoticeDays: 'cancellation notice days, notice days',
  reminderDays: 'reminder days',
  renewalAnchorDay: 'anchor day',
  firstChargeDate: 'first charge',
  catalogId: 'catalogue id',
  priceHistory: 'price history',
  url: 'url, website, link',
  username: 'username, login, user, email, login email',
  password: 'password, pass, pwd, pw, login password, account password',
};

const CONTRACT_FIELDS = [
  'price',
  'monthlyPrice',
  'yearlyPrice',
  'cycle',
  'nextRenewal',
  'renewal',
  'plan',
];

// With one of these, the notes are a vault's, whatever other columns there are.
const PASSWORD_MANAGER_NAMES = ['otpauth', 'logintotp', 'loginuri', 'reprompt'];

const SECRET_WORD = /pass(word|code|phrase)|secret|token|key|pin\b|credential/i;
const KEY_COLUMN =
  /(password|passcode|passphrase|secret|token|key|\bpin)\W*\d*$/i;
// "otp" also occurs inside words, as in "rootPassword".
const ONE_TIME_CODE_NAME =
  /totp|otp(?![a-z])|(^|[^a-z])otp|2fa|mfa|one.?time|authenticator|passkey/i;

export function isOneTimeCodeName(name) {
  return (
    ONE_TIME_CODE_NAME.test(name) && !/(recovery|backup).?code/i.test(name)
  );
}

export function compactName(text) {
  return normalizeText(text).replace(/[\s!-/:-@[-`{-~]/g, '');
}

function createFormat(kind, columns, isMatch) {
  const namesByField = Object.entries(columns).map(([field, names]) => [
    field,
    names.split(',').map(compactName),
  ]);
  return { kind, namesByField, isMatch };
}

// The first format that matches a header is its format.
const FORMATS = [
  createFormat(
    'logins',
    LOGIN_COLUMNS,
    (has, names) =>
      has('name') && names.some(name => PASSWORD_MANAGER_NAMES.includes(name)),
  ),
  createFormat(
    'spreadsheet',
    SPREADSHEET_COLUMNS,
    has => has('name') && CONTRACT_FIELDS.some(has),
  ),
  createFormat(
    'aws',
    AWS_COLUMNS,
    has => has('secretAccessKey') || (has('url') && has('username')),
  ),
  createFormat(
    'logins',
    LOGIN_COLUMNS,
    has => has('password') && (has('name') || has('url')),
  ),
  createFormat('spreadsheet', SPREADSHEET_COLUMNS, has => has('name')),
];

/** "Price (USD)" and "Price €" are "price"; "Notes (password)" is not "notes". */
function getBaseName(title) {
  return SECRET_WORD.test(title)
    ? ''
    : compactName(
        title.replace(/\(.*\)|\[.*\]|(\bin )?[$€£¥]|\s(in )?[A-Z]{3}\s*$/g, ''),
      );
}

/** Returns `{ kind, titles, indexes }`, where `indexes` maps fields to columns; or null. */
export function matchHeader(cells) {
  // A long cell is data, and slow to normalize.
  const titles = cells.map(cell => (cell.length > 80 ? '' : cell.trim()));
  const fullNames = titles.map(compactName);
  const baseNames = titles.map(getBaseName);
  for (const { kind, namesByField, isMatch } of FORMATS) {
    const indexes = {};
    for (const columnNames of [fullNames, baseNames]) {
      for (const [field, names] of namesByField) {
        const index = names
          .map(name => columnNames.indexOf(name))
          .find(found => found >= 0 && !Object.values(indexes).includes(found));
        if (index !== undefined) {
          indexes[field] ??= index;
        }
      }
    }
    if (isMatch(field => field in indexes, fullNames)) {
      return { kind, titles, indexes };
    }
  }
  return null;
}

export function hasColumn({ titles }, title) {
  return titles.map(compactName).includes(compactName(title));
}

/** The cells of a row by field name. A field with no column is absent. */
export function getFields({ indexes }, cells) {
  const fields = {};
  for (const field in indexes) {
    fields[field] = cells[indexes[field]] ?? '';
  }
  return fields;
}

/** The columns that no field uses, as `{ title, index, isKey }`. */
export function getExtraColumns({ titles, indexes }) {
  const usedIndexes = Object.values(indexes);
  return titles
    .map((title, index) => ({
      title,
      index,
      isKey: KEY_COLUMN.test(title) && !isOneTimeCodeName(title),
    }))
    .filter(({ index }) => !usedIndexes.includes(index));
}
