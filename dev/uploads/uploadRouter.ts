import { Router } from 'express';

export function createUploadRouter(): Router {
  return Router();
}
