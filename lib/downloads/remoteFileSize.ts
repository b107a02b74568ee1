// Expo's fetch has no timeout on either platform.
const REQUEST_TIMEOUT_MS = 15_000;

/** The `Content-Length` of `url`, or `null` when its server does not state one. */
export async function fetchRemoteFileSize(url: string): Promise<number | null> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { method: 'HEAD', signal });
  const byteCount = Number(response.headers.get('Content-Length'));
  return response.ok && byteCount > 0 ? byteCount : null;
}
