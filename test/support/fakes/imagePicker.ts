export const imagePickerModule = {};
