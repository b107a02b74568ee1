import * as z from 'zod';

import { webUrlSchema } from '../fields';
import { MAX_REPORT_MEDIA_BYTES, REPORT_CONTENT_TYPES } from '../reports/mediaLimits';

/** Every type that can be uploaded. HTML and SVG are left out because a browser runs their scripts. */
export const FILE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'audio/aac': 'aac',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/x-m4a': 'm4a',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'application/pdf': 'pdf',
};

export const MAX_CONTENT_MEDIA_BYTES = 2_000_000_000;

const uploadRequestSchema = z.discriminatedUnion('purpose', [
  z.object({
    purpose: z.literal('report'),
    uploadId: z.uuid(),
    contentType: z.enum(Object.values(REPORT_CONTENT_TYPES)),
    byteCount: z.int().min(1).max(MAX_REPORT_MEDIA_BYTES),
  }),
  z.object({
    purpose: z.literal('content'),
    uploadId: z.uuid(),
    contentType: z.enum(Object.keys(FILE_EXTENSIONS)),
    byteCount: z.int().min(1).max(MAX_CONTENT_MEDIA_BYTES),
  }),
]);
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const signMediaUploadContract = {
  name: 'signMediaUpload',
  input: uploadRequestSchema,
  output: z.object({
    /** The permanent address, which documents store. */
    mediaUrl: webUrlSchema,
    /** Missing when the file of this `uploadId` has already arrived. */
    uploadUrl: z.url().optional(),
  }),
};

export const signMediaDownloadContract = {
  name: 'signMediaDownload',
  input: z.object({ mediaUrl: webUrlSchema }),
  output: z.object({ downloadUrl: z.url() }),
};
