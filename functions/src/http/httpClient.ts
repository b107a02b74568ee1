import { lookup } from 'node:dns';
import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { addAbortSignal, pipeline, type Readable } from 'node:stream';
import { urlToHttpOptions } from 'node:url';
import { createBrotliDecompress, createUnzip } from 'node:zlib';

import { isPrivateAddress } from './privateAddresses';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REQUEST_HEADERS = {
  Accept: '*/*',
  'Accept-Encoding': 'gzip, br',
  'User-Agent': 'Naqous/1.0',
};

export class HttpError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'timeout' | 'tooLarge' | 'privateAddress',
    message: string,
  ) {
    super(message);
  }
}

interface RequestLimits {
  /** Covers name resolution, every redirect and the body. */
  timeoutMs: number;
  /** Counted after decompression. */
  maxByteCount: number;
}

interface HttpResponse {
  /** The address after redirects. */
  url: string;
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Sends GET requests. Both methods resolve for any status and reject only with an `HttpError`. */
export interface HttpClient {
  /** Rejects with `tooLarge` when the body is longer than `maxByteCount`. */
  fetchBody(url: string, limits: RequestLimits): Promise<HttpResponse>;
  /** Closes the connection after `maxByteCount` bytes, so the body may be endless. */
  fetchFirstBytes(url: string, limits: RequestLimits): Promise<HttpResponse>;
}

type AddressPredicate = (address: string) => boolean;

/** Checks the addresses that the socket will use. An earlier lookup could get a different answer. */
function createCheckedLookup(isRefused: AddressPredicate): LookupFunction {
  return (hostname, options, callback) =>
    lookup(hostname, options, (error, result, family) => {
      if (error) return callback(error, result, family);
      const addresses = Array.isArray(result) ? result.map(({ address }) => address) : [result];
      const refusal = addresses.some(isRefused)
        ? new HttpError('privateAddress', `hostname ${hostname} resolves to a private address`)
        : null;
      callback(refusal, result, family);
    });
}

function sendRequest(url: URL, isRefused: AddressPredicate, signal: AbortSignal) {
  // Node does not call `lookup` for a hostname that is already an IP address.
  const hostname = urlToHttpOptions(url).hostname ?? '';
  if (isIP(hostname) && isRefused(hostname)) {
    throw new HttpError('privateAddress', `hostname ${hostname} is a private address`);
  }

  const transport = url.protocol === 'https:' ? https : http;
  const options = {
    headers: REQUEST_HEADERS,
    lookup: createCheckedLookup(isRefused),
    // A pooled connection would skip `lookup`.
    agent: false,
    signal,
  };
  return new Promise<IncomingMessage>((resolve, reject) => {
    transport.get(url.href, options, resolve).on('error', reject);
  });
}

async function followRedirects(firstUrl: URL, isRefused: AddressPredicate, signal: AbortSignal) {
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const message = await sendRequest(url, isRefused, signal);
    const { statusCode: status = 0, headers } = message;
    if (!REDIRECT_STATUSES.includes(status) || !headers.location) {
      return { url: url.href, status, headers, message };
    }
    message.destroy();
    // Node reads headers as Latin-1, and servers write Arabic paths in UTF-8.
    url = new URL(Buffer.from(headers.location, 'latin1').toString(), url);
  }
  throw new HttpError('unreachable', `redirectCount must be at most ${MAX_REDIRECT_COUNT}`);
}

function decompressBody(message: IncomingMessage): Readable {
  const encoding = message.headers['content-encoding']?.toLowerCase() ?? '';
  if (!['gzip', 'deflate', 'br'].includes(encoding)) return message;
  // An error destroys the returned stream, so its reader receives it.
  return pipeline(message, encoding === 'br' ? createBrotliDecompress() : createUnzip(), () => {});
}

async function readFirstBytes(stream: Readable, maxByteCount: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= maxByteCount) break;
  }
  return Buffer.concat(chunks, Math.min(byteCount, maxByteCount));
}

/** A client for addresses that editors enter. `allowedPrivateAddresses` are IP addresses. */
export function createHttpClient(options: { allowedPrivateAddresses: string[] }): HttpClient {
  const isRefused = (address: string) =>
    isPrivateAddress(address) && !options.allowedPrivateAddresses.includes(address);

  async function fetchFirstBytes(url: string, { timeoutMs, maxByteCount }: RequestLimits) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const { message, ...response } = await followRedirects(new URL(url), isRefused, signal);
      const stream = addAbortSignal(signal, decompressBody(message));
      return { ...response, body: await readFirstBytes(stream, maxByteCount) };
    } catch (error) {
      if (error instanceof HttpError) throw error;
      if (signal.aborted)
        throw new HttpError('timeout', `GET ${url} exceeded timeoutMs ${timeoutMs}`);
      throw new HttpError('unreachable', `GET ${url} failed: ${error}`);
    }
  }

  async function fetchBody(url: string, { timeoutMs, maxByteCount }: RequestLimits) {
    const response = await fetchFirstBytes(url, { timeoutMs, maxByteCount: maxByteCount + 1 });
    if (response.body.length > maxByteCount) {
      throw new HttpError('tooLarge', `GET ${url} exceeded maxByteCount ${maxByteCount}`);
    }
    return response;
  }

  return { fetchBody, fetchFirstBytes };
}
