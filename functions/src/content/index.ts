import { deleteItemContract, saveItemContract } from '@/domain/content/contract';
import { importRowsContract } from '@/domain/imports/contract';

import { authorizeEditor, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { deleteItem } from './deleteItem';
import { importRows } from './importRows';
import { saveItem } from './saveItem';

// Renaming a speaker rewrites thousands of search entries, which can exceed the default 60 s.
const WRITE_OPTIONS = { timeoutSeconds: 300 };

export function createContentFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, saveItemContract, authorizeEditor, saveItem, WRITE_OPTIONS),
    ...defineCallable(getContext, deleteItemContract, authorizeEditor, deleteItem),
    ...defineCallable(getContext, importRowsContract, authorizeEditor, importRows, WRITE_OPTIONS),
  };
}
