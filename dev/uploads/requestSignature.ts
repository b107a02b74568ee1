import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'naqous-dev-uploads';

export interface SignedRequest {
  method: string;
  key: string;
  expiresAtMs: number;
  contentType?: string;
  byteCount?: number;
  sourceKey?: string;
}

export function computeSignature(request: SignedRequest): string {
  const { method, key, expiresAtMs, contentType, byteCount, sourceKey } = request;
  return createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, key, expiresAtMs, contentType, byteCount, sourceKey]))
    .digest('hex');
}
