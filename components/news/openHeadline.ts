import { router } from 'expo-router';

import type { Headline } from '@/domain/news/schemas';

export function openHeadline({ id, source }: Headline): void {
  router.push(source === 'report' ? `/reports/${id}` : `/news/${id}`);
}
