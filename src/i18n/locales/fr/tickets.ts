export const ticketsMessages = {};
