export const screenOrientationModule = {};
