import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields';
import { reportQuotaSchema } from './quota';
import {
  MAX_REJECT_REASON_LENGTH,
  reportFieldsSchema,
  reportMediaFields,
  reportSchema,
} from './schemas';

const reportReferenceSchema = z.object({ reportId: idSchema });

export const getReportQuotaContract = {
  name: 'getReportQuota',
  input: z.object({}),
  output: reportQuotaSchema,
};

export const submitReportContract = {
  name: 'submitReport',
  // The id becomes public. Unlike other versions, a version 4 UUID holds no time or device address.
  input: reportFieldsSchema.extend({ reportId: z.uuidv4(), ...reportMediaFields }),
  output: reportSchema,
};
export type ReportSubmission = z.infer<typeof submitReportContract.input>;

export const publishReportContract = {
  name: 'publishReport',
  input: reportReferenceSchema,
  output: z.void(),
};

export const rejectReportContract = {
  name: 'rejectReport',
  input: reportReferenceSchema.extend({ reason: createTextSchema(MAX_REJECT_REASON_LENGTH) }),
  output: z.void(),
};

export const withdrawReportContract = {
  name: 'withdrawReport',
  input: reportReferenceSchema,
  output: z.void(),
};

export const unpublishReportContract = {
  name: 'unpublishReport',
  input: reportReferenceSchema,
  output: z.void(),
};
