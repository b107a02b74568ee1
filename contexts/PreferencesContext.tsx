import { createContext, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';

import type { Language } from '@/domain/fields';
import { getLanguageDirection, type Direction } from '@/domain/localization';
import { i18n } from '@/lib/i18n';
import { PREFERENCES_STORE, resolveLanguage, type Preferences } from '@/lib/preferences';
import { useStoredValue, useStoreUpdater } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesValue extends Preferences {
  language: Language;
  direction: Direction;
  updatePreferences(changes: Partial<Preferences>): void;
}

const PreferencesContext = createContext<PreferencesValue | undefined>(undefined);

export function PreferencesProvider({ children }: PropsWithChildren) {
  const preferences = useStoredValue(PREFERENCES_STORE, (state) => state);
  const updateStore = useStoreUpdater(PREFERENCES_STORE);

  const value = useMemo<PreferencesValue>(() => {
    const language = resolveLanguage(preferences);
    return {
      ...preferences,
      language,
      direction: getLanguageDirection(language),
      updatePreferences: (changes) => updateStore((state) => ({ ...state, ...changes })),
    };
  }, [preferences, updateStore]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(value.language);
  }, [value.language]);

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
