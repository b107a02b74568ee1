import { clearInterval, setImmediate, setInterval } from 'node:timers';

import { Platform } from 'react-native';

/** Enough to count as progress, and too little to change a position that a test reads. */
const IDLE_ADVANCE_SEC = 1e-7;
/** How far iOS lands from the target of a seek without tolerances. */
const INEXACT_SEEK_OFFSET_SEC = 3;

const isAndroid = () => Platform.OS === 'android';

/** The patched expo-audio `AudioPlayer`. `Platform.OS` selects ExoPlayer's or AVPlayer's behaviour. */
export class NativeAudioPlayer {
  /** `idle`, `loading`, `ready`, `stalled` or `ended`. */
  state = 'idle';
  uri = undefined;
  currentTime = 0;
  duration = 0;
  muted = false;
  playbackRate = 1;
  playWhenReady = false;
  hasAudioFocus = false;
  loadCount = 0;
  lockScreen = undefined;
  lockScreenActivationCount = 0;
  listeners = new Set();

  /** `describeSource(uri)` returns `{ outcome, durationSec }`. */
  constructor(describeSource, { updateInterval = 500 } = {}) {
    this.describeSource = describeSource;
    // Node's own timers stand for the native thread, which runs while JavaScript timers are stopped.
    this.statusTimer = setInterval(() => this.advance(IDLE_ADVANCE_SEC), updateInterval);
  }

  get isLoaded() {
    return this.state === 'ready' || (!isAndroid() && ['stalled', 'ended'].includes(this.state));
  }

  get playing() {
    return this.playWhenReady && this.state === 'ready';
  }

  get paused() {
    return isAndroid() ? !this.playing : !this.playWhenReady;
  }

  get isBuffering() {
    return this.state === 'loading' || this.state === 'stalled';
  }

  get currentStatus() {
    return {
      currentTime: this.currentTime,
      duration: this.duration,
      playing: isAndroid() && this.isBuffering ? this.playWhenReady : this.playing,
      isLoaded: this.isLoaded || this.state === 'ended',
      isBuffering: this.isBuffering,
      didJustFinish: false,
      error: null,
    };
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** A status reaches JavaScript later, when the player may already be in another state. */
  emitStatus(overrides) {
    const status = { ...this.currentStatus, ...overrides };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  setState(state) {
    this.state = state;
    if (isAndroid() && state !== 'ready') this.hasAudioFocus = false;
  }

  replace(source) {
    if (!source) throw new TypeError(`source must be an AudioSource, received ${source}`);
    this.uri = source.uri ?? source;
    this.currentTime = 0;
    this.duration = 0;
    this.setState('loading');
    this.loadCount += 1;
    const loadIndex = this.loadCount;
    setImmediate(() => loadIndex === this.loadCount && this.finishLoading());
  }

  finishLoading() {
    const { outcome, durationSec } = this.describeSource(this.uri);
    if (outcome === 'hangs') return;
    if (outcome === 'fails') return this.fail();
    if (!isAndroid()) this.playbackRate = 1;
    this.duration = durationSec;
    this.setState('ready');
    this.emitStatus();
  }

  play() {
    this.hasAudioFocus = true;
    this.setPlayWhenReady(true);
  }

  pause() {
    this.setPlayWhenReady(false);
  }

  /** What the lock screen calls. On Android it does not request the audio focus. */
  setPlayWhenReady(playWhenReady) {
    const wasPlaying = this.currentStatus.playing;
    this.playWhenReady = playWhenReady;
    if (isAndroid() && !playWhenReady) this.hasAudioFocus = false;
    if (this.currentStatus.playing !== wasPlaying) this.emitStatus();
  }

  async seekTo(positionSec, toleranceBeforeMs, toleranceAfterMs) {
    if (this.state === 'idle' || this.state === 'loading') return;
    const isExact = isAndroid() || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
    await Promise.resolve();
    this.currentTime = isExact ? positionSec : Math.max(0, positionSec - INEXACT_SEEK_OFFSET_SEC);
    if (this.state === 'ended') this.setState('ready');
    this.emitStatus();
  }

  setPlaybackRate(rate) {
    this.playbackRate = rate;
  }

  advance(elapsedSec) {
    if (!this.playing) return;
    const positionSec = this.currentTime + elapsedSec * this.playbackRate;
    // Rounding keeps a sum of 0.1 s steps from ending just below a whole second.
    this.currentTime = Math.min(Number(positionSec.toFixed(8)), this.duration || Infinity);
    this.emitStatus();
    if (this.currentTime === this.duration) this.end();
  }

  stall() {
    if (this.state !== 'ready') return;
    this.setState('stalled');
    if (isAndroid()) this.emitStatus();
  }

  recover() {
    if (this.state !== 'stalled') return;
    this.setState('ready');
    this.emitStatus();
  }

  end() {
    this.setState('ended');
    if (!isAndroid()) this.playWhenReady = false;
    // iOS reports the item's duration as the position, wherever the stream ended.
    const currentTime = isAndroid() ? this.currentTime : this.duration;
    this.emitStatus({ didJustFinish: true, currentTime });
  }

  fail() {
    this.setState('idle');
    this.emitStatus({ error: 'Source error' });
    this.emitStatus();
  }

  setActiveForLockScreen(isActive, metadata, options) {
    this.lockScreen = isActive ? { ...metadata, ...options } : undefined;
    if (isActive) this.lockScreenActivationCount += 1;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen = { ...this.lockScreen, ...metadata };
  }

  remove() {}

  release() {
    clearInterval(this.statusTimer);
    this.listeners.clear();
    this.playWhenReady = false;
    this.lockScreen = undefined;
  }
}
