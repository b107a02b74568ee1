import { createStore } from 'zustand/vanilla';

import { languageSchema } from '@/domain/fields';
import type { DownloadManager } from '@/lib/downloads/downloadManager';
import { i18n } from '@/lib/i18n';

import { AudioEngine } from './audioEngine';
import { acquireAudioFocus } from './audioFocus';
import { isLiveItem, isSameItem, type AudioItem } from './audioItem';
import { ListenerSet } from './listenerSet';
import type { ListeningHistory } from './listeningHistory';
import { getSavedRate, saveRate, type RatesStore } from './playbackRates';
import { IDLE_PLAYBACK_STATE } from './playbackState';
import { hasReachedEnd } from './positions';
import type { SeriesQueue } from './seriesQueue';
import { hasTimerExpired, type SleepTimer } from './sleepTimer';
import { StreamSession, type StreamNetwork } from './streamSession';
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
  private readonly session: StreamSession;
  private sourceUri = '';
  /** True from the end of the item until the next seek. */
  private isFinished = false;
  /** iOS keeps its lock-screen controls after `stop`, and their Play reopens this item. */
  private stoppedItem?: AudioItem;

  constructor(private readonly dependencies: AudioDependencies) {
    this.engine = new AudioEngine({
      onPosition: (isAdvancing) => (isAdvancing ? this.handleProgress() : this.publishPosition()),
      onStall: () => this.session.reportStall(),
      onError: () => this.handleError(),
      onEnd: () => this.handleEnd(),
      onSystemPause: () => this.pause(),
      onSystemPlay: () => (this.stoppedItem ? this.playItem(this.stoppedItem) : this.resume()),
    });
    const player = {
      load: () => this.engine.loadSource(this.sourceUri, this.getPositionSec()),
      play: () => this.engine.play(),
      pause: () => this.engine.pause(),
    };
    this.session = new StreamSession(player, dependencies.network);
  }

  private get item(): AudioItem | undefined {
    return this.store.getState().item;
  }

  /** Follows the network, downloads and language. The returned function releases the player. */
  startMonitoring(): () => void {
    const updateLockScreen = () => this.updateLockScreen();
    i18n.on('languageChanged', updateLockScreen);
    const subscriptions = [
      this.session.monitorNetwork(),
      this.session.store.subscribe((status) => this.handleStatusChange(status)),
      this.dependencies.downloads.recordsStore.subscribe(() => this.updateSource()),
      () => i18n.off('languageChanged', updateLockScreen),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.session.close();
      this.engine.releasePlayer();
      this.store.setState(IDLE_PLAYBACK_STATE);
    };
  }

  /** Starts at `startSec`, or else where the user stopped. The current item is not reloaded. */
  playItem(item: AudioItem, { startSec }: { startSec?: number } = {}): void {
    const isCurrent = isSameItem(this.item, item) && this.item?.url === item.url;
    if (!isCurrent) return this.openItem(item, startSec);
    this.updateItem(item);
    if (startSec !== undefined) void this.seekTo(startSec);
    this.resume();
  }

  toggleItem(item: AudioItem): void {
    if (isSameItem(this.item, item) && isPlayRequested(this.store.getState().status)) this.pause();
    else this.playItem(item);
  }

  /** Relabels the current item, such as a station whose show has changed. */
  updateItem(item: AudioItem): void {
    if (!isSameItem(this.item, item)) return;
    this.store.setState({ item });
    this.updateLockScreen();
    this.updateSource();
  }

  resume(): void {
    if (!this.item) return;
    if (this.isFinished) void this.seekTo(0);
    this.prepareToPlay();
    this.session.resume();
  }

  pause(): void {
    this.session.pause();
  }

  stop(): void {
    this.session.close();
    this.stoppedItem ??= this.item;
    this.engine.unloadSource(0);
    this.engine.removeFromLockScreen();
    this.store.setState(IDLE_PLAYBACK_STATE);
  }

  getPositionSec(): number {
    return this.item && !isLiveItem(this.item) ? this.engine.positionSec : 0;
  }

  async seekTo(positionSec: number): Promise<void> {
    if (!this.item || isLiveItem(this.item)) return;
    const maxPositionSec = this.store.getState().durationSec || Infinity;
    const seek = this.engine.seekTo(Math.min(Math.max(0, positionSec), maxPositionSec));
    this.isFinished = false;
    this.publishPosition();
    this.savePosition();
    await seek;
  }

  skipBy(offsetSec: number): void {
    void this.seekTo(this.getPositionSec() + offsetSec);
  }

  /** Sets the speed for items of `kind`, by default the kind of the current item. */
  setRate(kindRate: number, kind = this.item?.kind): void {
    const { ratesStore } = this.dependencies;
    if (kind) saveRate(ratesStore, kind, kindRate);
    if (!this.item) return;
    const rate = getSavedRate(ratesStore.getState(), this.item.kind);
    this.engine.setRate(rate);
    this.store.setState({ rate });
  }

  setMuted(isMuted: boolean): void {
    this.engine.setMuted(isMuted);
    this.store.setState({ isMuted });
  }

  setSleepTimer(sleepTimer: SleepTimer | undefined): void {
    this.store.setState({ sleepTimer });
  }

  private openItem(item: AudioItem, startSec?: number): void {
    const { history, queue, ratesStore } = this.dependencies;
    this.savePosition();
    const positionSec = startSec ?? history.getResumeSec(item);
    const rate = getSavedRate(ratesStore.getState(), item.kind);
    const { sleepTimer } = this.store.getState();

    this.stoppedItem = undefined;
    this.isFinished = false;
    this.engine.unloadSource(positionSec);
    this.engine.setRate(rate);
    this.engine.setMuted(false);
    history.addItem(item);
    queue.setCurrentItem(item);
    this.store.setState({
      item,
      rate,
      status: 'loading',
      isMuted: false,
      positionSec: Math.floor(positionSec),
      durationSec: item.durationSec ?? 0,
      sleepTimer: isLiveItem(item) && sleepTimer?.type === 'endOfItem' ? undefined : sleepTimer,
    });
    this.prepareToPlay();
    this.updateLockScreen();
    this.session.open(this.selectSource(item));
  }

  private prepareToPlay(): void {
    // A timer that ran out during a pause must not stop what the user starts afterwards.
    if (this.hasSleepTimerExpired()) this.setSleepTimer(undefined);
    void acquireAudioFocus(this.focusOwner);
  }

  private hasSleepTimerExpired(): boolean {
    return hasTimerExpired(this.store.getState().sleepTimer, Date.now());
  }

  private selectSource(item: AudioItem) {
    const downloadUri = this.dependencies.downloads.getLocalUri(item);
    this.sourceUri = downloadUri ?? item.url;
    const isLocal = downloadUri !== undefined || item.url.startsWith('file:');
    return { isLive: isLiveItem(item), isLocal };
  }

  /** Moves to the file when the item's download completes, and back when it is removed. */
  private updateSource(): void {
    if (!this.item) return;
    const previousUri = this.sourceUri;
    const source = this.selectSource(this.item);
    if (this.sourceUri !== previousUri) this.session.replaceSource(source);
  }

  private updateLockScreen(): void {
    if (!this.item) return;
    const language = languageSchema.parse(i18n.language);
    const metadata = { title: this.item.title[language], artist: this.item.subtitle[language] };
    this.engine.showOnLockScreen(metadata, isLiveItem(this.item));
  }

  private savePosition(): void {
    if (!this.item || this.isFinished) return;
    this.dependencies.history.savePosition(this.item, this.getPositionSec());
  }

  private publishPosition(): void {
    const state = this.store.getState();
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
    const { item } = this;
    if (!item) return;
    this.publishPosition();
    this.session.reportProgress();
    this.dependencies.history.trackPosition(item, this.getPositionSec());
    if (this.hasSleepTimerExpired()) {
      this.pause();
      this.setSleepTimer(undefined);
    } else {
      this.progressListeners.emit(this.getPositionSec(), item);
    }
  }

  private handleError(): void {
    const wasFileMissing = this.item && this.dependencies.downloads.discardIfMissing(this.item);
    if (!wasFileMissing) this.session.reportError();
  }

  private handleEnd(): void {
    const { item, durationSec, sleepTimer } = this.store.getState();
    if (!item) return;
    const expectedDurationSec = Math.max(durationSec, item.durationSec ?? 0);
    if (isLiveItem(item) || !hasReachedEnd(this.getPositionSec(), expectedDurationSec)) {
      return this.session.reportError();
    }

    const [nextItem] = this.dependencies.queue.store.getState().items;
    this.isFinished = true;
    this.dependencies.history.markFinished(item);
    this.session.reportEnd();
    this.endListeners.emit(item);
    if (sleepTimer?.type === 'endOfItem' || this.hasSleepTimerExpired()) {
      // An end listener may have restarted the item for a loop.
      this.pause();
      this.setSleepTimer(undefined);
    } else if (nextItem) {
      this.openItem(nextItem);
    }
  }
}
