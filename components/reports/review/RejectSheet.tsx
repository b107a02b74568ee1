import { goBack } from '@/components/navigation';
import { Button, FormError, FormTextField, Sheet } from '@/components/ui';
import { rejectReportContract } from '@/domain/reports/contracts';
import { MAX_REJECT_REASON_LENGTH } from '@/domain/reports/schemas';
import { useReportMutation } from '@/hooks/reports/useReportMutation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface RejectSheetProps {
  reportId: string;
  isOpen: boolean;
  /** A published report needs no reason, so leaving discards it without a question. */
  isPublished: boolean;
  onClose(): void;
}

/** Keeps the typed reason while it is closed. */
export function RejectSheet({ reportId, isOpen, isPublished, onClose }: RejectSheetProps) {
  const { t } = useLocale();
  const form = useValidatedForm(rejectReportContract.input, { reportId, reason: '' });
  const rejection = useReportMutation(rejectReportContract, t('reports.reject.done'));
  useDiscardConfirmation(form.formState.isDirty && !rejection.isSubmitted && !isPublished);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('reports.reject.title')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('reports.reject.confirm')}
          isBusy={rejection.isPending}
          onPress={form.handleSubmit((input) => rejection.mutate(input, { onSuccess: goBack }))}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reports.reject.reason')}
        hint={t('reports.reject.hint')}
        lengthLimit={MAX_REJECT_REASON_LENGTH}
        multiline
      />
      <FormError message={rejection.errorMessage} />
    </Sheet>
  );
}
