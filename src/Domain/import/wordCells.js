// Readers for the cells that hold one of a few words, in the spellings that people use.
import { MAX_CUSTOM_DAYS, MAX_CUSTOM_MONTHS } from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { compactName } from './columns';

const CYCLE_PATTERN =
  /^(?:billed|paid)?(every|each|per|oncea|oncean|onceper)?(\d*)(?:(d|days?|daily)|(w|wks?|weeks?|weekly)|(m|mos?|mths?|months?|monthly)|(q|qtrs?|quarters?|quarterly)|(y|yrs?|years?|yearly|annual|annually|annum))$/;
const UNIT_LENGTHS = [
  { days: 1 },
  { days: 7 },
  { months: 1 },
  { months: 3 },
  { months: 12 },
];
const CYCLE_SYNONYMS = new Map([
  ['fortnightly', '2weeks'],
  ['biweekly', '2weeks'],
  ['semiannual', '6months'],
  ['semiannually', '6months'],
  ['halfyearly', '6months'],
  ['twiceayear', '6months'],
  ['biennial', '2years'],
  ['biennially', '2years'],
  ['monatlich', 'month'],
  ['mensuel', 'month'],
  ['毎月', 'month'],
  ['jahrlich', 'year'],
  ['annuel', 'year'],
  ['毎年', 'year'],
]);
const NUMBER_WORDS = {
  other: 2,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  six: 6,
  twelve: 12,
};
const NUMBER_WORD = new RegExp(
  `\\b(${Object.keys(NUMBER_WORDS).join('|')})\\b`,
);
const STANDARD_CYCLES = {
  '7 days': 'weekly',
  '1 months': 'monthly',
  '3 months': 'quarterly',
  '12 months': 'yearly',
};

const YES = 'yes|y|true|1|on|x|enabled|✓|✔|ja|wahr|oui|vrai';
const NO = 'no|n|false|0|off|disabled|nein|falsch|non|faux';
const RENEWAL_MODES = {
  auto: new RegExp(`^(${YES}|auto(matic(ally)?|renew(s|al)?|pay)?)$`),
  manual: new RegExp(`^(${NO}|manual(ly)?|byhand)$`),
};
const STATUSES = {
  active: new RegExp(
    `^(${YES}|active|current|live|paid|subscribed|(free)?trial(ing)?)$`,
  ),
  cancelled: new RegExp(
    `^(${NO}|cancell?ed|inactive|expired|ended|paused|stopped|archived)$`,
  ),
};
const CATEGORIES = {
  other: /^other$/,
  cloud: /cloud|hosting|infra|server|domain/,
  media: /media|entertain|music|stream|video|gam(e|ing)|news|^tv/,
  productivity: /productiv|office|^work$|design/,
  dev: /^dev|programming|coding|^apis?$/,
};

function findWord(patterns, text) {
  const word = compactName(text);
  return Object.keys(patterns).find(key => patterns[key].test(word)) ?? null;
}

export const findRenewalMode = text => findWord(RENEWAL_MODES, text);
export const findCategory = text => findWord(CATEGORIES, text);

export function isOneTime(text) {
  return /^(onetime|oneoff|once|lifetime)(purchase|payment)?$/.test(
    compactName(text),
  );
}

/** Returns `{ days }` or `{ months }`, or null for unknown `text`. */
export function findCycleLength(text) {
  const word = compactName(
    text.toLowerCase().replace(NUMBER_WORD, name => NUMBER_WORDS[name]),
  );
  const match = CYCLE_PATTERN.exec(CYCLE_SYNONYMS.get(word) ?? word);
  // compactName drops the point of "1.5 months".
  if (!match || /\d[.,/-]\d|-\d/.test(text)) {
    return null;
  }
  const count = Number(match[2] || 1);
  const { days, months } = UNIT_LENGTHS[match.slice(3).findIndex(Boolean)];
  return days ? { days: days * count } : { months: months * count };
}

/** `isCustomKept` leaves "every 3 months" a custom cycle instead of a quarterly one. */
export function readCycle(text, isCustomKept) {
  const length = findCycleLength(text);
  if (!length) {
    throw new UserError(
      'The billing cycle isn’t known. Use monthly, yearly or “every 3 months”.',
    );
  }
  const { days = null, months = null } = length;
  if (
    !(days || months) ||
    days > MAX_CUSTOM_DAYS ||
    months > MAX_CUSTOM_MONTHS
  ) {
    throw new UserError(
      `A billing cycle can be 1 to ${MAX_CUSTOM_DAYS} days or 1 to ${MAX_CUSTOM_MONTHS} months.`,
    );
  }
  const cycle = STANDARD_CYCLES[days ? `${days} days` : `${months} months`];
  return cycle && !(isCustomKept && /\d/.test(text))
    ? { cycle }
    : { cycle: 'custom', customDays: days, customMonths: months };
}

export function readRenewalMode(text) {
  const renewalMode = text ? findRenewalMode(text) : 'auto';
  if (!renewalMode) {
    throw new UserError('Auto-renew isn’t clear. Use yes or no.');
  }
  return renewalMode;
}

export function readStatus(text) {
  const status = text ? findWord(STATUSES, text) : 'active';
  if (!status) {
    throw new UserError('The status isn’t known. Use active or cancelled.');
  }
  return status;
}

export function readInteger(text, title, minimum, maximum) {
  if (!text) {
    return null;
  }
  const value = Number(/^(\d+)([.,]0+)?( days?)?$/i.exec(text)?.[1]);
  if (!(value >= minimum && value <= maximum)) {
    throw new UserError(
      `${title} must be a whole number from ${minimum} to ${maximum}.`,
    );
  }
  return value;
}
