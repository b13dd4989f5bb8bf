import mapValues from 'lodash-es/mapValues';
import unescapeHtml from 'lodash-es/unescape';
import { MAX_REMINDER_DAYS } from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { toArray, toText } from './entries';

const SUPPORTED_VERSION = 1;
const CYCLE_UNITS = { 1: 'days', 2: 'weeks', 3: 'months', 4: 'years' };
const ONE_TIME_CYCLE = 5;

/** PHP writes the apostrophe as `&#039;`, and lodash knows it as `&#39;`. */
export function unescapeWallosFields(fields) {
  return mapValues(fields, text =>
    unescapeHtml(text.replace(/&#039;|&apos;/g, '&#39;')),
  );
}

function createLookup(records, fieldName) {
  const values = new Map(
    toArray(records).map(record => [
      toText(record?.id),
      toText(record?.[fieldName]),
    ]),
  );
  return id => values.get(toText(id)) ?? '';
}

function getCycleText({ cycle, frequency }) {
  return Number(cycle) === ONE_TIME_CYCLE
    ? 'one-time'
    : `every ${toText(frequency ?? 1)} ${CYCLE_UNITS[Number(cycle)]}`;
}

function getReminderDays({ notify_days_before: dayCount }) {
  return /^\d+$/.test(toText(dayCount))
    ? Math.min(dayCount, MAX_REMINDER_DAYS)
    : '';
}

/** The subscriptions of a Wallos data export, as spreadsheet rows. */
export function getWallosDataRows(data) {
  if (data.version > SUPPORTED_VERSION) {
    throw new UserError(
      'This file is from a newer version of Wallos. Export the subscriptions as CSV instead.',
    );
  }
  const getCurrencyCode = createLookup(data.currencies, 'code');
  const getCategory = createLookup(data.categories, 'name');
  const getPaymentMethod = createLookup(data.payment_methods, 'name');
  return toArray(data.subscriptions).map((value, index) => {
    const subscription = value ?? {};
    const fields = {
      name: subscription.name,
      price: subscription.price,
      currency: getCurrencyCode(subscription.currency_id ?? data.main_currency),
      cycle: getCycleText(subscription),
      nextRenewal: subscription.next_payment,
      anchorDate: subscription.anchor_date,
      renewalMode: subscription.auto_renew,
      status: /^(true|1)$/i.test(toText(subscription.inactive))
        ? 'cancelled'
        : 'active',
      reminderDays: getReminderDays(subscription),
      category: toArray(subscription.category_ids).map(getCategory).join(' '),
      paymentMethod: getPaymentMethod(subscription.payment_method_id),
      notes: subscription.notes,
      url: subscription.url,
    };
    return { rowNumber: index + 1, fields: mapValues(fields, toText) };
  });
}
