import { setImmediate } from 'node:timers/promises';

import { setDeviceClock } from '../clock';
import { fileSystemModule } from './fileSystem';
import { NativeAudioPlayer } from './nativeAudioPlayer';
import { netInfoModule } from './netInfo';
import { registerReset } from './reset';

const DEFAULT_DURATION_SEC = 600;
/** The bit rate of the media server's audio. */
const AUDIO_BYTES_PER_SEC = 2000;

const sourceOverrides = new Map();
let player;
let audioMode = {};
let connectionType;

registerReset(() => {
  player?.release();
  player = undefined;
  audioMode = {};
  sourceOverrides.clear();
});

// A connection does not survive a change of link.
netInfoModule.addEventListener(({ type }) => {
  if (type !== connectionType && player?.uri?.startsWith('http')) player.stall();
  connectionType = type;
});

function describeFile(uri) {
  const { exists, size } = new fileSystemModule.File(uri);
  const isDownload = uri.includes('/downloads/');
  return {
    outcome: exists ? 'loads' : 'fails',
    durationSec: isDownload ? size / AUDIO_BYTES_PER_SEC : DEFAULT_DURATION_SEC,
  };
}

function describeStream(url) {
  const durationSec = Number(/\/audio\/(\d+)\.mp3/.exec(url)?.[1] ?? DEFAULT_DURATION_SEC);
  return {
    outcome: connectionType === 'none' || url.includes('dead') ? 'fails' : 'loads',
    durationSec: url.includes('/live/') ? 0 : durationSec,
  };
}

function describeSource(uri) {
  const defaults = uri.startsWith('file:') ? describeFile(uri) : describeStream(uri);
  return { ...defaults, ...sourceOverrides.get(uri) };
}

/** Sets the `durationSec` or `outcome` (`loads`, `fails` or `hangs`) of the next loads of `uri`. */
export function setAudioSource(uri, description) {
  sourceOverrides.set(uri, description);
}

export function getAudioState() {
  return {
    audioMode,
    uri: player?.uri,
    isPlaying: player?.playing ?? false,
    positionSec: Number((player?.currentTime ?? 0).toFixed(3)),
    rate: player?.playbackRate,
    isMuted: player?.muted,
    loadCount: player?.loadCount ?? 0,
    hasAudioFocus: player?.hasAudioFocus,
    lockScreen: player?.lockScreen,
    lockScreenActivationCount: player?.lockScreenActivationCount,
  };
}

/** Plays for `elapsedSec` of clock time, with one status every `stepSec`. */
export async function advancePlayback(elapsedSec, { stepSec = 0.1, movesClock = false } = {}) {
  const stepMs = Math.round(stepSec * 1000);
  for (let remainingMs = Math.round(elapsedSec * 1000); remainingMs > 0; remainingMs -= stepMs) {
    const elapsedMs = Math.min(stepMs, remainingMs);
    if (movesClock) setDeviceClock(Date.now() + elapsedMs);
    player.advance(elapsedMs / 1000);
    await setImmediate();
  }
}

/** The server closes the stream at the current position. */
export const endStream = () => player.end();
export const failStream = () => player.fail();
export const stallStream = () => player.stall();
/** A stalled stream continues by itself, without the audio focus on Android. */
export const recoverStream = () => player.recover();
export const pressLockScreenPlay = () => player.setPlayWhenReady(true);
export const pressLockScreenPause = () => player.setPlayWhenReady(false);

/** The system pauses only a player that holds the audio focus. */
export function receivePhoneCall() {
  if (player.hasAudioFocus) player.pause();
}

export const audioPlayerModule = {
  createAudioPlayer(source, options) {
    player = new NativeAudioPlayer(describeSource, options);
    if (source) player.replace(source);
    return player;
  },
  // The native module replaces the mode instead of merging it.
  async setAudioModeAsync(mode) {
    audioMode = mode;
  },
};
