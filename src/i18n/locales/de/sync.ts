export const syncMessages = {
  state: {
    synced: 'Synchron',
    syncing: 'Abgleich läuft',
    offline: 'Offline',
    failed: 'Nicht synchron',
  },
  waiting_one: '{{count}} ausstehend',
  waiting_other: '{{count}} ausstehend',
  online: '{{count}} online',
};
