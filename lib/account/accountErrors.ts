import { refusalReasonSchema } from '@/domain/account/contracts';

import { getErrorCode, getErrorMessageKey, getErrorReason } from '../errors';

/** The translation key for an error of Firebase Auth or of an account callable. */
export function getAccountErrorKey(error: unknown) {
  const reason = refusalReasonSchema.safeParse(getErrorReason(error)).data;
  if (reason) return `account.errors.${reason}` as const;

  switch (getErrorCode(error)) {
    case 'auth/invalid-credential':
    case 'auth/user-not-found':
    case 'auth/wrong-password':
      return 'account.errors.wrongCredentials';
    case 'auth/email-already-in-use':
      return 'account.errors.emailInUse';
    case 'auth/weak-password':
    case 'auth/password-does-not-meet-requirements':
      return 'account.errors.weakPassword';
    case 'auth/user-disabled':
      return 'account.errors.accountDisabled';
    case 'auth/too-many-requests':
      return 'account.errors.tooManyAttempts';
    case 'auth/invalid-email':
      return 'validation.email';
    default:
      return getErrorMessageKey(error);
  }
}
