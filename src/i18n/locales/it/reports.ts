export const reportsMessages = {
  title: 'Rapporti ed export',
  name: {
    door: 'Rapporto porta',
    measures: 'Rapporto delle misure',
    logbook: 'Registro dei controlli',
    workbook: 'Porte e piano di chiusura',
    archive: 'Archivio completo',
  },
  description: {
    logbook: 'Difetti aperti, controlli scaduti e passati, porte e certificati.',
    measures:
      'Tutte le misure con le foto. Per una selezione, filtri l’elenco delle misure e condivida da lì.',
    workbook: 'Una tabella che si può modificare e importare di nuovo.',
    archive: 'Tutti i documenti e le foto, il registro dei controlli e tutti i dati.',
  },
  doorHint: 'Per la prova di una singola porta, apra la porta e condivida il suo rapporto.',
  preparing: 'Preparazione…',
  received: '{{size}} ricevuti',
  unsynced_one: '{{count}} modifica su questo telefono non ha raggiunto il server e mancherebbe.',
  unsynced_other: '{{count}} modifiche su questo telefono non hanno raggiunto il server e mancherebbero.',
  startsAfterSync: 'Parte da solo appena tutto è sincronizzato.',
  createAnyway: 'Crea comunque',
  offline: 'Rapporti ed export richiedono una connessione.',
};
