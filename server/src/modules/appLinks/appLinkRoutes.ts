import type { Router } from 'express';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';

/** Serves the files with which iOS and Android verify that the app may open this host's invite links. */
export function addAppLinkPublicRoutes(router: Router, { config }: ServiceContext): void {
  const { IOS_APP_ID, androidApp, PUBLIC_URL } = config;
  const invitePathPattern = new URL(`${PUBLIC_URL}/join/*`).pathname;

  router
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      if (IOS_APP_ID === undefined) {
        throw new ApiError(404, 'NOT_FOUND', 'IOS_APP_ID is not set');
      }
      response.json({
        applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': invitePathPattern }] }] },
      });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      if (androidApp === undefined) {
        throw new ApiError(404, 'NOT_FOUND', 'ANDROID_PACKAGE is not set');
      }
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: androidApp.ANDROID_PACKAGE,
            sha256_cert_fingerprints: androidApp.ANDROID_CERT_FINGERPRINTS,
          },
        },
      ]);
    });
}
