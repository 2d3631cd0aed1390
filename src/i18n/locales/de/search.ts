export const searchMessages = {
  placeholder: 'Name, Nummer oder Raum',
  startTitle: 'Liegenschaft durchsuchen',
  startMessage:
    'Finden Sie Türen, Bauteile, Dokumente, Massnahmen und Tickets, auch nach Zylinder- oder Zertifikatsnummer und ohne Empfang.',
  noMatchMessage: 'Prüfen Sie die Schreibweise oder verwenden Sie weniger Wörter.',
  showAll: 'Alle {{totalCount}} anzeigen',
  group: {
    door: 'Türen',
    component: 'Bauteile',
    document: 'Dokumente',
    measure: 'Massnahmen',
    ticket: 'Tickets',
  },
};
