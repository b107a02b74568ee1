export type MediaStorage = object;
