import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiError } from '../../errors.ts';

/** iOS and Android read these files before they let the app use passkeys of the PUBLIC_URL host. */
export const associationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { IOS_APP_ID, ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = app.context.config;

  app.get('/.well-known/apple-app-site-association', { schema: { hide: true, security: [] } }, () => {
    if (!IOS_APP_ID) {
      throw new ApiError('not_found', 'IOS_APP_ID is not set');
    }
    return { webcredentials: { apps: [IOS_APP_ID] } };
  });

  app.get('/.well-known/assetlinks.json', { schema: { hide: true, security: [] } }, () => {
    if (!ANDROID_PACKAGE_NAME) {
      throw new ApiError('not_found', 'ANDROID_PACKAGE_NAME is not set');
    }
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  });
};
