export const photosMessages = {
  title: 'Fotos',
  camera: 'Kamera',
  gallery: 'Galerie',
  take: 'Foto aufnehmen',
  light: 'Licht',
  open: 'Foto {{number}} öffnen',
  remove: 'Foto entfernen',
  removeTitle: 'Dieses Foto entfernen?',
  cameraDeniedTitle: 'Kein Zugriff auf die Kamera',
  cameraDeniedMessage:
    'Erlauben Sie Emberproof die Kamera in den Einstellungen, oder wählen Sie Fotos aus der Galerie.',
  cameraFailedTitle: 'Die Kamera startet nicht',
  cameraFailedMessage:
    'Vielleicht wird sie von einer anderen App verwendet. Sie können Fotos aus der Galerie wählen.',
  pickFromGallery: 'Aus Galerie wählen',
  limitTitle: 'Zu viele Fotos',
  limitMessage_one: 'Es hat Platz für {{count}} Foto. Die übrigen wurden nicht hinzugefügt.',
  limitMessage_other: 'Es hat Platz für {{count}} Fotos. Die übrigen wurden nicht hinzugefügt.',
  notUploaded: 'Noch nicht hochgeladen',
  notDownloaded: 'Braucht eine Verbindung',
  uploadFailed: 'Upload fehlgeschlagen',
  uploadFailedMessage_one: '{{count}} Foto konnte nicht hochgeladen werden. Es bleibt auf diesem Telefon.',
  uploadFailedMessage_other:
    '{{count}} Fotos konnten nicht hochgeladen werden. Sie bleiben auf diesem Telefon.',
  removeNewMessage: 'Es ist noch nicht gespeichert und lässt sich nicht wiederherstellen.',
  removeSavedMessage: 'Nach dem Speichern finden Sie es unter «Zuletzt gelöscht».',
};
