import { Router } from 'express';

import { parseDocument } from '@/domain/documents';
import { idSchema, languageSchema } from '@/domain/fields';
import { publishedReportSchema } from '@/domain/reports/schemas';

import { findDownloadUrl } from '../media/mediaAccess';
import type { GetContext, ServerContext } from '../serverContext';
import { renderReportPage } from './renderReportPage';

/** The page is built from the public copy alone, so it cannot show a private field. */
async function readPublishedReport({ firestore }: ServerContext, reportId: string) {
  if (!idSchema.safeParse(reportId).success) return undefined;
  const snapshot = await firestore.doc(`newsItems/${reportId}`).get();
  if (snapshot.get('source') !== 'report') return undefined;
  return parseDocument(snapshot, publishedReportSchema);
}

/** Serves published reports and public media. Anything else falls through to the 404 page. */
export function createReportPageRouter(getContext: GetContext): Router {
  return Router()
    .get('/reports/:reportId', async (request, response, next) => {
      const context = getContext();
      const report = await readPublishedReport(context, request.params.reportId);
      if (!report) return next();
      const language = languageSchema.catch(report.lang).parse(request.query.lang);
      response.send(renderReportPage(context.publicBaseUrl, report, language));
    })
    .get('/media/:mediaName', async (request, response, next) => {
      const downloadUrl = await findDownloadUrl(getContext(), request.params.mediaName);
      if (!downloadUrl) return next();
      response.redirect(downloadUrl);
    });
}
