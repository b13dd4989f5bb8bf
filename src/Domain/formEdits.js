import isEqual from 'lodash-es/isEqual';
import { isLive } from './records';

/**
 * The entries of `fields` that differ from `initialFields`. Applying only these
 * keeps an edit that arrived from another device while the form was open.
 * Each list in `fieldGroups` is valid only as a whole, so it changes as a whole.
 */
export function getChangedFields(initialFields, fields, fieldGroups = []) {
  const isChanged = name => !isEqual(fields[name], initialFields[name]);
  const getGroup = name =>
    fieldGroups.find(group => group.includes(name)) ?? [name];
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => getGroup(name).some(isChanged)),
  );
}

/**
 * The record that a form's changes apply to. A tombstone has lost its optional
 * fields, so the form's `original` replaces it, as it does for a new record.
 */
export function getBaseRecord(stored, original) {
  return isLive(stored)
    ? stored
    : { ...original, updatedAt: (stored ?? original).updatedAt };
}
