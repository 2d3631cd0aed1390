export const reportsMessages = {
  title: 'Berichte und Export',
  name: {
    door: 'Türbericht',
    measures: 'Massnahmenbericht',
    logbook: 'Kontrollbuch',
    workbook: 'Türen und Schliessplan',
    archive: 'Vollständiges Archiv',
  },
  description: {
    logbook: 'Offene Mängel, überfällige und bisherige Kontrollen, Türen und Zertifikate.',
    measures:
      'Alle Massnahmen mit Fotos. Für eine Auswahl filtern Sie die Massnahmenliste und teilen von dort.',
    workbook: 'Eine Tabelle, die sich bearbeiten und wieder importieren lässt.',
    archive: 'Alle Dokumente und Fotos, das Kontrollbuch und alle Einträge.',
  },
  doorHint: 'Für den Nachweis einer einzelnen Tür öffnen Sie die Tür und teilen ihren Bericht.',
  preparing: 'Wird erstellt…',
  received: '{{size}} empfangen',
  unsynced_one: '{{count}} Änderung auf diesem Telefon ist noch nicht auf dem Server und würde fehlen.',
  unsynced_other: '{{count}} Änderungen auf diesem Telefon sind noch nicht auf dem Server und würden fehlen.',
  startsAfterSync: 'Es geht von selbst los, sobald alles synchronisiert ist.',
  createAnyway: 'Trotzdem erstellen',
  offline: 'Berichte und Exporte brauchen eine Verbindung.',
};
