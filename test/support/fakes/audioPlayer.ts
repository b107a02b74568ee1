export const audioPlayerModule = {};
