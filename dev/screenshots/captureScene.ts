import type { Browser, Page } from 'playwright-core';

import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { i18n } from '@/lib/i18n';
import { encodeValue } from '@/lib/storage/envelope';

import { getOrigin, type BackendAddress } from '../backend/address';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/accounts';
import { createSeedContext } from '../seed/seedContext';
import { VARIANTS, type Scene, type SceneControls, type VariantName } from './scene';

const ACTION_TIMEOUT_MS = 30_000;
const SKELETON_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 600;
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

export interface CaptureEnvironment {
  browser: Browser;
  address: BackendAddress;
  previewOrigin: string;
}

async function waitForContent({ page, t }: SceneControls, scene: Scene) {
  await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
  if (scene.network !== 'stalled') {
    const skeleton = page
      .getByLabel(t('common.loading'), { exact: true })
      .filter({ visible: true });
    await skeleton.first().waitFor({ state: 'hidden', timeout: SKELETON_TIMEOUT_MS });
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Imitates the system text size. Text in tab lists and headers has a limit on the phone. */
function scaleText(page: Page, fontScale: number) {
  return page.evaluate(
    ([scale, barScale, headerBottom]) => {
      for (const element of document.querySelectorAll<HTMLElement>('[style*="line-height"]')) {
        const { top } = element.getBoundingClientRect();
        const isInBar = element.closest('[role=tablist]') || (top >= 0 && top < headerBottom);
        const factor = isInBar ? barScale : scale;
        element.style.fontSize = `${parseFloat(element.style.fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(element.style.lineHeight) * factor}px`;
      }
      for (const input of document.querySelectorAll<HTMLElement>('input, textarea')) {
        input.style.fontSize = `${parseFloat(getComputedStyle(input).fontSize) * scale}px`;
      }
    },
    [fontScale, BAR_MAX_FONT_SCALE, SAFE_AREA_INSETS.top + 50] as const,
  );
}

async function openScene(
  controls: SceneControls,
  scene: Scene,
  { address, previewOrigin }: CaptureEnvironment,
) {
  const { page } = controls;
  const needsSetup = scene.login !== undefined || scene.network !== undefined;

  // Settings makes no request, so the scene's own screen starts with nothing saved.
  await page.goto(previewOrigin + (needsSetup ? '/settings' : scene.path));
  await page.getByRole('button').first().waitFor();
  if (!needsSetup) return;

  if (scene.login) {
    const credentials = [TEST_LOGINS[scene.login].email, TEST_PASSWORD] as const;
    await page.evaluate(async (args) => void (await window.preview.signIn(...args)), credentials);
    await page.waitForTimeout(2 * ANIMATION_DURATION_MS);
  }
  const isBackendUrl = (url: URL) =>
    [getOrigin(address, 'firestore'), getOrigin(address, 'functions')].includes(url.origin);
  if (scene.network === 'offline') await controls.goOffline();
  if (scene.network === 'stalled') await page.route(isBackendUrl, () => {});
  if (scene.network === 'failing') await page.route(isBackendUrl, (route) => route.abort());
  await page.evaluate((path) => window.preview.router.dismissTo(path), scene.path);
}

export async function captureScene(
  environment: CaptureEnvironment,
  scene: Scene,
  variantName: VariantName,
  outputPath: string,
): Promise<void> {
  const { language, appearance, width, height, fontScale } = VARIANTS[variantName];
  const server = createSeedContext(environment.address);
  const stores = {
    preferences: { language, appearance, readingSize: fontScale > 1 ? 'extraLarge' : 'medium' },
    ...scene.getStores?.(server, language),
  };
  const localStorage = Object.entries(stores).map(([name, state]) => ({
    name: `store:${name}`,
    value: encodeValue(state),
  }));

  const context = await environment.browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: language === 'ar' ? 'ar-EG' : 'en-US',
    storageState: { cookies: [], origins: [{ origin: environment.previewOrigin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without navigator.connection, NetInfo follows the online and offline events.
  await context.addInitScript(`
    window.backendAddress = ${JSON.stringify(environment.address)};
    delete Navigator.prototype.connection;
  `);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.warn(`${scene.name}: ${error.message}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const exact = { exact: true };
  const controls: SceneControls = {
    page,
    language,
    server,
    t: i18n.getFixedT(language),
    pressControl: (name) =>
      page
        .getByLabel(name, exact)
        .or(page.getByText(name, exact))
        .filter({ visible: true })
        .last()
        .click(),
    typeText: (label, text) =>
      page.getByLabel(label, exact).filter({ visible: true }).last().fill(text),
    openRoute: (path) => page.evaluate((route) => window.preview.router.navigate(route), path),
    goOffline: () => context.setOffline(true),
  };

  try {
    await openScene(controls, scene, environment);
    await waitForContent(controls, scene);
    if (scene.prepare) {
      await scene.prepare(controls);
      await waitForContent(controls, scene);
    }
    if (fontScale > 1) {
      await scaleText(page, fontScale);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }
  } finally {
    await page.screenshot({ path: outputPath });
    await context.close();
  }
}
