export const audioRecorderModule = {};
