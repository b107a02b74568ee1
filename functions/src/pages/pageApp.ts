import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { logger } from 'firebase-functions/logger';

import { createTemplateRouter } from '../content/templateRouter';
import { createReportPageRouter } from '../reports/pageRouter';
import type { GetContext } from '../serverContext';
import { html } from './html';
import { createLegalPageRouter } from './legalPageRouter';
import { PAGE_TEXTS } from './pageTexts';
import { getPageLanguage, renderPage } from './renderPage';

const RESPONSE_HEADERS = {
  // A report's media redirects to the storage server, whose origin is configuration.
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src * data:; media-src *; " +
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  // A withdrawn report must not outlive its withdrawal in a cache.
  'Cache-Control': 'no-cache',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  Vary: 'Accept-Language',
};

export function createPageApp(getContext: GetContext): Express {
  function renderErrorPage(request: Request, kind: 'notFound' | 'serverError'): string {
    const language = getPageLanguage(request);
    const { title, description } = PAGE_TEXTS[language][kind];
    const body = html`<p>${description}</p>`;
    const { publicBaseUrl } = getContext();
    return renderPage(publicBaseUrl, { language, path: request.path, title, description, body });
  }

  const handleError: ErrorRequestHandler = (error, request, response, next) => {
    // Express throws a URIError for a path parameter with invalid percent-encoding.
    if (error instanceof URIError) return next();
    logger.error('A public page failed to render', error);
    response.status(500).send(renderErrorPage(request, 'serverError'));
  };

  return express()
    .disable('x-powered-by')
    .use((_request, response, next) => {
      response.set(RESPONSE_HEADERS);
      next();
    })
    .use(createLegalPageRouter(getContext))
    .use(createReportPageRouter(getContext))
    .use(createTemplateRouter())
    .use(handleError)
    .use((request, response) => {
      response.status(404).send(renderErrorPage(request, 'notFound'));
    });
}
