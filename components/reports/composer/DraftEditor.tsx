import { router } from 'expo-router';
import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { ScreenFooter, ScreenScrollView, StackScreen } from '@/components/navigation';
import { Banner, Button, FormError, OfflineBanner, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useOutbox } from '@/contexts/OutboxContext';
import { useSession } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/reports/useDrafts';
import { useMediaCapture } from '@/hooks/reports/useMediaCapture';
import { useReportForm } from '@/hooks/reports/useReportForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { playCommitHaptic } from '@/lib/feedback';
import { hasContent, type DraftKey } from '@/lib/reports/drafts';
import { MediaField } from './MediaField';
import { NameSwitch } from './NameSwitch';
import { ReportTextFields } from './ReportTextFields';
import { SubmissionHint } from './SubmissionHint';

/** The composer's screen for one draft. `children` are rendered above the fields. */
export function DraftEditor({ draftKey, children }: PropsWithChildren<{ draftKey: DraftKey }>) {
  const { t } = useLocale();
  const { isBanned } = useSession();
  const outbox = useOutbox();
  const draft = useDraft(draftKey);
  const { form, hasSaveFailed } = useReportForm(draftKey);
  const capture = useMediaCapture(draftKey);
  const scrollViewRef = useRef<ScrollView>(null);
  useDiscardConfirmation(capture.recorder.isRecording || (hasSaveFailed && !draft?.isQueued));

  const isCapturing = capture.pendingType !== undefined;
  const isSaved = draft !== undefined && hasContent(draft) && !hasSaveFailed;
  const isMediaMissing = form.formState.isSubmitted && !draft?.media && !isCapturing;
  const mediaError = capture.errorReason ?? (isMediaMissing && 'missing');

  // On a small phone the recorder appears below the visible area.
  function revealRecorder() {
    if (capture.recorder.isRecording) scrollViewRef.current?.scrollToEnd();
  }

  async function submitDraft() {
    if (!draft?.media) return;
    await outbox.queueDraft(draftKey);
    playCommitHaptic();
    router.dismissTo('/reports/mine');
  }

  return (
    <StackScreen
      title={t('reports.composer.title')}
      actions={
        isSaved && (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.saveStatus}
          >
            {t('reports.composer.saved')}
          </Text>
        )
      }
      footer={
        <ScreenFooter>
          <FormError message={hasSaveFailed && t('common.storageFull')} />
          {mediaError ? (
            <FormError message={t(`reports.mediaErrors.${mediaError}`)} />
          ) : (
            <SubmissionHint userId={draftKey.userId} />
          )}
          <Button
            label={t('reports.composer.submit')}
            disabled={isCapturing || isBanned}
            onPress={form.handleSubmit(submitDraft)}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView ref={scrollViewRef} onContentSizeChange={revealRecorder}>
        <OfflineBanner />
        {isBanned && <Banner tone="error" icon="ban-outline" title={t('common.banned')} />}
        {!isCapturing && children}
        <ReportTextFields control={form.control} />
        <MediaField media={draft?.media} capture={capture} />
        <NameSwitch control={form.control} />
        <Text variant="caption" color="textMuted">
          {t('reports.composer.privacyNote')}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  saveStatus: { paddingEnd: spacing.sm },
});
