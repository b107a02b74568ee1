import declared from '@/firestore.indexes.json';

import { getOrigin, PROJECT_ID, type BackendAddress } from './address';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/**
 * Fields that are never sorted by or compared as a range. The emulator also reports queries that
 * have only equality filters, which Firestore answers by merging single-field indexes.
 */
const EQUALITY_ONLY_FIELD =
  /^(tokens\..+|\w+Id|id|contentType|facet|topic|hidden|is[A-Z]\w+|source|stage|status|withdrawnAt)$/;

function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  // The order of the equality fields, which come before the last one, does not matter.
  const lastField = fieldTexts.pop();
  return `${collectionGroup} (${queryScope}): ${[...fieldTexts.sort(), lastField].join(', ')}`;
}

function needsDeclaration({ queryScope, fields }: Index): boolean {
  if (queryScope === 'COLLECTION_GROUP') return fields.length > 0;
  return fields.length > 1 && !fields.every(({ fieldPath }) => EQUALITY_ONLY_FIELD.test(fieldPath));
}

async function fetchUsedIndexes(address: BackendAddress): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${getOrigin(address, 'firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3) ?? '',
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The emulator answers every query, so this compares those that ran with firestore.indexes.json. */
export async function assertIndexesAreDeclared(addresses: BackendAddress[]): Promise<void> {
  const singleFieldIndexes = declared.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const declaredIndexes = [...declared.indexes, ...singleFieldIndexes].map(describeIndex);

  const usedIndexes = (await Promise.all(addresses.map(fetchUsedIndexes))).flat();
  const missingIndexes = new Set(
    usedIndexes
      .filter(needsDeclaration)
      .map(describeIndex)
      .filter((index) => !declaredIndexes.includes(index)),
  );
  if (missingIndexes.size > 0) {
    throw new Error(
      `firestore.indexes.json lacks these indexes:\n${[...missingIndexes].sort().join('\n')}`,
    );
  }
}
