import { FormError } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { getAccountErrorKey } from '@/lib/account/accountErrors';

/** The inline message for the error of an account mutation. */
export function AccountError({ error }: { error?: Error | null }) {
  const { t } = useLocale();
  return <FormError message={error && t(getAccountErrorKey(error))} />;
}
