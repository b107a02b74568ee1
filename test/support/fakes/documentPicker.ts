export const documentPickerModule = {};
