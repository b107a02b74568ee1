import { doc, updateDoc } from 'firebase/firestore';
import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession, useSessionMonitor } from '@/contexts/SessionContext';
import { getDeviceCountry } from '@/lib/account/deviceCountry';

/** Keeps the profile's `lang` at the app's language and its `country` at the device's region. */
export function useProfileSync(): void {
  const { firestore } = useServices();
  const { language } = usePreferences();
  const { store } = useSessionMonitor();
  const { userId } = useSession();

  useEffect(() => {
    // The profile is not a dependency: two phones with different languages would overwrite each
    // other's value without end.
    const { profile } = store.getState();
    if (!profile) return;

    const country = getDeviceCountry() ?? profile.country;
    if (profile.lang === language && profile.country === country) return;
    // A failed write is repeated on the next launch.
    updateDoc(doc(firestore, 'users', profile.id), { lang: language, country }).catch(() => {});
  }, [firestore, language, store, userId]);
}
