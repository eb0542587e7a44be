import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

it('summarizes a private match for a caller without a session, and names no player', async () => {
  const { match } = await createTestMatch(server, { title: 'Derby', visibility: 'private' });
  const { code } = match.invite;

  const response = await server.api.get(`/invite-previews/${code}`, { params: { language: 'it' } });

  expect(response.data).toEqual({
    code,
    heading: 'Invito alla partita',
    name: 'Derby',
    facts: [expect.stringMatching(/\d\d:00/), 'Campo dei Portici, Bologna', '9 posti liberi'],
  });
});

it('refuses a replaced code', async () => {
  const { match, host } = await createTestMatch(server);
  await host.api.post(`/matches/${match.id}/invite-code`);

  const response = await server.api.get(`/invite-previews/${match.invite.code}`);

  expect(response).toMatchObject({ status: 410, data: { code: 'INVITE_CODE_REPLACED' } });
});
