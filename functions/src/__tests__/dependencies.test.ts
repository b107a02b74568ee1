import { isBuiltin } from 'node:module';

import { buildSync } from 'esbuild';

import { dependencies } from '../../package.json';

// In the workspace a package of the app also resolves. A deployment installs only these.
test('functions/package.json lists every package that the bundle requires', () => {
  const { metafile } = buildSync({
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);

  expect([...new Set(packageNames)].sort()).toEqual(Object.keys(dependencies).sort());
});
