import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';

import { goBack } from './goBack';
import { Header } from './Header';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface StackScreenProps extends Pick<ScreenFrameProps, 'footer' | 'hasMiniPlayer'> {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header, such as a segmented control. */
  accessory?: ReactNode;
}

/** A screen pushed over the tabs, with a back button and a centred title. */
export function StackScreen({
  title,
  actions,
  accessory,
  ...frameProps
}: PropsWithChildren<StackScreenProps>) {
  const { t } = useLocale();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);

  // Both sides have the same width, which centres the title.
  const header = (
    <Header accessory={accessory}>
      <View style={[styles.side, styles.startSide, { width: actionsWidth }]}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      </View>
      <Text
        variant="bodyStrong"
        align="center"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={[styles.side, styles.endSide]}
      >
        {actions}
      </View>
    </Header>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE },
  startSide: { marginStart: -spacing.sm },
  endSide: { justifyContent: 'flex-end', marginEnd: -spacing.sm },
});
