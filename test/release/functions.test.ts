import { cpSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, ROOT_DIRECTORY, runTool } from '@/test/support/productionBuild';

test('the functions build installs and loads outside the workspace', () => {
  const directory = createTemporaryDirectory();
  runTool('npm', ['run', 'build', '--workspace', 'functions']);
  for (const entry of ['package.json', 'build']) {
    cpSync(path.join(ROOT_DIRECTORY, 'functions', entry), path.join(directory, entry), {
      recursive: true,
    });
  }
  runTool('npm', ['install', '--omit=dev', '--no-audit', '--prefer-offline'], directory);

  const names = runTool('node', ['--print', 'Object.keys(require("./")).join()'], directory);

  expect(names.trim().split(',')).toEqual(
    expect.arrayContaining(['pages', 'saveItem', 'submitReport']),
  );
});
