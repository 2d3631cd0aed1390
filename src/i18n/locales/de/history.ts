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
    restored: 'Wiederhergestellt',
    photoDeleted: 'Foto entfernt',
    photoRestored: 'Foto wiederhergestellt',
  },
  value: {
    empty: 'Leer',
    unavailable: 'Nicht mehr verfügbar',
    yes: 'Ja',
    no: 'Nein',
  },
  restore: 'Wiederherstellen',
  restoreNamed: '{{name}} wiederherstellen',
  restoreTitle: 'Früheren Wert wiederherstellen?',
  valueRestored: 'Der frühere Wert ist wiederhergestellt.',
  restoreErrorTitle: 'Wiederherstellen ist noch nicht möglich',
  restoreError: {
    colorTaken: 'Eine andere Zone hat jetzt diese Farbe. Geben Sie ihr zuerst eine andere Farbe.',
    zoneInUse:
      'Türen nutzen diese Zone, darum lässt sich ihre Art nicht ändern. Verschieben Sie zuerst die Türen.',
    referenceDeleted:
      'Dieser Wert verweist auf etwas Gelöschtes. Stellen Sie es zuerst unter «Zuletzt gelöscht» wieder her.',
    assigneeLeft: 'Diese Person ist nicht mehr Mitglied. Laden Sie sie zuerst wieder ein.',
    zoneDeleted: 'Eine Zone dieser Tür wurde ebenfalls gelöscht. Stellen Sie zuerst die Zone wieder her.',
    tooManyPhotos: 'Der Eintrag hat keinen Platz für weitere Fotos. Entfernen Sie zuerst ein anderes Foto.',
    parentDeleted:
      'Der Eintrag zu diesem Foto wurde ebenfalls gelöscht. Stellen Sie zuerst den Eintrag wieder her.',
  },
  conflict: {
    title: 'Auf zwei Geräten geändert',
    notice: 'Auf zwei Geräten geändert: {{fields}}. Die andere Version steht im Verlauf.',
    explanation:
      'Es gilt die Änderung, die zuletzt ankam. Die andere ist hier durchgestrichen und bleibt im Verlauf.',
    view: 'Ansehen',
    markReviewed: 'Als geprüft markieren',
    banner_one: '«{{name}}» wurde auf zwei Geräten geändert.',
    banner_other: '«{{name}}» wurde auf zwei Geräten geändert (1 von {{count}}).',
  },
  deleted: {
    title: 'Zuletzt gelöscht',
    emptyTitle: 'Nichts gelöscht',
    recordsIntroduction:
      'Gelöschte Einträge und Fotos bleiben {{dayCount}} Tage hier. Wer sie erfasst hat oder die Liegenschaft verwaltet, kann sie wiederherstellen.',
    propertiesIntroduction:
      'Eine gelöschte Liegenschaft bleibt {{dayCount}} Tage hier. Sie lässt sich samt Einträgen und Mitgliedern wiederherstellen.',
    propertyCount_one: '{{count}} Liegenschaft',
    propertyCount_other: '{{count}} Liegenschaften',
    photoOf: 'Foto von «{{name}}»',
    daysLeft_one: 'Noch {{count}} Tag',
    daysLeft_other: 'Noch {{count}} Tage',
    lastDay: 'Letzter Tag',
    restored: '«{{name}}» ist wiederhergestellt.',
    photoRestored: 'Das Foto ist wieder bei «{{name}}».',
  },
};
