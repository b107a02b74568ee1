import { Router } from 'express';

export function createFeedRouter(_mediaOrigin: string): Router {
  return Router();
}
