export const reportsMessages = {
  title: 'Rapports et export',
  name: {
    door: 'Rapport de porte',
    measures: 'Rapport des mesures',
    logbook: 'Livret de contrôle',
    workbook: 'Portes et plan de fermeture',
    archive: 'Archive complète',
  },
  description: {
    logbook: 'Défauts en suspens, contrôles en retard et passés, portes et certificats.',
    measures:
      'Toutes les mesures avec leurs photos. Pour une sélection, filtrez la liste des mesures et partagez depuis celle-ci.',
    workbook: 'Un tableau qui peut être modifié puis réimporté.',
    archive: 'Tous les documents et photos, le livret de contrôle et toutes les données.',
  },
  doorHint: 'Pour le justificatif d’une seule porte, ouvrez la porte et partagez son rapport.',
  preparing: 'Préparation…',
  received: '{{size}} reçus',
  unsynced_one: '{{count}} modification de ce téléphone n’a pas atteint le serveur et manquerait.',
  unsynced_other: '{{count}} modifications de ce téléphone n’ont pas atteint le serveur et manqueraient.',
  startsAfterSync: 'L’export démarre dès que tout est synchronisé.',
  createAnyway: 'Créer quand même',
  offline: 'Les rapports et exports nécessitent une connexion.',
};
