import { useController, type Control } from 'react-hook-form';

import { ListGroup, SwitchItem } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ReportFields } from '@/domain/reports/schemas';
import { useLocale } from '@/hooks/useLocale';

export function NameSwitch({ control }: { control: Control<ReportFields> }) {
  const { t } = useLocale();
  const { profile } = useSession();
  const { value, onChange } = useController({ control, name: 'isNameShown' }).field;

  return (
    <ListGroup>
      <SwitchItem
        icon={value ? 'person-outline' : 'shield-checkmark-outline'}
        title={t('reports.composer.name.title')}
        subtitle={
          value
            ? t('reports.composer.name.on', { name: profile?.displayName })
            : t('reports.composer.name.off')
        }
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
