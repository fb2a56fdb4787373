export const captionSheets = {};
