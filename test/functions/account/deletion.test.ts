import {
  renameProfileContract,
  requestAccountDeletionContract,
  requestMemberDeletionContract,
} from '@/domain/account/contracts';
import { purgeAccounts } from '@/functions/src/account/purgeAccounts';
import { requestDeletion } from '@/functions/src/account/requestDeletion';
import { sendContactMessage } from '@/functions/src/contact/contactMessages';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import { addFlags, createComment, createPost, createThread } from '@/test/support/fixtures/forums';
import {
  createPublishedReport,
  createSubmittedReport,
  listStoredStages,
  uploadReportMedia,
} from '@/test/support/fixtures/reports';
import { attachIdToken, callAs, serverContext } from '@/test/support/server';

const NAME = 'Demiana';

/** Every document below `parent`, including those whose own parent document is gone. */
async function readAllDocuments(parent = admin.firestore) {
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((item) => item.listDocuments()))).flat();
  const snapshots = await Promise.all(
    references.map(async (reference) => [
      await reference.get(),
      ...(await readAllDocuments(reference)),
    ]),
  );
  return snapshots.flat().filter((snapshot) => snapshot.exists);
}

async function findPathsMentioning({ id, email, displayName }) {
  return (await readAllDocuments())
    .filter((snapshot) => {
      const text = snapshot.ref.path + JSON.stringify(snapshot.data());
      return [id, email, displayName].some((value) => text.includes(value));
    })
    .map((snapshot) => snapshot.ref.path);
}

async function listAuthUserIds() {
  return (await admin.auth.listUsers()).users.map((user) => user.uid);
}

/** Uses every feature as `member`. Resolves to the URLs of the uploaded media. */
async function useEveryFeature(member, otherMember) {
  const { id: userId } = member;
  const publishedReport = await createPublishedReport(member, { isNameShown: true });
  const submittedReport = await createSubmittedReport(member);
  const unusedMediaUrl = await uploadReportMedia(member);
  const otherReport = await createPublishedReport(otherMember);
  await createComment({ reportId: otherReport.id, userId });

  const thread = await createThread({ userId });
  const reply = await createPost({ threadId: thread.id, userId });
  await addFlags(reply, [otherMember.id]);
  await addFlags(await createPost({ threadId: thread.id, userId: otherMember.id }), [userId]);

  const now = new Date();
  const clientDocuments = {
    [`rateLimits/${userId}`]: { messagePath: `posts/${reply.id}`, postedAt: now },
    [`users/${userId}/blockedUsers/${otherMember.id}`]: { blockedUserId: otherMember.id },
    [`users/${otherMember.id}/blockedUsers/${userId}`]: { blockedUserId: userId },
    [`users/${userId}/hymnProgress/tenouosht`]: { userId, hymnId: 'tenouosht', memorised: true },
    [`users/${userId}/pushTokens/token`]: { updatedAt: now },
  };
  for (const [path, data] of Object.entries(clientDocuments))
    await admin.firestore.doc(path).set(data);
  await sendContactMessage(
    serverContext,
    { messageId: 'question', subject: 'Hi', message: 'Hi' },
    member,
  );

  return [publishedReport.mediaUrl, submittedReport.mediaUrl, unusedMediaUrl];
}

describe('a deletion request', () => {
  test('disables sign-in', async () => {
    const member = await createMember();

    await callAs(member, requestAccountDeletionContract);

    await expect(attachIdToken(member)).rejects.toThrow('USER_DISABLED');
  });

  test('makes the old token useless', async () => {
    const member = await attachIdToken(await createMember());

    await callAs(member, requestAccountDeletionContract);

    await expect(
      callAs(member, renameProfileContract, { displayName: NAME }),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('removes the name from every document at once', async () => {
    const member = await createMember({ displayName: NAME });
    await useEveryFeature(member, await createMember());

    await callAs(member, requestAccountDeletionContract);

    const documents = (await readAllDocuments()).map((snapshot) => snapshot.data());
    expect(JSON.stringify(documents)).not.toContain(NAME);
  });

  test('is open to a banned member', async () => {
    const member = await createMember({ bannedAt: new Date() });

    await callAs(member, requestAccountDeletionContract);

    expect(await readDocument(`users/${member.id}`)).toHaveProperty('deletionRequestedAt');
  });

  test('is refused for an editor whose only colleague has requested deletion', async () => {
    const [editor, colleague] = await Promise.all([createEditor(), createEditor()]);
    await callAs(colleague, requestAccountDeletionContract);

    await expect(callAs(editor, requestAccountDeletionContract)).rejects.toMatchObject({
      details: { reason: 'lastEditor' },
    });
  });
});

describe('a deletion request by e-mail', () => {
  test('cannot be carried out by a member', async () => {
    const { email } = await createMember();

    await expect(
      callAs(await createMember(), requestMemberDeletionContract, { email }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('names an unknown address as the cause', async () => {
    await expect(
      callAs(await createEditor(), requestMemberDeletionContract, {
        email: 'nobody@naqous.example',
      }),
    ).rejects.toMatchObject({ details: { reason: 'accountNotFound' } });
  });

  test('removes an account whose sign-up was never finished', async () => {
    const { uid, email } = await admin.auth.createUser({ email: 'mina@naqous.example' });

    await callAs(await createEditor(), requestMemberDeletionContract, { email });

    expect(await listAuthUserIds()).not.toContain(uid);
  });
});

describe('the deletion job', () => {
  const contextWithFailingStorage = {
    ...serverContext,
    mediaStorage: {
      ...serverContext.mediaStorage,
      deleteObject: () => Promise.reject(new Error('The storage server is down')),
    },
  };
  let member;
  let otherMember;
  let mediaUrls;

  beforeEach(async () => {
    member = await createMember({ displayName: NAME });
    otherMember = await createMember();
    mediaUrls = await useEveryFeature(member, otherMember);
    await requestDeletion(serverContext, member.id);
  });

  test('leaves neither the uid nor the e-mail in any collection', async () => {
    const collectionNames = (await findPathsMentioning(member)).map((path) =>
      path.split('/').at(-2),
    );
    expect(new Set(collectionNames)).toEqual(
      new Set([
        'blockedUsers',
        'comments',
        'contactMessages',
        'hymnProgress',
        'mediaRecords',
        'posts',
        'private',
        'pushTokens',
        'quotas',
        'rateLimits',
        'reportQuotas',
        'reports',
        'threads',
        'users',
      ]),
    );

    await purgeAccounts(serverContext);

    expect(await findPathsMentioning(member)).toEqual([]);
  });

  test('removes only the Auth user who asked for it', async () => {
    await purgeAccounts(serverContext);

    expect(await listAuthUserIds()).toEqual([otherMember.id]);
  });

  test('removes the media files', async () => {
    await purgeAccounts(serverContext);

    expect(await Promise.all(mediaUrls.map(listStoredStages))).toEqual([[], [], []]);
  });

  test("keeps other people's replies", async () => {
    await purgeAccounts(serverContext);

    const { docs } = await admin.firestore.collection('posts').get();
    expect(docs.map((post) => post.get('userId'))).toEqual([otherMember.id]);
  });

  test('finishes on its next run after a failure halfway', async () => {
    await expect(purgeAccounts(contextWithFailingStorage)).rejects.toThrow();

    await purgeAccounts(serverContext);

    expect(await findPathsMentioning(member)).toEqual([]);
  });

  test('erases a later account although an earlier one fails', async () => {
    const laterMember = await createMember();
    await requestDeletion(serverContext, laterMember.id);

    await expect(purgeAccounts(contextWithFailingStorage)).rejects.toThrow();

    expect(await listAuthUserIds()).not.toContain(laterMember.id);
  });
});
