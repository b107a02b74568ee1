import { LEGAL_DOCUMENT_IDS } from '@/domain/legal/legalDocument';

import type { Scene } from '../scene';

function createPublicPageScene(
  name: string,
  pagePath: string,
  colorScheme: 'light' | 'dark',
): Scene {
  return {
    name,
    path: '/settings',
    async prepare({ page, server, language }) {
      await page.emulateMedia({ colorScheme });
      await page.goto(`${server.publicBaseUrl}${pagePath}?lang=${language}`);
    },
  };
}

export const scenes: Scene[] = [
  ...LEGAL_DOCUMENT_IDS.map((id) => ({ name: `legal-${id}`, path: `/legal/${id}` })),
  createPublicPageScene('legal-web-privacy', '/legal/privacy', 'light'),
  createPublicPageScene('legal-web-deletion-dark', '/legal/deletion', 'dark'),
  createPublicPageScene('legal-web-not-found', '/no-such-page', 'light'),
];
