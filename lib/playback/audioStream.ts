import type { DownloadManager } from '@/lib/downloads/downloadManager';
import { i18n } from '@/lib/i18n';

import type { AudioEngine } from './audioEngine';
import { isLiveItem, type AudioItem } from './audioItem';
import { StreamSession, type StreamNetwork } from './streamSession';

/** Feeds one item to the engine, from its download if there is one, and labels the lock screen. */
export class AudioStream {
  readonly session: StreamSession;
  private item?: AudioItem;
  private source = { uri: '', isLive: false, isLocal: false };

  constructor(
    private readonly engine: AudioEngine,
    network: StreamNetwork,
    private readonly downloads: DownloadManager,
  ) {
    const player = {
      load: () => engine.loadSource(this.source.uri, this.getPositionSec()),
      play: () => engine.play(),
      pause: () => engine.pause(),
    };
    this.session = new StreamSession(player, network);
  }

  /** Follows the network, downloads and language. The returned function releases the player. */
  startMonitoring(): () => void {
    const updateLockScreen = () => this.item && this.engine.lockScreen.showItem(this.item);
    const unsubscribeFromNetwork = this.session.monitorNetwork();
    const unsubscribeFromDownloads = this.downloads.recordsStore.subscribe(() =>
      this.updateSource(),
    );
    i18n.on('languageChanged', updateLockScreen);
    void this.engine.lockScreen.loadArtwork();

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromDownloads();
      i18n.off('languageChanged', updateLockScreen);
      this.closeItem();
      this.engine.releasePlayer();
    };
  }

  getPositionSec(): number {
    return this.source.isLive ? 0 : this.engine.positionSec;
  }

  openItem(item: AudioItem, startSec: number): void {
    this.item = item;
    this.source = this.selectSource(item);
    this.engine.unloadSource(startSec);
    this.engine.setMuted(false);
    this.engine.lockScreen.showItem(item);
    this.session.open(this.source);
  }

  updateItem(item: AudioItem): void {
    this.item = item;
    this.engine.lockScreen.showItem(item);
    this.updateSource();
  }

  closeItem(): void {
    this.session.close();
    this.item = undefined;
    this.engine.unloadSource(0);
    // The native player keeps its source, which the iOS lock screen can still start.
    this.engine.setMuted(true);
    this.engine.lockScreen.clearItem();
  }

  reportError(): void {
    // Discarding a missing download moves the item to its stream, through `updateSource`.
    const wasFileMissing = this.item && this.downloads.discardIfMissing(this.item);
    if (!wasFileMissing) this.session.reportError();
  }

  private selectSource(item: AudioItem) {
    const downloadUri = this.downloads.getLocalUri(item);
    const isLocal = downloadUri !== undefined || item.url.startsWith('file:');
    return { uri: downloadUri ?? item.url, isLive: isLiveItem(item), isLocal };
  }

  /** Moves to the file when the item's download completes, and back when it is removed. */
  private updateSource(): void {
    const source = this.item && this.selectSource(this.item);
    if (!source || source.uri === this.source.uri) return;
    this.source = source;
    this.session.replaceSource(source);
  }
}
