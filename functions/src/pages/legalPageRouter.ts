import { Router } from 'express';

import { buildMailtoUrl } from '@/domain/contact/mailtoUrl';
import { legalDocumentIdSchema, type LegalSection } from '@/domain/legal/legalDocument';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';

import type { GetContext } from '../serverContext';
import { html, type Html } from './html';
import { getPageLanguage, renderPage } from './renderPage';

function renderSection({ heading, paragraphs = [], listItems }: LegalSection): Html {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${
      listItems &&
      html`<ul>
        ${listItems.map((item) => html`<li>${item}</li>`)}
      </ul>`
    }`;
}

export function createLegalPageRouter(getContext: GetContext): Router {
  return Router().get('/legal/:documentId', (request, response, next) => {
    const documentId = legalDocumentIdSchema.safeParse(request.params.documentId).data;
    if (!documentId) return next();

    const { publicBaseUrl, mail } = getContext();
    const language = getPageLanguage(request);
    const { title, summary, revision, sections } = LEGAL_DOCUMENTS[documentId][language];
    const body = html`<p><strong>${summary}</strong></p>
      <p class="meta">${revision}</p>
      ${sections.map(renderSection)}
      <a class="button" href="${buildMailtoUrl(mail.publisherAddress)}"
        >${mail.publisherAddress}</a
      >`;

    const path = `/legal/${documentId}`;
    response.send(renderPage(publicBaseUrl, { language, path, title, description: summary, body }));
  });
}
