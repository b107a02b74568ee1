import { deleteItemCallable, saveItemCallable } from '@/domain/content/contract';
import { importRowsCallable } from '@/domain/imports/contract';

import { authorizeEditor, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { deleteItem } from './deleteItem';
import { importRows } from './importRows';
import { saveItem } from './saveItem';

// Renaming a speaker rewrites thousands of search entries, which can exceed the default 60 s.
const WRITE_OPTIONS = { timeoutSeconds: 300 };

export function createContentFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, saveItemCallable, authorizeEditor, saveItem, WRITE_OPTIONS),
    ...defineCallable(getContext, deleteItemCallable, authorizeEditor, deleteItem),
    ...defineCallable(getContext, importRowsCallable, authorizeEditor, importRows, WRITE_OPTIONS),
  };
}
