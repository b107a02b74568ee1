export const videoModule = {};
