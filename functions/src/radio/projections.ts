export const RADIO_PROJECTIONS = {};
