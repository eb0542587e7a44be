import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { ROOT_DIRECTORY } from '../environment';

// Metro writes paths from the repository's root, and esbuild from its output directory.
const NON_PRODUCTION_PATH = /^[./]*(dev|e2e|bench|mobile\/tests)\/|@cinque\/(dev|phone|preview)\//;

/** Returns the modules of every bundle in `outputDirectory`, which `npm run build` has written. */
async function listBundledModules(outputDirectory: string): Promise<string[]> {
  const directory = join(ROOT_DIRECTORY, outputDirectory);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(mapNames.map((name) => readFile(join(directory, name), 'utf8')));
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

describe('the compiled server', () => {
  it('holds no development or test module', async () => {
    const paths = await listBundledModules('server/dist');

    expect(paths).toContain('../../core/src/rules/inviteCodes.ts');
    expect(paths.filter((path) => NON_PRODUCTION_PATH.test(path))).toEqual([]);
  });
});

describe.each(['ios', 'android'])('the %s bundle', async (platform) => {
  const paths = await listBundledModules(`mobile/dist/_expo/static/js/${platform}`);

  it('holds no development or test module', () => {
    expect(paths).toContain('/core/src/rules/inviteCodes.ts');
    expect(paths.filter((path) => NON_PRODUCTION_PATH.test(path))).toEqual([]);
  });

  it('holds no browser renderer', () => {
    expect(paths.filter((path) => /node_modules\/react-(dom|native-web)\//.test(path))).toEqual([]);
  });

  it("holds Socket.IO's transport for the global WebSocket, not the one for Node.js", () => {
    expect(paths.filter((path) => /engine\.io-client\/.+\/websocket\b/.test(path))).toEqual([
      expect.stringMatching(/websocket\.js$/),
    ]);
  });

  it("holds axios's XMLHttpRequest build, not the one for Node.js", () => {
    expect(paths.filter((path) => path.includes('/axios/'))).toEqual([
      expect.stringMatching(/axios\/dist\/(esm|browser)\//),
    ]);
  });
});
