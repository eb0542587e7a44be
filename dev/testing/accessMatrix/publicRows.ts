import { generateEmail } from '../factories/users';
import { defineRows } from './accessRows';
import { createAccounts } from './accountRows';

export const PUBLIC_ROWS = defineRows('no record', createAccounts, [
  ['GET /health', [200, 200, 200, 200]],
  ['GET /service-info', [200, 200, 200, 200]],
  [
    'GET /legal/:name',
    [200, 200, 200, 200],
    () => ({ params: { name: 'terms' }, query: { language: 'it' } }),
  ],
  ['GET /privacy', [200, 200, 200, 200]],
  ['GET /terms', [200, 200, 200, 200]],
  ['GET /.well-known/apple-app-site-association', [200, 200, 200, 200]],
  ['GET /.well-known/assetlinks.json', [200, 200, 200, 200]],
  [
    'POST /auth/email/start',
    [204, 204, 204, 204],
    () => ({ body: { email: generateEmail(), language: 'en' } }),
  ],
  [
    'POST /auth/email/verify',
    [200, 200, 200, 200],
    async ({ server }) => {
      const email = generateEmail();
      await server.api.post('/auth/email/start', { email });
      return { body: { email, code: server.mailer.getLatestCode(email), language: 'en' } };
    },
  ],
  [
    'POST /auth/social',
    [200, 200, 200, 200],
    ({ server, caller }) => {
      const idToken = server.identityVerifier.apple.issueIdToken({
        subject: caller.id,
        verifiedEmail: generateEmail(),
      });
      return { body: { provider: 'apple', idToken, authorizationCode: 'code', language: 'en' } };
    },
  ],
  ['GET /delete-account', [200, 200, 200, 200]],
  ['POST /delete-account', [200, 200, 200, 200], () => ({ urlEncodedFields: { email: generateEmail() } })],
  // Only the mailed code authorizes the deletion; a session does not replace it.
  [
    'POST /delete-account/confirmation',
    [400, 400, 400, 400],
    ({ owner }) => ({ urlEncodedFields: { email: owner.email, code: '123456' } }),
  ],
]);
