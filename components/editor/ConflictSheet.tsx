import { OptionSheet, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface ConflictSheetProps {
  wasDeleted: boolean;
  keepOwnVersion(): void;
  loadStoredVersion(): void;
  dismissConflict(): void;
}

/** Lets an editor decide when someone else saved or deleted the item first. */
export function ConflictSheet({
  wasDeleted,
  keepOwnVersion,
  loadStoredVersion,
  dismissConflict,
}: ConflictSheetProps) {
  const { t } = useLocale();
  const loadOption = {
    value: 'load',
    icon: 'refresh',
    label: t('editor.conflict.loadTheirs'),
    description: t('editor.conflict.loadTheirsHint'),
  } as const;
  const keepOption = {
    value: 'keep',
    icon: 'save-outline',
    label: t('editor.conflict.keepMine'),
  } as const;

  return (
    <OptionSheet
      isOpen
      title={wasDeleted ? t('editor.conflict.deletedTitle') : t('editor.conflict.title')}
      header={<Text color="textMuted">{t('editor.conflict.message')}</Text>}
      options={wasDeleted ? [keepOption] : [loadOption, keepOption]}
      onSelect={(choice) => (choice === 'load' ? loadStoredVersion() : keepOwnVersion())}
      onClose={dismissConflict}
    />
  );
}
