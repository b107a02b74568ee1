import { createStore } from 'zustand/vanilla';

import {
  isInterrupted,
  isPlayRequested,
  isRunning,
  type StreamInterruption,
  type StreamStatus,
} from './streamStatus';

const STREAM_TIMEOUT_MS = 15_000;
const CHECK_INTERVAL_MS = 1000;
const STALL_THRESHOLD_MS = 2000;
const MIN_RELOAD_INTERVAL_MS = 1000;
const LIVE_RELOAD_INTERVAL_MS = 6000;
/** After a longer outage the user no longer expects sound, and may be in church. */
const MAX_AUTO_RESUME_DELAY_MS = 10 * 60_000;

interface StreamPlayer {
  /** Opens the source, at the last position unless it is live, and plays it. */
  load(): void;
  play(): void;
  pause(): void;
}

export interface StreamNetwork {
  /** `restricted` is mobile data while "Stream on Wi-Fi only" is on. */
  getAccess(): 'allowed' | 'restricted' | 'offline';
  subscribe(listener: () => void): () => void;
  /** Asks the user to allow mobile data. Aborting `signal` withdraws the question. */
  requestMobileData(signal: AbortSignal): Promise<boolean>;
}

interface StreamSource {
  isLive: boolean;
  isLocal: boolean;
}

/**
 * The state machine of every audio and video player: timeout, reconnection and Wi-Fi only.
 * Timers stop on a locked Android phone, so player and network events alone recover a stream.
 */
export class StreamSession {
  readonly store = createStore<StreamStatus>(() => 'idle');
  private source: StreamSource = { isLive: false, isLocal: false };
  private needsLoad = true;
  /** False until the source has played, so that a dead address fails without retries. */
  private canReconnect = false;
  private isMobileDataAllowed = false;
  private timeoutStartedAt = 0;
  private loadStartedAt = 0;
  /** When the stream last advanced, or the user last started it. */
  private lastActiveAt = 0;
  private checkTimer?: ReturnType<typeof setInterval>;
  private mobileDataRequest?: AbortController;

  constructor(
    private readonly player: StreamPlayer,
    private readonly network: StreamNetwork,
  ) {}

  private get status(): StreamStatus {
    return this.store.getState();
  }

  /** Follows network changes until the returned function is called. */
  monitorNetwork(): () => void {
    return this.network.subscribe(() => this.handleNetworkChange());
  }

  open(source: StreamSource): void {
    this.source = source;
    this.needsLoad = true;
    this.isMobileDataAllowed = false;
    this.start();
  }

  /** Continues the same content from another source, such as its finished download. */
  replaceSource(source: StreamSource): void {
    this.source = source;
    this.needsLoad = true;
    if (isPlayRequested(this.status)) this.connect();
  }

  resume(): void {
    if (isRunning(this.status)) return;
    this.start();
  }

  pause(): void {
    if (this.status === 'idle' || this.status === 'ended') return;
    this.player.pause();
    this.setStatus('paused');
  }

  close(): void {
    this.player.pause();
    this.setStatus('idle');
  }

  /** Only an advancing position proves playback: Android reports `playing` while it buffers. */
  reportProgress(): void {
    this.lastActiveAt = Date.now();
    this.timeoutStartedAt = Date.now();
    this.canReconnect = true;
    if (this.status === 'loading' || this.status === 'noConnection') this.setStatus('playing');
  }

  reportStall(): void {
    if (this.status === 'playing' && !this.source.isLocal) this.recoverPlayback();
  }

  reportError(): void {
    this.needsLoad = true;
    if (!isRunning(this.status)) return;
    // With timers stopped, the timeout shows in a reload that began after it and failed too.
    const hasTimedOut = this.loadStartedAt - this.timeoutStartedAt >= STREAM_TIMEOUT_MS;
    if (this.canReconnect && !hasTimedOut) this.recoverPlayback();
    else this.interrupt('unavailable');
  }

  reportEnd(): void {
    if (this.source.isLive) this.reportError();
    else this.setStatus('ended');
  }

  private getAccess() {
    if (this.source.isLocal) return 'allowed';
    const access = this.network.getAccess();
    return access === 'restricted' && this.isMobileDataAllowed ? 'allowed' : access;
  }

  private start(): void {
    this.canReconnect = false;
    this.lastActiveAt = Date.now();
    // The lock screen may have started the previous source, which nothing would replace offline.
    if (this.getAccess() === 'offline') this.player.pause();
    this.connect();
  }

  private connect(): void {
    const access = this.getAccess();
    this.timeoutStartedAt = Date.now();
    if (access === 'offline') {
      this.interrupt('noConnection');
    } else if (access === 'restricted') {
      void this.askForMobileData();
    } else if (this.needsLoad || this.source.isLive) {
      this.setStatus('loading');
      this.loadSource();
    } else {
      this.setStatus('playing');
      this.player.play();
    }
  }

  private loadSource(): void {
    this.needsLoad = false;
    this.loadStartedAt = Date.now();
    this.player.load();
  }

  private recoverPlayback(): void {
    if (this.getAccess() === 'offline') return this.interrupt('noConnection');
    this.setStatus('loading');
    if (this.canReconnect && this.isReloadDue()) this.loadSource();
  }

  private isReloadDue(): boolean {
    if (this.needsLoad) return Date.now() - this.loadStartedAt >= MIN_RELOAD_INTERVAL_MS;
    // iOS reports neither a stall nor an error when a live connection dies.
    const silenceMs = Date.now() - Math.max(this.loadStartedAt, this.timeoutStartedAt);
    return this.source.isLive && silenceMs >= LIVE_RELOAD_INTERVAL_MS;
  }

  private checkProgress(): void {
    const silenceMs = Date.now() - this.timeoutStartedAt;
    if (this.status === 'loading') {
      if (silenceMs >= STREAM_TIMEOUT_MS) this.interrupt('unavailable');
      else this.recoverPlayback();
    } else if (silenceMs >= STALL_THRESHOLD_MS) {
      // Time during which JavaScript was suspended does not count towards the timeout.
      this.timeoutStartedAt = Date.now() - STALL_THRESHOLD_MS;
      this.recoverPlayback();
    }
  }

  private handleNetworkChange(): void {
    if (this.source.isLocal) return;
    if (this.network.getAccess() === 'allowed') this.isMobileDataAllowed = false;
    // The open connection belongs to the previous link.
    this.needsLoad = true;
    if (!isRunning(this.status) && !isInterrupted(this.status)) return;

    const silenceMs = Date.now() - this.lastActiveAt;
    const isPlayingFromBuffer = this.status === 'playing' && silenceMs < STALL_THRESHOLD_MS;
    if (isPlayingFromBuffer && this.getAccess() !== 'restricted') return;
    this.canReconnect = true;
    if (silenceMs <= MAX_AUTO_RESUME_DELAY_MS) this.connect();
    else this.pause();
  }

  private async askForMobileData(): Promise<void> {
    this.interrupt('waitingForWifi');
    this.mobileDataRequest = new AbortController();
    const { signal } = this.mobileDataRequest;
    const isAllowed = await this.network.requestMobileData(signal);
    if (signal.aborted) return;

    this.isMobileDataAllowed = isAllowed;
    if (isAllowed) this.connect();
    else this.pause();
  }

  private interrupt(interruption: StreamInterruption): void {
    // iOS suspends a background app whose player is paused, and it would miss the reconnection.
    if (interruption !== 'noConnection') this.player.pause();
    this.needsLoad = true;
    this.setStatus(interruption);
  }

  private setStatus(status: StreamStatus): void {
    this.mobileDataRequest?.abort();
    if (isRunning(status)) {
      this.checkTimer ??= setInterval(() => this.checkProgress(), CHECK_INTERVAL_MS);
    } else {
      clearInterval(this.checkTimer);
      this.checkTimer = undefined;
    }
    this.store.setState(status, true);
  }
}
