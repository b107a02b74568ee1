import { once } from 'node:events';
import http from 'node:http';

import { registerReset } from './reset';

/** A silent download fails by OkHttp's default read timeout. URLSession's default is 60 s. */
const DEFAULT_READ_TIMEOUT_MS = 10_000;

let readTimeoutMs = DEFAULT_READ_TIMEOUT_MS;
registerReset(() => setReadTimeout(DEFAULT_READ_TIMEOUT_MS));

export function setReadTimeout(timeoutMs) {
  readTimeoutMs = timeoutMs;
}

/** Sends a real request and passes the response to `readResponse`. */
async function sendRequest(url, { method, headers, body, signal }, readResponse) {
  const request = http.request(url, { method, headers, agent: false, timeout: readTimeoutMs });
  const cancelRequest = () => request.destroy(new Error('Canceled'));
  request.on('timeout', () => request.destroy(new Error('timeout')));
  // An error after the headers also ends the response, which is where it is reported.
  request.on('error', () => {});
  signal?.addEventListener('abort', cancelRequest);
  try {
    if (signal?.aborted) cancelRequest();
    const [response] = await once(request.end(body), 'response');
    return await readResponse(response);
  } catch (error) {
    if (!signal?.aborted) throw error;
    throw Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
  } finally {
    signal?.removeEventListener('abort', cancelRequest);
    request.destroy();
  }
}

/** Writes straight into `file` and leaves the partial file behind on failure, as Android does. */
export function downloadFile(url, file, { headers, idempotent, onProgress, signal } = {}) {
  return sendRequest(url, { method: 'GET', headers, signal }, async (response) => {
    if (response.statusCode >= 300) {
      throw new Error(`Unable to download a file: response has status: ${response.statusCode}`);
    }
    file.create({ overwrite: idempotent });
    const totalBytes = Number(response.headers['content-length'] ?? -1);
    for await (const chunk of response) {
      file.write(chunk, { append: true });
      onProgress?.({ bytesWritten: file.size, totalBytes });
    }
    return file;
  });
}

/** Resolves for every HTTP status, like the native upload. */
export function uploadFile(url, file, { httpMethod = 'POST', headers, onProgress, signal } = {}) {
  const body = Buffer.from(file.bytesSync());
  return sendRequest(url, { method: httpMethod, headers, body, signal }, async (response) => {
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    const responseBody = Buffer.concat(await response.toArray()).toString();
    return { status: response.statusCode, headers: response.headers, body: responseBody };
  });
}
