import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { Banner, OptionSheet, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { MediaSource, PickedMediaType } from '@/lib/reports/pickMedia';
import { MEDIA_ICONS } from '../mediaIcons';

interface MediaSourceSheetProps {
  type: PickedMediaType;
  onSelect(source: MediaSource): void;
  onClose(): void;
}

export function MediaSourceSheet({ type, onSelect, onClose }: MediaSourceSheetProps) {
  const { t } = useLocale();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // Reading the permission shows no prompt.
  useEffect(() => {
    void getCameraPermissionsAsync().then(({ status }) =>
      setIsCameraDenied(status === PermissionStatus.DENIED),
    );
  }, []);

  const settingsOption = {
    value: 'settings',
    icon: 'settings-outline',
    label: t('common.openSettings'),
  } as const;

  return (
    <OptionSheet<MediaSource | 'settings'>
      isOpen
      title={t(`reports.sources.${type}.title`)}
      options={[
        ...(isCameraDenied ? [settingsOption] : []),
        // Android may prompt again after a denial, so the camera stays in the list.
        { value: 'camera', icon: MEDIA_ICONS[type], label: t(`reports.sources.${type}.camera`) },
        { value: 'library', icon: 'images-outline', label: t('reports.sources.library') },
      ]}
      onSelect={(value) => (value === 'settings' ? Linking.openSettings() : onSelect(value))}
      onClose={onClose}
      header={
        isCameraDenied ? (
          <Banner
            icon="lock-closed-outline"
            title={t('common.permissions.camera.title')}
            message={t('common.permissions.camera.message')}
          />
        ) : (
          <Text variant="secondary" color="textMuted">
            {t(`reports.sources.${type}.note`)}
          </Text>
        )
      }
    />
  );
}
