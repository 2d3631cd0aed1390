export const ticketsMessages = {
  create: 'Nuovo ticket',
  unassigned: 'Non assegnato',
  showMore: 'Mostra altri ticket',
  priority: {
    low: 'Priorità bassa',
    normal: 'Priorità normale',
    high: 'Priorità alta',
  },
};
