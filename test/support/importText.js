import { parseImportFile } from '../../src/Domain/import/parseImportFile';
import { isLive } from '../../src/Domain/records';
import { parseSecretItem } from '../../src/Domain/secretItem';
import { reviewImport } from '../../src/Redux/thunks/importFiles';
import { saveImport } from '../../src/Redux/thunks/importSave';

// `device` is the result of `startDevice`.
export function reviewText(device, text, targetCard) {
  return device.run(reviewImport(parseImportFile({ text }), targetCard));
}

/** Imports every item that can be selected. */
export async function importText(
  device,
  text,
  { targetCard, ...callbacks } = {},
) {
  const items = await reviewText(device, text, targetCard);
  return device.run(
    saveImport(
      items.filter(item => item.isSelectable),
      callbacks,
    ),
  );
}

export function getLiveRecords(device, collectionName) {
  return Object.values(device.getData()[collectionName]).filter(isLive);
}

/** The keychain value of each live reference, by label; undefined where it has none. */
export function getSecretsByLabel(device) {
  return Object.fromEntries(
    getLiveRecords(device, 'secretRefs').map(({ label, keychainKey }) => [
      label,
      parseSecretItem(device.keychain.items.get(keychainKey))?.value,
    ]),
  );
}

export function buildLoginsCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Site ${index},user${index},password-${index}`,
  );
  return ['name,username,password', ...rows].join('\n');
}
