export const HYMN_PROJECTIONS = {};
