export const documentsMessages = {
  create: 'Ajouter un document',
  showMore: 'Afficher plus',
  vkfNumber: 'AEAI {{number}}',
  valid: 'Valable',
  expired: 'Expiré',
  lastDay: 'Dernier jour',
  daysLeft_one: '{{count}} jour',
  daysLeft_other: '{{count}} jours',
  noExpiry: 'Sans échéance',
  percent: '{{percent}} %',
  uploadFailed: 'Échec',
  fileState: {
    keptOffline: 'Disponible hors ligne',
    downloading: 'Téléchargement en attente',
    notUploaded: 'Pas encore envoyé',
  },
};
