import { createContext, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import type { Language } from '@/domain/fields';
import { getLanguageDirection, type Direction } from '@/domain/localization';
import { showToast } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import { PREFERENCES_STORE, resolveLanguage, type Preferences } from '@/lib/preferences';

import { usePersistedStore } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesValue extends Preferences {
  language: Language;
  direction: Direction;
  updatePreferences(changes: Partial<Preferences>): void;
}

const PreferencesContext = createContext<PreferencesValue | undefined>(undefined);

export function PreferencesProvider({ children }: PropsWithChildren) {
  const store = usePersistedStore(PREFERENCES_STORE);
  const preferences = useStore(store);

  const value = useMemo<PreferencesValue>(() => {
    const language = resolveLanguage(preferences);
    return {
      ...preferences,
      language,
      direction: getLanguageDirection(language),
      updatePreferences: (changes) => {
        store
          .updateState((state) => ({ ...state, ...changes }))
          .catch(() => showToast(i18n.t('common.storageFull')));
      },
    };
  }, [preferences, store]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(value.language);
  }, [value.language]);

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
