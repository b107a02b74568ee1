import {
  publishReportContract,
  rejectReportContract,
  unpublishReportContract,
} from '@/domain/reports/contracts';
import { syncReporterName } from '@/functions/src/reports/reporterName';
import { withdrawReport } from '@/functions/src/reports/retractReport';
import { publishReport, rejectReport } from '@/functions/src/reports/reviewReport';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import { createPublishedReport, createSubmittedReport } from '@/test/support/fixtures/reports';
import { callAs, serverContext } from '@/test/support/server';

let member;
beforeEach(async () => {
  member = await createMember({ displayName: 'Mariam' });
});

test.each([publishReportContract, rejectReportContract, unpublishReportContract])(
  'the author cannot call $name',
  async (contract) => {
    const { id: reportId } = await createSubmittedReport(member);

    await expect(callAs(member, contract, { reportId, reason: 'No' })).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  },
);

test('the public copy of an anonymous report has exactly the public fields', async () => {
  const { id, mediaUrl } = await createSubmittedReport(member);

  await callAs(await createEditor(), publishReportContract, { reportId: id });

  expect(await readDocument(`newsItems/${id}`)).toEqual({
    id,
    section: 'reports',
    source: 'report',
    lang: 'en',
    title: 'A new bell for our church',
    summary: 'The parish gathered to hear it ring.',
    body: 'The parish gathered to hear it ring.',
    place: 'Minya',
    mediaType: 'photo',
    mediaUrl,
    imageUrl: mediaUrl,
    publishedAt: expect.anything(),
  });
});

test('the public time is that of publication, not of submission', async () => {
  const { id: reportId } = await createSubmittedReport(member);
  const decidedAtMs = Date.now();

  await publishReport(serverContext, { reportId });

  const { publishedAt } = await readDocument(`newsHeadlines/${reportId}`);
  expect(publishedAt.toMillis()).toBeGreaterThanOrEqual(decidedAtMs);
});

test('rejecting without a reason keeps the status submitted', async () => {
  const { id: reportId } = await createSubmittedReport(member);

  await expect(
    callAs(await createEditor(), rejectReportContract, { reportId, reason: ' ' }),
  ).rejects.toMatchObject({ code: 'functions/invalid-argument' });

  expect(await readDocument(`reports/${reportId}`)).toMatchObject({ status: 'submitted' });
});

test('of two editors who decide at once, one wins', async () => {
  const { id: reportId } = await createSubmittedReport(member);

  const [publication, rejection] = await Promise.allSettled([
    publishReport(serverContext, { reportId }),
    rejectReport(serverContext, { reportId, reason: 'Out of focus' }),
  ]);

  const isPublished = publication.status === 'fulfilled';
  const loser = isPublished ? rejection : publication;
  expect(loser).toMatchObject({ reason: { details: { reason: 'alreadyDecided' } } });
  expect((await readDocument(`reports/${reportId}`)).status).toBe(
    isPublished ? 'published' : 'rejected',
  );
  expect((await readDocument(`newsItems/${reportId}`)) !== undefined).toBe(isPublished);
});

test('a withdrawn report cannot be published', async () => {
  const { id: reportId } = await createSubmittedReport(member);
  await withdrawReport(serverContext, { reportId }, member);

  await expect(publishReport(serverContext, { reportId })).rejects.toThrow('is already withdrawn');
});

describe("the reporter's name", () => {
  async function readPublicName(report) {
    return (await readDocument(`newsItems/${report.id}`)).reporterName;
  }

  async function updateProfile(changes) {
    await admin.firestore.doc(`users/${member.id}`).update(changes);
    await syncReporterName(serverContext, member.id);
  }

  test('is published when she turned it on', async () => {
    const report = await createPublishedReport(member, { isNameShown: true });

    expect(await readPublicName(report)).toBe('Mariam');
  });

  test('follows a rename', async () => {
    const report = await createPublishedReport(member, { isNameShown: true });

    await updateProfile({ displayName: 'A deacon' });

    expect(await readPublicName(report)).toBe('A deacon');
  });

  test('stays off an anonymous report after a rename', async () => {
    const report = await createPublishedReport(member);

    await updateProfile({ displayName: 'A deacon' });

    expect(await readPublicName(report)).toBeUndefined();
  });

  test('vanishes when she requests deletion', async () => {
    const report = await createPublishedReport(member, { isNameShown: true });

    await updateProfile({ deletionRequestedAt: new Date() });

    expect(await readPublicName(report)).toBeUndefined();
  });

  test('is left out of a report that is published after she requested deletion', async () => {
    const report = await createSubmittedReport(member, { isNameShown: true });
    await updateProfile({ deletionRequestedAt: new Date() });

    await publishReport(serverContext, { reportId: report.id });

    expect(await readPublicName(report)).toBeUndefined();
  });
});
