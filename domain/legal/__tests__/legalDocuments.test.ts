import { LEGAL_DOCUMENT_IDS } from '../legalDocument';
import { LEGAL_DOCUMENTS } from '../legalDocuments';

function getOutline({ sections }) {
  return sections.map(({ paragraphs, listItems }) => [paragraphs?.length, listItems?.length]);
}

test.each(LEGAL_DOCUMENT_IDS)('the %s text has the same outline in both languages', (id) => {
  expect(getOutline(LEGAL_DOCUMENTS[id].ar)).toEqual(getOutline(LEGAL_DOCUMENTS[id].en));
});
