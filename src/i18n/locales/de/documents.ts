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
  upload: 'Hochladen',
  edit: 'Dokument bearbeiten',
  delete: 'Dokument löschen',
  details: 'Details',
  group: {
    certificate: 'Zertifikate',
    plan: 'Pläne',
    installation: 'Installation',
    component: 'Bauteile',
    other: 'Andere',
  },
  emptyTitle: 'Noch keine Dokumente',
  emptyMessage: 'Halten Sie Zertifikate, Pläne und Datenblätter für alle Beteiligten griffbereit.',
  emptyReadOnlyMessage: 'Zertifikate und Pläne erscheinen hier, sobald Mitglieder sie hochladen.',
  file: 'Datei',
  files: 'Dateien',
  fileHint: 'Ein PDF oder ein Bild bis {{maxSize}}.',
  fileRequired: 'Wählen Sie eine Datei oder machen Sie ein Foto.',
  preparing: 'Datei wird vorbereitet',
  rejection: {
    empty: 'Die gewählte Datei ist leer. Speichern oder laden Sie sie erneut.',
    tooLarge:
      'Die gewählte Datei ist grösser als {{maxSize}} ({{size}}). Komprimieren oder teilen Sie sie auf.',
    unsupportedType:
      'Die gewählte Datei ist kein PDF, JPEG, PNG, WebP oder HEIC. Speichern Sie sie zuerst als PDF.',
  },
  expiryHint: 'Leer, wenn unbefristet',
  validUntil: 'Gültig bis',
  addedAt: 'Hinzugefügt: {{time}}',
  uploadFailedMessage: 'Die Datei konnte nicht hochgeladen werden. Sie bleibt auf diesem Telefon.',
  uploadRejectedMessage:
    'Der Server hat die Datei nicht angenommen. Den Grund finden Sie unter «Nicht gespeichert».',
  offline: {
    title: 'Offline-Dokumente',
    keep: 'Offline behalten',
    keepAll: 'Alle offline behalten',
    explanation:
      'Alle Dokumente dieser Liegenschaft auf diesem Telefon, auch ohne Empfang. Neue werden automatisch geladen.',
    stored: '{{storedCount}} von {{totalCount}} auf diesem Telefon',
    keptWithProperty:
      'Alle Dokumente dieser Liegenschaft werden offline behalten. Sie können das oben im Tab «Dokumente» ändern.',
  },
  viewer: {
    page: 'Seite {{pageNumber}} von {{pageCount}}',
    downloading: '{{size}} werden geladen',
    shareFile: 'Datei teilen',
    passwordProtectedTitle: 'Passwortgeschützt',
    passwordProtectedMessage:
      'Teilen Sie dieses PDF mit einer anderen App und geben Sie das Passwort dort ein.',
    unreadableTitle: 'Datei nicht darstellbar',
    unreadableMessage:
      'Sie ist vielleicht beschädigt. Teilen Sie sie, um es mit einer anderen App zu versuchen.',
    notOnDeviceTitle: 'Nicht auf diesem Telefon',
    offlineMessage:
      'Zum Öffnen braucht es eine Verbindung. Mit «Offline behalten» wird die Datei geladen, sobald Sie eine haben.',
    notUploadedMessage:
      '{{name}} hat dieses Dokument erfasst, die Datei ist aber noch auf jenem Telefon. Sie öffnet sich hier, sobald sie eintrifft.',
  },
  coverage: {
    title: 'Gilt für',
    emptyTitle: 'Noch nicht verknüpft',
    emptyMessage: 'Hier erscheinen Türen, Bauteile und Massnahmen, die dieses Zertifikat nennen.',
  },
};
