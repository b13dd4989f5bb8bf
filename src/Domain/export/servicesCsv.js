import Papa from 'papaparse';
import {
  CATEGORY_LABELS,
  RENEWAL_MODE_LABELS,
  STATUS_LABELS,
} from '../../Constants/labels';
import { describeCycle } from '../cycle';
import { formatPriceInput } from '../money';
import { getFirstChargeDate, getNextRenewalDate } from '../renewal';
import { escapeCell } from './formulaEscape';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const formatText = text => escapeCell(text ?? '');

const COLUMNS = {
  Name: service => formatText(service.name),
  Plan: service => formatText(service.plan),
  Price: service => formatPriceInput(service.price, service.currency),
  Currency: service => service.currency,
  Cycle: describeCycle,
  'Next renewal': service => service.nextRenewal,
  'Renewal mode': service => RENEWAL_MODE_LABELS[service.renewalMode],
  Status: service => STATUS_LABELS[service.status],
  Category: service => CATEGORY_LABELS[service.category],
  'Payment method': service => formatText(service.paymentMethod),
  Notes: service => formatText(service.notes),
  'Trial end': service => service.trialEndDate,
  'Cancellation notice days': service => service.cancellationNoticeDays,
  'Reminder days': service => service.reminderDays,
  'Anchor day': service => service.renewalAnchorDay,
  'First charge': service => service.firstChargeDate,
  'Catalogue ID': service => formatText(service.catalogId),
  'Price history': ({ priceHistory }) =>
    priceHistory.length > 0 ? JSON.stringify(priceHistory) : '',
};

/** An auto plan whose stored date has passed gets the date that its card shows. */
function rollForward(service, today) {
  const nextRenewal = getNextRenewalDate(service, today);
  return [service.nextRenewal, service.trialEndDate].includes(nextRenewal)
    ? service
    : { ...service, nextRenewal, firstChargeDate: getFirstChargeDate(service) };
}

export function createServicesCsv(services, today) {
  const getters = Object.values(COLUMNS);
  const rows = services
    .map(service => rollForward(service, today))
    .map(service => getters.map(getCell => getCell(service)));
  // Where Excel splits at semicolons, an unquoted one would start a cell, and so a formula.
  const quotes = value => /[;\t]/.test(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { quotes })}\r\n`;
}
