export const measuresMessages = {};
