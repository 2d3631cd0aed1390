export const authMessages = {};
