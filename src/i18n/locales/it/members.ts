export const membersMessages = {};
