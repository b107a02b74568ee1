import { useLocalSearchParams } from 'expo-router';

import { ForumScreen } from '@/components/forums/ForumScreen';

export default function ForumRoute() {
  const { forumId } = useLocalSearchParams<{ forumId: string }>();
  return <ForumScreen forumId={forumId} />;
}
