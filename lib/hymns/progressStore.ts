import * as z from 'zod';

import {
  EMPTY_PROGRESS,
  mergeLocalMarks,
  progressSchema,
  type Progress,
} from '@/domain/hymns/progress';

import type { StoreDefinition } from '../storage/deviceStorage';

/** Each account has its own entry, so that its marks can never reach another account. */
const deviceProgressSchema = z.object({
  guest: progressSchema,
  accounts: z.record(z.string(), progressSchema),
});
export type DeviceProgress = z.infer<typeof deviceProgressSchema>;

export const HYMN_PROGRESS_STORE: StoreDefinition<DeviceProgress> = {
  name: 'hymnProgress',
  schema: deviceProgressSchema,
  initialState: { guest: EMPTY_PROGRESS, accounts: {} },
};

/** `userId` is unset for a guest. */
export function getProgress(state: DeviceProgress, userId: string | undefined): Progress {
  return userId ? (state.accounts[userId] ?? EMPTY_PROGRESS) : state.guest;
}

export function setProgress(
  state: DeviceProgress,
  userId: string | undefined,
  progress: Progress,
): DeviceProgress {
  if (!userId) return { ...state, guest: progress };
  return { ...state, accounts: { ...state.accounts, [userId]: progress } };
}

export function moveGuestMarks(state: DeviceProgress, userId: string): DeviceProgress {
  const progress = mergeLocalMarks(getProgress(state, userId), Object.values(state.guest.marks));
  return { ...setProgress(state, userId, progress), guest: EMPTY_PROGRESS };
}

export function removeAccountProgress(state: DeviceProgress, userId: string): DeviceProgress {
  const { [userId]: _removed, ...accounts } = state.accounts;
  return { ...state, accounts };
}
