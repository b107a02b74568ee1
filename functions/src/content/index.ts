import { deleteItemCallable, saveItemCallable } from '@/domain/content/contract';
import { importRowsCallable } from '@/domain/imports/contract';

import { authorizeEditor, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { deleteItem } from './deleteItem';
import { importRows } from './importRows';
import { saveItem } from './saveItem';

export function createContentFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, saveItemCallable, authorizeEditor, saveItem),
    ...defineCallable(getContext, deleteItemCallable, authorizeEditor, deleteItem),
    ...defineCallable(getContext, importRowsCallable, authorizeEditor, importRows),
  };
}
