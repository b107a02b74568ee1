import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/components/forums/ThreadScreen';
import { NotFoundScreen } from '@/components/navigation';
import { idSchema } from '@/domain/fields';

export default function ThreadRoute() {
  const threadId = idSchema.safeParse(useLocalSearchParams().threadId).data;
  return threadId ? <ThreadScreen key={threadId} threadId={threadId} /> : <NotFoundScreen />;
}
