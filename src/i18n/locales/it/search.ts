export const searchMessages = {
  placeholder: 'Nome, numero o locale',
  startTitle: 'Cerca nell’immobile',
  startMessage:
    'Trovi porte, elementi, documenti, misure e ticket, anche per numero di cilindro o di certificato e senza segnale.',
  noMatchMessage: 'Controlli l’ortografia o usi meno parole.',
  showAll: 'Mostra tutto ({{totalCount}})',
  group: {
    door: 'Porte',
    component: 'Elementi',
    document: 'Documenti',
    measure: 'Misure',
    ticket: 'Ticket',
  },
};
