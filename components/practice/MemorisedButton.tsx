import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import type { Hymn } from '@/domain/hymns/schemas';
import { getLocalizedTitle } from '@/domain/localization';
import { useIsMemorised, useSaveMark } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';

interface MemorisedButtonProps {
  hymn: Pick<Hymn, 'id' | 'seasonId' | 'titleAr' | 'titleEn'>;
}

export function MemorisedButton({ hymn }: MemorisedButtonProps) {
  const { t, language } = useLocale();
  const isMemorised = useIsMemorised(hymn.id);
  const saveMark = useSaveMark();

  function toggleMark() {
    showToast(isMemorised ? t('practice.unmarked') : t('practice.marked'));
    saveMark({ hymnId: hymn.id, seasonId: hymn.seasonId, memorised: !isMemorised, reviewCount: 0 });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isMemorised}
      aria-label={t('practice.memorisedLabel', { title: getLocalizedTitle(hymn, language) })}
      onPress={toggleMark}
      style={styles.button}
    >
      <Icon
        name={isMemorised ? 'checkmark-circle' : 'checkmark-circle-outline'}
        size={28}
        color={isMemorised ? 'success' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
