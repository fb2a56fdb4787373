export const pageSheets = {};
