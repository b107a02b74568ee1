export const keepAwakeModule = {};
