export const ticketsMessages = {
  create: 'Neues Ticket',
  unassigned: 'Nicht zugewiesen',
  showMore: 'Weitere Tickets anzeigen',
  priority: {
    low: 'Niedrige Priorität',
    normal: 'Normale Priorität',
    high: 'Hohe Priorität',
  },
  edit: {
    work: 'Ticket bearbeiten',
    support: 'Frage bearbeiten',
  },
  delete: {
    work: 'Ticket löschen',
    support: 'Frage löschen',
  },
  deletePermanently: 'Der Eintrag verschwindet für alle und lässt sich nicht wiederherstellen.',
  details: 'Details',
  emptyTitle: 'Noch keine Tickets',
  emptyMessage:
    'Mit einem Ticket weisen Sie einen Mangel zu und besprechen ihn. Eine nicht bestandene Kontrolle eröffnet automatisch eines.',
  emptyReadOnlyMessage:
    'Tickets erscheinen hier, sobald die Verwaltung eines eröffnet oder eine Kontrolle nicht bestanden wird.',
  assignedToMe: 'Mir zugewiesen',
  unresolved: 'Aktuell',
  finished: 'Abgeschlossen',
  you: 'Sie',
  unread: 'Ungelesene Nachrichten',
  titlePlaceholder: 'Was ist zu tun?',
  nothingToLink: 'Es gibt noch keine.',
  openedAt: 'Eröffnet: {{time}}',
  failedCheck: 'Nicht bestandene Kontrolle',
  failedItem: 'Nicht in Ordnung',
  openFailurePhoto: 'Foto der Kontrolle öffnen',
  readOnlyUntilSynced:
    'Eine nicht bestandene Kontrolle hat dieses Ticket eröffnet. Chat und Änderungen sind möglich, sobald sie synchronisiert ist.',
  chat: {
    empty: {
      work: 'Noch keine Nachrichten. Alle Mitglieder der Liegenschaft können diesen Chat lesen.',
      support: 'Die Antwort erscheint hier. Sie können jederzeit Angaben oder ein Foto ergänzen.',
    },
    send: 'Senden',
    sendPhoto: 'Foto senden',
    edit: 'Nachricht bearbeiten',
    edited: 'Bearbeitet',
    delete: 'Nachricht löschen',
    deleted: 'Nachricht gelöscht',
    showOlder: 'Frühere Nachrichten anzeigen',
    offline: 'Offline. Nachrichten werden später gesendet.',
    tooLong_one:
      'Eine Nachricht darf {{maximum}} Zeichen haben. Entfernen Sie {{count}} Zeichen, um sie zu senden.',
    tooLong_other:
      'Eine Nachricht darf {{maximum}} Zeichen haben. Entfernen Sie {{count}} Zeichen, um sie zu senden.',
  },
  help: {
    title: 'Hilfe',
    emptyTitle: 'Wie können wir helfen?',
    introduction: 'Stellen Sie Ihre Frage zur App. Eine Fachperson antwortet im Chat.',
    ask: 'Frage stellen',
    send: 'Frage senden',
    subject: 'Betreff',
    subjectPlaceholder: 'Worum geht es?',
    question: 'Ihre Frage',
    privacyHint: 'Der Support sieht Ihren Namen und diese Unterhaltung, aber keine Ihrer Liegenschaften.',
  },
};
