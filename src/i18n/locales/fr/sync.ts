export const syncMessages = {
  state: {
    synced: 'À jour',
    syncing: 'Synchronisation',
    offline: 'Hors ligne',
    failed: 'Pas à jour',
  },
  waiting_one: '{{count}} en attente',
  waiting_other: '{{count}} en attente',
  online: '{{count}} en ligne',
};
