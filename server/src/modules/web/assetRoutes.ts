import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import express, { type Router } from 'express';

import { PACKAGE_DIRECTORY } from '../../packageDirectory';

const require = createRequire(import.meta.url);

export function addAssetPublicRoutes(router: Router): void {
  const fontDirectories = [
    dirname(require.resolve('@expo-google-fonts/inter/package.json')),
    dirname(require.resolve('@expo-google-fonts/orbitron/package.json')),
  ];

  router
    .use(
      '/assets/fonts',
      fontDirectories.map((directory) => express.static(directory, { maxAge: '30d' })),
    )
    .use('/assets', express.static(join(PACKAGE_DIRECTORY, 'web/assets')));
}
