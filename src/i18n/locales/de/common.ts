export const commonMessages = {};
