import * as z from 'zod';

import type { StoreDefinition } from '@/lib/storage/deviceStorage';

const dataUsageSchema = z.object({
  isStreamingWifiOnly: z.boolean().default(false),
  canDownloadOnMobileData: z.boolean().default(false),
});
export type DataUsage = z.infer<typeof dataUsageSchema>;

export const DATA_USAGE_STORE: StoreDefinition<DataUsage> = {
  name: 'dataUsage',
  schema: dataUsageSchema,
  initialState: dataUsageSchema.parse({}),
};
