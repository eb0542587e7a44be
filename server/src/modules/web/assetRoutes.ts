import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import express, { Router } from 'express';

import { PACKAGE_DIRECTORY } from '../../packageDirectory';

const require = createRequire(import.meta.url);

export function createAssetPublicRouter(): Router {
  const fontDirectories = [
    dirname(require.resolve('@expo-google-fonts/inter/package.json')),
    dirname(require.resolve('@expo-google-fonts/orbitron/package.json')),
  ];

  return Router()
    .use(
      '/assets/fonts',
      fontDirectories.map((directory) => express.static(directory, { maxAge: '30d' })),
    )
    .use('/assets', express.static(join(PACKAGE_DIRECTORY, 'web/assets')));
}
