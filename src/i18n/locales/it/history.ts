export const historyMessages = {
  title: 'Cronologia',
  showAll: 'Mostra tutta la cronologia',
  fieldChanged: 'Modifica: {{field}}',
  fieldReplaced: 'Sostituzione: {{field}}',
  previousValue: 'Prima: {{value}}',
  unsent: 'non ancora inviato',
  event: {
    created: 'Creazione',
    deleted: 'Eliminazione',
    restored: 'Ripristino',
    photoDeleted: 'Foto rimossa',
    photoRestored: 'Foto ripristinata',
  },
  value: {
    empty: 'Vuoto',
    unavailable: 'Non più disponibile',
    yes: 'Sì',
    no: 'No',
  },
  restore: 'Ripristina',
  restoreNamed: 'Ripristina: {{name}}',
  restoreTitle: 'Ripristinare il valore precedente?',
  valueRestored: 'Il valore precedente è stato ripristinato.',
  restoreErrorTitle: 'Ripristino non ancora possibile',
  restoreError: {
    colorTaken: 'Un’altra zona ha ora questo colore. Le assegni prima un altro colore.',
    zoneInUse: 'Alcune porte usano questa zona, quindi il tipo non può cambiare. Le sposti prima.',
    referenceDeleted:
      'Questo valore rimanda a un elemento eliminato. Lo ripristini prima da «Eliminati di recente».',
    assigneeLeft: 'Questa persona non è più un membro. La inviti prima di nuovo.',
    zoneDeleted: 'Anche una zona di questa porta è stata eliminata. Ripristini prima la zona.',
    tooManyPhotos: 'L’elemento non ha spazio per altre foto. Rimuova prima un’altra foto.',
  },
  conflict: {
    title: 'Modificato su due dispositivi',
    notice: 'Modificato su due dispositivi: {{fields}}. L’altra versione è nella cronologia.',
    explanation:
      'È stata mantenuta l’ultima modifica arrivata. L’altra è barrata qui e resta nella cronologia.',
    view: 'Vedi',
    markReviewed: 'Segna come verificato',
  },
};
