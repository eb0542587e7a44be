import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

const MARKUP_NAME = '<script>alert(1)</script>; "FC"';
const ESCAPED_NAME = '&lt;script&gt;alert(1)&lt;/script&gt;; &quot;FC&quot;';

describe('GET /join/:code', () => {
  it('shows the match and a link that opens the app, for a code in any case', async () => {
    const { match } = await createTestMatch(server, { title: 'Thursday five', visibility: 'private' });

    const { data } = await server.api.get(`/join/${match.invite.code.toLowerCase()}`);

    expect(data).toContain('<h1>Thursday five</h1>');
    expect(data).toContain(`href="cinque://join/${match.invite.code}"`);
  });

  it('names no player', async () => {
    const { match, host } = await createTestMatch(server);

    const { data } = await server.api.get(`/join/${match.invite.code}`);

    expect(data).toContain('9 spots left');
    expect(data).not.toContain(host.displayName);
  });

  it('escapes a team name in the body and the link preview', async () => {
    const { invite } = await createTestTeam(server, { name: MARKUP_NAME });

    const { data } = await server.api.get(`/join/${invite.code}`);

    expect(data).toContain(`<meta property="og:title" content="${ESCAPED_NAME}">`);
    expect(data).not.toContain('<script>');
  });

  it.each([
    ['public', true],
    ['private', false],
  ] as const)('links to the live page of a %s tournament: %s', async (visibility, expected) => {
    const { tournament } = await createTestTournament(server, { visibility });

    const { data } = await server.api.get(`/join/${tournament.invite.code}`);

    expect(data.includes(`/live/${tournament.id}`)).toBe(expected);
  });

  it.each([
    ['public', true],
    ['private', false],
  ] as const)('links to the results of a finished %s tournament: %s', async (visibility, expected) => {
    const { tournament } = await createFinishedTournament(server, { visibility });

    const { status, data } = await server.api.get(`/join/${tournament.invite.code}`);

    expect(status).toBe(410);
    expect(data.includes(`/live/${tournament.id}`)).toBe(expected);
  });

  it('reports a closed event', async () => {
    const { match, host } = await createTestMatch(server);
    await host.api.post(`/matches/${match.id}/cancellation`);

    expect(await server.api.get(`/join/${match.invite.code}`)).toMatchObject({
      status: 410,
      data: expect.stringContaining('<h1>This event is closed</h1>'),
    });
  });

  it.each(['AAAAAA', 'abc', '%00'])('reports the unknown code %s', async (code) => {
    expect(await server.api.get(`/join/${code}`)).toMatchObject({
      status: 404,
      data: expect.stringContaining('We don’t know this code'),
    });
  });

  it('limits the guesses of one client address', async () => {
    const headers = { 'X-Forwarded-For': '192.0.2.7' };
    await Promise.all(Array.from({ length: 60 }, () => server.api.get('/join/AAAAAA', { headers })));

    expect((await server.api.get('/join/AAAAAA', { headers })).status).toBe(429);
    expect((await server.api.get('/join/AAAAAA')).status).toBe(404);
  });
});

describe('GET /live/:id', () => {
  it('escapes the names of teams and of the tournament', async () => {
    const { tournament } = await createDrawnTournament(server, {
      name: MARKUP_NAME,
      teamNames: [MARKUP_NAME, 'B'],
      isPublished: true,
    });

    const { data } = await server.api.get(`/live/${tournament.id}`);

    expect(data).toContain(`<span class="team-name">${ESCAPED_NAME}</span>`);
    expect(data).not.toContain('<script>');
  });

  it.each([true, false])('shows standings only if they are published: %s', async (isPublished) => {
    const { tournament } = await createDrawnTournament(server, { namedTeamCount: 3, isPublished });

    expect((await server.api.get(`/live/${tournament.id}`)).data.includes('<table>')).toBe(isPublished);
  });

  it('shows the champion, and no name or id of a person', async () => {
    const { tournament, organizer, players } = await createFinishedTournament(server);

    const { data } = await server.api.get(`/live/${tournament.id}`);

    expect(data).toContain('Champions');
    const personalValues = [organizer, ...players].flatMap(({ id, displayName }) => [id, displayName]);
    expect(personalValues.filter((value) => data.includes(value))).toEqual([]);
  });

  it('shows the winners of parallel groups', async () => {
    const { tournament } = await createFinishedTournament(server, {
      format: 'groups',
      groupSize: 2,
      namedTeamCount: 2,
    });

    expect((await server.api.get(`/live/${tournament.id}`)).data).toContain('Group winners');
  });

  it('limits the schedule to the selected team', async () => {
    const { tournament } = await createDrawnTournament(server, { namedTeamCount: 4 });

    const { data } = await server.api.get(`/live/${tournament.id}?team=${tournament.teams[0].id}`);

    expect(data.match(/class="fixture"/g)).toHaveLength(3);
  });

  it.each(['', '1234', '00000000-0000-4000-8000-000000000000'])(
    'shows the whole schedule for the team %j',
    async (teamId) => {
      const { tournament } = await createDrawnTournament(server, { namedTeamCount: 4 });

      const { data } = await server.api.get(`/live/${tournament.id}?team=${teamId}`);

      expect(data.match(/class="fixture"/g)).toHaveLength(6);
    },
  );

  it('links to the first unplayed fixture once a round is complete', async () => {
    const { tournament, playFixtures } = await createDrawnTournament(server, { namedTeamCount: 4 });
    await playFixtures(2);

    const { data } = await server.api.get(`/live/${tournament.id}`);

    expect(data).toMatch(/href="#next".*Round 2.*id="next".*Round 3/s);
  });

  it('shows the byes and open slots of a bracket', async () => {
    const { tournament } = await createDrawnTournament(server, { format: 'knockout', namedTeamCount: 6 });

    const { data } = await server.api.get(`/live/${tournament.id}`);

    expect(data.match(/>Bye</g)).toHaveLength(2);
    expect(data).toContain('Winner SF2');
  });

  it.each([{ visibility: 'private' }, { isDraft: true }] as const)(
    'reports a tournament with %o as missing',
    async (options) => {
      const { tournament } = await createTestTournament(server, options);

      expect((await server.api.get(`/live/${tournament.id}`)).status).toBe(404);
      expect((await server.api.get(`/live/${tournament.id}/version`)).status).toBe(404);
    },
  );

  it('answers a truncated link with a page', async () => {
    expect((await server.api.get('/live/1234')).data).toContain('The link may be incomplete');
  });
});

describe('GET /live/:id of a league with more than 128 fixtures', () => {
  // 19 rounds of 10 fixtures.
  const options = { namedTeamCount: 20 };

  async function listShownRounds(path: string): Promise<number[]> {
    const { data } = await server.api.get(path);
    return [...data.matchAll(/class="label">Round (\d+)</g)].map(([, round]) => Number(round));
  }

  it.each(['', '?round=', '?round=abc', '?round=-1'])(
    'starts with the first rounds for the query %j',
    async (query) => {
      const { tournament } = await createDrawnTournament(server, options);

      expect(await listShownRounds(`/live/${tournament.id}${query}`)).toEqual([
        1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
      ]);
    },
  );

  it('shows the page of the latest round with a played fixture', async () => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, options);
    const fixture = fixtures.find(({ round }) => round === 14);
    await organizer.api.put(`/fixtures/${fixture.id}/result`, buildResultRequest(fixture, [1, 0]));

    expect(await listShownRounds(`/live/${tournament.id}`)).toEqual([13, 14, 15, 16, 17, 18, 19]);
  });

  it.each([13, 19, 99_999])('shows the last page for round %i', async (round) => {
    const { tournament } = await createDrawnTournament(server, options);

    expect(await listShownRounds(`/live/${tournament.id}?round=${round}`)).toEqual([
      13, 14, 15, 16, 17, 18, 19,
    ]);
  });

  it('offers each page in the round filter', async () => {
    const { tournament } = await createDrawnTournament(server, options);

    const { data } = await server.api.get(`/live/${tournament.id}`);

    expect(data).toContain('<option value="1" selected>Round 1 – Round 12</option>');
    expect(data).toContain('<option value="13" >Round 13 – Round 19</option>');
  });

  it('counts the fixtures of all pages in the progress', async () => {
    const { tournament, playFixtures } = await createDrawnTournament(server, options);
    await playFixtures(1);

    expect((await server.api.get(`/live/${tournament.id}?round=13`)).data).toContain('1 of 190 played');
  });

  it('shows every round of the selected team', async () => {
    const { tournament } = await createDrawnTournament(server, options);

    expect(await listShownRounds(`/live/${tournament.id}?team=${tournament.teams[0].id}`)).toHaveLength(19);
  });
});

describe('the page layout', () => {
  it.each([
    ['it-IT,it;q=0.9,en;q=0.8', 'it'],
    ['de-DE,en;q=0.8,it;q=0.5', 'en'],
    ['fr', 'en'],
  ])('answers Accept-Language %s in %s', async (acceptLanguage, expected) => {
    const { data } = await server.api.get('/join/AAAAAA', { headers: { 'Accept-Language': acceptLanguage } });

    expect(data).toContain(`<html lang="${expected}">`);
  });

  it('forbids inline scripts', async () => {
    const { headers } = await server.api.get('/join/AAAAAA');

    expect(headers['content-security-policy']).toContain("script-src 'self';");
  });

  it('serves every font and picture that its stylesheet names', async () => {
    const { data } = await server.api.get('/assets/site.css');
    const paths = [...data.matchAll(/url\('(.+?)'\)/g)].map(([, path]) => `/assets/${path}`);

    const responses = await Promise.all(paths.map((path) => server.api.head(path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});
