import { formatCount } from '../Utils/text';
import {
  countDaysBetween,
  formatDate,
  formatLocalTime,
  getLocalDate,
} from './dates';

const STATUS_TEXTS = {
  synced: {
    title: 'Up to date',
    message:
      'Cards sync through your private iCloud database. Keys and passwords travel separately, through iCloud Keychain.',
  },
  syncing: {
    title: 'Syncing with iCloud',
    message: 'You can keep using Renewkey.',
  },
  offline: {
    title: 'Can’t reach iCloud',
    message:
      'Your changes are saved on this device and upload when the connection is back.',
  },
  'local-only': {
    title: 'Only on this device',
    message:
      'To sync with your other devices, sign in to iCloud in the Settings app and turn it on for Renewkey.',
  },
  error: {
    title: 'iCloud didn’t accept the request',
    message:
      'Your changes are saved on this device. Renewkey tries again by itself.',
  },
};

const ERROR_TEXTS = {
  E_QUOTA_EXCEEDED: {
    title: 'Your iCloud storage is full',
    message:
      'Free some space in the Settings app, under iCloud. Your changes are saved on this device.',
  },
  E_RECORD_REJECTED: {
    title: 'iCloud didn’t accept some changes',
    message: 'They are saved on this device. Renewkey tries again by itself.',
  },
  E_SAVE_FAILED: {
    title: 'Couldn’t save on this device',
    message: 'Check that this device has free space, then sync again.',
  },
  E_INVALID_ENTRIES: {
    title: 'Some items in iCloud can’t be read',
    message:
      'They may come from a newer Renewkey, so update the app. They stay untouched, and everything else syncs.',
  },
  E_ACCOUNT_CHANGED: {
    title: 'Upload to this iCloud account?',
    message:
      'The cards on this device last synced with a different account. Uploading combines them with any cards in this one. Until then, nothing syncs.',
  },
  E_CLOUD_DATA_DELETED: {
    title: 'Upload to iCloud again?',
    message:
      'Renewkey’s data was deleted from iCloud. The cards on this device are still here. Until you upload them, nothing syncs.',
  },
};

const UNSUPPORTED_TEXT = {
  title: 'Only on this phone',
  message:
    'Renewkey doesn’t sync on Android. If this phone is lost or reset, your cards, keys and passwords go with it. Export a backup of your cards, and keep another copy of each key: exports never contain them.',
};

/** Returns `{ title, message }`. */
export function describeSyncStatus({ status, errorCode, isSupported }) {
  return isSupported
    ? (ERROR_TEXTS[errorCode] ?? STATUS_TEXTS[status])
    : UNSUPPORTED_TEXT;
}

export function formatSyncTime(timestamp, today) {
  if (timestamp === null) {
    return 'never';
  }
  const date = getLocalDate(timestamp);
  const dayName = ['today', 'yesterday'][countDaysBetween(date, today)];
  return `${dayName ?? formatDate(date)}, ${formatLocalTime(timestamp)}`;
}

/** One short line for the Settings row. */
export function summarizeSync({ status, dirtyCount, lastSyncedAt }, today) {
  if (status === 'local-only') {
    return 'Only on this device';
  }
  if (dirtyCount > 0) {
    return `${formatCount(dirtyCount, 'change')} waiting`;
  }
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last synced ${formatSyncTime(lastSyncedAt, today)}`;
}
