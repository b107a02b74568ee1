import { useLocalSearchParams } from 'expo-router';

import { NewThreadScreen } from '@/components/forums/NewThreadScreen';

export default function NewThreadRoute() {
  const { forumId } = useLocalSearchParams<{ forumId: string }>();
  return <NewThreadScreen forumId={forumId} />;
}
