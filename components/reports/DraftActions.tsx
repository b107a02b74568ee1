import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useOutbox } from '@/contexts/OutboxContext';
import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation, showToast } from '@/lib/feedback';
import type { Draft } from '@/lib/reports/drafts';

export function DraftActions({ draft }: { draft: Draft }) {
  const { t } = useLocale();
  const outbox = useOutbox();

  async function deleteDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('reports.mine.deleteDraft.title'),
      message: t('reports.mine.deleteDraft.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A retry may have started while the question was open.
    await outbox.unqueueDraft(draft);
    await outbox.drafts.deleteDraft(draft).catch(() => showToast(t('common.unexpectedError')));
  }

  if (draft.isQueued) {
    return (
      <Button
        isCompact
        variant="secondary"
        label={t('reports.outbox.cancel')}
        onPress={() => outbox.unqueueDraft(draft)}
        style={styles.actions}
      />
    );
  }
  return (
    <View style={[styles.actions, styles.row]}>
      {draft.failure && draft.failure.reason !== 'fileMissing' && (
        <Button
          isCompact
          label={t('common.retry')}
          onPress={() => outbox.queueDraft(draft)}
          style={styles.button}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('common.edit')}
        onPress={() => router.push({ pathname: '/reports/new', params: { draftId: draft.id } })}
        style={styles.button}
      />
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('reports.mine.deleteDraft.label')}
        onPress={deleteDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1 },
});
