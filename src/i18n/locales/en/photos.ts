export const photosMessages = {};
