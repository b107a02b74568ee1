import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { subHours } from 'date-fns/subHours';

import { REPORT_CONTENT_TYPES } from '@/domain/reports/mediaLimits';
import { reportFieldsSchema } from '@/domain/reports/schemas';
import { withdrawReport } from '@/functions/src/reports/retractReport';
import { publishReport, rejectReport } from '@/functions/src/reports/reviewReport';
import { submitReport } from '@/functions/src/reports/submitReport';

import { TEST_LOGINS } from '../accounts';
import type { SeedContext } from '../seedContext';
import { SAMPLE_MEDIA, SAMPLE_REPORTS, type SampleReport } from './sampleReports';
import { uploadFile } from './uploadFile';

const FILES_DIRECTORY = path.join(__dirname, '../../media/files');

async function createReport(context: SeedContext, sample: SampleReport): Promise<void> {
  const { id: reportId, fileName, state, rejectReason } = sample;
  const author = TEST_LOGINS[sample.author];
  const media = SAMPLE_MEDIA[fileName];
  const mediaUrl = await uploadFile(
    context,
    author,
    { purpose: 'report', contentType: REPORT_CONTENT_TYPES[media.mediaType] },
    await readFile(path.join(FILES_DIRECTORY, fileName)),
  );
  const submission = { ...reportFieldsSchema.parse(sample), ...media, reportId, mediaUrl };
  await submitReport(context, submission, author);

  if (state === 'published') await publishReport(context, { reportId });
  if (state === 'withdrawn') await withdrawReport(context, { reportId }, author);
  if (rejectReason) await rejectReport(context, { reportId, reason: rejectReason });
}

/** Moves a report into the past, and adds the comments that it has received since. */
async function backdateReport({ firestore }: SeedContext, sample: SampleReport): Promise<void> {
  const getDate = (ageHours: number) => subHours(new Date(), ageHours);
  const date = getDate(sample.ageHours);
  const batch = firestore.batch();

  batch.update(firestore.doc(`reports/${sample.id}`), { createdAt: date });
  batch.set(firestore.doc(`reportQuotas/${TEST_LOGINS[sample.author].id}`), {
    submissionTimes: SAMPLE_REPORTS.filter(({ author }) => author === sample.author).map(
      ({ ageHours }) => getDate(ageHours),
    ),
  });
  if (sample.state === 'published') {
    batch.update(firestore.doc(`newsItems/${sample.id}`), { publishedAt: date });
    batch.update(firestore.doc(`newsHeadlines/${sample.id}`), { publishedAt: date });
  }
  sample.comments?.forEach(({ author, text }, index) =>
    batch.set(firestore.doc(`comments/${sample.id}-${index}`), {
      reportId: sample.id,
      userId: TEST_LOGINS[author].id,
      text,
      flagged: false,
      hidden: false,
      createdAt: getDate(sample.ageHours - index - 1),
    }),
  );
  await batch.commit();
}

export async function seedReports(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_REPORTS) {
    await createReport(context, sample);
    await backdateReport(context, sample);
  }
}
