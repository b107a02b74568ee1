import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import { getReportQuotaContract, submitReportContract } from '@/domain/reports/contracts';
import { signMediaUpload } from '@/functions/src/media/signMediaUpload';
import { withdrawReport } from '@/functions/src/reports/retractReport';
import { submitReport } from '@/functions/src/reports/submitReport';
import { createMember, saveContent } from '@/test/support/backend';
import { buildNewsItem } from '@/test/support/fixtures/news';
import {
  createSubmittedReport,
  downloadMedia,
  exhaustQuota,
  listStoredStages,
  prepareSubmission,
  readReports,
  uploadReportMedia,
} from '@/test/support/fixtures/reports';
import { putText } from '@/test/support/mediaStorageContract';
import { callAs, serverContext } from '@/test/support/server';

const UPLOAD_MISSING = { details: { reason: 'uploadMissing' } };

let member;
beforeEach(async () => {
  member = await createMember();
});

async function callSubmit(overrides, account = member) {
  return callAs(account, submitReportContract, await prepareSubmission(member, overrides));
}

async function getRemainingCount() {
  return (await callAs(member, getReportQuotaContract)).remainingCount;
}

function signPhotoUpload(byteCount) {
  const request = { purpose: 'report', contentType: 'image/jpeg', uploadId: 'upload', byteCount };
  return signMediaUpload(serverContext, request, member);
}

test('the server sets the author and the status, whatever the caller sends', async () => {
  await callSubmit({ userId: 'someone-else', status: 'published' });

  expect(await readReports()).toMatchObject([{ userId: member.id, status: 'submitted' }]);
});

test('texts at their limits are stored trimmed', async () => {
  await callSubmit({ title: ` ${'t'.repeat(120)} `, body: `${'b'.repeat(3000)}\n` });

  expect(await readReports()).toMatchObject([{ title: 't'.repeat(120), body: 'b'.repeat(3000) }]);
});

test.each([
  ['a title of 4 characters', { title: ' Bell ' }],
  ['a title of 121 characters', { title: 't'.repeat(121) }],
  ['a text of 3,001 characters', { body: 'b'.repeat(3001) }],
  ['a duration of 181 seconds', { mediaType: 'video', durationSec: 181 }],
  ['an id that holds a time', { reportId: '01945a3c-7b00-7000-8000-000000000000' }],
])('%s is refused', async (_description, overrides) => {
  await expect(callSubmit(overrides)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test('a guest cannot submit', async () => {
  await expect(callSubmit({}, null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test('a banned member cannot submit', async () => {
  member = await createMember({ bannedAt: new Date() });

  await expect(callSubmit()).rejects.toMatchObject({ details: { reason: 'banned' } });
});

describe('the daily limit', () => {
  test('a sixth report is refused although its upload was allowed', async () => {
    const submission = await prepareSubmission(member);
    const now = new Date();
    await exhaustQuota(member, subHours(now, 23));

    await expect(callAs(member, submitReportContract, submission)).rejects.toMatchObject({
      details: { reason: 'dailyLimit', nextAvailableAt: addHours(now, 1).toISOString() },
    });
  });

  test('reports older than 24 hours do not count', async () => {
    await exhaustQuota(member, subHours(new Date(), 24));

    await callSubmit();

    expect(await getRemainingCount()).toBe(4);
  });

  test('of 20 concurrent submissions exactly 5 are stored', async () => {
    const submissions = await Promise.all(
      Array.from({ length: 20 }, () => prepareSubmission(member)),
    );

    const results = await Promise.allSettled(
      submissions.map((submission) => submitReport(serverContext, submission, member)),
    );

    expect(await readReports()).toHaveLength(5);
    expect(results.filter(({ reason }) => reason?.details?.reason === 'dailyLimit')).toHaveLength(
      15,
    );
  });

  test('a retried id counts once', async () => {
    const submission = await prepareSubmission(member);

    await callAs(member, submitReportContract, submission);
    await callAs(member, submitReportContract, submission);

    expect(await getRemainingCount()).toBe(4);
  });

  test('a retry of the fifth report succeeds', async () => {
    const submission = await prepareSubmission(member);
    await callAs(member, submitReportContract, submission);
    await exhaustQuota(member);

    await expect(callAs(member, submitReportContract, submission)).resolves.toMatchObject({
      id: submission.reportId,
    });
  });

  test('withdrawing a report refunds nothing', async () => {
    const report = await createSubmittedReport(member);

    await withdrawReport(serverContext, { reportId: report.id }, member);

    expect(await getRemainingCount()).toBe(4);
  });
});

describe('the id', () => {
  test('a retry that hides the name is told that the stored report shows it', async () => {
    const submission = await prepareSubmission(member, { isNameShown: true });
    await callAs(member, submitReportContract, submission);

    await expect(callSubmit({ ...submission, isNameShown: false })).rejects.toMatchObject({
      details: { reason: 'earlierVersionSent' },
    });
  });

  test("another member's report is not replaced", async () => {
    const { id: reportId } = await createSubmittedReport(await createMember());

    await expect(callSubmit({ reportId })).rejects.toMatchObject({
      code: 'functions/already-exists',
    });
  });

  test('the id of a news item is refused', async () => {
    const reportId = crypto.randomUUID();
    await saveContent('newsItems', [buildNewsItem({ id: reportId })]);

    await expect(callSubmit({ reportId })).rejects.toMatchObject({
      code: 'functions/already-exists',
    });
  });
});

describe('mediaUrl', () => {
  test('an address outside the configured store is refused', async () => {
    const ownUrl = await uploadReportMedia(member);
    const mediaUrl = ownUrl.replace(serverContext.publicBaseUrl, 'https://elsewhere.example');

    await expect(callSubmit({ mediaUrl })).rejects.toMatchObject(UPLOAD_MISSING);
  });

  test("another member's upload is refused and stays stored", async () => {
    const mediaUrl = await uploadReportMedia(await createMember());

    await expect(callSubmit({ mediaUrl })).rejects.toMatchObject(UPLOAD_MISSING);

    expect(await listStoredStages(mediaUrl)).toEqual(['incoming']);
  });

  test("a retry that names another member's upload does not delete it", async () => {
    const { id: reportId } = await createSubmittedReport(member);
    const mediaUrl = await uploadReportMedia(await createMember());

    await expect(callSubmit({ reportId, mediaUrl })).rejects.toThrow('another mediaUrl');

    expect(await listStoredStages(mediaUrl)).toEqual(['incoming']);
  });

  test('the file of an earlier report is refused', async () => {
    const { mediaUrl } = await createSubmittedReport(member);

    await expect(callSubmit({ mediaUrl })).rejects.toMatchObject(UPLOAD_MISSING);
  });

  test('a file of another media type is refused', async () => {
    const mediaUrl = await uploadReportMedia(member, 'video');

    await expect(callSubmit({ mediaUrl, mediaType: 'photo' })).rejects.toMatchObject(
      UPLOAD_MISSING,
    );
  });

  test('a file that has not arrived is refused', async () => {
    const { mediaUrl } = await signPhotoUpload(5);

    await expect(callSubmit({ mediaUrl })).rejects.toMatchObject(UPLOAD_MISSING);
  });

  test('uploading again after submission does not change what editors review', async () => {
    const { mediaUrl, uploadUrl } = await signPhotoUpload(5);
    await putText(uploadUrl, 'first');
    await callSubmit({ mediaUrl });

    await putText(uploadUrl, 'other');

    expect(String(await downloadMedia(mediaUrl))).toBe('first');
  });
});
