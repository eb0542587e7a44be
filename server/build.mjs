import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/commands/*Command.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // @cinque/core is TypeScript source, so it is inlined; other dependencies load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@cinque/core'),
});
