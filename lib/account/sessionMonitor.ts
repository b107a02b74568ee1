import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut, type User as AuthUser } from 'firebase/auth';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { userSchema, type User } from '@/domain/account/user';
import { parseDocument } from '@/domain/documents';
import { showToast } from '../feedback';
import { awaitServerResponse } from '../firebase/connection';
import { i18n } from '../i18n';
import { ACCOUNT_SCOPE } from '../queries';
import type { FirebaseClients } from '../services';
import type { DeviceStorage, StoreDefinition } from '../storage/deviceStorage';
import { createProfile, refreshEditorClaim } from './authentication';
import {
  createMemberSession,
  GUEST_SESSION,
  LOADING_SESSION,
  PENDING_SIGN_UP_STORE,
  SAVED_MEMBER_STORE,
  type Session,
} from './session';
import { SignOutTasks } from './signOutTasks';

const LOADING_TIMEOUT_MS = 15_000;

/** Derives the session from the Auth user and the live profile, and erases an ended one. */
export class SessionMonitor {
  readonly store: StoreApi<Session>;
  readonly signOutTasks = new SignOutTasks();
  private stopProfileListener?: () => void;
  private loadingTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly clients: FirebaseClients,
    private readonly storage: DeviceStorage,
    private readonly queryClient: QueryClient,
  ) {
    const savedMember = storage.getStore(SAVED_MEMBER_STORE).getState();
    this.store = createStore<Session>(() =>
      savedMember ? createMemberSession(savedMember) : LOADING_SESSION,
    );
  }

  /** Returns a function that stops monitoring. */
  startMonitoring(): () => void {
    if (this.store.getState().status === 'loading') this.startLoading();
    const stopAuthListener = onAuthStateChanged(this.clients.auth, (user) =>
      this.handleAuthUser(user),
    );
    return () => {
      stopAuthListener();
      this.stopProfileListener?.();
      clearTimeout(this.loadingTimer);
    };
  }

  /** Resolves once the signed-in account's profile has loaded or is known to be missing. */
  async waitForProfile(): Promise<void> {
    let unsubscribe = () => {};
    const result = new Promise<void>((resolve) => {
      function checkSession({ status, needsProfile }: Session) {
        if (status === 'member' || needsProfile) resolve();
      }
      unsubscribe = this.store.subscribe(checkSession);
      checkSession(this.store.getState());
    });
    await awaitServerResponse(this.clients.firestore, result).finally(unsubscribe);
  }

  private handleAuthUser(user: AuthUser | null): void {
    this.stopProfileListener?.();
    const previousUserId = this.store.getState().userId;

    if (!user) this.setSession(GUEST_SESSION);
    else if (user.uid !== previousUserId) this.startLoading();

    if (previousUserId && previousUserId !== user?.uid) {
      showToast(i18n.t('account.signOut.done'));
      void this.eraseAccount(previousUserId);
    }
    if (user) this.listenToProfile(user);
  }

  private listenToProfile(user: AuthUser): void {
    this.stopProfileListener = onSnapshot(
      doc(this.clients.firestore, 'users', user.uid),
      // Offline, a profile looks missing; only its metadata changes when the server confirms that.
      { includeMetadataChanges: true },
      (snapshot) => this.handleSnapshot(user, snapshot),
      (error) => console.warn('The profile listener failed', error),
    );
  }

  private handleSnapshot(user: AuthUser, snapshot: DocumentSnapshot): void {
    const { status } = this.store.getState();
    if (snapshot.metadata.fromCache) {
      if (status === 'loading') this.setSession(GUEST_SESSION);
      return;
    }

    const profile = parseDocument(snapshot, userSchema);
    const isPurged = !snapshot.exists() && status === 'member';
    if (isPurged || profile?.deletionRequestedAt) void signOut(this.clients.auth);
    else if (profile) this.applyProfile(user, profile);
    else if (!snapshot.exists()) void this.resumeSignUp(user);
  }

  private applyProfile(user: AuthUser, profile: User): void {
    const member = { email: user.email ?? '', profile };
    this.setSession(createMemberSession(member));
    this.saveState(SAVED_MEMBER_STORE, member);
    this.saveState(PENDING_SIGN_UP_STORE, null);
    if (profile.role === 'editor') void refreshEditorClaim(user);
  }

  private async resumeSignUp(user: AuthUser): Promise<void> {
    const pendingSignUp = this.storage.getStore(PENDING_SIGN_UP_STORE).getState();
    if (pendingSignUp?.email !== user.email) return this.askForProfile(user);
    await createProfile(this.clients, pendingSignUp.profile).catch(() => this.askForProfile(user));
  }

  private askForProfile(user: AuthUser): void {
    const isSignedIn = this.clients.auth.currentUser?.uid === user.uid;
    if (isSignedIn && this.store.getState().status !== 'member') {
      this.setSession({ ...GUEST_SESSION, needsProfile: true });
    }
  }

  /** The saved member goes last, so that the next launch repeats an interrupted erasure. */
  private async eraseAccount(userId: string): Promise<void> {
    this.queryClient.removeQueries({ queryKey: [ACCOUNT_SCOPE] });
    await Promise.all([
      this.storage.queryCache.removeScope(ACCOUNT_SCOPE),
      this.signOutTasks.eraseData(userId),
    ]);
    if (this.store.getState().status !== 'member') this.saveState(SAVED_MEMBER_STORE, null);
  }

  private startLoading(): void {
    this.setSession(LOADING_SESSION);
    this.loadingTimer = setTimeout(() => this.setSession(GUEST_SESSION), LOADING_TIMEOUT_MS);
  }

  private setSession(session: Session): void {
    clearTimeout(this.loadingTimer);
    this.store.setState(session, true);
  }

  /** With full storage the session still works; only the next launch waits for the server. */
  private saveState<State>(definition: StoreDefinition<State>, state: State): void {
    const store = this.storage.getStore(definition);
    if (store.getState() !== state) store.updateState(() => state).catch(() => {});
  }
}
