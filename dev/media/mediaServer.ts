import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import express, { type Request, type Response } from 'express';

import { getOrigin, type BackendAddress } from '../backend/address';
import { createFeedRouter } from '../feeds/feedRouter';
import { createUploadRouter } from '../uploads/uploadRouter';

const FILES_DIRECTORY = path.join(__dirname, 'files');

// MP3 frames at a constant bit rate can be repeated to any length.
const AUDIO_LOOP = readFileSync(path.join(FILES_DIRECTORY, 'bells.mp3'));
const AUDIO_BYTES_PER_SEC = 2000;
const MAX_AUDIO_DURATION_SEC = 4 * 60 * 60;

function sendAudio(request: Request, response: Response) {
  const durationSec = Math.min(Number(request.params.durationSec), MAX_AUDIO_DURATION_SEC);
  const audio = Buffer.alloc(durationSec * AUDIO_BYTES_PER_SEC, AUDIO_LOOP);
  const ranges = request.range(audio.length);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;

  response.type('audio/mpeg').set('Accept-Ranges', 'bytes');
  if (!range) return response.send(audio);
  response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${audio.length}`);
  return response.send(audio.subarray(range.start, range.end + 1));
}

function streamLiveAudio(_request: Request, response: Response) {
  const loopDurationMs = (AUDIO_LOOP.length / AUDIO_BYTES_PER_SEC) * 1000;
  response.type('audio/mpeg').write(Buffer.alloc(AUDIO_LOOP.length * 20, AUDIO_LOOP));
  const timer = setInterval(() => response.write(AUDIO_LOOP), loopDurationMs);
  response.on('close', () => clearInterval(timer));
}

/** Serves `/audio/SECONDS.mp3`, the endless `/live/NAME.mp3`, `/files`, `/feeds` and `/uploads`. */
export async function startMediaServer(address: BackendAddress, listenHost: string) {
  const server = express()
    .use((_request, response, next) => {
      response.set({
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': '*',
        'Access-Control-Allow-Methods': '*',
      });
      next();
    })
    .get('/audio/:durationSec.mp3', sendAudio)
    .get('/live/:name.mp3', streamLiveAudio)
    .use('/files', express.static(FILES_DIRECTORY))
    .use('/feeds', createFeedRouter(getOrigin(address, 'media')))
    .use('/uploads', createUploadRouter())
    .listen(address.ports.media, listenHost);
  await once(server, 'listening');
  return () => server.close();
}
