import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { fetchImportedRowCounts } from '@/lib/lectionary/status';
import { ACCOUNT_SCOPE } from '@/lib/queries';

export function useImportedRowCounts() {
  const { firestore } = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'importedRowCounts'],
    queryFn: () => fetchImportedRowCounts(firestore),
  });
}
