import { isLive } from '../records';

export const BACKUP_FORMAT = 'renewkey-backup';
export const BACKUP_VERSION = 1;

/**
 * `services` are the visible ones, which include a deleted card that still has a key.
 * Tombstones are left out, so restoring a backup never deletes anything.
 */
export function createBackup({ services, secretRefs, accounts }) {
  const serviceIds = new Set(services.map(service => service.id));
  const isVisible = record =>
    isLive(record) && serviceIds.has(record.serviceId);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    services: services.map(service => ({ ...service, deletedAt: null })),
    secretRefs: secretRefs.filter(isVisible),
    accounts: accounts.filter(isVisible),
  });
}
