import { useRef, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';

import { ScreenFooter } from '@/components/navigation';
import {
  Banner,
  FormError,
  Icon,
  IconButton,
  Skeleton,
  Text,
  TextInput,
  Touchable,
} from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MESSAGE_TYPES, type Discussion } from '@/domain/forums/discussion';
import { useRequireMember } from '@/hooks/account/useRequireMember';
import { useComposer, type ComposerCallbacks } from '@/hooks/forums/useComposer';
import { useLocale } from '@/hooks/useLocale';

const COMPOSER_HEIGHT = 50;
const INPUT_LINE_HEIGHT = 26;
const INPUT_PADDING = 11;

interface ComposerProps extends ComposerCallbacks {
  discussion: Discussion;
}

function MemberComposer({
  discussion,
  inputRef,
  ...options
}: ComposerProps & { userId: string; inputRef: Ref<NativeTextInput> }) {
  const { t } = useLocale();
  const composer = useComposer({ destination: discussion, ...options });
  const { maxTextLength } = MESSAGE_TYPES[discussion.collectionName];
  const label = t(`forums.${discussion.collectionName}.placeholder`);
  const length = composer.values.text.trim().length;
  const isTooLong = length > maxTextLength;
  const singleLineHeight = INPUT_LINE_HEIGHT * useWindowDimensions().fontScale + 2 * INPUT_PADDING;

  return (
    <>
      <FormError message={composer.fieldErrors.text?.[0] ?? composer.formError} />
      <View style={styles.inputRow}>
        <View style={styles.fill}>
          <TextInput
            ref={inputRef}
            label={label}
            placeholder={label}
            multiline
            value={composer.values.text}
            onChangeText={(text) => composer.changeValues({ text })}
            hasError={isTooLong}
            style={[styles.input, composer.values.text === '' && { height: singleLineHeight }]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="filled"
          size={COMPOSER_HEIGHT}
          label={t('common.send')}
          isBusy={composer.isSending}
          disabled={length === 0}
          onPress={composer.sendDraft}
        />
      </View>
      {length > 0 && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'} style={styles.count}>
          {t('common.countOfTotal', { value: length, total: maxTextLength })}
        </Text>
      )}
    </>
  );
}

/** The footer of a discussion. For a guest it is a button that opens the sign-in prompt. */
export function Composer(props: ComposerProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { status, userId, isBanned } = useSession();
  const requireMember = useRequireMember();
  const inputRef = useRef<NativeTextInput>(null);

  return (
    <ScreenFooter>
      {status === 'loading' && <Skeleton height={COMPOSER_HEIGHT} borderRadius={radius.md} />}
      {status === 'guest' && (
        <Touchable
          onPress={() => requireMember(() => inputRef.current?.focus())}
          style={[styles.prompt, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Text color="textMuted" style={styles.fill}>
            {t(`forums.${props.discussion.collectionName}.placeholder`)}
          </Text>
          <Icon name="create-outline" color="accentForeground" />
        </Touchable>
      )}
      {isBanned && <Banner icon="ban-outline" title={t('common.banned')} />}
      {status === 'member' && !isBanned && (
        <MemberComposer {...props} userId={userId} inputRef={inputRef} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { minHeight: COMPOSER_HEIGHT - 2, maxHeight: 140, paddingVertical: INPUT_PADDING },
  count: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: COMPOSER_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
