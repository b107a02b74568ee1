import { useMutation } from '@tanstack/react-query';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionMonitor } from '@/contexts/SessionContext';
import { usePersistedStore } from '@/contexts/StorageContext';
import type { Credentials, ProfileFormValues } from '@/domain/account/forms';
import {
  createAuthAccount,
  createProfile,
  sendPasswordResetMail,
  signIn,
} from '@/lib/account/authentication';
import { PENDING_SIGN_UP_STORE } from '@/lib/account/session';
import { isConnectionError } from '@/lib/errors';

// A mutation's variables, which here include the password, otherwise stay cached for minutes.
const UNCACHED = { gcTime: 0 };

export function useSignIn() {
  const { auth } = useServices();
  const monitor = useSessionMonitor();

  return useMutation({
    ...UNCACHED,
    mutationFn: async (credentials: Credentials) => {
      await signIn(auth, credentials);
      await monitor.waitForProfile();
    },
  });
}

/** Creates the Auth account. `SessionMonitor` then creates the profile from the saved form. */
export function useSignUp() {
  const { auth } = useServices();
  const { language } = usePreferences();
  const monitor = useSessionMonitor();
  const pendingSignUpStore = usePersistedStore(PENDING_SIGN_UP_STORE);

  return useMutation({
    ...UNCACHED,
    mutationFn: async ({ email, password, ...values }: Credentials & ProfileFormValues) => {
      const profile = { ...values, lang: language };
      // With full storage the copy in memory suffices, unless the app is also terminated.
      await pendingSignUpStore.updateState(() => ({ email, profile })).catch(() => {});
      await createAuthAccount(auth, { email, password });
      await monitor.waitForProfile();
    },
    onError: (error) => {
      if (!isConnectionError(error)) pendingSignUpStore.updateState(() => null).catch(() => {});
    },
  });
}

export function useCreateProfile() {
  const services = useServices();
  const { language } = usePreferences();
  return useMutation({
    mutationFn: (values: ProfileFormValues) =>
      createProfile(services, { ...values, lang: language }),
  });
}

export function usePasswordReset() {
  const { auth } = useServices();
  const { language } = usePreferences();
  return useMutation({
    mutationFn: (email: string) => sendPasswordResetMail(auth, email, language),
  });
}
