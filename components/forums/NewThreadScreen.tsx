import { router } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { MemberContent } from '@/components/account/MemberContent';
import { ScreenFooter, ScreenScrollView, StackScreen } from '@/components/navigation';
import { Banner, Button, FormError, Tag, TextField } from '@/components/ui';
import { MAX_THREAD_TITLE_LENGTH, MESSAGE_TYPES } from '@/domain/forums/discussion';
import { getLocalizedTitle } from '@/domain/localization';
import { useComposer } from '@/hooks/forums/useComposer';
import { useForum } from '@/hooks/forums/useForums';
import { useLocale } from '@/hooks/useLocale';
import type { MemberSession } from '@/lib/account/session';

function NewThreadForm({ forumId, member }: { forumId: string; member: MemberSession }) {
  const { t, language } = useLocale();
  const forum = useForum(forumId).data;
  const textInputRef = useRef<TextInput>(null);
  const composer = useComposer({
    destination: { forumId },
    userId: member.userId,
    onSent: (threadId) => router.replace(`/threads/${threadId}`),
  });

  return (
    <>
      <ScreenScrollView>
        {member.isBanned && <Banner icon="ban-outline" title={t('common.banned')} />}
        {forum && <Tag icon="chatbubbles-outline" label={getLocalizedTitle(forum, language)} />}
        <TextField
          label={t('forums.newThread.titleLabel')}
          value={composer.values.title}
          onChangeText={(title) => composer.changeValues({ title })}
          lengthLimit={MAX_THREAD_TITLE_LENGTH}
          error={composer.fieldErrors.title?.[0]}
          editable={!composer.isSending}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => textInputRef.current?.focus()}
        />
        <TextField
          ref={textInputRef}
          label={t('forums.newThread.textLabel')}
          hint={t('forums.newThread.hint')}
          multiline
          value={composer.values.text}
          onChangeText={(text) => composer.changeValues({ text })}
          lengthLimit={MESSAGE_TYPES.posts.maxTextLength}
          error={composer.fieldErrors.text?.[0]}
          editable={!composer.isSending}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <FormError message={composer.formError} />
        <Button
          label={t('forums.newThread.submit')}
          isBusy={composer.isSending}
          disabled={member.isBanned}
          onPress={composer.sendDraft}
        />
      </ScreenFooter>
    </>
  );
}

export function NewThreadScreen({ forumId }: { forumId: string }) {
  const { t } = useLocale();
  return (
    <StackScreen title={t('forums.newThread.title')} hasMiniPlayer={false}>
      <MemberContent message={t('forums.newThread.signIn')}>
        {(member) => <NewThreadForm forumId={forumId} member={member} />}
      </MemberContent>
    </StackScreen>
  );
}
