export const ticketsMessages = {
  create: 'Neues Ticket',
  unassigned: 'Nicht zugewiesen',
  showMore: 'Weitere Tickets anzeigen',
  priority: {
    low: 'Niedrige Priorität',
    normal: 'Normale Priorität',
    high: 'Hohe Priorität',
  },
};
