export const stageSheets = {};
