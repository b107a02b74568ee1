import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack, ScreenFooter } from '@/components/navigation';
import { Button, FormError } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { publishReportContract } from '@/domain/reports/contracts';
import { useReportMutation } from '@/hooks/reports/useReportMutation';
import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation } from '@/lib/feedback';
import { RejectSheet } from './RejectSheet';

export function ReviewActions({ reportId }: { reportId: string }) {
  const { t } = useLocale();
  const [isRejecting, setIsRejecting] = useState(false);
  const publication = useReportMutation(publishReportContract, t('reports.publish.done'));

  async function publishReport() {
    const isConfirmed = await requestConfirmation({
      title: t('reports.publish.title'),
      message: t('reports.publish.message'),
      confirmLabel: t('reports.publish.confirm'),
    });
    if (isConfirmed) publication.mutate({ reportId }, { onSuccess: goBack });
  }

  return (
    <ScreenFooter>
      <FormError message={publication.errorMessage} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('reports.reject.label')}
          disabled={publication.isPending}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        <Button
          label={t('reports.publish.label')}
          isBusy={publication.isPending}
          onPress={publishReport}
          style={styles.button}
        />
      </View>
      <RejectSheet
        reportId={reportId}
        isOpen={isRejecting}
        isPublished={publication.isSubmitted}
        onClose={() => setIsRejecting(false)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
