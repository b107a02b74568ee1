import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, OptionSheet } from '@/components/ui';
import { radius, SCREEN_MARGIN } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

import { CONTENT_FORMS } from './forms';

export const ADD_BUTTON_SIZE = 56;

const FREQUENT_TYPES = ['newsItems', 'sermons', 'episodes', 'hymns', 'movies', 'feeds'] as const;

/** Floats over the editor home and starts the items that are added most often. */
export function AddItemButton() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={[styles.button, { bottom: insets.bottom + SCREEN_MARGIN }]}>
      <IconButton
        icon="add"
        variant="filled"
        size={ADD_BUTTON_SIZE}
        label={t('editor.add')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('editor.add')}
        options={FREQUENT_TYPES.map((value) => ({
          value,
          label: t(`editor.newItem.${value}`),
          icon: CONTENT_FORMS[value].icon,
        }))}
        onSelect={(contentType) => router.push(`/editor/content/${contentType}/new`)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    borderRadius: radius.full,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
  },
});
