import { createStore } from 'zustand/vanilla';

import type { DownloadManager } from '@/lib/downloads/downloadManager';

import { AudioEngine } from './audioEngine';
import { acquireAudioFocus } from './audioFocus';
import { isLiveItem, isSameItem, type AudioItem } from './audioItem';
import { AudioStream } from './audioStream';
import { ListenerSet } from './listenerSet';
import type { ListeningHistory } from './listeningHistory';
import { getSavedRate, saveRate, type RatesStore } from './playbackRates';
import { getExpectedDurationSec, IDLE_PLAYBACK_STATE } from './playbackState';
import { hasReachedEnd } from './positions';
import type { SeriesQueue } from './seriesQueue';
import { hasTimerExpired, type SleepTimer } from './sleepTimer';
import type { StreamNetwork } from './streamSession';
import { isPlayRequested, type StreamStatus } from './streamStatus';

interface AudioDependencies {
  network: StreamNetwork;
  downloads: DownloadManager;
  history: ListeningHistory;
  queue: SeriesQueue;
  ratesStore: RatesStore;
}

/** Plays all audio in the app. It runs outside React, and on status events instead of timers. */
export class AudioController {
  readonly store = createStore(() => IDLE_PLAYBACK_STATE);
  private readonly progressListeners = new ListenerSet<[positionSec: number, item: AudioItem]>();
  private readonly endListeners = new ListenerSet<[item: AudioItem]>();
  /** Reports the exact position about every 100 ms while audio advances. */
  readonly subscribeToProgress = this.progressListeners.subscribe;
  readonly subscribeToEnd = this.endListeners.subscribe;

  private readonly focusOwner = { interrupt: () => this.pause() };
  private readonly engine: AudioEngine;
  private readonly stream: AudioStream;
  /** True from the end of the item until the next seek. */
  private isFinished = false;
  private needsAudioMode = false;

  constructor(private readonly dependencies: AudioDependencies) {
    this.engine = new AudioEngine({
      onPosition: (isAdvancing) => (isAdvancing ? this.handleProgress() : this.publishPosition()),
      onStall: () => this.stream.session.reportStall(),
      onError: () => this.stream.reportError(),
      onEnd: () => this.handleEnd(),
      onSystemPause: () => this.pause(),
      onSystemPlay: () => (this.state.item ? this.resume() : this.engine.pause()),
    });
    this.stream = new AudioStream(this.engine, dependencies.network, dependencies.downloads);
    this.stream.session.store.subscribe((status) => this.handleStatusChange(status));
  }

  private get state() {
    return this.store.getState();
  }

  /** The returned function releases the player without saving, as when the app is killed. */
  startMonitoring(): () => void {
    const stopMonitoring = this.stream.startMonitoring();
    return () => {
      this.store.setState(IDLE_PLAYBACK_STATE);
      stopMonitoring();
    };
  }

  /** Starts at `startSec`, or else where the user stopped. The current item is not reloaded. */
  playItem(item: AudioItem, { startSec }: { startSec?: number } = {}): void {
    const isCurrent = isSameItem(this.state.item, item) && this.state.item?.url === item.url;
    if (!isCurrent) return this.openItem(item, startSec);
    this.updateItem(item);
    if (startSec !== undefined) void this.seekTo(startSec);
    this.resume();
  }

  toggleItem(item: AudioItem): void {
    if (isSameItem(this.state.item, item) && isPlayRequested(this.state.status)) this.pause();
    else this.playItem(item);
  }

  /** Relabels the current item, such as a station whose show has changed. */
  updateItem(item: AudioItem): void {
    if (!isSameItem(this.state.item, item)) return;
    this.dependencies.history.addItem(item);
    this.store.setState({ item });
    this.stream.updateItem(item);
  }

  resume(): void {
    if (!this.state.item) return;
    if (this.isFinished) void this.seekTo(0);
    this.prepareToPlay();
    this.stream.session.resume();
  }

  pause(): void {
    this.stream.session.pause();
  }

  stop(): void {
    this.stream.closeItem();
    this.store.setState(IDLE_PLAYBACK_STATE);
  }

  getPositionSec(): number {
    return this.stream.getPositionSec();
  }

  async seekTo(positionSec: number): Promise<void> {
    const { item, durationSec } = this.state;
    if (!item || isLiveItem(item)) return;
    const seek = this.engine.seekTo(Math.min(Math.max(0, positionSec), durationSec || Infinity));
    this.isFinished = false;
    this.publishPosition();
    this.savePosition();
    await seek;
  }

  skipBy(offsetSec: number): void {
    void this.seekTo(this.getPositionSec() + offsetSec);
  }

  /** Sets the speed for items of `kind`, by default the kind of the current item. */
  setRate(rate: number, kind = this.state.item?.kind): void {
    if (kind) saveRate(this.dependencies.ratesStore, kind, rate);
    if (this.state.item) this.applySavedRate(this.state.item);
  }

  /** Lasts until another item opens. */
  setMuted(isMuted: boolean): void {
    this.engine.setMuted(isMuted);
  }

  setSleepTimer(sleepTimer: SleepTimer | undefined): void {
    this.store.setState({ sleepTimer });
  }

  private openItem(item: AudioItem, startSec = this.dependencies.history.getResumeSec(item)): void {
    this.savePosition();
    this.isFinished = false;
    this.dependencies.history.addItem(item);
    this.dependencies.queue.setCurrentItem(item);
    if (isLiveItem(item) && this.state.sleepTimer?.type === 'endOfItem') {
      this.setSleepTimer(undefined);
    }
    const timeline = { positionSec: Math.floor(startSec), durationSec: item.durationSec ?? 0 };
    this.store.setState({ item, ...timeline, status: 'loading' });
    this.applySavedRate(item);
    this.prepareToPlay();
    this.stream.openItem(item, startSec);
    // The session reports no change when the previous item had the same status.
    this.store.setState({ status: this.stream.session.store.getState() });
  }

  private applySavedRate({ kind }: AudioItem): void {
    const rate = getSavedRate(this.dependencies.ratesStore.getState(), kind);
    this.engine.setRate(rate);
    this.store.setState({ rate });
  }

  private prepareToPlay(): void {
    // A timer that ran out during a pause must not stop what the user starts afterwards.
    if (hasTimerExpired(this.state.sleepTimer, Date.now())) this.setSleepTimer(undefined);
    void acquireAudioFocus(this.focusOwner);
    this.needsAudioMode = true;
  }

  /** On iOS a video sets mixWithOthers just after it pauses, which hides the lock-screen controls. */
  private reapplyAudioMode(): void {
    this.needsAudioMode = false;
    void acquireAudioFocus(this.focusOwner);
  }

  private finishSleepTimer(): void {
    this.pause();
    this.setSleepTimer(undefined);
  }

  private savePosition(): void {
    if (!this.isFinished) this.dependencies.history.savePosition(this.state);
  }

  private publishPosition(): void {
    const { state } = this;
    if (!state.item || isLiveItem(state.item)) return;
    const positionSec = Math.floor(this.engine.positionSec);
    const durationSec = this.engine.durationSec || state.durationSec;
    if (positionSec === state.positionSec && durationSec === state.durationSec) return;
    this.store.setState({ positionSec, durationSec });
  }

  private handleStatusChange(status: StreamStatus): void {
    if (status === 'playing') void this.dependencies.queue.loadItems();
    else this.savePosition();
    this.store.setState({ status });
  }

  private handleProgress(): void {
    const { item, sleepTimer } = this.state;
    if (!item) return;
    if (this.needsAudioMode) this.reapplyAudioMode();
    this.publishPosition();
    this.stream.session.reportProgress();
    this.dependencies.history.trackPosition(this.state);
    if (hasTimerExpired(sleepTimer, Date.now())) this.finishSleepTimer();
    else this.progressListeners.emit(this.getPositionSec(), item);
  }

  private handleEnd(): void {
    const { item, sleepTimer } = this.state;
    if (!item) return;
    const isComplete = hasReachedEnd(this.getPositionSec(), getExpectedDurationSec(this.state));
    if (isLiveItem(item) || !isComplete) return this.stream.session.reportError();

    const [nextItem] = this.dependencies.queue.store.getState().items;
    this.isFinished = true;
    this.dependencies.history.markFinished(this.state);
    this.stream.session.reportEnd();
    this.endListeners.emit(item);
    const isTimerDue = sleepTimer?.type === 'endOfItem' || hasTimerExpired(sleepTimer, Date.now());
    if (isTimerDue) this.finishSleepTimer();
    else if (nextItem) this.openItem(nextItem);
  }
}
