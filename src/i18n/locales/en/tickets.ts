export const ticketsMessages = {
  create: 'New ticket',
  unassigned: 'Not assigned',
  showMore: 'Show more tickets',
  priority: {
    low: 'Low priority',
    normal: 'Normal priority',
    high: 'High priority',
  },
};
