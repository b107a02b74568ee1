import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/lib/account/session';
import { SessionMonitor } from '@/lib/account/sessionMonitor';
import type { SignOutTask } from '@/lib/account/signOutTasks';

import { useServices } from './ServicesContext';
import { useDeviceStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<SessionMonitor | undefined>(undefined);

/** Provides the saved session at once. `AccountHost` starts following Auth. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const storage = useDeviceStorage();
  const queryClient = useQueryClient();
  const [monitor] = useState(() => new SessionMonitor(services, storage, queryClient));
  return <SessionContext value={monitor}>{children}</SessionContext>;
}

export function useSessionMonitor(): SessionMonitor {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSession(): Session {
  return useStore(useSessionMonitor().store);
}

/** Call it in a component that is always mounted: a session can end on any screen. */
export function useSignOutTask(task: SignOutTask): void {
  const { signOutTasks } = useSessionMonitor();
  const getTask = useEffectEvent(() => task);
  useEffect(() => signOutTasks.addTask(() => getTask()), [signOutTasks]);
}
