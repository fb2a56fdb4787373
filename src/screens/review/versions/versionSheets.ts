export const versionSheets = {};
