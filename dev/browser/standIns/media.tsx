export const browserMedia = {};
