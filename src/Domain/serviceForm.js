import * as limits from '../Constants/limits';
import { getUserMessage } from '../Utils/errors';
import { trimToNull } from '../Utils/text';
import {
  checkInteger,
  checkLength,
  checkOptionalInteger,
  checkRequiredText,
} from './fieldRules';
import { formatPriceInput, getMonthlyEquivalent, parsePrice } from './money';
import { isTrialEnd } from './renewal';

const formatOptionalInteger = value => String(value ?? '');
const parseOptionalInteger = text => (text.trim() === '' ? null : Number(text));

export function getServiceFormValues(service) {
  return {
    name: service.name,
    plan: service.plan ?? '',
    category: service.category,
    price: formatPriceInput(service.price, service.currency),
    currency: service.currency,
    cycle: service.cycle,
    customCount: formatOptionalInteger(
      service.customDays ?? service.customMonths,
    ),
    customUnit: service.customDays ? 'days' : 'months',
    nextRenewal: service.nextRenewal,
    isTrial: isTrialEnd(service, service.nextRenewal),
    renewalMode: service.renewalMode,
    paymentMethod: service.paymentMethod ?? '',
    reminderDays: formatOptionalInteger(service.reminderDays),
    cancellationNoticeDays: formatOptionalInteger(
      service.cancellationNoticeDays,
    ),
    notes: service.notes ?? '',
  };
}

function checkPrice({ price, currency }) {
  try {
    parsePrice(price, currency);
    return null;
  } catch (error) {
    return getUserMessage(error);
  }
}

function checkCustomCount({ cycle, customCount, customUnit }) {
  const maximum =
    customUnit === 'days' ? limits.MAX_CUSTOM_DAYS : limits.MAX_CUSTOM_MONTHS;
  return cycle === 'custom' ? checkInteger(customCount, 1, maximum) : null;
}

export function validateServiceForm(values) {
  return {
    name: checkRequiredText(
      values.name,
      'Enter a name.',
      limits.MAX_NAME_LENGTH,
    ),
    plan: checkLength(values.plan),
    price: checkPrice(values),
    customCount: checkCustomCount(values),
    nextRenewal:
      values.isTrial && !values.nextRenewal
        ? 'Pick the day the trial ends.'
        : null,
    paymentMethod: checkLength(values.paymentMethod),
    reminderDays: checkOptionalInteger(
      values.reminderDays,
      0,
      limits.MAX_REMINDER_DAYS,
    ),
    cancellationNoticeDays: checkOptionalInteger(
      values.cancellationNoticeDays,
      0,
      limits.MAX_NOTICE_DAYS,
    ),
    notes: checkLength(values.notes, limits.MAX_NOTES_LENGTH),
  };
}

function getTerms({ price, currency, cycle, customCount, customUnit }) {
  const getCustomCount = unit =>
    cycle === 'custom' && customUnit === unit ? Number(customCount) : null;
  return {
    price: parsePrice(price, currency),
    currency,
    cycle,
    customMonths: getCustomCount('months'),
    customDays: getCustomCount('days'),
  };
}

/** The monthly equivalent of what is typed so far, or null while it is blank or invalid. */
export function getFormMonthlyEquivalent(values) {
  return checkPrice(values) || checkCustomCount(values)
    ? null
    : getMonthlyEquivalent(getTerms(values));
}

/** `values` must have passed `validateServiceForm`. */
export function getServiceFields(values) {
  return {
    ...getTerms(values),
    name: values.name.trim(),
    plan: trimToNull(values.plan),
    category: values.category,
    nextRenewal: values.nextRenewal,
    trialEndDate: values.isTrial ? values.nextRenewal : null,
    renewalMode: values.renewalMode,
    paymentMethod: trimToNull(values.paymentMethod),
    reminderDays: parseOptionalInteger(values.reminderDays),
    cancellationNoticeDays: parseOptionalInteger(values.cancellationNoticeDays),
    notes: trimToNull(values.notes),
  };
}
