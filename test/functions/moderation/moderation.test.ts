import {
  flagMessageContract,
  removeMessageContract,
  restoreMessageContract,
  setMemberBannedContract,
  setThreadHiddenContract,
} from '@/domain/moderation/contracts';
import { restoreMessage } from '@/functions/src/moderation/flags';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import {
  addFlags,
  createComment,
  createPost,
  createThread,
  getMessageKey,
} from '@/test/support/fixtures/forums';
import { attachIdToken, callAs } from '@/test/support/server';
import { waitUntil } from '@/test/support/waitUntil';

const PERMISSION_DENIED = { code: 'functions/permission-denied' };

describe.each([
  ['posts', async () => createPost({ threadId: (await createThread()).id })],
  ['comments', () => createComment({ reportId: 'bell' })],
])('in %s', (collectionName, createMessage) => {
  let message;

  const readMessage = () => readDocument(`${collectionName}/${message.id}`);
  const readFlags = () => readDocument(`${collectionName}/${message.id}/private/moderation`);

  beforeEach(async () => {
    message = await createMessage();
  });

  test('a flag is stored outside the public document', async () => {
    const member = await createMember();

    await callAs(member, flagMessageContract, getMessageKey(message));

    expect(await readFlags()).toEqual({ flaggedBy: [member.id] });
    expect(JSON.stringify(await readMessage())).not.toContain(member.id);
  });

  test('three different flaggers hide a message', async () => {
    await addFlags(message, ['first', 'second', 'third']);

    expect(await readMessage()).toMatchObject({ flagged: true, hidden: true });
  });

  test('the same flagger twice counts once', async () => {
    await addFlags(message, ['first', 'second', 'first']);

    expect(await readMessage()).toMatchObject({ flagged: true, flagCount: 2, hidden: false });
  });

  test('restoring shows a hidden message', async () => {
    await addFlags(message);

    await callAs(await createEditor(), restoreMessageContract, getMessageKey(message));

    expect(await readMessage()).toMatchObject({ flagged: false, hidden: false });
  });

  test('flags from before a restore no longer count', async () => {
    await addFlags(message);
    await restoreMessage(admin, getMessageKey(message));

    await addFlags(message, ['fourth']);

    expect(await readMessage()).toMatchObject({ flagCount: 1, hidden: false });
  });

  test('removing deletes a message with its flags', async () => {
    await addFlags(message);

    await callAs(await createEditor(), removeMessageContract, getMessageKey(message));

    expect(await readMessage()).toBeUndefined();
    await waitUntil(async () => expect(await readFlags()).toBeUndefined());
  });
});

describe('flagMessage', () => {
  test('concurrent flags are all counted', async () => {
    const comment = await createComment({ reportId: 'bell' });

    await Promise.all(['first', 'second', 'third'].map((id) => addFlags(comment, [id])));

    expect(await readDocument(`comments/${comment.id}`)).toMatchObject({ hidden: true });
  });

  test.each([
    ['a guest', () => null, 'functions/unauthenticated'],
    ['a banned member', () => createMember({ bannedAt: new Date() }), PERMISSION_DENIED.code],
    ['the author', () => createMember({ id: 'author' }), 'functions/failed-precondition'],
  ])('%s is refused', async (_title, createCaller, code) => {
    const comment = await createComment({ reportId: 'bell', userId: 'author' });

    const call = callAs(await createCaller(), flagMessageContract, getMessageKey(comment));

    await expect(call).rejects.toMatchObject({ code });
  });

  test.each([
    ['a deleted message', 'posts', 'functions/not-found'],
    ['a document of another collection', 'users', 'functions/invalid-argument'],
  ])('%s is refused', async (_title, collectionName, code) => {
    const member = await createMember();

    const call = callAs(member, flagMessageContract, { collectionName, messageId: member.id });

    await expect(call).rejects.toMatchObject({ code });
  });
});

describe('threads', () => {
  let thread;

  const readThread = () => readDocument(`threads/${thread.id}`);

  beforeEach(async () => {
    thread = await createThread({ replyCount: 1 });
  });

  test('a hidden reply leaves replyCount', async () => {
    await addFlags(await createPost({ threadId: thread.id }));

    expect(await readThread()).toMatchObject({ replyCount: 0, hidden: false });
  });

  test('a restored reply returns to replyCount', async () => {
    const post = await createPost({ threadId: thread.id });
    await addFlags(post);

    await restoreMessage(admin, getMessageKey(post));

    expect(await readThread()).toMatchObject({ replyCount: 1 });
  });

  test('three flags on the opening post hide the thread', async () => {
    await addFlags(thread);

    expect(await readThread()).toMatchObject({ hidden: true });
  });

  test('restoring a hidden opening post shows the thread', async () => {
    await addFlags(thread);

    await restoreMessage(admin, getMessageKey(thread));

    expect(await readThread()).toMatchObject({ hidden: false });
  });

  test('clearing one flag leaves hidden a thread that an editor hid', async () => {
    await addFlags(thread, ['first']);
    await admin.firestore.doc(`threads/${thread.id}`).update({ hidden: true });

    await restoreMessage(admin, getMessageKey(thread));

    expect(await readThread()).toMatchObject({ hidden: true });
  });

  test.each([true, false])('an editor sets hidden to %s', async (isHidden) => {
    thread = await createThread({ hidden: !isHidden });

    await callAs(await createEditor(), setThreadHiddenContract, { threadId: thread.id, isHidden });

    expect(await readThread()).toMatchObject({ hidden: isHidden });
  });
});

describe('setMemberBanned', () => {
  async function setBanned(member, isBanned) {
    await callAs(await createEditor(), setMemberBannedContract, { userId: member.id, isBanned });
  }

  test('banning sets bannedAt', async () => {
    const member = await createMember();

    await setBanned(member, true);

    expect(await readDocument(`users/${member.id}`)).toHaveProperty('bannedAt');
  });

  test('unbanning removes bannedAt', async () => {
    const member = await createMember({ bannedAt: new Date() });

    await setBanned(member, false);

    expect(await readDocument(`users/${member.id}`)).not.toHaveProperty('bannedAt');
  });

  test('an editor cannot be banned', async () => {
    await expect(setBanned(await createEditor(), true)).rejects.toMatchObject({
      details: { reason: 'isEditor' },
    });
  });
});

describe.each([
  restoreMessageContract,
  removeMessageContract,
  setThreadHiddenContract,
  setMemberBannedContract,
])('$name', (contract) => {
  test('a member is refused', async () => {
    await expect(callAs(await createMember(), contract)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('a demoted editor with an old token is refused', async () => {
    const editor = await attachIdToken(await createEditor());
    await admin.firestore.doc(`users/${editor.id}`).update({ role: 'member' });

    await expect(callAs(editor, contract)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
