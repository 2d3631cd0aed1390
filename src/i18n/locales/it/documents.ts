export const documentsMessages = {};
