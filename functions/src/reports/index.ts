import {
  getReportQuotaContract,
  publishReportContract,
  rejectReportContract,
  submitReportContract,
  unpublishReportContract,
  withdrawReportContract,
} from '@/domain/reports/contracts';
import { computeReportQuota } from '@/domain/reports/quota';

import { authorizeEditor, authorizeMember, authorizeProfile, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { readSubmissionTimes } from './quotas';
import { unpublishReport, withdrawReport } from './retractReport';
import { publishReport, rejectReport } from './reviewReport';
import { submitReport } from './submitReport';

export function createReportFunctions(getContext: GetContext) {
  return {
    ...defineCallable(
      getContext,
      getReportQuotaContract,
      authorizeProfile,
      async (context, _, user) =>
        computeReportQuota(await readSubmissionTimes(context, user.id), new Date()),
    ),
    ...defineCallable(getContext, submitReportContract, authorizeMember, submitReport),
    // A banned member may still withdraw their own report.
    ...defineCallable(getContext, withdrawReportContract, authorizeProfile, withdrawReport),
    ...defineCallable(getContext, publishReportContract, authorizeEditor, publishReport),
    ...defineCallable(getContext, rejectReportContract, authorizeEditor, rejectReport),
    ...defineCallable(getContext, unpublishReportContract, authorizeEditor, unpublishReport),
  };
}
