export const historyMessages = {
  title: 'Historique',
  showAll: 'Afficher tout l’historique',
  fieldChanged: 'Modification : {{field}}',
  fieldReplaced: 'Remplacement : {{field}}',
  previousValue: 'Avant : {{value}}',
  unsent: 'pas encore envoyé',
  event: {
    created: 'Création',
    deleted: 'Suppression',
    restored: 'Restauration',
    photoDeleted: 'Photo retirée',
    photoRestored: 'Photo restaurée',
  },
  value: {
    empty: 'Vide',
    unavailable: 'Plus disponible',
    yes: 'Oui',
    no: 'Non',
  },
  restore: 'Restaurer',
  restoreNamed: 'Restaurer : {{name}}',
  restoreTitle: 'Restaurer la valeur précédente ?',
  valueRestored: 'La valeur précédente est restaurée.',
  restoreErrorTitle: 'Restauration impossible pour l’instant',
  restoreError: {
    colorTaken: 'Une autre zone a maintenant cette couleur. Donnez-lui d’abord une autre couleur.',
    zoneInUse: 'Des portes utilisent cette zone, son type ne peut donc pas changer. Déplacez-les d’abord.',
    referenceDeleted:
      'Cette valeur renvoie à un élément supprimé. Restaurez-le d’abord depuis « Supprimés récemment ».',
    assigneeLeft: 'Cette personne n’est plus membre. Invitez-la d’abord à nouveau.',
    zoneDeleted: 'Une zone de cette porte a aussi été supprimée. Restaurez d’abord la zone.',
    tooManyPhotos: 'L’élément ne peut plus recevoir de photos. Retirez d’abord une autre photo.',
  },
  conflict: {
    title: 'Modifié sur deux appareils',
    notice: 'Modifié sur deux appareils : {{fields}}. L’autre version est dans l’historique.',
    explanation:
      'La dernière modification arrivée a été gardée. L’autre est barrée ici et reste dans l’historique.',
    view: 'Voir',
    markReviewed: 'Marquer comme vérifié',
  },
};
