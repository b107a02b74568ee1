import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { i18n } from './i18n';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast?: { message: string };
  confirmation?: Confirmation & { resolve(isConfirmed: boolean): void };
}

/** Rendered by `Toast` and `ConfirmationSheet` in the root layout. */
export const feedbackStore = createStore<FeedbackState>(() => ({}));

export function showToast(message: string): void {
  feedbackStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showStorageFullToast(): void {
  showToast(i18n.t('common.storageFull'));
}

/** Asks in a sheet. Resolves to `false` when the sheet is dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    feedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  feedbackStore.getState().confirmation?.resolve(isConfirmed);
  feedbackStore.setState({ confirmation: undefined });
}

/** The light tap that accompanies a committed change. */
export function playCommitHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
