import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FormError, ListItem } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { unpublishReportContract, withdrawReportContract } from '@/domain/reports/contracts';
import { useReportMutation } from '@/hooks/reports/useReportMutation';
import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation } from '@/lib/feedback';

const CONTRACTS = { withdraw: withdrawReportContract, unpublish: unpublishReportContract };

interface RetractReportItemProps {
  reportId: string;
  /** The author withdraws a report, and an editor unpublishes it. */
  action: keyof typeof CONTRACTS;
}

export function RetractReportItem({ reportId, action }: RetractReportItemProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { mutate, isPending, errorMessage } = useReportMutation(
    CONTRACTS[action],
    t(`reports.${action}.done`),
  );

  async function retractReport() {
    if (isPending) return;
    const isConfirmed = await requestConfirmation({
      title: t(`reports.${action}.title`),
      message: t(`reports.${action}.message`),
      confirmLabel: t(`reports.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ reportId });
  }

  return (
    <>
      <ListItem
        isDestructive
        icon="eye-off-outline"
        title={t(`reports.${action}.label`)}
        aria-busy={isPending}
        trailing={isPending && <ActivityIndicator color={colors.danger} />}
        onPress={retractReport}
      />
      {errorMessage && (
        <View style={styles.error}>
          <FormError message={errorMessage} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
