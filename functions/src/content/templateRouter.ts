import { Router } from 'express';

import { contentTypeSchema } from '@/domain/content/contentTypes';
import { buildTemplateCsv } from '@/domain/imports/exportFile';

/** Serves the import templates, so that a link shared from the phone opens on a computer. */
export function createTemplateRouter(): Router {
  return Router().get('/templates/:contentType.csv', (request, response, next) => {
    const contentType = contentTypeSchema.safeParse(request.params.contentType).data;
    if (!contentType) return next();
    response.attachment(`${contentType}.csv`).send(buildTemplateCsv(contentType));
  });
}
