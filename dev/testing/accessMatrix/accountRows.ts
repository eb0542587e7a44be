import { randomUUID } from 'node:crypto';

import { DEFAULT_SPORT } from '@cinque/core';
import { enableCalendarFeed } from '@cinque/server/modules/calendar/calendarService';

import { CITY_IDS } from '../../seed/demoCities';
import { buildDocumentsRequest, fetchImagePath } from '../factories/documents';
import { buildMatchRequest } from '../factories/matches';
import { createTestImage, createTestMedia } from '../factories/media';
import { buildTeamRequest } from '../factories/teams';
import { buildTournamentRequest } from '../factories/tournaments';
import { createTestUser } from '../factories/users';
import { BOLOGNA_CENTER, buildVenueRequest } from '../factories/venues';
import type { TestServer } from '../testServer';
import { defineRows, type Scenario } from './accessRows';
import type { RequestInput } from './sendRequest';

const ID = 'b7d3a1c2-5f0e-4c8b-9a6d-2e4f6a8c0b1d';
const INSTANT = '2030-01-01T00:00:00.000Z';
const AREA_FILTER = { sport: DEFAULT_SPORT, cityId: CITY_IDS.bologna, radiusKm: 25 };
const DISCOVER_FILTER = {
  ...BOLOGNA_CENTER,
  sport: DEFAULT_SPORT,
  radiusKm: 10,
  minLevel: 1,
  maxLevel: 5,
  order: 'soonest',
};
const PROFILE = {
  displayName: 'Marco Rossi',
  sports: [DEFAULT_SPORT],
  level: 3,
  homeCityId: CITY_IDS.bologna,
  photoKey: null,
};

export async function createAccounts(server: TestServer): Promise<Scenario> {
  return { member: await createTestUser(server), owner: await createTestUser(server), params: {} };
}

async function createOtherPlayer(server: TestServer): Promise<Scenario> {
  return { ...(await createAccounts(server)), params: { id: (await createTestUser(server)).id } };
}

async function createUpload(server: TestServer): Promise<Scenario & { params: { key: string } }> {
  const accounts = await createAccounts(server);
  return { ...accounts, params: { key: await createTestMedia(server, accounts.owner, 'gallery_photo') } };
}

function buildPageInput(cursor: unknown, filter: object = {}): RequestInput {
  return { cursor, query: { ...filter, limit: 10 } };
}

export const ACCOUNT_ROWS = [
  ...defineRows("the caller's own account", createAccounts, [
    ['GET /me', [401, 200, 200, 200]],
    ['GET /home', [401, 200, 200, 200]],
    ['GET /me/export', [401, 200, 200, 200]],
    ['GET /me/deletion-preview', [401, 200, 200, 200]],
    ['GET /me/blocks', [401, 200, 200, 200]],
    ['GET /me/calendar-feed', [401, 200, 200, 200]],
    ['GET /me/documents', [401, 200, 200, 200]],
    ['GET /me/document-views', [401, 200, 200, 200], () => buildPageInput(9)],
    ['GET /me/matches', [401, 200, 200, 200], () => buildPageInput([INSTANT, ID], { period: 'past' })],
    ['GET /me/teams', [401, 200, 200, 200]],
    ['GET /me/tournaments', [401, 200, 200, 200], () => buildPageInput([false, 9, ID])],
    ['GET /me/rank', [401, 200, 200, 200], () => ({ query: AREA_FILTER })],
    ['GET /me/rating-comments', [401, 200, 200, 200], () => buildPageInput([INSTANT, ID])],
    ['GET /me/push-preferences', [401, 200, 200, 200]],
    [
      'GET /notifications',
      [401, 200, 200, 200],
      () => buildPageInput({ createdAt: INSTANT, id: 9 }, { language: 'it' }),
    ],
    ['GET /notifications/unread', [401, 200, 200, 200]],
    ['GET /threads', [401, 200, 200, 200], () => buildPageInput({ lastActivityAt: INSTANT, id: ID })],
    ['GET /threads/statuses', [401, 200, 200, 200]],
    ['GET /cities', [401, 200, 200, 200], () => ({ query: { text: 'Bologna', countryCode: 'IT' } })],
    ['GET /cities/enclosing', [401, 200, 200, 200], () => ({ query: { ...BOLOGNA_CENTER } })],
    [
      'GET /venues',
      [401, 200, 200, 200],
      () => ({ query: { ...BOLOGNA_CENTER, text: 'Campo', sport: DEFAULT_SPORT } }),
    ],
    ['GET /discover', [401, 200, 200, 200], () => buildPageInput([9, ID], DISCOVER_FILTER)],
    ['GET /teams', [401, 200, 200, 200], () => buildPageInput(['Real', ID], { name: 'Real' })],
    [
      'GET /leaderboard',
      [401, 200, 200, 200],
      () => buildPageInput({ rank: 9, reputation: 4, ratingCount: 9, id: ID }, AREA_FILTER),
    ],
    ['PUT /me/profile', [401, 200, 200, 200], () => ({ body: PROFILE })],
    ['PUT /me/language', [401, 200, 200, 200], () => ({ body: { language: 'it' } })],
    ['PUT /me/calendar-feed', [401, 200, 200, 200]],
    ['DELETE /me/calendar-feed', [401, 204, 204, 204]],
    [
      'PUT /me/documents',
      [401, 204, 204, 204],
      async ({ server, caller }) => ({
        body: await buildDocumentsRequest(server, caller, { shareWithTournamentId: undefined }),
      }),
    ],
    ['DELETE /me/documents', [401, 204, 204, 204]],
    ['PUT /me/push-device', [401, 204, 204, 204], () => ({ body: { gateway: 'fcm', token: randomUUID() } })],
    ['PUT /me/push-preferences', [401, 200, 200, 200], () => ({ body: { message: false } })],
    ['PUT /notifications/read', [401, 204, 204, 204], () => ({ body: { lastId: 9 } })],
    [
      'POST /media',
      [401, 201, 201, 201],
      async () => ({
        multipartFields: {
          purpose: 'crest',
          file: new File([await createTestImage().png().toBuffer()], 'crest.png'),
        },
      }),
    ],
    ['POST /venues', [401, 201, 201, 201], () => ({ body: buildVenueRequest({ pin: BOLOGNA_CENTER }) })],
    [
      'POST /matches',
      [401, 201, 201, 201],
      async ({ server }) => ({
        body: await buildMatchRequest(server, {
          costCents: 6000,
          repeatsWeekly: true,
          previousMatchId: undefined,
        }),
      }),
    ],
    ['POST /teams', [401, 201, 201, 201], () => ({ body: buildTeamRequest() })],
    [
      'POST /tournaments',
      [401, 201, 201, 201],
      async ({ server }) => ({ body: await buildTournamentRequest(server, { format: 'mixed' }) }),
    ],
    ['DELETE /auth/session', [401, 204, 204, 204]],
    ['DELETE /me', [401, 204, 204, 204]],
  ]),

  ...defineRows('another player', createOtherPlayer, [
    ['GET /players/:id', [401, 200, 200, 200]],
    ['PUT /me/blocks/:id', [401, 200, 200, 200]],
    ['DELETE /me/blocks/:id', [401, 200, 200, 200]],
  ]),

  ...defineRows("the owner's unattached upload", createUpload, [
    ['GET /media/:key', [401, 404, 404, 200], () => ({ query: { variant: 'thumbnail' } })],
    ['GET /media/:key/link', [401, 404, 404, 200]],
    ['GET /media/:key/content', [403, 403, 403, 403]],
  ]),

  ...defineRows('a secret link of the owner', createUpload, [
    [
      'GET /media/:key/content',
      [200, 200, 200, 200],
      async ({ server, owner, params }) => {
        const url = new URL(await fetchImagePath(owner, params.key), server.url);
        return { query: Object.fromEntries(url.searchParams) };
      },
    ],
    [
      'GET /calendar/:token.ics',
      [200, 200, 200, 200],
      async ({ server, owner }) => {
        const { url } = await enableCalendarFeed(server.context, owner.id);
        return { params: { token: url?.match(/([^/]+)\.ics$/)?.[1] } };
      },
    ],
  ]),
];
