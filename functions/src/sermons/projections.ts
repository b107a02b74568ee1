export const SERMON_PROJECTIONS = {};
