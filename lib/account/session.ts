import * as z from 'zod';

import { newProfileSchema } from '@/domain/account/contracts';
import { userSchema } from '@/domain/account/user';

import type { StoreDefinition } from '../storage/deviceStorage';

const savedMemberSchema = z.object({ email: z.string(), profile: userSchema });
type SavedMember = z.infer<typeof savedMemberSchema>;

/** Auth restores its user only after a request that can take a minute, so the app keeps a copy. */
export const SAVED_MEMBER_STORE: StoreDefinition<SavedMember | null> = {
  name: 'member',
  schema: savedMemberSchema.nullable(),
  initialState: null,
};

const pendingSignUpSchema = z.object({ email: z.string(), profile: newProfileSchema });

/** What the sign-up form held, kept until its profile exists. */
export const PENDING_SIGN_UP_STORE: StoreDefinition<z.infer<typeof pendingSignUpSchema> | null> = {
  name: 'pendingSignUp',
  schema: pendingSignUpSchema.nullable(),
  initialState: null,
};

export interface MemberSession extends SavedMember {
  status: 'member';
  userId: string;
  isEditor: boolean;
  isBanned: boolean;
  needsProfile: false;
}

interface GuestSession {
  status: 'loading' | 'guest';
  userId?: undefined;
  email?: undefined;
  profile?: undefined;
  isEditor: false;
  isBanned: false;
  /** An account is signed in, but its sign-up ended before the profile was created. */
  needsProfile: boolean;
}

export type Session = MemberSession | GuestSession;

export const GUEST_SESSION: GuestSession = {
  status: 'guest',
  isEditor: false,
  isBanned: false,
  needsProfile: false,
};

export const LOADING_SESSION: GuestSession = { ...GUEST_SESSION, status: 'loading' };

export function createMemberSession({ email, profile }: SavedMember): MemberSession {
  const isBanned = profile.bannedAt !== undefined;
  return {
    status: 'member',
    userId: profile.id,
    email,
    profile,
    isEditor: profile.role === 'editor' && !isBanned,
    isBanned,
    needsProfile: false,
  };
}
