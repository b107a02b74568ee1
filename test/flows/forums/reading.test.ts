import { screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import { launchApp, pressControl } from '@/test/support/app';
import { admin, createMember } from '@/test/support/backend';
import {
  addFlags,
  createForum,
  createPost,
  createReplies,
  createThread,
} from '@/test/support/fixtures/forums';
import { getTraffic, goOffline, goOnline, proxy } from '@/test/support/network';

/** The list renders only the rows in its viewport, so this reads all of its items. */
function getListedTexts() {
  return screen.UNSAFE_getByType(FlashList).props.data.map((item) => item.title ?? item.text);
}

function waitForReplies(firstNumber, lastNumber) {
  const expectedTexts = Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `Reply ${firstNumber + index}`,
  );
  return waitFor(() => expect(getListedTexts()).toEqual(expectedTexts));
}

async function openThread(replyCount, getReplyFields) {
  const thread = await createThread();
  const replies = await createReplies(thread, replyCount, getReplyFields);
  await launchApp(`/threads/${thread.id}`);
  return { thread, replies };
}

describe('a forum', () => {
  beforeEach(() => createForum());

  test('a thread shows its author and reply count', async () => {
    const author = await createMember({ displayName: 'Bishoy' });
    await createThread({ userId: author.id, replyCount: 12 });

    await launchApp('/forums/hymns');

    expect(await screen.findByRole('button', { name: /Bishoy · 12 replies/ })).toBeOnTheScreen();
  });

  test('hidden threads and those of other forums are left out', async () => {
    await createThread({ title: 'Visible' });
    await createThread({ title: 'Hidden', hidden: true });
    await createThread({ title: 'Elsewhere', forumId: 'faith' });

    await launchApp('/forums/hymns');

    await waitFor(() => expect(getListedTexts()).toEqual(['Visible']));
  });

  test('a thread with new activity moves to the top', async () => {
    const { id } = await createThread({ title: 'Older' });
    await createThread({ title: 'Newer', lastActivityAt: new Date('2026-02-01') });
    await launchApp('/forums/hymns');
    await waitFor(() => expect(getListedTexts()).toEqual(['Newer', 'Older']));

    await admin.firestore.doc(`threads/${id}`).update({ lastActivityAt: new Date('2026-03-01') });

    await waitFor(() => expect(getListedTexts()).toEqual(['Older', 'Newer']));
  });
});

describe('a thread', () => {
  test('a new reply is added without displacing a loaded one', async () => {
    const { thread } = await openThread(40);
    await waitForReplies(11, 40);

    await createPost({ threadId: thread.id, text: 'Reply 41' });

    await waitForReplies(11, 41);
  });

  test('an earlier page costs only its own reads', async () => {
    await openThread(65);
    await waitForReplies(36, 65);
    await screen.findAllByText('Deleted user');
    await screen.findByText('Where should I begin?');
    const { readCount } = getTraffic();

    await pressControl('Show earlier replies');

    await waitForReplies(6, 65);
    expect(getTraffic().readCount - readCount).toBe(30);
  });

  test('a restored reply leaves no gap between pages', async () => {
    const { replies } = await openThread(40, (number) => ({ hidden: number === 35 }));
    await pressControl('Show earlier replies');
    await waitFor(() => expect(getListedTexts()).toHaveLength(39));

    await admin.firestore.doc(`posts/${replies[34].id}`).update({ hidden: false });

    await waitForReplies(1, 40);
  });

  test('a reply hidden by flags leaves no duplicate between pages', async () => {
    const { replies } = await openThread(40);
    await pressControl('Show earlier replies');
    await waitForReplies(1, 40);

    await addFlags(replies[39]);

    await waitForReplies(1, 39);
  });

  test('replies stay readable after the opening post is deleted', async () => {
    const { thread } = await openThread(2);
    await screen.findByText('Where should I begin?');

    await admin.firestore.doc(`posts/${thread.id}`).delete();

    expect(await screen.findByText('The opening post is no longer available.')).toBeOnTheScreen();
    await waitForReplies(1, 2);
  });

  test('a thread that is hidden while open becomes unavailable', async () => {
    const { thread } = await openThread(1);
    await screen.findByText('Reply 1');

    await admin.firestore.doc(`threads/${thread.id}`).update({ hidden: true });

    expect(await screen.findByText("This thread isn't available")).toBeOnTheScreen();
  });

  test('a link with a malformed id is not found', async () => {
    await launchApp('/threads/a%2Fb');

    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
  });
});

describe('a failed listener', () => {
  async function cutOpenThread() {
    const { thread } = await openThread(1);
    await screen.findByText('Reply 1');
    // Firestore retries a broken stream for half a minute, but a change of network restarts it.
    goOnline('cellular');
    proxy.setMode('cut');
    await screen.findByText("Couldn't load, retry");
    return thread;
  }

  test('the last list stays on screen', async () => {
    await cutOpenThread();

    expect(screen.getByText('Reply 1')).toBeOnTheScreen();
  });

  test('retrying loads what was posted meanwhile', async () => {
    const thread = await cutOpenThread();
    await createPost({ threadId: thread.id, text: 'Reply 2' });
    proxy.setMode('open');

    await pressControl("Couldn't load, retry");

    expect(await screen.findByText('Reply 2')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't load, retry")).toBeNull();
  });

  test('a thread opened offline loads when the connection returns', async () => {
    goOffline();
    await openThread(1);
    await screen.findByText('Offline');

    goOnline();

    expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
  });
});
