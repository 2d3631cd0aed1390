export const searchMessages = {
  placeholder: 'Nom, numéro ou local',
  startTitle: 'Rechercher dans l’immeuble',
  startMessage:
    'Trouvez portes, éléments, documents, mesures et tickets, aussi par numéro de cylindre ou de certificat, même sans réseau.',
  noMatchMessage: 'Vérifiez l’orthographe ou utilisez moins de mots.',
  showAll: 'Afficher les {{totalCount}}',
  group: {
    door: 'Portes',
    component: 'Éléments',
    document: 'Documents',
    measure: 'Mesures',
    ticket: 'Tickets',
  },
};
