import { router } from 'expo-router';
import { useState } from 'react';

import { MissingHymn } from '@/components/hymns/MissingHymn';
import { HymnHeading } from '@/components/hymns/HymnHeading';
import { KeepAwake } from '@/components/hymns/KeepAwake';
import { VerseList } from '@/components/hymns/VerseList';
import { ScreenFooter, ScreenScrollView } from '@/components/navigation';
import { Button, Card, CardLabel, Text } from '@/components/ui';
import type { HymnMark } from '@/domain/hymns/progress';
import { getReviewIntervalDays } from '@/domain/hymns/review';
import { useHymnDetail } from '@/hooks/hymns/useHymnDetail';
import { useSaveMark } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';

/** Names a hymn and hides its words until the user has tried to sing it. */
export function HymnReview({ hymnId }: { hymnId: string }) {
  const { t } = useLocale();
  const query = useHymnDetail(hymnId);
  const [areWordsVisible, setAreWordsVisible] = useState(false);
  if (!query.data) return <MissingHymn query={query} />;

  const { hymn } = query.data;
  return (
    <>
      <KeepAwake />
      {areWordsVisible ? (
        <VerseList hymn={hymn} header={<HymnHeading hymn={hymn} />} />
      ) : (
        <ScreenScrollView>
          <HymnHeading hymn={hymn} />
          <Card>
            <CardLabel label={t('practice.review.promptLabel')} />
            <Text variant="verse">{t('practice.review.prompt')}</Text>
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('practice.showWords')}
              onPress={() => setAreWordsVisible(true)}
            />
          </Card>
        </ScreenScrollView>
      )}
    </>
  );
}

export function ReviewAnswers({ mark }: { mark: HymnMark }) {
  const { t } = useLocale();
  const saveMark = useSaveMark();
  const isHymnShown = Boolean(useHymnDetail(mark.hymnId).data);

  function passReview() {
    const reviewCount = mark.reviewCount + 1;
    showToast(t('practice.review.next', { count: getReviewIntervalDays(reviewCount) }));
    saveMark({ ...mark, reviewCount });
  }

  function failReview() {
    saveMark({ ...mark, reviewCount: 0 });
    router.push(`/course/hymns/${mark.hymnId}`);
  }

  return (
    <ScreenFooter>
      <Button
        icon="checkmark"
        label={t('practice.review.pass')}
        disabled={!isHymnShown}
        onPress={passReview}
      />
      <Button
        variant="secondary"
        label={t('practice.review.fail')}
        disabled={!isHymnShown}
        onPress={failReview}
      />
    </ScreenFooter>
  );
}
