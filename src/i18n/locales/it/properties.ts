export const propertiesMessages = {};
