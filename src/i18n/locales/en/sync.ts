export const syncMessages = {
  state: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    failed: 'Not synced',
  },
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  online: '{{count}} online',
};
