export const documentsMessages = {
  create: 'Carica documento',
  showMore: 'Mostra altri',
  vkfNumber: 'AICAA {{number}}',
  valid: 'Valido',
  expired: 'Scaduto',
  lastDay: 'Ultimo giorno',
  daysLeft_one: '{{count}} giorno',
  daysLeft_other: '{{count}} giorni',
  noExpiry: 'Senza scadenza',
  percent: '{{percent}}%',
  uploadFailed: 'Errore',
  fileState: {
    keptOffline: 'Disponibile offline',
    downloading: 'Download in attesa',
    notUploaded: 'Non ancora caricato',
  },
};
