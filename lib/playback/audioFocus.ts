import { setAudioModeAsync, type AudioMode } from 'expo-audio';

// setAudioModeAsync resets every field that it is not given, so both modes are complete.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls require doNotMix.
  interruptionMode: 'doNotMix',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};
const AUDIO_MODES = {
  playback: PLAYBACK_MODE,
  recording: { ...PLAYBACK_MODE, allowsRecording: true },
};

/** The audio player, a video player or a recorder. */
interface AudioFocusOwner {
  /** Called when another owner acquires the focus. */
  interrupt(): unknown;
}

let currentOwner: AudioFocusOwner | undefined;

async function applyAudioMode(mode: keyof typeof AUDIO_MODES): Promise<void> {
  try {
    await setAudioModeAsync(AUDIO_MODES[mode]);
  } catch (error) {
    // iOS refuses during a phone call. The player or recorder then reports its own failure.
    console.warn(`Failed to apply audio mode ${mode}`, error);
  }
}

/** Interrupts the previous owner, so that only one thing sounds or records at a time. */
export async function acquireAudioFocus(
  owner: AudioFocusOwner,
  mode: keyof typeof AUDIO_MODES = 'playback',
): Promise<void> {
  const previousOwner = currentOwner;
  currentOwner = owner;
  if (previousOwner && previousOwner !== owner) await previousOwner.interrupt();
  if (currentOwner === owner) await applyAudioMode(mode);
}

/** Restores the playback mode, which recording and expo-video both change. */
export async function releaseAudioFocus(owner: AudioFocusOwner): Promise<void> {
  if (currentOwner !== owner) return;
  currentOwner = undefined;
  await applyAudioMode('playback');
}
