import { getStorePath } from '@huacal/contract';
import { Router } from 'express';
import type { Context } from '../core/context';

const APP_ID = 'mx.huacal.app';

/** The files by which Android and iOS verify that the app may open this server's store links. */
export function appLinkFiles({
  appSigners: { androidFingerprints, appleTeamId } = {},
}: Context): Router {
  const router = Router();
  if (androidFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: androidFingerprints,
    };
    router.get('/.well-known/assetlinks.json', (_req, res) =>
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
  if (appleTeamId) {
    const details = [
      { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': getStorePath('*') }] },
    ];
    router.get('/.well-known/apple-app-site-association', (_req, res) =>
      res.json({ applinks: { details } }),
    );
  }
  return router;
}
