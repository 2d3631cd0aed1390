export const ticketsMessages = {
  create: 'Nouveau ticket',
  unassigned: 'Non attribué',
  showMore: 'Afficher plus de tickets',
  priority: {
    low: 'Priorité basse',
    normal: 'Priorité normale',
    high: 'Priorité haute',
  },
};
