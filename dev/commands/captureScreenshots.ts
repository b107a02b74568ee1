import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import express from 'express';
import getPort from 'get-port';
import { chromium } from 'playwright-core';
import * as z from 'zod';

import { getEmulatorVariables } from '../backend/address';
import { clearBackend } from '../backend/clearBackend';
import { startLoopbackBackend } from '../backend/startBackend';
import { captureScene, type CaptureEnvironment } from '../screenshots/captureScene';
import { VARIANTS, type Scene, type VariantName } from '../screenshots/scene';
import { seedAccounts } from '../seed/accounts';
import { seedBackend } from '../seed/seedBackend';
import { createSeedContext } from '../seed/seedContext';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { registerCleanup, requireProgram, runCommand, runProgram } from './runCommand';

const SCENES_DIRECTORY = path.join(__dirname, '../screenshots/scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const CONCURRENT_PAGE_COUNT = 3;

async function loadScenes(namePattern: RegExp): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map((file) => import(path.join(SCENES_DIRECTORY, file))),
  );
  return modules.flatMap((module) => module.scenes).filter(({ name }) => namePattern.test(name));
}

async function startPreviewServer(): Promise<string> {
  const root = path.join(BUILD_DIRECTORY, 'preview');
  await runProgram('expo', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    root,
    'dev',
  ]);

  const port = await getPort();
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${port}`;
}

/** Returns the number of captures that failed. */
async function captureScenes(
  environment: CaptureEnvironment,
  scenes: Scene[],
  variantNames: VariantName[],
): Promise<number> {
  const queue = scenes.flatMap((scene) =>
    variantNames.map((variantName) => ({ scene, variantName })),
  );
  let failureCount = 0;

  async function drainQueue() {
    for (let job = queue.shift(); job; job = queue.shift()) {
      const fileName = `${job.scene.name}.${job.variantName}.png`;
      try {
        await captureScene(
          environment,
          job.scene,
          job.variantName,
          path.join(OUTPUT_DIRECTORY, fileName),
        );
      } catch (error) {
        failureCount += 1;
        console.error(`${fileName}: ${error}`);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, drainQueue));
  return failureCount;
}

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string' } },
    allowPositionals: true,
  });
  const allVariantNames = Object.keys(VARIANTS) as VariantName[];
  const variantNames = z
    .array(z.enum(allVariantNames))
    .parse(values.variants?.split(',') ?? allVariantNames);
  const scenes = await loadScenes(new RegExp(positionals[0] ?? ''));
  const executablePath =
    process.env.CHROMIUM_PATH ?? requireProgram('chromium', 'Chromium (or CHROMIUM_PATH)');

  const [address, previewOrigin] = await Promise.all([
    startLoopbackBackend(),
    startPreviewServer(),
  ]);
  Object.assign(process.env, getEmulatorVariables(address));
  const browser = await chromium.launch({
    executablePath,
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
    handleSIGINT: false,
  });
  await registerCleanup(() => browser.close());
  const environment = { browser, address, previewOrigin };

  await seedAccounts(createSeedContext(address));
  const emptyScenes = scenes.filter((scene) => scene.hasEmptyBackend);
  let failureCount = await captureScenes(environment, emptyScenes, variantNames);

  await clearBackend(address);
  await seedBackend(address);
  const seededScenes = scenes.filter((scene) => !scene.hasEmptyBackend);
  failureCount += await captureScenes(environment, seededScenes, variantNames);

  console.log(`Wrote ${scenes.length * variantNames.length} screenshots to ${OUTPUT_DIRECTORY}`);
  if (failureCount > 0) throw new Error(`${failureCount} scenes did not reach their state`);
});
