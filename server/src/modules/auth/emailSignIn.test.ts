import { generateEmail } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';

import { emailCodeCleanupJob } from './emailCodes';

const server = await setUpTestServer();

async function requestCode(email = generateEmail()) {
  await server.api.post('/auth/email/start', { email });
  return { email, code: server.mailer.getLatestCode(email) };
}

function verifyCode(credentials) {
  return server.api.post('/auth/email/verify', credentials);
}

function alterCode({ email, code }) {
  return { email, code: code === '000000' ? '000001' : '000000' };
}

describe('POST /auth/email/start', () => {
  it('writes the mail in the requested language', async () => {
    await server.api.post('/auth/email/start', { email: generateEmail(), language: 'it' });

    expect(server.mailer.sentMails.at(-1).subject).toMatch(/^\d{6} è il tuo codice Cinque$/);
  });

  it('limits the codes sent to one address', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

    const response = await server.api.post('/auth/email/start', { email });

    expect(response).toMatchObject({ status: 429, data: { code: 'RATE_LIMITED' } });
  });

  it('reports an SMTP outage', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
    vi.spyOn(server.context.logger, 'error').mockImplementationOnce(() => server.context.logger);

    const response = await server.api.post('/auth/email/start', { email: generateEmail() });

    expect(response).toMatchObject({ status: 503, data: { code: 'MAIL_UNAVAILABLE' } });
  });
});

describe('POST /auth/email/verify', () => {
  it('returns a token for a new account without a profile', async () => {
    const credentials = await requestCode();

    const { data } = await verifyCode(credentials);

    const response = await server.api.get('/me', { headers: { Authorization: `Bearer ${data.token}` } });
    expect(response.data).toMatchObject({ email: credentials.email, hasProfile: false });
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const { data: first } = await verifyCode(await requestCode());
    const { email, code } = await requestCode(first.account.email);

    const { data: second } = await verifyCode({ email: ` ${email.toUpperCase()} `, code });

    expect(second.account.id).toBe(first.account.id);
  });

  it('rejects an incorrect code', async () => {
    const response = await verifyCode(alterCode(await requestCode()));

    expect(response).toMatchObject({ status: 400, data: { code: 'SIGN_IN_CODE_INCORRECT' } });
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([
      verifyCode(credentials),
      verifyCode(credentials),
      verifyCode(credentials),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    { failedAttemptCount: 4, expectedStatus: 200 },
    { failedAttemptCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus after $failedAttemptCount failed attempts',
    async ({ failedAttemptCount, expectedStatus }) => {
      const credentials = await requestCode();
      await Promise.all(Array.from({ length: failedAttemptCount }, () => verifyCode(alterCode(credentials))));

      const response = await verifyCode(credentials);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('rejects a code after 10 minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceBy({ minutes: 10 });

    const response = await verifyCode(credentials);

    expect(response.data.code).toBe('SIGN_IN_CODE_EXPIRED');
  });
});

describe('emailCodeCleanupJob', () => {
  it('deletes only expired codes', async () => {
    await requestCode();
    server.clock.advanceBy({ minutes: 10 });
    const { email } = await requestCode();

    await emailCodeCleanupJob.run(server.context);

    expect(await server.context.database.selectFrom('emailCodes').select('email').execute()).toEqual([
      { email },
    ]);
  });
});
