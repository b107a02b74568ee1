import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { copyFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { raw, Router, type NextFunction, type Request, type Response } from 'express';

import { MAX_CONTENT_MEDIA_BYTES } from '@/domain/media/contracts';

import { computeSignature } from './requestSignature';

function getKey(request: Request): string {
  return request.path.slice(1);
}

function verifySignature(request: Request, response: Response, next: NextFunction) {
  if (request.method === 'OPTIONS') return response.sendStatus(204);

  const expiresAtMs = Number(request.query.expiresAtMs);
  const expectedSignature = computeSignature({
    method: request.method,
    key: getKey(request),
    expiresAtMs,
    sourceKey: request.query.sourceKey?.toString(),
    ...(request.method === 'PUT' && {
      contentType: request.get('Content-Type'),
      byteCount: Number(request.get('Content-Length')),
    }),
  });
  const isValid = request.query.signature === expectedSignature && Date.now() < expiresAtMs;
  return isValid ? next() : response.sendStatus(403);
}

/** Keeps objects in a temporary directory and, like a private bucket, serves only signed requests. */
export function createUploadRouter(): Router {
  const directory = mkdtempSync(path.join(tmpdir(), 'naqous-uploads-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  const getFilePath = (key: string) => path.join(directory, `object-${key.replaceAll('/', '-')}`);

  return Router()
    .use(verifySignature)
    .use(raw({ type: '*/*', limit: MAX_CONTENT_MEDIA_BYTES }))
    .get('/*key', (request, response) => {
      const filePath = getFilePath(getKey(request));
      if (existsSync(filePath)) response.sendFile(filePath, { dotfiles: 'allow' });
      else response.sendStatus(404);
    })
    .put('/*key', async (request, response) => {
      await writeFile(getFilePath(getKey(request)), request.body);
      response.status(200).end();
    })
    .post('/*key', async (request, response) => {
      const sourcePath = getFilePath(String(request.query.sourceKey));
      const hasSource = existsSync(sourcePath);
      if (hasSource) await copyFile(sourcePath, getFilePath(getKey(request)));
      response.status(hasSource ? 204 : 404).end();
    })
    .delete('/*key', async (request, response) => {
      await rm(getFilePath(getKey(request)), { force: true });
      response.sendStatus(204);
    });
}
