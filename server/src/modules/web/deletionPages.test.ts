import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { getTournamentDetail } from '../tournaments/tournamentDetail';

const server = await setUpTestServer();

function submitEmail(email: string, language = 'en') {
  return server.api.post('/delete-account', new URLSearchParams({ email }), {
    headers: { 'Accept-Language': language },
  });
}

async function requestCode(email: string) {
  await submitEmail(email);
  return { email, code: server.mailer.getLatestCode(email) };
}

function submitCode(fields: Record<string, string>) {
  return server.api.post('/delete-account/confirmation', new URLSearchParams(fields));
}

describe('POST /delete-account', () => {
  it('mails a code that names its purpose, in the language of the browser', async () => {
    await submitEmail(' Anna.Verdi@Example.com ', 'it');

    expect(server.mailer.sentMails.at(-1)).toMatchObject({
      to: 'anna.verdi@example.com',
      subject: expect.stringContaining('eliminare il tuo account'),
    });
  });

  it('shows an invalid email again, escaped, with the reason', async () => {
    const { data } = await submitEmail('"><b>anna');

    expect(data).toContain('value="&quot;&gt;&lt;b&gt;anna"');
    expect(data).toContain('Enter an email like');
  });

  it('rejects a request without a body', async () => {
    expect((await server.api.post('/delete-account')).status).toBe(400);
  });

  it('mails a code that cannot sign in', async () => {
    const response = await server.api.post('/auth/email/verify', await requestCode(generateEmail()));

    expect(response.data.code).toBe('SIGN_IN_CODE_EXPIRED');
  });
});

describe('POST /delete-account/confirmation', () => {
  it('deletes the account for a code pasted with spaces', async () => {
    const user = await createTestUser(server);
    const { email, code } = await requestCode(user.email);

    await submitCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` });

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('shows the same pages whether or not the account exists', async () => {
    async function collectPages(email: string) {
      const codePage = await submitEmail(email);
      const finalPage = await submitCode({ email, code: server.mailer.getLatestCode(email) });
      return [codePage, finalPage].map(({ status, data }) => [status, data.replaceAll(email, '')]);
    }
    const user = await createTestUser(server);

    expect(await collectPages(generateEmail())).toEqual(await collectPages(user.email));
  });

  it('keeps the account for an incorrect code', async () => {
    const user = await createTestUser(server);
    const { email, code } = await requestCode(user.email);

    const { data } = await submitCode({ email, code: code === '000000' ? '111111' : '000000' });

    expect(data).toContain('That code isn’t right.');
    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('rejects a sign-in code', async () => {
    const { email } = await createTestUser(server);
    await server.api.post('/auth/email/start', { email });

    expect((await submitCode({ email, code: server.mailer.getLatestCode(email) })).status).toBe(400);
  });

  it('rejects a used code', async () => {
    const fields = await requestCode(generateEmail());
    await submitCode(fields);

    expect((await submitCode(fields)).data).toContain('That code no longer works.');
  });

  it('names the tournament of a sole organizer', async () => {
    const { organizer } = await createTestTournament(server, { name: 'Coppa <Reno>' });

    const response = await submitCode(await requestCode(organizer.email));

    expect(response).toMatchObject({ status: 409, data: expect.stringContaining('Coppa &lt;Reno&gt;') });
  });

  it('cancels that tournament on a second confirmation with the same code', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const fields = await requestCode(organizer.email);
    await submitCode(fields);

    await submitCode({ ...fields, shouldCancelTournaments: 'true' });

    expect(await getTournamentDetail(server.context, tournament.id)).toMatchObject({
      status: 'cancelled',
      organizers: [{ displayName: '' }],
    });
  });
});
