import { screen } from '@testing-library/react-native';

import { fetchFlaggedCount } from '@/lib/moderation/flaggedMessages';
import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import {
  addFlags,
  createComment,
  createForum,
  createPost,
  createThread,
} from '@/test/support/fixtures/forums';
import { createPublishedReport } from '@/test/support/fixtures/reports';
import { goOffline } from '@/test/support/network';

const REPLY_TEXT = 'Cheap tours, call now';

let author;
let thread;
let reply;

beforeEach(async () => {
  author = await createMember({ displayName: 'Bishoy' });
  thread = await createThread();
  reply = await createPost({ threadId: thread.id, userId: author.id, text: REPLY_TEXT });
});

async function openReplyMenu(account) {
  await launchApp(`/threads/${thread.id}`, { account });
  await pressControl('Options for what Bishoy wrote');
}

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

async function createBlockingMember() {
  const member = await createMember();
  await admin.firestore
    .doc(`users/${member.id}/blockedUsers/${author.id}`)
    .set({ blockedUserId: author.id, createdAt: new Date() });
  return member;
}

describe('a member', () => {
  test('deletes their own post', async () => {
    await openReplyMenu(author);

    await pressControls('Delete', 'Delete');

    await screen.findByText('Deleted');
    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });

  test("is offered no way to delete another member's post", async () => {
    await openReplyMenu(await createMember());

    await screen.findByText('Post by Bishoy');
    expect(screen.queryByRole('button', { name: /Delete|Remove|Ban/ })).toBeNull();
  });

  test('flags a post', async () => {
    const member = await createMember();
    await openReplyMenu(member);

    await pressControls('Flag for the editors', 'Flag');

    await screen.findByText('Thank you. The editors will review it.');
    expect(await readDocument(`posts/${reply.id}/private/moderation`)).toEqual({
      flaggedBy: [member.id],
    });
  });

  test('is told when a flag cannot be sent', async () => {
    await openReplyMenu(await createMember());
    goOffline();

    await pressControls('Flag for the editors', 'Flag');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('no longer sees the posts of a member after blocking them', async () => {
    await openReplyMenu(await createMember());

    await pressControls('Block this member', 'Block');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });

  test('does not see the threads of a blocked member', async () => {
    await createForum();
    await createThread({ userId: author.id, title: 'Flats for sale' });

    await launchApp('/forums/hymns', { account: await createBlockingMember() });

    await screen.findByText(thread.title);
    expect(screen.queryByText('Flats for sale')).toBeNull();
  });

  test('sees the posts of a member again after unblocking them', async () => {
    await launchApp('/blocked-members', { account: await createBlockingMember() });
    await pressControl('Unblock');
    await screen.findByText("You haven't blocked anyone");

    await restartApp(`/threads/${thread.id}`);

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
  });
});

test('a guest who flags a post gets the sign-in prompt', async () => {
  await openReplyMenu();

  await pressControl('Flag for the editors');

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

describe('a comment on a report', () => {
  let comment;

  beforeEach(async () => {
    const { id: reportId } = await createPublishedReport(await createMember());
    comment = await createComment({ reportId, userId: author.id });
    await launchApp(`/reports/${reportId}`, { account: await createMember() });
    await pressControl('Options for what Bishoy wrote');
  });

  test('disappears with its third flag', async () => {
    await addFlags(comment, ['first', 'second']);

    await pressControls('Flag for the editors', 'Flag');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  test('disappears when its author is blocked', async () => {
    await pressControls('Block this member', 'Block');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });
});

describe('an editor', () => {
  async function openQueue() {
    return launchApp('/editor/flagged', { account: await createEditor() });
  }

  test('sees flagged posts and comments, the most flagged first', async () => {
    await addFlags(reply, ['first']);
    await addFlags(await createComment({ reportId: 'bell' }));

    await openQueue();

    const tags = await screen.findAllByText(/^\d flags?$/);
    expect(tags.map((tag) => tag.props.children)).toEqual(['3 flags', '1 flag']);
  });

  test('gets one count for flagged posts and comments', async () => {
    await addFlags(reply, ['first']);
    await addFlags(await createComment({ reportId: 'bell' }));

    const { firestore } = await openQueue();

    expect(await fetchFlaggedCount(firestore)).toBe(2);
  });

  test('restores a hidden post', async () => {
    await addFlags(reply);
    await openQueue();

    await pressControl('Restore');

    await screen.findByText('Nothing to review');
    expect(await readDocument(`posts/${reply.id}`)).toMatchObject({ hidden: false });
  });

  test('removes a flagged comment', async () => {
    const comment = await createComment({ reportId: 'bell' });
    await addFlags(comment);
    await openQueue();

    await pressControls('Remove', 'Remove');

    await screen.findByText('Nothing to review');
    expect(await readDocument(`comments/${comment.id}`)).toBeUndefined();
  });

  test('is told when another editor has removed the post', async () => {
    await addFlags(reply);
    await openQueue();
    await screen.findByText(REPLY_TEXT);
    await admin.firestore.doc(`posts/${reply.id}`).delete();

    await pressControl('Restore');

    expect(await screen.findByText('This has already been deleted.')).toBeOnTheScreen();
  });

  test('bans the author of a post', async () => {
    await openReplyMenu(await createEditor());

    await pressControls('Ban from posting', 'Ban');

    await screen.findByText('Banned Bishoy');
    expect(await readDocument(`users/${author.id}`)).toHaveProperty('bannedAt');
  });

  test('finds a thread among the hidden threads after hiding it', async () => {
    await launchApp(`/threads/${thread.id}`, { account: await createEditor() });
    await pressControls('Hide thread', 'Hide thread');
    await screen.findByText('This thread is hidden');

    openRoute('/editor/flagged');
    await pressControl('Hidden threads', 'tab');

    expect(await screen.findByText(thread.title)).toBeOnTheScreen();
  });

  test('restores a hidden thread', async () => {
    const { id } = await createThread({ hidden: true });
    await openQueue();
    await pressControl('Hidden threads', 'tab');

    await pressControl('Restore');

    await screen.findByText('No hidden threads');
    expect(await readDocument(`threads/${id}`)).toMatchObject({ hidden: false });
  });
});
