import { Asset } from 'expo-asset';
import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { languageSchema } from '@/domain/fields';
import { i18n } from '@/lib/i18n';

import { isLiveItem, type AudioItem } from './audioItem';

async function loadArtworkUrl(): Promise<string | undefined> {
  // In an Android release `fromModule` gives only a resource name, which `fromURI` copies to a file.
  const { uri } = Asset.fromModule(require('@/assets/images/lock-screen.jpg'));
  const { localUri } = await Asset.fromURI(uri).downloadAsync();
  return localUri?.startsWith('file:') ? localUri : undefined;
}

/** The system's media controls. Without them Android stops background audio after three minutes. */
export class LockScreen {
  private mode?: 'live' | 'seekable';
  private artworkUrl?: string;

  constructor(private readonly getPlayer: () => AudioPlayer) {}

  async loadArtwork(): Promise<void> {
    // The controls work without artwork.
    this.artworkUrl = await loadArtworkUrl().catch(() => undefined);
  }

  showItem(item: AudioItem): void {
    const language = languageSchema.parse(i18n.language);
    const metadata = this.buildMetadata(item.title[language], item.subtitle[language]);
    // Each activation on iOS adds handlers that are never removed, so iOS has only one mode.
    const mode = isLiveItem(item) && Platform.OS === 'android' ? 'live' : 'seekable';
    if (mode === this.mode) return this.getPlayer().updateLockScreenMetadata(metadata);

    this.mode = mode;
    this.getPlayer().setActiveForLockScreen(true, metadata, {
      isLiveStream: mode === 'live',
      showSeekBackward: mode === 'seekable',
      showSeekForward: mode === 'seekable',
    });
  }

  /** Removes Android's notification. iOS keeps its controls, to avoid a second activation. */
  clearItem(): void {
    if (!this.mode) return;
    if (Platform.OS === 'android') {
      this.mode = undefined;
      this.getPlayer().setActiveForLockScreen(false);
    } else {
      this.getPlayer().updateLockScreenMetadata(this.buildMetadata(i18n.t('common.appName'), ''));
    }
  }

  private buildMetadata(title: string, artist: string) {
    return { title, artist, artworkUrl: this.artworkUrl };
  }
}
