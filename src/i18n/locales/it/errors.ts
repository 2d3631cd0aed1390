export const errorsMessages = {};
