export const SYNC_BADGES = {
  synced: { text: 'Synced', icon: 'cloud-check-outline', tone: 'success' },
  syncing: { text: 'Syncing', icon: 'cloud-sync-outline', tone: 'primary' },
  offline: { text: 'Offline', icon: 'cloud-off-outline', tone: 'warning' },
  error: { text: 'Error', icon: 'cloud-alert-outline', tone: 'error' },
  paused: { text: 'Paused', icon: 'pause-circle-outline', tone: 'warning' },
  'local-only': { text: 'Local only', icon: 'cellphone', tone: 'neutral' },
};
