import * as z from 'zod';

import type { NetworkState } from '@/lib/network';
import {
  audioItemSchema,
  isSameItem,
  itemFields,
  type ItemReference,
} from '@/lib/playback/audioItem';
import type { StoreDefinition } from '@/lib/storage/deviceStorage';

import type { DataUsage } from './dataUsage';

const downloadItemSchema = z.union([
  audioItemSchema,
  z.object({ ...itemFields, kind: z.literal('hymnMap') }),
]);
export type DownloadItem = z.infer<typeof downloadItemSchema>;

const failureSchema = z.enum(['refused', 'invalidContent', 'connection', 'storage', 'missing']);
export type DownloadFailure = z.infer<typeof failureSchema>;

const downloadRecordSchema = z.object({
  item: downloadItemSchema,
  /** A running transfer stays `queued`, so that it starts again after the app is killed. */
  status: z.enum(['queued', 'completed', 'failed']),
  /** The user allowed mobile data for this download alone. */
  canUseMobileData: z.boolean().optional(),
  /** Relative to the downloads directory, whose path changes with every iOS update. */
  fileName: z.string().optional(),
  byteCount: z.number().optional(),
  failure: failureSchema.optional(),
});
export type DownloadRecord = z.infer<typeof downloadRecordSchema>;

/** In the order in which they were requested. */
export const DOWNLOADS_STORE: StoreDefinition<DownloadRecord[]> = {
  name: 'downloads',
  schema: z.array(downloadRecordSchema),
  initialState: [],
};

export function findRecord(records: DownloadRecord[], item: ItemReference) {
  return records.find((record) => isSameItem(record.item, item));
}

/** Why a queued download cannot run now, or `undefined` if it can. */
export function getWaitReason(record: DownloadRecord, network: NetworkState, usage: DataUsage) {
  const canUseMobileData = record.canUseMobileData || usage.canDownloadOnMobileData;
  if (!network.isWifi && !canUseMobileData) return 'waitingForWifi';
  return network.isOnline ? undefined : 'waitingForConnection';
}

export function sumByteCounts(records: DownloadRecord[]): number {
  return records.reduce((sum, record) => sum + (record.byteCount ?? 0), 0);
}
