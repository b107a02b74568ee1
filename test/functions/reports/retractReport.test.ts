import { unpublishReportContract, withdrawReportContract } from '@/domain/reports/contracts';
import { purgeReports } from '@/functions/src/reports/purgeReports';
import { withdrawReport } from '@/functions/src/reports/retractReport';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import { createComment, readMessageTexts } from '@/test/support/fixtures/forums';
import {
  createPublishedReport,
  createSubmittedReport,
  fetchAsGuest,
  listStoredStages,
  readReports,
  uploadReportMedia,
} from '@/test/support/fixtures/reports';
import { callAs, serverContext } from '@/test/support/server';

let member;
let report;
beforeEach(async () => {
  member = await createMember();
  report = await createPublishedReport(member);
});
afterEach(() => jest.restoreAllMocks());

function callWithdraw(account = member) {
  return callAs(account, withdrawReportContract, { reportId: report.id });
}

async function callUnpublish() {
  return callAs(await createEditor(), unpublishReportContract, { reportId: report.id });
}

function failObjectDeletion() {
  return jest
    .spyOn(serverContext.mediaStorage, 'deleteObject')
    .mockRejectedValue(new Error('The bucket is unreachable'));
}

test.each([
  ['withdrawing', callWithdraw],
  ['unpublishing', callUnpublish],
  ['purging the account', () => purgeReports(serverContext, member.id)],
])('%s removes the page, news item, media and comments at once', async (_action, retract) => {
  await createComment({ reportId: report.id, userId: 'reader' });

  await retract();

  expect({
    pageStatus: (await fetchAsGuest(`${serverContext.publicBaseUrl}/reports/${report.id}`)).status,
    mediaStatus: (await fetchAsGuest(report.mediaUrl)).status,
    newsItem: await readDocument(`newsItems/${report.id}`),
    headline: await readDocument(`newsHeadlines/${report.id}`),
    storedStages: await listStoredStages(report.mediaUrl),
    comments: await readMessageTexts('comments'),
  }).toEqual({ pageStatus: 404, mediaStatus: 404, storedStages: [], comments: [] });
});

test('withdrawing erases the text and the place from the private record', async () => {
  await callWithdraw();

  expect(await readReports()).toMatchObject([{ title: report.title, body: '', place: '' }]);
});

test('another member cannot withdraw a report or delete its media', async () => {
  await expect(callWithdraw(await createMember())).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });

  expect(await listStoredStages(report.mediaUrl)).toEqual(['public']);
});

test('a banned member can still withdraw', async () => {
  await admin.firestore.doc(`users/${member.id}`).update({ bannedAt: new Date() });

  await callWithdraw();

  expect(await readDocument(`newsItems/${report.id}`)).toBeUndefined();
});

test('a report that was never published cannot be unpublished', async () => {
  report = await createSubmittedReport(member);

  await expect(callUnpublish()).rejects.toMatchObject({ code: 'functions/failed-precondition' });
});

test('withdrawn media is not served even if the bucket fails to delete it', async () => {
  failObjectDeletion();

  await expect(withdrawReport(serverContext, { reportId: report.id }, member)).rejects.toThrow(
    'unreachable',
  );

  expect((await fetchAsGuest(report.mediaUrl)).status).toBe(404);
});

describe('purgeReports', () => {
  test('leaves the uid in no report, quota or media record', async () => {
    await createSubmittedReport(member);
    await uploadReportMedia(member);

    await purgeReports(serverContext, member.id);

    for (const collectionName of ['reports', 'reportQuotas', 'mediaRecords']) {
      const { docs } = await admin.firestore.collection(collectionName).get();
      expect(JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]))).not.toContain(
        member.id,
      );
    }
  });

  test('deletes an upload that was never submitted', async () => {
    const mediaUrl = await uploadReportMedia(member);

    await purgeReports(serverContext, member.id);

    expect(await listStoredStages(mediaUrl)).toEqual([]);
  });

  test("keeps another member's report and media", async () => {
    const otherReport = await createPublishedReport(await createMember());

    await purgeReports(serverContext, member.id);

    expect(await readReports()).toMatchObject([{ id: otherReport.id, withdrawnAt: null }]);
    expect(await listStoredStages(otherReport.mediaUrl)).toEqual(['public']);
  });

  test('finishes an interrupted run', async () => {
    const deleteObject = failObjectDeletion();
    await expect(purgeReports(serverContext, member.id)).rejects.toThrow('unreachable');
    deleteObject.mockRestore();

    await purgeReports(serverContext, member.id);

    expect(await readReports()).toEqual([]);
    expect(await listStoredStages(report.mediaUrl)).toEqual([]);
  });
});
