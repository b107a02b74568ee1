import { useEffect, useState } from 'react';

import { KeepAwake } from '@/components/hymns/KeepAwake';
import { StackScreen } from '@/components/navigation';
import { SegmentedControl } from '@/components/ui';
import { useStoreUpdater } from '@/contexts/StorageContext';
import { buildHymnEntry } from '@/domain/hymns/catalogue';
import { getLocalizedTitle } from '@/domain/localization';
import { useChosenRecording } from '@/hooks/practice/useChosenRecording';
import { useSegmentPlayer } from '@/hooks/practice/useSegmentPlayer';
import { useLocale } from '@/hooks/useLocale';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';
import { HymnMap } from './HymnMap';
import { LessonList } from './LessonList';
import { MemorisedButton } from './MemorisedButton';
import { PlayerPanel } from './PlayerPanel';
import { PracticeWords } from './PracticeWords';
import { SaveOfflineButton } from './SaveOfflineButton';

const TABS = ['map', 'words', 'lessons'] as const;

interface HymnPracticeProps {
  detail: HymnDetail;
  /** From a link. By default the screen opens on the map, if the hymn has one. */
  initialTab?: string;
}

export function HymnPractice({ detail, initialTab }: HymnPracticeProps) {
  const { hymn } = detail;
  const { t, language } = useLocale();
  const [tab, setTab] = useState(
    TABS.find((value) => value === initialTab) ?? (hymn.mapUrl ? 'map' : 'words'),
  );
  const { chosenRecording: recording } = useChosenRecording(detail);
  const player = useSegmentPlayer(hymn, recording);
  const updatePractice = useStoreUpdater(PRACTICE_STORE);

  useEffect(() => {
    updatePractice((data) => ({ ...data, lastHymn: buildHymnEntry(hymn) }));
  }, [hymn, updatePractice]);

  const wordsAction = { label: t('practice.showWords'), onPress: () => setTab('words') };

  return (
    <StackScreen
      title={getLocalizedTitle(hymn, language)}
      actions={
        <>
          <SaveOfflineButton detail={detail} />
          {hymn.inCourse && <MemorisedButton hymn={hymn} />}
        </>
      }
      accessory={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`practice.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
      }
      footer={player && <PlayerPanel detail={detail} player={player} />}
    >
      <KeepAwake />
      {tab === 'map' && <HymnMap hymn={hymn} emptyAction={wordsAction} />}
      {tab === 'words' && <PracticeWords hymn={hymn} player={player} />}
      {tab === 'lessons' && <LessonList hymn={hymn} emptyAction={wordsAction} />}
    </StackScreen>
  );
}
