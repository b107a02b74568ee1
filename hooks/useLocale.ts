import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/contexts/PreferencesContext';
import { FORMATTERS } from '@/lib/format/formatters';

/** `t`, the current language and direction, and the formatters for that language. */
export function useLocale() {
  const { language, direction } = usePreferences();
  const { t } = useTranslation('translation', { lng: language });
  return { t, language, direction, ...FORMATTERS[language] };
}
