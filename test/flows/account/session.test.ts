import { act, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '@/dev/fakes/fakePushService';
import { requestDeletion } from '@/functions/src/account/requestDeletion';
import { DRAFTS_STORE } from '@/lib/forums/drafts';
import { ACCOUNT_SCOPE } from '@/lib/queries';
import { encodeValue } from '@/lib/storage/envelope';
import { QueryCache } from '@/lib/storage/queryCache';
import {
  closeApp,
  launchApp,
  openRoute,
  pressControl,
  restartApp,
  typeText,
} from '@/test/support/app';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import { setAppState } from '@/test/support/fakes/appState';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { submitSignIn } from '@/test/support/fixtures/account';
import { goOffline, proxy } from '@/test/support/network';
import { serverContext } from '@/test/support/server';

async function openAccountScreen(account) {
  const services = await launchApp('/account', { account });
  await screen.findByText(account.displayName);
  return services;
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Sign in' });
}

function listStoredKeysMentioning({ id, email, displayName }) {
  return [...storedTexts]
    .filter((entry) => [id, email, displayName].some((value) => entry.join().includes(value)))
    .map(([key]) => key);
}

/** Must run before the launch, which reads storage once. */
function storeForumDraft(text) {
  const drafts = { 'threads/praises': { messageId: 'draft', title: '', text } };
  storedTexts.set(`store:${DRAFTS_STORE.name}`, encodeValue(drafts));
}

function readPushToken(member) {
  return readDocument(`users/${member.id}/pushTokens/${FAKE_PUSH_TOKEN}`);
}

describe('a restart', () => {
  test.each([
    ['offline', goOffline],
    ['on a stalled connection', () => proxy.setMode('stalled')],
  ])('%s shows the member at once', async (_description, breakConnection) => {
    await openAccountScreen(await createMember());
    breakConnection();

    await restartApp('/account');

    expect(screen.getByText('Mariam')).toBeOnTheScreen();
  });

  test('with a corrupt saved profile loads it again', async () => {
    await openAccountScreen(await createMember());
    await closeApp();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    storedTexts.set('store:member', '{"version":1,"val');

    await launchApp('/account');

    expect(await screen.findByText('Mariam')).toBeOnTheScreen();
  });

  test('after the account was deleted elsewhere erases it from the phone', async () => {
    const member = await createMember();
    storeForumDraft(`Greetings from ${member.displayName}`);
    await openAccountScreen(member);
    await closeApp();
    await requestDeletion(serverContext, member.id);

    await launchApp('/account');

    await waitFor(() => expect(listStoredKeysMentioning(member)).toEqual([]));
  });
});

describe('the profile', () => {
  test('shows a new name after renaming', async () => {
    await openAccountScreen(await createMember());

    await pressControl('Change your name');
    await typeText('Display name', 'Marina');
    await pressControl('Save');

    expect(await screen.findByText('Marina')).toBeOnTheScreen();
  });

  test('follows the language toggle', async () => {
    const member = await createMember();
    await openAccountScreen(member);

    openRoute('/settings');
    await pressControl('عربي', 'tab');

    await waitFor(async () =>
      expect(await readDocument(`users/${member.id}`)).toMatchObject({ lang: 'ar' }),
    );
  });

  test('stays live when storage is full', async () => {
    const member = await createMember();
    await openAccountScreen(member);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    setStorageCapacity(0);

    await admin.firestore.doc(`users/${member.id}`).update({ bannedAt: new Date() });

    expect(await screen.findByText(/suspended this account/)).toBeOnTheScreen();
  });

  test('stops asking for verification when the member returns from the mail app', async () => {
    const member = await createMember({ isEmailVerified: false });
    await openAccountScreen(member);
    await screen.findByText('Confirm your e-mail');

    act(() => setAppState('background'));
    await admin.auth.updateUser(member.id, { emailVerified: true });
    act(() => setAppState('active'));

    await waitFor(() => expect(screen.queryByText('Confirm your e-mail')).not.toBeOnTheScreen());
  });
});

describe('signing out', () => {
  test('leaves nothing of the account on the phone', async () => {
    const member = await createMember();
    await new QueryCache(new Map()).saveResult([ACCOUNT_SCOPE, member.id], 'A private result');
    await openAccountScreen(member);

    await pressControl('Sign out');

    await waitFor(() => expect(listStoredKeysMentioning(member)).toEqual([]));
  });

  test('can be cancelled when a draft is unsent', async () => {
    storeForumDraft('Amen');
    const { auth } = await openAccountScreen(await createMember());

    await pressControl('Sign out');
    await pressControl('Stay signed in');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(auth.currentUser).not.toBeNull();
  });

  test('works offline', async () => {
    await openAccountScreen(await createMember());
    goOffline();

    await pressControl('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  test('happens by itself when the account is deleted elsewhere', async () => {
    const member = await createMember();
    await openAccountScreen(member);

    await requestDeletion(serverContext, member.id);

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  test('says "No connection" offline', async () => {
    await openAccountScreen(await createMember());
    goOffline();

    await pressControl('Delete my account');
    await pressControl('Delete permanently');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('tells the last editor to add another editor first', async () => {
    await openAccountScreen(await createEditor());

    await pressControl('Delete my account');
    await pressControl('Delete permanently');

    expect(await screen.findByText(/needs at least one editor/)).toBeOnTheScreen();
  });
});

describe('push', () => {
  test('a message shows a banner that opens its screen', async () => {
    const { pushService } = await launchApp('/settings');

    act(() =>
      pushService.emitMessage({ title: 'New terms', body: 'Read them', path: '/legal/terms' }),
    );
    await pressControl(/New terms/);

    expect(await screen.findByText('What is not allowed')).toBeOnTheScreen();
  });

  test('the token is stored until the member signs out', async () => {
    const member = await createMember();
    await openAccountScreen(member);
    await waitFor(async () => expect(await readPushToken(member)).toBeDefined());

    await pressControl('Sign out');

    await findSignInButton();
    expect(await readPushToken(member)).toBeUndefined();
  });

  test('a refused registration does not affect signing in', async () => {
    const member = await createMember();
    const { pushService } = await launchApp('/account');
    pushService.refuseRegistration();

    await pressControl('Sign in');
    await submitSignIn(member);

    expect(await screen.findByText('Mariam')).toBeOnTheScreen();
    expect(await readPushToken(member)).toBeUndefined();
  });
});
