export const historyMessages = {
  title: 'Verlauf',
  showAll: 'Ganzen Verlauf anzeigen',
  fieldChanged: '{{field}} geändert',
  fieldReplaced: '{{field}} ersetzt',
  previousValue: 'Vorher: {{value}}',
  unsent: 'noch nicht gesendet',
  event: {
    created: 'Erstellt',
    deleted: 'Gelöscht',
    restored: 'Zurückgeholt',
    photoDeleted: 'Foto entfernt',
    photoRestored: 'Foto zurückgeholt',
  },
  value: {
    empty: 'Leer',
    unavailable: 'Nicht mehr verfügbar',
    yes: 'Ja',
    no: 'Nein',
  },
  restore: 'Zurückholen',
  restoreNamed: '{{name}} zurückholen',
  restoreTitle: 'Früheren Wert zurückholen?',
  valueRestored: 'Der frühere Wert ist zurück.',
  restoreErrorTitle: 'Zurückholen ist noch nicht möglich',
  restoreError: {
    colorTaken: 'Eine andere Zone hat jetzt diese Farbe. Geben Sie ihr zuerst eine andere Farbe.',
    zoneInUse:
      'Türen nutzen diese Zone, darum lässt sich ihre Art nicht ändern. Verschieben Sie zuerst die Türen.',
    referenceDeleted:
      'Dieser Wert verweist auf etwas Gelöschtes. Holen Sie es zuerst unter «Zuletzt gelöscht» zurück.',
    assigneeLeft: 'Diese Person ist nicht mehr Mitglied. Laden Sie sie zuerst wieder ein.',
    zoneDeleted: 'Eine Zone dieser Tür wurde ebenfalls gelöscht. Holen Sie zuerst die Zone zurück.',
    tooManyPhotos: 'Der Eintrag hat keinen Platz für weitere Fotos. Entfernen Sie zuerst ein anderes Foto.',
  },
  conflict: {
    title: 'Auf zwei Geräten geändert',
    notice: 'Auf zwei Geräten geändert: {{fields}}. Die andere Version steht im Verlauf.',
    explanation:
      'Es gilt die Änderung, die zuletzt ankam. Die andere ist hier durchgestrichen und bleibt im Verlauf.',
    view: 'Ansehen',
    markReviewed: 'Als geprüft markieren',
  },
};
