import type { ContentRecord } from './contentTypes';

const MEDIA_FIELDS = [
  'audioUrl',
  'hlsUrl',
  'imageUrl',
  'lessonVideoUrls',
  'logoUrl',
  'mapUrl',
  'posterUrl',
  'streamUrl',
  'videoUrl',
];

/** Release builds load media only over HTTPS. `acceptedOrigins` lists the exceptions. */
export function isAcceptedMediaUrl(url: string, acceptedOrigins: string[]): boolean {
  return /^https:\/\//i.test(url) || acceptedOrigins.some((origin) => url.startsWith(`${origin}/`));
}

/** The addresses of the pictures, audio and video that the app loads for `item`. */
export function listMediaUrls(item: ContentRecord): { field: string; url: string }[] {
  return MEDIA_FIELDS.flatMap((field) =>
    [item[field]]
      .flat()
      .filter((url) => typeof url === 'string')
      .filter((url) => url !== '')
      .map((url) => ({ field, url })),
  );
}
