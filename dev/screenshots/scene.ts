import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Language } from '@/domain/fields';

import type { TEST_LOGINS } from '../seed/accounts';
import type { SeedContext } from '../seed/seedContext';

export interface SceneControls {
  page: Page;
  language: Language;
  t: TFunction;
  server: SeedContext;
  /** Presses the topmost visible control whose label or text matches. */
  pressControl(name: string | RegExp): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  openRoute(path: string): Promise<void>;
  goOffline(): Promise<void>;
}

/** One screen in one state. Each file in `scenes/` exports an array of these as `scenes`. */
export interface Scene {
  name: string;
  path: string;
  login?: keyof typeof TEST_LOGINS;
  /** `stalled` shows the loading state and `failing` the error state. */
  network?: 'offline' | 'stalled' | 'failing';
  /** Captured while the backend has accounts but no content. */
  hasEmptyBackend?: boolean;
  /** The initial state of persisted stores, by store name. */
  getStores?(server: SeedContext, language: Language): Record<string, unknown>;
  /** Brings the opened screen into the state to capture. */
  prepare?(controls: SceneControls): Promise<unknown>;
}

export const VARIANTS = {
  'en-light': { language: 'en', appearance: 'light', width: 390, height: 844, fontScale: 1 },
  'ar-dark': { language: 'ar', appearance: 'dark', width: 390, height: 844, fontScale: 1 },
  'ar-light': { language: 'ar', appearance: 'light', width: 390, height: 844, fontScale: 1 },
  'en-dark': { language: 'en', appearance: 'dark', width: 390, height: 844, fontScale: 1 },
  'en-narrow': { language: 'en', appearance: 'light', width: 320, height: 640, fontScale: 1 },
  'ar-large-text': { language: 'ar', appearance: 'light', width: 360, height: 760, fontScale: 1.5 },
} as const;

export type VariantName = keyof typeof VARIANTS;
