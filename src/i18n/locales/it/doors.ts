export const doorsMessages = {};
