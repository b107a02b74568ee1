import { router } from 'expo-router';
import { useState } from 'react';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { Button, EmptyState } from '@/components/ui';
import { useDueMarks } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';
import { HymnReview, ReviewAnswers } from './HymnReview';

export function ReviewScreen() {
  const { t } = useLocale();
  const [skippedHymnIds, setSkippedHymnIds] = useState<string[]>([]);
  const dueMarks = useDueMarks().filter(({ hymnId }) => !skippedHymnIds.includes(hymnId));
  const [mark] = dueMarks;

  if (!mark) {
    return (
      <StackScreen title={t('practice.review.title')}>
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('practice.review.doneTitle')}
            message={t('practice.review.doneMessage')}
            action={{ label: t('practice.backToLearn'), onPress: () => router.dismissTo('/learn') }}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('practice.review.titleWithCount', { remainingCount: dueMarks.length })}
      actions={
        <Button
          isCompact
          variant="plain"
          label={t('practice.review.skip')}
          onPress={() => setSkippedHymnIds([...skippedHymnIds, mark.hymnId])}
        />
      }
      footer={<ReviewAnswers mark={mark} />}
    >
      <HymnReview key={mark.hymnId} hymnId={mark.hymnId} />
    </StackScreen>
  );
}
