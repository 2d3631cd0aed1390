export const callsMessages = {};
