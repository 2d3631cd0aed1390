export const syncMessages = {
  state: {
    synced: 'Sincronizzato',
    syncing: 'Sincronizzazione',
    offline: 'Offline',
    failed: 'Non sincronizzato',
  },
  waiting_one: '{{count}} in attesa',
  waiting_other: '{{count}} in attesa',
  online: '{{count}} online',
};
