import { brotliCompressSync, gzipSync } from 'node:zlib';

import { createHttpClient } from '@/functions/src/http/httpClient';
import { startLoopbackServer } from '@/test/support/loopbackServer';

const LIMITS = { timeoutMs: 30_000, maxByteCount: 1000 };

const loopbackClient = createHttpClient({ allowedPrivateAddresses: ['127.0.0.1'] });
const productionClient = createHttpClient({ allowedPrivateAddresses: [] });

function serveResponse(status, headers, body = '') {
  return startLoopbackServer((_request, response) => response.writeHead(status, headers).end(body));
}

function serveEndlessStream() {
  return startLoopbackServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'audio/mpeg' });
    const timer = setInterval(() => response.write('ab'), 5);
    response.on('close', () => clearInterval(timer));
  });
}

test('a response of any status resolves with its headers and body', async () => {
  const origin = await serveResponse(404, { 'Content-Type': 'text/plain' }, 'missing');

  const response = await loopbackClient.fetchBody(origin, LIMITS);

  expect(response).toMatchObject({ status: 404, headers: { 'content-type': 'text/plain' } });
  expect(String(response.body)).toBe('missing');
});

test.each([
  ['gzip', gzipSync],
  ['br', brotliCompressSync],
])('a %s body is decompressed', async (encoding, compress) => {
  const origin = await serveResponse(200, { 'Content-Encoding': encoding }, compress('سلام'));

  const response = await loopbackClient.fetchBody(origin, LIMITS);

  expect(String(response.body)).toBe('سلام');
});

test('a body of exactly maxByteCount is accepted', async () => {
  const origin = await serveResponse(200, {}, 'x'.repeat(1000));

  expect((await loopbackClient.fetchBody(origin, LIMITS)).body).toHaveLength(1000);
});

test('a body that exceeds maxByteCount only after decompression is tooLarge', async () => {
  const origin = await serveResponse(
    200,
    { 'Content-Encoding': 'gzip' },
    gzipSync('x'.repeat(1001)),
  );

  await expect(loopbackClient.fetchBody(origin, LIMITS)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('a server that never answers is a timeout', async () => {
  const origin = await startLoopbackServer(() => {});

  await expect(
    loopbackClient.fetchBody(origin, { ...LIMITS, timeoutMs: 50 }),
  ).rejects.toMatchObject({ reason: 'timeout' });
});

test('the timeout also ends a body that keeps arriving', async () => {
  const origin = await serveEndlessStream();

  await expect(
    loopbackClient.fetchBody(origin, { ...LIMITS, timeoutMs: 100 }),
  ).rejects.toMatchObject({ reason: 'timeout' });
});

test('a body that is cut before its Content-Length is unreachable', async () => {
  const origin = await startLoopbackServer((request, response) => {
    response.writeHead(200, { 'Content-Length': 100 }).write('x', () => request.socket.destroy());
  });

  await expect(loopbackClient.fetchBody(origin, LIMITS)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a corrupt compressed body is unreachable', async () => {
  const origin = await serveResponse(200, { 'Content-Encoding': 'gzip' }, 'not gzip');

  await expect(loopbackClient.fetchBody(origin, LIMITS)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('fetchFirstBytes returns the start of an endless stream', async () => {
  const origin = await serveEndlessStream();

  const response = await loopbackClient.fetchFirstBytes(origin, { ...LIMITS, maxByteCount: 5 });

  expect(String(response.body)).toBe('ababa');
});

test('a relative redirect is followed and gives the final url', async () => {
  const origin = await startLoopbackServer((request, response) => {
    if (request.url === '/old') response.writeHead(301, { Location: '/new' });
    response.end();
  });

  const response = await loopbackClient.fetchBody(`${origin}/old`, LIMITS);

  expect(response).toMatchObject({ status: 200, url: `${origin}/new` });
});

test('a redirect loop is unreachable', async () => {
  const origin = await serveResponse(302, { Location: '/' });

  await expect(loopbackClient.fetchBody(origin, LIMITS)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a redirect to another scheme is unreachable', async () => {
  const origin = await serveResponse(302, { Location: 'data:text/plain,x' });

  await expect(loopbackClient.fetchBody(origin, LIMITS)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'the production client sends no request to the loopback server named as %s',
  async (hostname) => {
    const handleRequest = jest.fn();
    const url = (await startLoopbackServer(handleRequest)).replace('127.0.0.1', hostname);

    await expect(productionClient.fetchBody(url, LIMITS)).rejects.toMatchObject({
      reason: 'privateAddress',
    });

    expect(handleRequest).not.toHaveBeenCalled();
  },
);

test('the address is checked again after a redirect', async () => {
  const allowedPrivateAddresses = ['127.0.0.1'];
  const requestedPaths = [];
  // The server is allowed for the first request only, as a public host that redirects inwards.
  const origin = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url);
    allowedPrivateAddresses.pop();
    response.writeHead(302, { Location: '/private' }).end();
  });

  await expect(
    createHttpClient({ allowedPrivateAddresses }).fetchBody(origin, LIMITS),
  ).rejects.toMatchObject({ reason: 'privateAddress' });

  expect(requestedPaths).toEqual(['/']);
});
