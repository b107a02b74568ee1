import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { monitorNetwork } from '@/lib/network';
import { createQueryClient, monitorAppFocus } from '@/lib/queries';
import type { Services } from '@/lib/services';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | undefined>(undefined);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => monitorNetwork(services.firestore), [services.firestore]);
  useEffect(() => monitorAppFocus(), []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
