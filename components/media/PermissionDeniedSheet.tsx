import { Linking } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface PermissionDeniedSheetProps {
  isOpen: boolean;
  permission: 'camera' | 'microphone';
  onClose(): void;
}

export function PermissionDeniedSheet({ isOpen, permission, onClose }: PermissionDeniedSheetProps) {
  const { t } = useLocale();

  function openSettings() {
    onClose();
    void Linking.openSettings();
  }

  return (
    <Sheet isOpen={isOpen} title={t(`reports.permissions.${permission}.title`)} onClose={onClose}>
      <Text color="textMuted">{t(`reports.permissions.${permission}.message`)}</Text>
      <Button icon="settings-outline" label={t('common.openSettings')} onPress={openSettings} />
      <Button variant="secondary" label={t('reports.permissions.notNow')} onPress={onClose} />
    </Sheet>
  );
}
