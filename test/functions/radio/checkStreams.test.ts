import { once } from 'node:events';
import { createServer } from 'node:http';

import { checkStreams } from '@/functions/src/radio/checkStreams';
import { admin, mediaOrigin, saveContent } from '@/test/support/backend';
import { buildStation } from '@/test/support/fixtures/radio';
import { buildChannel } from '@/test/support/fixtures/watch';
import { serverContext } from '@/test/support/server';

const MISSING_URL = `${mediaOrigin}/files/missing.m3u8`;

let handleRequest;
let origin;
const server = createServer((request, response) => handleRequest(request, response));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => void server.close());

/** Serves each body of `bodies` at its path, and status 404 at any other. */
function serveBodies(bodies) {
  handleRequest = ({ url }, response) =>
    response.writeHead(url in bodies ? 200 : 404).end(bodies[url]);
}

async function listChecks() {
  const { docs } = await admin.firestore.collection('streamChecks').get();
  return docs.map((snapshot) => snapshot.data());
}

async function runCheck() {
  await checkStreams({ ...serverContext, acceptedMediaOrigins: [mediaOrigin, origin] });
  return listChecks();
}

test('an endless radio stream and a playing channel are not reported', async () => {
  await saveContent('stations', [buildStation()]);
  await saveContent('channels', [buildChannel()]);

  expect(await runCheck()).toEqual([]);
});

test('a channel that answers 404 is reported with its name and the time of the check', async () => {
  await saveContent('channels', [buildChannel({ hlsUrl: MISSING_URL })]);
  const startMs = Date.now();

  const [check] = await runCheck();

  expect(check).toMatchObject({
    contentType: 'channels',
    itemId: 'cathedral',
    name: 'Cathedral Live',
    failure: 'errorStatus',
  });
  expect(check.checkedAt.toMillis()).toBeGreaterThanOrEqual(startMs);
});

test('an inactive channel is not checked', async () => {
  await saveContent('channels', [buildChannel({ hlsUrl: MISSING_URL, active: false })]);

  expect(await runCheck()).toEqual([]);
});

describe('a station', () => {
  beforeEach(() => saveContent('stations', [buildStation({ streamUrl: `${origin}/live` })]));

  test.each([
    ['a web page', '<!DOCTYPE html><title>For sale</title>'],
    ['an empty body', ''],
  ])('that serves %s with status 200 is reported', async (_description, body) => {
    serveBodies({ '/live': body });

    expect(await runCheck()).toMatchObject([{ itemId: 'hymns', failure: 'notMedia' }]);
  });

  test('that resets every connection is reported', async () => {
    handleRequest = (request) => request.socket.destroy();

    expect(await runCheck()).toMatchObject([{ failure: 'unreachable' }]);
  });

  test('that resets one connection is not reported', async () => {
    handleRequest = (request) => {
      serveBodies({ '/live': 'audio bytes' });
      request.socket.destroy();
    };

    expect(await runCheck()).toEqual([]);
  });

  test('that redirects to an http: address is reported', async () => {
    handleRequest = (_request, response) =>
      response.writeHead(302, { Location: buildStation().streamUrl }).end();

    await checkStreams({ ...serverContext, acceptedMediaOrigins: [origin] });

    expect(await listChecks()).toMatchObject([{ failure: 'insecure' }]);
  });

  test('whose address is corrected during the check is not reported', async () => {
    handleRequest = async (_request, response) => {
      await saveContent('stations', [buildStation()]);
      response.writeHead(404).end();
    };

    expect(await runCheck()).toEqual([]);
  });

  test('that plays again is no longer reported', async () => {
    serveBodies({});
    await runCheck();

    serveBodies({ '/live': 'audio bytes' });

    expect(await runCheck()).toEqual([]);
  });

  test('that stays dead keeps the time of its first failure', async () => {
    serveBodies({});
    const [firstCheck] = await runCheck();

    const [secondCheck] = await runCheck();

    expect(secondCheck.failingSince).toEqual(firstCheck.checkedAt);
  });
});

describe('a channel with a multivariant playlist', () => {
  const PLAYLISTS = {
    '/main.m3u8': '#EXTM3U\r\n#EXT-X-STREAM-INF:BANDWIDTH=800000\r\nlow/media.m3u8\r\n',
    '/low/media.m3u8': '#EXTM3U\n#EXTINF:6,\n41.ts\n#EXTINF:6,\n42.ts\n',
  };

  beforeEach(() => saveContent('channels', [buildChannel({ hlsUrl: `${origin}/main.m3u8` })]));

  test('is not reported when its newest segment loads', async () => {
    serveBodies({ ...PLAYLISTS, '/low/42.ts': 'video bytes' });

    expect(await runCheck()).toEqual([]);
  });

  test('is reported when its segments are gone', async () => {
    serveBodies(PLAYLISTS);

    expect(await runCheck()).toMatchObject([{ failure: 'errorStatus' }]);
  });

  test('is reported when the playlist names itself', async () => {
    serveBodies({ '/main.m3u8': '#EXTM3U\nmain.m3u8\n' });

    expect(await runCheck()).toMatchObject([{ failure: 'notMedia' }]);
  });
});

describe('the report of a dead channel', () => {
  beforeEach(async () => {
    await saveContent('channels', [buildChannel({ hlsUrl: MISSING_URL })]);
    await runCheck();
  });

  test('is removed at once when an editor changes the address', async () => {
    await saveContent('channels', [buildChannel()]);

    expect(await listChecks()).toEqual([]);
  });

  test('is removed at once when an editor hides the channel', async () => {
    await saveContent('channels', [buildChannel({ hlsUrl: MISSING_URL, active: false })]);

    expect(await listChecks()).toEqual([]);
  });

  test('stays when an editor only renames the channel', async () => {
    await saveContent('channels', [buildChannel({ hlsUrl: MISSING_URL, name: 'Cathedral' })]);

    expect(await listChecks()).toHaveLength(1);
  });
});
