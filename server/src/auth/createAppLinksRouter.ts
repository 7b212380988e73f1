import { Router } from 'express';
import { APPLICATION_ID } from '../billing/products.ts';
import { ProblemError } from '../http/problems.ts';
import { APPLE_CALLBACK_PATH } from './providers/appleProvider.ts';
import type { IdentitySettings } from './providers/identitySettings.ts';
import { serveOpenAppPage } from './serveOpenAppPage.ts';

const SIGN_IN_LINK_PATH = '/auth/open';

function buildAppleAssociation({ appleTeamId }: IdentitySettings): object {
  if (!appleTeamId) throw new ProblemError('notFound', { detail: 'APPLE_TEAM_ID is not set' });
  const appIDs = [`${appleTeamId}.${APPLICATION_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': SIGN_IN_LINK_PATH }] }] } };
}

function buildAssetLinks({ androidCertificateFingerprints }: IdentitySettings): object[] {
  if (!androidCertificateFingerprints) {
    throw new ProblemError('notFound', { detail: 'ANDROID_CERTIFICATE_FINGERPRINTS is not set' });
  }
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: androidCertificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Serves the URLs through which a sign-in returns to the app. */
export function createAppLinksRouter(settings: IdentitySettings): Router {
  const router = Router();
  router.get(SIGN_IN_LINK_PATH, serveOpenAppPage);
  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAssociation(settings));
  });
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAssetLinks(settings));
  });
  // The Android library reads the result from Apple's form. A 204 keeps its WebView on that page.
  router.post(APPLE_CALLBACK_PATH, (_request, response) => {
    response.status(204).end();
  });
  return router;
}
