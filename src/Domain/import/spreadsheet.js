import * as limits from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { getDayOfMonth } from '../dates';
import { unescapeCell } from '../export/formulaEscape';
import { findInvalidField } from '../recordValidation';
import { createService } from '../records';
import {
  findEntryByHost,
  findEntryByNameWithPlan,
  getHost,
} from './catalogMatch';
import { compactName } from './columns';
import { createDateReader } from './dateCells';
import {
  assertRowCount,
  createAccountEntry,
  createEntry,
  createKeyEntry,
  readRows,
  readText,
} from './entries';
import { createPriceReader, splitPrice } from './priceCells';
import * as words from './wordCells';

const EMPTY_MARK = /^([-–—?]+|n\/?a|none|null|tbd|unknown|never)$/i;
const TOTAL_NAME =
  /^((sub|grand|monthly|yearly|annual) ?)?totals?( (per|a) (month|year))?:?$|^sum:?$/i;
const TOTAL_WORD =
  /\b((sub|grand)?totals?|sum|average|(gesamt|zwischen)?summe|gesamt|somme)\b|[合小]計/i;
const VALUE_FIELDS = [
  'price',
  'monthlyPrice',
  'yearlyPrice',
  'currency',
  'cycle',
  'nextRenewal',
  'expiry',
  'renewalMode',
  'renewal',
  'status',
  'category',
  'trialEndDate',
  'firstChargeDate',
  'cancellationNoticeDays',
  'reminderDays',
  'renewalAnchorDay',
];

const createCycleQuestion = () => ({
  title: 'How often are these prices charged?',
  message: 'Your answer applies to every price that has no billing cycle.',
  options: ['Monthly', 'Yearly', 'Quarterly', 'Weekly'].map(label => ({
    value: label.toLowerCase(),
    label,
  })),
});

/** A column named only "Renewal" holds a mode, a cycle or a date. */
function getRenewalField(text) {
  if (words.findRenewalMode(text)) {
    return 'renewalMode';
  }
  return words.findCycleLength(text) ? 'cycle' : 'nextRenewal';
}

/** Trims the cells that are not free text, and moves each to the field that it means. */
function normalizeFields(fields) {
  const values = { ...fields };
  for (const field of VALUE_FIELDS) {
    const text = fields[field] ? fields[field].normalize('NFKC').trim() : '';
    values[field] = EMPTY_MARK.test(text) ? '' : text;
  }
  if (values.renewal) {
    values[getRenewalField(values.renewal)] ||= values.renewal;
  }
  values.nextRenewal ||= values.expiry;
  if (!values.price && (values.monthlyPrice || values.yearlyPrice)) {
    // Such a column gives the amount for its own period, whatever the billing cycle.
    const isYearly =
      !values.monthlyPrice ||
      (values.yearlyPrice &&
        words.findCycleLength(values.cycle)?.months === 12);
    values.price = isYearly ? values.yearlyPrice : values.monthlyPrice;
    values.priceCycle = isYearly ? 'yearly' : 'monthly';
  } else {
    values.priceCycle = splitPrice(values.price)?.cycleText;
  }
  return values;
}

function readTerms(values, { readPrice, askQuestion, isOwnExport }) {
  const terms = readPrice(values.price, values.currency);
  const cycleText =
    values.cycle ||
    values.priceCycle ||
    (terms.price ? askQuestion('cycle', createCycleQuestion) : 'monthly');
  const cycle = words.readCycle(cycleText, isOwnExport);
  if (terms.price && values.priceCycle && values.cycle) {
    const priceLength = words.findCycleLength(values.priceCycle);
    const { days, months } = words.findCycleLength(values.cycle);
    if (priceLength?.days !== days || priceLength?.months !== months) {
      throw new UserError(
        'The price is for another period than the billing cycle. Give the amount of one charge.',
      );
    }
  }
  return { ...terms, ...cycle };
}

function readSchedule(values, { readDate, isOwnExport }) {
  const nextRenewal = readDate(values.nextRenewal, 'The renewal date');
  const anchorDay = words.readInteger(
    values.renewalAnchorDay,
    'The anchor day',
    1,
    31,
  );
  const anchorDate =
    readDate(values.anchorDate, 'The anchor date') ?? nextRenewal;
  return {
    nextRenewal,
    renewalAnchorDay:
      anchorDay ??
      (anchorDate && !isOwnExport ? getDayOfMonth(anchorDate) : null),
    trialEndDate: readDate(values.trialEndDate, 'The trial end'),
    firstChargeDate: readDate(values.firstChargeDate, 'The first charge'),
    renewalMode: words.readRenewalMode(values.renewalMode),
    reminderDays: words.readInteger(
      values.reminderDays,
      'Reminder days',
      0,
      limits.MAX_REMINDER_DAYS,
    ),
    cancellationNoticeDays: words.readInteger(
      values.cancellationNoticeDays,
      'Notice days',
      0,
      limits.MAX_NOTICE_DAYS,
    ),
  };
}

function readPriceHistory(text) {
  if (!text?.trim()) {
    return [];
  }
  try {
    const priceHistory = JSON.parse(text);
    if (
      !findInvalidField('services', createService({ name: '-', priceHistory }))
    ) {
      return priceHistory;
    }
  } catch {
    // The parser's message quotes the cell, so the one below replaces it.
  }
  throw new UserError('The price history is damaged. Empty that cell.');
}

function readCredentials({ username, password, url }, keyCells) {
  const hasUsername = Boolean(username?.trim());
  const passwordCells = hasUsername
    ? []
    : [{ label: 'Password', value: password ?? '' }];
  return {
    accounts: hasUsername
      ? [createAccountEntry({ username, password, url })]
      : [],
    keys: [...passwordCells, ...keyCells]
      .filter(({ value }) => value.trim() !== '' && !EMPTY_MARK.test(value))
      .map(createKeyEntry),
  };
}

function readService({ values, keyCells = [] }, context) {
  const { isOwnExport } = context;
  const readCell = (text, title, maxLength) =>
    readText(unescapeCell((text ?? '').trim()), title, maxLength);
  const name = readCell(values.name, 'A name', limits.MAX_NAME_LENGTH);
  if (!name || (!isOwnExport && compactName(name) === '')) {
    throw new UserError('It has no name.');
  }
  // A cycle or a date distinguishes "Total Wireless" from "Streaming total".
  const totalPattern =
    values.cycle || values.nextRenewal ? TOTAL_NAME : TOTAL_WORD;
  if (!isOwnExport && totalPattern.test(name)) {
    throw new UserError('It looks like a total, not a service.');
  }
  const isOneTime = words.isOneTime(values.cycle);
  const notes = [
    isOwnExport ? values.notes : values.notes?.replace(/\r\n?/g, '\n').trim(),
    isOneTime &&
      ['One-time purchase', values.price, values.currency]
        .filter(Boolean)
        .join(' '),
  ];
  const catalogEntry = isOwnExport
    ? null
    : (findEntryByNameWithPlan(name) ?? findEntryByHost(getHost(values.url)));
  return createEntry({
    name,
    catalogId:
      readCell(values.catalogId, 'A catalogue ID') ?? catalogEntry?.id ?? null,
    category:
      words.findCategory(values.category) ?? catalogEntry?.category ?? 'other',
    plan: readCell(values.plan, 'A plan'),
    paymentMethod: readCell(values.paymentMethod, 'A payment method'),
    notes: readCell(
      notes.filter(Boolean).join('\n'),
      'Notes',
      limits.MAX_NOTES_LENGTH,
    ),
    status: words.readStatus(values.status),
    priceHistory: readPriceHistory(values.priceHistory),
    ...(isOneTime
      ? { renewalMode: 'manual' }
      : { ...readTerms(values, context), ...readSchedule(values, context) }),
    ...readCredentials(values, keyCells),
  });
}

/** `rows` are `[{ rowNumber, fields, keyCells }]`, with the field names of the spreadsheet columns. */
export function readSpreadsheetRows(
  rows,
  { source, titleSymbol = '', askQuestion },
) {
  assertRowCount(rows.length, limits.MAX_SERVICE_COUNT, 'services');
  const normalizedRows = rows.map(row => ({
    ...row,
    values: normalizeFields(row.fields ?? {}),
  }));
  const getTexts = field =>
    normalizedRows.map(row => row.values[field]).filter(Boolean);
  const context = {
    askQuestion,
    isOwnExport: source === 'renewkeyCsv',
    readDate: createDateReader(
      ['nextRenewal', 'trialEndDate', 'firstChargeDate'].flatMap(getTexts),
      askQuestion,
    ),
    readPrice: createPriceReader({
      allTexts: getTexts('price'),
      hasDecimalPoint: source !== 'spreadsheet',
      titleSymbol,
      askQuestion,
    }),
  };
  return {
    source,
    ...readRows(normalizedRows, row => readService(row, context)),
  };
}
