import type { VideoPlayer } from 'expo-video';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { acquireAudioFocus, releaseAudioFocus } from '../playback/audioFocus';
import type { SavedPositions } from '../playback/positions';
import { StreamSession, type StreamNetwork } from '../playback/streamSession';
import { isPlayRequested, isRunning } from '../playback/streamStatus';

const TIME_UPDATE_INTERVAL_SEC = 0.5;

// `playing` is also false for an instant around a seek or a stall while `status` is readyToPlay.
const NATIVE_PAUSE_DELAY_MS = 500;

export interface VideoItem {
  uri: string;
  /** An HLS broadcast, which has no timeline. */
  isLive?: boolean;
  /** The id under which the position is saved. Only movies resume. */
  movieId?: string;
}

interface VideoDependencies {
  player: VideoPlayer;
  network: StreamNetwork;
  positions: SavedPositions;
}

/** Connects one expo-video player to a `StreamSession`, the audio focus and saved positions. */
export class VideoController {
  readonly session: StreamSession;
  /** In whole seconds, so that a subscriber renders once a second. */
  readonly timelineStore = createStore(() => ({ positionSec: 0, durationSec: 0 }));
  private readonly player: VideoPlayer;
  private readonly positions: SavedPositions;
  private subscriptions: { remove(): void }[] = [];
  private positionSec = 0;
  private hasSource = false;
  private latestLoadId = 0;
  private nativePauseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly item: VideoItem,
    { player, network, positions }: VideoDependencies,
  ) {
    this.player = player;
    this.positions = positions;
    this.session = new StreamSession(
      {
        load: () => void this.loadSource(),
        play: () => this.startPlayer(),
        pause: () => player.pause(),
      },
      network,
    );
  }

  private get status() {
    return this.session.store.getState();
  }

  open(): void {
    const { player, session } = this;
    const { uri, isLive = false, movieId } = this.item;

    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    this.subscriptions = [
      player.addListener('timeUpdate', () => this.handleTimeUpdate()),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener('playToEnd', () => this.handleEnd()),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') session.reportError();
        else this.detectNativePause();
      }),
      { remove: session.monitorNetwork() },
    ];

    if (movieId) this.setPosition(this.positions.getResumeSec('movie', movieId));
    session.open({ isLive, isLocal: uri.startsWith('file:') });
  }

  /** Call it before the player is released: every member of a released player throws. */
  close(): void {
    this.latestLoadId += 1;
    clearTimeout(this.nativePauseTimer);
    for (const subscription of this.subscriptions) subscription.remove();
    this.writePosition(this.positions.savePosition);
    this.session.close();
    void releaseAudioFocus(this);
  }

  resume(): void {
    if (this.status === 'ended') this.seekTo(0);
    this.session.resume();
  }

  pause(): void {
    this.writePosition(this.positions.savePosition);
    this.session.pause();
  }

  togglePlayback(): void {
    if (isPlayRequested(this.status)) this.pause();
    else this.resume();
  }

  /** Called when audio, a recording or another video acquires the audio focus. */
  interrupt(): void {
    this.pause();
  }

  seekTo(positionSec: number): void {
    const { durationSec } = this.timelineStore.getState();
    this.setPosition(Math.min(Math.max(0, positionSec), durationSec || Infinity));
    this.player.currentTime = this.positionSec;
    if (this.status === 'ended') this.session.resume();
  }

  skipBy(offsetSec: number): void {
    this.seekTo(this.positionSec + offsetSec);
  }

  private async loadSource(): Promise<void> {
    const { uri, isLive } = this.item;
    const loadId = (this.latestLoadId += 1);
    this.hasSource = false;
    void acquireAudioFocus(this);
    try {
      await this.player.replaceAsync({ uri, contentType: isLive ? 'hls' : 'auto' });
    } catch {
      if (loadId === this.latestLoadId) this.session.reportError();
      return;
    }
    if (loadId !== this.latestLoadId) return;

    this.hasSource = true;
    if (!isLive) this.player.currentTime = this.positionSec;
    if (isRunning(this.status)) this.player.play();
  }

  private startPlayer(): void {
    void acquireAudioFocus(this);
    this.player.play();
  }

  /** While a source loads or after it failed, the player reports position 0. */
  private isReady(): boolean {
    return this.hasSource && this.player.status === 'readyToPlay';
  }

  private handleTimeUpdate(): void {
    if (!this.isReady()) return;
    const { currentTime, duration, playing } = this.player;
    if (currentTime === this.positionSec) return;

    this.setPosition(currentTime, duration);
    this.writePosition(this.positions.trackPosition);
    if (playing) this.session.reportProgress();
  }

  private handleEnd(): void {
    // Android also reports an end for a player that has no source yet.
    if (!this.hasSource) return;
    this.writePosition(this.positions.markFinished);
    this.session.reportEnd();
  }

  /** Native controls, picture in picture and phone calls start and stop the player directly. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (!isPlaying) return this.detectNativePause();
    if (!this.player.playing || this.status === 'noConnection') return;
    this.handleTimeUpdate();
    this.session.resume();
  }

  private detectNativePause(): void {
    const pauseIfStopped = () => {
      if (this.isReady() && !this.player.playing && isRunning(this.status)) this.pause();
    };
    clearTimeout(this.nativePauseTimer);
    // Timers stop in the background on Android.
    if (AppState.currentState === 'background') pauseIfStopped();
    else this.nativePauseTimer = setTimeout(pauseIfStopped, NATIVE_PAUSE_DELAY_MS);
  }

  private setPosition(positionSec: number, durationSec?: number): void {
    this.positionSec = positionSec;
    if (this.item.isLive) return;
    const previous = this.timelineStore.getState();
    const timeline = {
      positionSec: Math.floor(positionSec),
      durationSec: Math.round(durationSec || previous.durationSec),
    };
    if (!shallow(timeline, previous)) this.timelineStore.setState(timeline);
  }

  private writePosition(write: SavedPositions['savePosition']): void {
    const { movieId } = this.item;
    const timeline = this.timelineStore.getState();
    const isInProgress = this.status !== 'ended' && this.status !== 'idle';
    if (movieId && isInProgress && timeline.durationSec > 0) {
      write({ itemType: 'movie', itemId: movieId, ...timeline });
    }
  }
}
