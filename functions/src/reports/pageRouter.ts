import { Router } from 'express';

import type { GetContext } from '../serverContext';

export function createReportPageRouter(_getContext: GetContext): Router {
  return Router();
}
