import { setImmediate } from 'node:timers/promises';

import { createElement, useEffect, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';

import { netInfoModule } from './netInfo';
import { registerReset } from './reset';

const DEFAULT_DURATION_SEC = 120;
const TICK_INTERVAL_MS = 100;
// Proves progress without changing any position that a screen shows.
const TICK_PROGRESS_SEC = 0.000_001;

const players = new Set();
const sourceSettings = new Map();
let isOnline = true;
let isPictureInPictureSupported = true;

netInfoModule.addEventListener(({ isConnected }) => {
  isOnline = isConnected;
  for (const player of players) if (!player.isReachable()) player.stall();
});

registerReset(() => {
  sourceSettings.clear();
  isPictureInPictureSupported = true;
});

class FakeVideoPlayer {
  status = 'idle';
  playing = false;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;

  source = undefined;
  loadCount = 0;
  playsWhenReady = false;
  isInPictureInPicture = false;
  subscriptions = new Set();
  tickTimer = setInterval(() => this.advance(TICK_PROGRESS_SEC), TICK_INTERVAL_MS);

  addListener(eventName, listener) {
    const subscription = {
      eventName,
      listener,
      remove: () => this.subscriptions.delete(subscription),
    };
    this.subscriptions.add(subscription);
    return subscription;
  }

  play() {
    this.setPlaysWhenReady(true);
  }

  pause() {
    this.setPlaysWhenReady(false);
  }

  /** Resolves before the source has loaded, and reports a failure only through `statusChange`. */
  async replaceAsync(source) {
    this.assertNotReleased();
    Object.assign(this, { source, currentTime: 0, duration: 0, loadCount: this.loadCount + 1 });
    this.setStatus('loading');
    this.advance(0);
    void setImmediate().then(() => this.source === source && this.finishLoading());
  }

  release() {
    clearInterval(this.tickTimer);
    this.subscriptions.clear();
    players.delete(this);
  }

  assertNotReleased() {
    if (!players.has(this)) throw new Error('Cannot use shared object that was already released');
  }

  emit(eventName, payload) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  isReachable() {
    return isOnline || this.source?.uri.startsWith('file:');
  }

  finishLoading() {
    const { uri } = this.source;
    const defaultOutcome = uri.includes('dead') ? 'fails' : 'loads';
    const { outcome = defaultOutcome, durationSec = DEFAULT_DURATION_SEC } =
      sourceSettings.get(uri) ?? {};

    if (outcome === 'fails' || !this.isReachable()) this.fail();
    else if (outcome === 'loads') {
      this.duration = durationSec;
      this.setStatus('readyToPlay');
      this.emit('firstFrame');
    }
  }

  setPlaysWhenReady(playsWhenReady) {
    this.assertNotReleased();
    this.playsWhenReady = playsWhenReady;
    this.setStatus(this.status);
  }

  setStatus(status) {
    const previous = { status: this.status, playing: this.playing };
    const isPlaying = this.playsWhenReady && status === 'readyToPlay';
    Object.assign(this, { status, playing: isPlaying });
    // Native events reach JavaScript after the call that caused them has returned.
    queueMicrotask(() => {
      if (status !== previous.status) this.emit('statusChange', { status });
      if (isPlaying !== previous.playing) this.emit('playingChange', { isPlaying });
    });
  }

  stopPictureInPicture() {
    this.isInPictureInPicture = false;
    this.emit('pictureInPictureStop');
  }

  stall() {
    if (this.status === 'readyToPlay') this.setStatus('loading');
  }

  fail() {
    Object.assign(this, { currentTime: 0, duration: 0 });
    this.setStatus('error');
    this.advance(0);
  }

  /** Android sends `timeUpdate` in every status, and no platform sends it without an interval. */
  advance(elapsedSec) {
    if (this.playing) this.currentTime = Math.min(this.duration, this.currentTime + elapsedSec);
    if (this.timeUpdateEventInterval > 0)
      this.emit('timeUpdate', { currentTime: this.currentTime });
    if (!this.playing || this.currentTime < this.duration) return;
    this.pause();
    this.emit('playToEnd');
  }
}

function useVideoPlayer() {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer();
    players.add(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

function VideoView({ ref, player, onFirstFrameRender, onPictureInPictureStop, ...props }) {
  useImperativeHandle(ref, () => ({
    async startPictureInPicture() {
      const isAllowed = Platform.OS === 'android' || props.allowsPictureInPicture;
      if (!isPictureInPictureSupported || !isAllowed) {
        throw new Error('Picture in picture is not supported on this device');
      }
      Object.assign(player, { isInPictureInPicture: true });
    },
  }));

  useEffect(() => {
    const subscriptions = [
      player.addListener('firstFrame', () => onFirstFrameRender?.()),
      player.addListener('pictureInPictureStop', () => onPictureInPictureStop?.()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, onFirstFrameRender, onPictureInPictureStop]);

  return createElement(View, props);
}

export const videoModule = { useVideoPlayer, VideoView, VideoAirPlayButton: View };

/** The newest player. A test calls `play`, `pause`, `advance`, `stall` or `fail` on it. */
export function getVideoPlayer() {
  return [...players].at(-1);
}

/** The state of the newest player, or `undefined` when no player exists. */
export function getVideoState() {
  const player = getVideoPlayer();
  return (
    player && {
      ...player.source,
      isPlaying: player.playing,
      positionSec: Math.round(player.currentTime),
      loadCount: player.loadCount,
      isInPictureInPicture: player.isInPictureInPicture,
    }
  );
}

/** `settings` has `durationSec` and an `outcome` of `loads`, `fails` or `hangs`. */
export function setVideoSource(uri, settings) {
  sourceSettings.set(uri, settings);
}

export function disablePictureInPicture() {
  isPictureInPictureSupported = false;
}
