export const dateTimePickerModule = {};
