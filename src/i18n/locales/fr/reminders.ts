export const remindersMessages = {};
