import { createStore } from 'zustand/vanilla';

import type { Hymn, LoopSegment, Recording } from '@/domain/hymns/schemas';
import { FIRST_PASS, getNextPass, type LoopPass, type LoopSettings } from '@/domain/practice/loop';

import { buildRecordingItem } from '../hymns/mediaItems';
import type { AudioController } from '../playback/audioController';
import { isSameItem, type AudioItem } from '../playback/audioItem';
import { isPlayRequested } from '../playback/streamStatus';

interface SegmentPlayerState {
  /** Unset for the whole recording. */
  segment?: LoopSegment;
  pass: LoopPass;
  isFinished?: boolean;
  /** Plays when the current pass ends, in place of any further pass. */
  followingClip?: AudioItem;
}

/**
 * Repeats a segment of one recording on the shared player. Timers stop on a locked Android phone,
 * so it acts only on the player's events, and a silence is the segment played again muted.
 */
export class SegmentPlayer {
  readonly store = createStore<SegmentPlayerState>(() => ({ pass: FIRST_PASS }));
  readonly item: AudioItem;

  constructor(
    private readonly controller: AudioController,
    hymn: Hymn,
    readonly recording: Recording,
    private readonly getSettings: () => LoopSettings,
  ) {
    this.item = buildRecordingItem(hymn, recording);
  }

  /** Follows the shared player until the returned function is called. */
  startMonitoring(): () => void {
    const subscriptions = [
      this.controller.subscribeToProgress((positionSec) => this.handleProgress(positionSec)),
      this.controller.subscribeToEnd(() => this.handleRecordingEnd()),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      // Nothing would end the segment or the silence. A whole recording goes on in the mini player.
      const { segment, pass } = this.store.getState();
      if (this.isLoaded() && (segment || pass.phase === 'silenceInterval')) this.controller.stop();
    };
  }

  playSegment(segment: LoopSegment | undefined): void {
    this.startPass({ segment, pass: FIRST_PASS });
  }

  /** Plays the selected segment once, and then `clip`. */
  playBeforeClip(clip: AudioItem): void {
    const { segment } = this.store.getState();
    this.startPass({ segment, pass: FIRST_PASS, followingClip: clip });
  }

  togglePlayback(): void {
    const { segment, isFinished } = this.store.getState();
    if (!this.isLoaded() || isFinished) this.playSegment(segment);
    else if (isPlayRequested(this.controller.store.getState().status)) this.controller.pause();
    else this.controller.resume();
  }

  /** Selects the whole recording and keeps the position. */
  clearSegment(): void {
    this.store.setState({ pass: FIRST_PASS }, true);
    if (this.isLoaded()) this.controller.setMuted(false);
  }

  /** Leaves the selected segment. A recording that is not loaded yet starts to play. */
  seekTo(positionSec: number): void {
    this.clearSegment();
    if (this.isLoaded()) void this.controller.seekTo(positionSec);
    else this.controller.playItem(this.item, { startSec: Math.max(0, positionSec) });
  }

  getPositionSec(): number {
    return this.isLoaded() ? this.controller.getPositionSec() : 0;
  }

  private isLoaded(): boolean {
    return isSameItem(this.controller.store.getState().item, this.item);
  }

  private startPass(state: SegmentPlayerState): void {
    this.store.setState(state, true);
    this.controller.playItem(this.item, { startSec: state.segment?.startSec ?? 0 });
    this.controller.setMuted(state.pass.phase === 'silenceInterval');
  }

  private handleProgress(positionSec: number): void {
    if (!this.isLoaded()) return;
    const { segment, pass, isFinished } = this.store.getState();
    // Only the lock screen or a headset can resume a finished loop.
    if (isFinished) return this.playSegment(segment);

    const isSilenceCancelled =
      pass.phase === 'silenceInterval' && !this.getSettings().hasSilenceInterval;
    if (isSilenceCancelled || (segment && positionSec >= segment.endSec)) this.endPass();
  }

  private handleRecordingEnd(): void {
    if (!this.isLoaded()) return;
    // Repeating a segment that starts after the end of the file would never play anything.
    const { segment } = this.store.getState();
    if (segment && segment.startSec >= this.controller.store.getState().durationSec)
      this.finishLoop();
    else this.endPass();
  }

  private endPass(): void {
    const { segment, pass, followingClip } = this.store.getState();
    if (followingClip) return this.controller.playItem(followingClip, { startSec: 0 });

    const nextPass = getNextPass(pass, this.getSettings());
    if (nextPass) this.startPass({ segment, pass: nextPass });
    else this.finishLoop();
  }

  private finishLoop(): void {
    const { segment } = this.store.getState();
    this.store.setState({ segment, pass: FIRST_PASS, isFinished: true }, true);
    this.controller.pause();
    this.controller.setMuted(false);
    // The event that ends a pass arrives up to 100 ms after endSec.
    if (segment) void this.controller.seekTo(segment.endSec);
  }
}
