export const NEWS_PROJECTIONS = {};
