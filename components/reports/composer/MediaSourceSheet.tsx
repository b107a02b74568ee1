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

  function openSettings() {
    onClose();
    void Linking.openSettings();
  }

  return (
    <OptionSheet<MediaSource>
      isOpen
      title={t(`reports.sources.${type}.title`)}
      options={[
        { value: 'camera', icon: MEDIA_ICONS[type], label: t(`reports.sources.${type}.camera`) },
        { value: 'library', icon: 'images-outline', label: t('reports.sources.library') },
      ]}
      onSelect={onSelect}
      onClose={onClose}
      header={
        isCameraDenied && (
          <Banner
            icon="lock-closed-outline"
            title={t('reports.permissions.camera.title')}
            message={t('reports.permissions.camera.message')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        )
      }
      footer={
        <Text variant="caption" color="textMuted" align="center">
          {t(`reports.sources.${type}.note`)}
        </Text>
      }
    />
  );
}
