export const MEDIA_TYPES = ['photo', 'video', 'audio'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** One type each, so that the address of a file does not tell which kind of phone made it. */
export const REPORT_CONTENT_TYPES: Record<MediaType, string> = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  audio: 'audio/mp4',
};

export const MAX_REPORT_MEDIA_BYTES = 100_000_000;
export const MAX_MEDIA_DURATION_SEC = 180;
const MAX_PHOTO_EDGE = 2048;

/** The longest edge to resize a photo to, or `undefined` when it is small enough. */
export function getPhotoResize({ width, height }: { width: number; height: number }) {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE) return undefined;
  return width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE };
}
