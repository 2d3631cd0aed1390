export const searchMessages = {
  placeholder: 'Name, number or room',
  startTitle: 'Search this property',
  startMessage:
    'Find doors, components, documents, measures and tickets, also by cylinder or certificate number. It works without signal.',
  noMatchMessage: 'Check the spelling, or use fewer words.',
  showAll: 'Show all {{totalCount}}',
  group: {
    door: 'Doors',
    component: 'Components',
    document: 'Documents',
    measure: 'Measures',
    ticket: 'Tickets',
  },
};
