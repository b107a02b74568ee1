import { router } from 'expo-router';

import { Button } from '@/components/ui';
import { useRequireMember } from '@/hooks/account/useRequireMember';
import { useLocale } from '@/hooks/useLocale';

export function NewReportButton() {
  const { t } = useLocale();
  const requireMember = useRequireMember();
  return (
    <Button
      icon="camera-outline"
      label={t('reports.sendNews')}
      onPress={() => requireMember(() => router.push('/reports/new'))}
    />
  );
}
