import { isAcceptedMediaUrl } from '@/domain/content/mediaUrls';
import type { StreamCheck } from '@/domain/radio/streamChecks';

import type { Dependencies } from '../serverContext';

type ProbeContext = Pick<Dependencies, 'httpClient' | 'acceptedMediaOrigins'>;
type Failure = StreamCheck['failure'];

const TIMEOUT_MS = 10_000;
const SAMPLE_BYTE_COUNT = 1024;
const MAX_PLAYLIST_BYTE_COUNT = 2_000_000;
// A multivariant playlist names media playlists, and those name segments.
const MAX_PLAYLIST_DEPTH = 2;

class ProbeError extends Error {
  constructor(readonly failure: Failure) {
    super(`Stream probe failed with failure ${failure}`);
  }
}

async function fetchSample(context: ProbeContext, url: string, maxByteCount: number) {
  const limits = { timeoutMs: TIMEOUT_MS, maxByteCount };
  const response = await context.httpClient.fetchFirstBytes(url, limits);
  if (response.status >= 300) throw new ProbeError('errorStatus');

  // A release build refuses http:, also as the target of a redirect.
  if (!isAcceptedMediaUrl(response.url, context.acceptedMediaOrigins)) {
    throw new ProbeError('insecure');
  }

  const text = response.body.toString().trimStart();
  const isWebPage = /^<(!doctype|html|head|body)/i.test(text);
  if (response.body.length === 0 || isWebPage) throw new ProbeError('notMedia');
  return { url: response.url, text, isPlaylist: text.startsWith('#EXTM3U') };
}

/** A playlist often outlives its broadcast, so its last entry is followed down to a segment. */
async function probePlaylist(context: ProbeContext, url: string, depth: number): Promise<void> {
  const playlist = await fetchSample(context, url, MAX_PLAYLIST_BYTE_COUNT);
  const lastEntry = playlist.text
    .split('\n')
    .map((line) => line.trim())
    .findLast((line) => line !== '' && !line.startsWith('#'));
  if (!playlist.isPlaylist || !lastEntry || depth > MAX_PLAYLIST_DEPTH) {
    throw new ProbeError('notMedia');
  }
  await probeMedia(context, new URL(lastEntry, playlist.url).href, depth);
}

async function probeMedia(context: ProbeContext, url: string, depth: number): Promise<void> {
  const sample = await fetchSample(context, url, SAMPLE_BYTE_COUNT);
  if (sample.isPlaylist) await probePlaylist(context, sample.url, depth + 1);
}

/** Resolves to the reason why the stream does not play, or to `undefined` if it delivers media. */
export async function probeStream(
  context: ProbeContext,
  { contentType, url }: Pick<StreamCheck, 'contentType' | 'url'>,
): Promise<Failure | undefined> {
  try {
    if (contentType === 'channels') await probePlaylist(context, url, 1);
    else await probeMedia(context, url, 0);
    return undefined;
  } catch (error) {
    return error instanceof ProbeError ? error.failure : 'unreachable';
  }
}
