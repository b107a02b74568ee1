import type { Request } from 'express';

import { CROSS_ARM_ANGLES, CROSS_ARM_PATH, CROSS_CENTER_RADIUS } from '@/domain/brand';
import { LANGUAGES, languageSchema, type Language } from '@/domain/fields';
import { LEGAL_DOCUMENT_IDS } from '@/domain/legal/legalDocument';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { getLanguageDirection, getOtherLanguage } from '@/domain/localization';

import { html, type Html } from './html';
import { PAGE_STYLE } from './pageStyle';
import { PAGE_TEXTS } from './pageTexts';

interface Page {
  language: Language;
  /** The path below `publicBaseUrl`, with a leading slash. */
  path: string;
  title: string;
  description: string;
  imageUrl?: string;
  type?: 'website' | 'article';
  body: Html;
}

const LATTICE = html`<svg class="lattice" aria-hidden="true">
  <symbol id="cross" viewBox="-50 -50 100 100">
    <g fill="none" stroke="#e6c66e" stroke-width="2.6" stroke-linejoin="round">
      <circle r="${CROSS_CENTER_RADIUS}" />
      ${CROSS_ARM_ANGLES.map((angle) => html`<path d="${CROSS_ARM_PATH}" transform="rotate(${angle})" />`)}
    </g>
  </symbol>
  <pattern id="crosses" width="72" height="72" patternUnits="userSpaceOnUse">
    <use href="#cross" width="36" height="36" />
    <use href="#cross" x="45" y="45" width="18" height="18" />
  </pattern>
  <rect width="100%" height="100%" fill="url(#crosses)" />
</svg>`;

/** The `lang` query parameter, then the browser's preference, then Arabic. */
export function getPageLanguage(request: Request): Language {
  const preferredLanguage = languageSchema
    .catch('ar')
    .parse(request.acceptsLanguages(...LANGUAGES));
  return languageSchema.catch(preferredLanguage).parse(request.query.lang);
}

function renderHead(url: string, page: Page): Html {
  const { language, title, description, imageUrl, type } = page;
  const { appName, openGraphLocale } = PAGE_TEXTS[language];
  return html`<head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} | ${appName}</title>
    <meta name="description" content="${description}" />
    <meta name="theme-color" content="#0b1528" />
    <meta property="og:site_name" content="${appName}" />
    <meta property="og:locale" content="${openGraphLocale}" />
    <meta property="og:type" content="${type ?? 'website'}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
    <meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}" />
    <link rel="canonical" href="${url}" />
    <link rel="icon" href="data:," />
    ${PAGE_STYLE}
  </head>`;
}

/** A complete HTML document in the layout that all public pages share. */
export function renderPage(publicBaseUrl: string, page: Page): string {
  const { language, path, title, body } = page;
  const url = publicBaseUrl + path;
  const otherLanguage = getOtherLanguage(language);
  const legalLinks = LEGAL_DOCUMENT_IDS.map(
    (id) =>
      html`<a href="${publicBaseUrl}/legal/${id}?lang=${language}"
        >${LEGAL_DOCUMENTS[id][language].title}</a
      >`,
  );

  return html`<!doctype html>
    <html lang="${language}" dir="${getLanguageDirection(language)}">
      ${renderHead(url, page)}
      <body>
        <header>
          ${LATTICE}
          <div class="column">
            <nav>
              <span class="brand">
                <svg width="40" height="40" aria-hidden="true"><use href="#cross" /></svg>
                ${PAGE_TEXTS[language].appName}
              </span>
              <a class="language" lang="${otherLanguage}" href="${url}?lang=${otherLanguage}">
                ${PAGE_TEXTS[otherLanguage].languageName}
              </a>
            </nav>
            <h1 dir="auto">${title}</h1>
          </div>
        </header>
        <main class="column"><article>${body}</article></main>
        <footer class="column">${legalLinks}</footer>
      </body>
    </html>`.markup;
}
