export const zonesMessages = {};
