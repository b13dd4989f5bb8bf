import isEqual from 'lodash-es/isEqual';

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
