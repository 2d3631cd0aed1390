export const documentsMessages = {
  create: 'Dokument hochladen',
  showMore: 'Mehr anzeigen',
  vkfNumber: 'VKF {{number}}',
  valid: 'Gültig',
  expired: 'Abgelaufen',
  lastDay: 'Letzter Tag',
  daysLeft_one: '{{count}} Tag',
  daysLeft_other: '{{count}} Tage',
  noExpiry: 'Unbefristet',
  percent: '{{percent}} %',
  uploadFailed: 'Fehler',
  fileState: {
    keptOffline: 'Offline verfügbar',
    downloading: 'Download ausstehend',
    notUploaded: 'Noch nicht hochgeladen',
  },
};
