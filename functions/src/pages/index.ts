import { onRequest } from 'firebase-functions/https';

import type { GetContext } from '../serverContext';
import { createPageApp } from './pageApp';

export function createPageFunctions(getContext: GetContext) {
  return { pages: onRequest({ invoker: 'public' }, createPageApp(getContext)) };
}
