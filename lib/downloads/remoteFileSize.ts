/** The `Content-Length` of `url`, or `null` when its server does not state one. */
export async function fetchRemoteFileSize(url: string): Promise<number | null> {
  const response = await fetch(url, { method: 'HEAD' });
  const byteCount = Number(response.headers.get('Content-Length'));
  return response.ok && byteCount > 0 ? byteCount : null;
}
