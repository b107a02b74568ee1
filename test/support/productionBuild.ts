import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'naqous-release-'));
}

/** Runs a build tool without Jest's variables, which would change what it builds. */
export function runTool(program, args, cwd = ROOT_DIRECTORY) {
  const jestVariables = {
    NODE_ENV: undefined,
    JEST_WORKER_ID: undefined,
    EXPO_PUBLIC_USE_RN_FETCH: undefined,
  };
  const env = {
    ...process.env,
    ...jestVariables,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  return execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Exports the production entry for `platform` as Hermes bytecode with its assets. */
export function exportApp(platform) {
  const directory = createTemporaryDirectory();
  // The Hermes compiler has no build for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runTool('npx', ['expo', 'export', '--platform', platform, '--output-dir', directory, ...flags]);

  const { bundle, assets } = JSON.parse(readFileSync(path.join(directory, 'metadata.json')))
    .fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => path.join(directory, asset.path)))];
  return {
    bundle: readFileSync(path.join(directory, bundle)),
    assetByteCount: assetPaths.reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
  };
}
