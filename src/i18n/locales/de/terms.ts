export const termsMessages = {};
