import { IntroCard } from '@/components/account/IntroCard';
import { goBack, ScreenFooter, ScreenScrollView, StackScreen } from '@/components/navigation';
import { Button, EmptyState, FormError, FormTextField, OfflineBanner, Text } from '@/components/ui';
import {
  contactFormSchema,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_DAY,
  MAX_SUBJECT_LENGTH,
} from '@/domain/contact/schemas';
import { useSendContactMessage } from '@/hooks/contact/useSendContactMessage';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getErrorMessageKey, getErrorReason } from '@/lib/errors';

/** The contact screen of a member, whose answer goes to `email`. */
export function ContactForm({ email }: { email: string }) {
  const { t } = useLocale();
  const form = useValidatedForm(contactFormSchema, { subject: '', message: '' });
  const { mutate: sendMessage, error, isPending, isSuccess } = useSendContactMessage();
  useDiscardConfirmation(form.formState.isDirty && !isSuccess);

  if (isSuccess) {
    return (
      <StackScreen title={t('navigation.contact.title')}>
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('contact.sent.title')}
            message={t('contact.sent.message', { email })}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }

  const errorMessage =
    getErrorReason(error) === 'dailyLimit'
      ? t('contact.dailyLimit', { limit: MAX_MESSAGES_PER_DAY })
      : error && t(getErrorMessageKey(error));
  const footer = (
    <ScreenFooter>
      <FormError message={errorMessage} />
      <Button
        label={t('common.send')}
        isBusy={isPending}
        onPress={form.handleSubmit((values) => sendMessage(values))}
      />
    </ScreenFooter>
  );

  return (
    <StackScreen title={t('navigation.contact.title')} footer={footer}>
      <ScreenScrollView>
        <OfflineBanner />
        <IntroCard message={t('contact.intro')} />
        <FormTextField
          control={form.control}
          name="subject"
          label={t('contact.subject')}
          lengthLimit={MAX_SUBJECT_LENGTH}
          readOnly={isPending}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('message')}
        />
        <FormTextField
          control={form.control}
          name="message"
          label={t('contact.message')}
          lengthLimit={MAX_MESSAGE_LENGTH}
          readOnly={isPending}
          multiline
        />
        <Text variant="caption" color="textMuted">
          {t('contact.replyAddress', { email })}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}
