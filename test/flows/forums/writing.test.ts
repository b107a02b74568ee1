import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { closeApp, launchApp, pressControl, restartApp, typeText } from '@/test/support/app';
import { admin, createMember } from '@/test/support/backend';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { submitSignIn } from '@/test/support/fixtures/account';
import {
  createForum,
  createPost,
  createThread,
  readMessageTexts,
} from '@/test/support/fixtures/forums';
import { goOffline, proxy } from '@/test/support/network';

const OPENING_TEXT = 'Where should I begin?';
const DRAFTS_KEY = 'store:discussionDrafts';

let member;

beforeEach(async () => {
  member = await createMember();
  await createForum();
});

function getStoredMessageId() {
  return Object.values(JSON.parse(storedTexts.get(DRAFTS_KEY)).value)[0].messageId;
}

describe('a reply', () => {
  let thread;

  beforeEach(async () => {
    thread = await createThread({ text: OPENING_TEXT });
  });

  const openThread = () => launchApp(`/threads/${thread.id}`, { account: member });
  const findInput = () => screen.findByPlaceholderText('Write a reply');

  async function sendReply(text) {
    await typeText('Write a reply', text);
    await pressControl('Send');
  }

  function waitForEmptyInput() {
    return waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(''));
  }

  /** The state after a send that the server stored but whose response was lost. */
  async function storeUnacknowledgedReply(text) {
    await typeText('Write a reply', text);
    const id = await waitFor(getStoredMessageId);
    await createPost({ id, threadId: thread.id, userId: member.id, text });
  }

  test('it is trimmed before it is stored', async () => {
    await openThread();

    await sendReply('  Start by ear.\n');

    await waitForEmptyInput();
    expect(await readMessageTexts('posts')).toEqual([OPENING_TEXT, 'Start by ear.']);
  });

  test('it appears in the thread and in its reply count', async () => {
    await openThread();

    await sendReply('Start by ear.');

    expect(await screen.findByText('Start by ear.')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: '1 reply' })).toBeOnTheScreen();
  });

  test('blank text cannot be sent', async () => {
    await openThread();

    await typeText('Write a reply', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('oversize text is refused with its limit', async () => {
    await openThread();

    await sendReply('a'.repeat(2001));

    expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  });

  test('a guest who signs in returns to the composer', async () => {
    await launchApp(`/threads/${thread.id}`);
    await pressControl('Write a reply');
    await pressControl('Sign in');

    await submitSignIn(member);

    expect(await findInput()).toBeOnTheScreen();
  });

  test.each([
    ['offline', goOffline],
    ['over a cut connection', () => proxy.setMode('cut')],
    ['over a stalled connection', () => proxy.setMode('stalled')],
  ])('a send %s keeps the text', async (_title, breakConnection) => {
    await openThread();
    await findInput();
    breakConnection();

    await sendReply('Start by ear.');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(await findInput()).toHaveDisplayValue('Start by ear.');
  });

  test('closing the app while it is being sent keeps its text', async () => {
    await openThread();
    await findInput();
    proxy.setMode('stalled');
    await sendReply('Start by ear.');
    await closeApp();
    proxy.setMode('open');

    await launchApp(`/threads/${thread.id}`);

    expect(await screen.findByDisplayValue('Start by ear.')).toBeOnTheScreen();
  });

  test('a retry after a lost response and a restart stores no duplicate', async () => {
    await openThread();
    await storeUnacknowledgedReply('Start by ear.');
    await restartApp(`/threads/${thread.id}`);

    await pressControl('Send');

    await waitForEmptyInput();
    expect(await readMessageTexts('posts')).toEqual([OPENING_TEXT, 'Start by ear.']);
  });

  test('text edited after a lost response is kept', async () => {
    await openThread();
    await storeUnacknowledgedReply('Start by ear.');

    await sendReply('Start with the alphabet.');

    expect(await screen.findByText(/earlier version was already posted/)).toBeOnTheScreen();
    expect(await findInput()).toHaveDisplayValue('Start with the alphabet.');
  });

  test('posting too fast says to wait', async () => {
    const postedAt = new Date(Date.now() + 60_000);
    await admin.firestore.doc(`rateLimits/${member.id}`).set({ postedAt });
    await openThread();

    await sendReply('Start by ear.');

    expect(await screen.findByText(/Wait a few seconds/)).toBeOnTheScreen();
  });

  test('a banned member sees the reason in place of the composer', async () => {
    member = await createMember({ bannedAt: new Date() });

    await openThread();

    expect(await screen.findByText(/suspended this account/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a reply')).toBeNull();
  });

  test('a draft that full storage cannot save can still be sent', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openThread();
    await findInput();
    setStorageCapacity(0);
    await typeText('Write a reply', 'Start by ear.');
    await screen.findByText(/Couldn't save on this phone/);

    await pressControl('Send');

    expect(await screen.findByText('Start by ear.')).toBeOnTheScreen();
    console.warn.mockRestore();
  });

  test('the end of the session erases the draft', async () => {
    const { auth } = await openThread();
    await typeText('Write a reply', 'A private thought');
    await waitFor(() => expect(storedTexts.get(DRAFTS_KEY)).toContain('A private thought'));

    await signOut(auth);

    await waitFor(() => expect(storedTexts.get(DRAFTS_KEY)).not.toContain('A private thought'));
  });
});

describe('a new thread', () => {
  async function fillForm(title, text) {
    await launchApp('/forums/hymns', { account: member });
    await screen.findByText('No threads yet');
    await pressControl('New thread');
    await typeText('Title', title);
    await typeText('Your post', text);
  }

  test('posting opens the thread', async () => {
    await fillForm(' Kiahk praises ', OPENING_TEXT);

    await pressControl('Post');

    expect(await screen.findByRole('heading', { name: 'Kiahk praises' })).toBeOnTheScreen();
    expect(await screen.findByText(OPENING_TEXT)).toBeOnTheScreen();
  });

  test('a blank title is refused inline', async () => {
    await fillForm(' ', OPENING_TEXT);

    await pressControl('Post');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('a retry after a lost response opens the stored thread', async () => {
    await fillForm('Kiahk praises', OPENING_TEXT);
    const id = await waitFor(getStoredMessageId);
    await createThread({ id, userId: member.id, title: 'Kiahk praises', text: OPENING_TEXT });

    await pressControl('Post');

    await screen.findByRole('heading', { name: 'Kiahk praises' });
    expect(await readMessageTexts('posts')).toEqual([OPENING_TEXT]);
  });

  test('a forum that was deleted meanwhile is reported as closed', async () => {
    await fillForm('Kiahk praises', OPENING_TEXT);
    await admin.firestore.doc('forums/hymns').delete();

    await pressControl('Post');

    expect(await screen.findByText('This conversation is no longer open.')).toBeOnTheScreen();
  });
});
