import { getMatchEnd } from '@cinque/core';
import { createTestMatch, finishTestMatch, reloadMatch } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations, listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest, createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';
import { continueDueSeries } from './weeklySeries';

const server = await setUpTestServer();

// Rome moved from UTC+2 to UTC+1 on 25 October 2026, between these two Thursdays at 21:00.
const FIRST_START = '2026-10-22T19:00:00.000Z';
const SECOND_START = '2026-10-29T20:00:00.000Z';

function createSeries(options = {}) {
  server.clock.setTime('2026-10-20T10:00:00Z');
  return createTestMatch(server, {
    startsAt: FIRST_START,
    repeatsWeekly: true,
    visibility: 'private',
    ...options,
  });
}

async function runJobAt(time: Date) {
  server.clock.setTime(time);
  await continueDueSeries(server.context);
}

async function getNextMatch(match) {
  return reloadMatch(server, { id: (await reloadMatch(server, match)).nextMatchId });
}

async function listUpcomingStarts(user) {
  return (await user.api.get('/home')).data.upcomingMatches.map(({ startsAt }) => startsAt);
}

describe('continueDueSeries', () => {
  it('does nothing before the scheduled end', async () => {
    const { host } = await createSeries();

    await runJobAt(addMinutes(FIRST_START, 59));

    expect(await listUpcomingStarts(host)).toEqual([FIRST_START]);
  });

  it('copies the settings to the same local time next week', async () => {
    const settings = {
      title: 'Thursday five',
      capacity: 12,
      level: 4,
      costCents: 7000,
      visibility: 'private',
    };
    const { match } = await createSeries(settings);

    await runJobAt(getMatchEnd(match));

    expect(await getNextMatch(match)).toMatchObject({
      ...settings,
      venue: match.venue,
      startsAt: SECOND_START,
      repeatsWeekly: true,
    });
  });

  it('creates one match in concurrent runs', async () => {
    const { match, host } = await createSeries();

    await Promise.all([runJobAt(getMatchEnd(match)), runJobAt(getMatchEnd(match))]);

    expect(await listUpcomingStarts(host)).toEqual([SECOND_START]);
  });

  it('creates one match despite a concurrent final score', async () => {
    const { match, host } = await createSeries();

    await Promise.all([runJobAt(getMatchEnd(match)), finishTestMatch(server, match)]);

    expect(await listUpcomingStarts(host)).toEqual([SECOND_START]);
  });

  it('skips the weeks that passed while no server ran', async () => {
    const { host } = await createSeries();

    await runJobAt(addDays(FIRST_START, 15));

    expect(await listUpcomingStarts(host)).toEqual(['2026-11-12T20:00:00.000Z']);
  });

  it('invites everyone who played, waited or was invited', async () => {
    const { match, players } = await createSeries({ capacity: 2, participantCount: 3 });
    const invitee = await createTestUser(server);
    await createTestInvitations(server, match, [invitee]);

    await runJobAt(getMatchEnd(match));

    for (const user of [...players, invitee]) {
      expect((await user.api.get('/home')).data.invitedMatches).toMatchObject([{ startsAt: SECOND_START }]);
    }
  });

  it.each([
    { visibility: 'private', expectedCount: 1 },
    { visibility: 'public', expectedCount: 0 },
  ])(
    'sends $expectedCount invitations to a player who left a $visibility series',
    async ({ visibility, expectedCount }) => {
      const { match, players } = await createSeries({ visibility, participantCount: 2 });
      await players[0].api.delete(`/matches/${match.id}/participants/me`);

      await runJobAt(getMatchEnd(match));

      expect((await players[0].api.get('/home')).data.invitedMatches).toHaveLength(expectedCount);
    },
  );

  it('pauses the series of a suspended host', async () => {
    const { match, host } = await createSeries();
    await runModerationCommand(server.context, ['suspend', host.id]);

    await runJobAt(getMatchEnd(match));

    expect((await reloadMatch(server, match)).nextMatchId).toBeNull();
  });

  it('gives a spot only to the host', async () => {
    const { match, host } = await createSeries({ participantCount: 2 });

    await runJobAt(getMatchEnd(match));

    expect((await getNextMatch(match)).participants).toMatchObject([{ user: { id: host.id } }]);
  });

  it('gives no spot to a host who stepped out', async () => {
    const { match, host } = await createSeries();
    await host.api.delete(`/matches/${match.id}/participants/me`);

    await runJobAt(getMatchEnd(match));

    expect((await getNextMatch(match)).participants).toEqual([]);
  });
});

describe('a series that nobody joins', () => {
  /** Runs the job at the end of `weekCount` successive matches, and returns the latest match of the series. */
  async function advanceWeeks(firstMatch, weekCount: number) {
    let match = firstMatch;
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      await runJobAt(getMatchEnd(match));
      const { id, nextMatchId } = await reloadMatch(server, match);
      match = await reloadMatch(server, { id: nextMatchId ?? id });
    }
    return match;
  }

  // The job would otherwise also continue the series of earlier tests, week after week.
  beforeEach(() => server.database.updateTable('matches').set({ repeatsWeekly: false }).execute());

  it.each([
    { weekCount: 7, repeatsWeekly: true },
    { weekCount: 8, repeatsWeekly: false },
  ])('has repeatsWeekly $repeatsWeekly after $weekCount weeks', async ({ weekCount, repeatsWeekly }) => {
    const { match } = await createSeries();

    expect(await advanceWeeks(match, weekCount)).toMatchObject({ repeatsWeekly, nextMatchId: null });
  });

  it('notifies its host when it ends', async () => {
    const { match, host } = await createSeries();

    await advanceWeeks(match, 8);

    expect(await listNotificationsOfType(server, host, 'match_series_ended')).toHaveLength(1);
  });

  it('closes its code when it ends', async () => {
    const { match, host } = await createSeries();

    await advanceWeeks(match, 8);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.code).toBe('EVENT_CLOSED');
  });

  it('continues if one of the 8 matches had another player', async () => {
    const { match } = await createSeries({ participantCount: 2 });

    expect((await advanceWeeks(match, 8)).repeatsWeekly).toBe(true);
  });

  it('continues if one of the 8 matches has a score', async () => {
    const { match } = await createSeries();
    await finishTestMatch(server, match);

    expect((await advanceWeeks(match, 8)).repeatsWeekly).toBe(true);
  });
});

describe('an edit of a weekly match', () => {
  const WEDNESDAY_START = '2026-10-21T18:00:00.000Z';

  function editMatch({ match, host }, changes) {
    return host.api.put(`/matches/${match.id}`, { ...match, venueId: match.venue.id, ...changes });
  }

  it('carries over to the next match', async () => {
    const series = await createSeries();
    await editMatch(series, { startsAt: WEDNESDAY_START, capacity: 12 });

    await runJobAt(getMatchEnd(series.match));

    expect(await getNextMatch(series.match)).toMatchObject({
      startsAt: '2026-10-28T19:00:00.000Z',
      capacity: 12,
    });
  });

  it('leaves the next match as usual after several one-off edits', async () => {
    const series = await createSeries();
    const { id: venueId } = await createTestVenue(server);
    await editMatch(series, { startsAt: WEDNESDAY_START, isOneOff: true });
    await editMatch(series, { startsAt: WEDNESDAY_START, venueId, capacity: 12, isOneOff: true });

    await runJobAt(addMinutes(WEDNESDAY_START, 60));

    expect(await getNextMatch(series.match)).toMatchObject({
      startsAt: SECOND_START,
      venue: series.match.venue,
      capacity: 10,
    });
  });

  it('continues after a match that was postponed by a week and then skipped', async () => {
    const series = await createSeries();
    await editMatch(series, { startsAt: SECOND_START, isOneOff: true });

    await series.host.api.post(`/matches/${series.match.id}/skip`);

    expect(await listUpcomingStarts(series.host)).toEqual(['2026-11-05T20:00:00.000Z']);
  });

  it('keeps the usual venue when its creator deletes their account', async () => {
    const creator = await createTestUser(server);
    const venueId = (await creator.api.post('/venues', buildVenueRequest())).data.id;
    const series = await createSeries({ venueId });
    await editMatch(series, { venueId: (await createTestVenue(server)).id, isOneOff: true });
    await creator.api.delete('/me');

    await runJobAt(getMatchEnd(series.match));

    expect((await getNextMatch(series.match)).venue.id).toBe(venueId);
  });
});

describe('the code of a series', () => {
  it('opens the next match after a score that precedes the job', async () => {
    const { match, host } = await createSeries();

    const { nextMatchId } = await finishTestMatch(server, match);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.targetId).toBe(nextMatchId);
  });

  it('opens the next match after a score that follows the job', async () => {
    const { match, host } = await createSeries();
    await runJobAt(getMatchEnd(match));

    const { nextMatchId } = await finishTestMatch(server, match);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.targetId).toBe(nextMatchId);
  });

  it('opens the next match after a skipped week', async () => {
    const { match, host } = await createSeries();

    const { nextMatchId } = (await host.api.post(`/matches/${match.id}/skip`)).data;

    expect((await host.api.post('/invite-redemptions', match.invite)).data).toEqual({
      targetType: 'match',
      targetId: nextMatchId,
    });
  });
});

describe('POST /matches/:id/skip', () => {
  it('skips one week, despite a retry', async () => {
    const { match, host } = await createSeries();

    await host.api.post(`/matches/${match.id}/skip`);
    const retryResponse = await host.api.post(`/matches/${match.id}/skip`);

    expect(retryResponse.data.status).toBe('cancelled');
    expect(await listUpcomingStarts(host)).toEqual([SECOND_START]);
  });

  it("lists next week's invitation above the cancellation", async () => {
    const { match, host, players } = await createSeries({ participantCount: 2 });

    await host.api.post(`/matches/${match.id}/skip`);

    const response = await players[0].api.get('/notifications', { params: { language: 'en' } });
    expect(response.data.items).toMatchObject([{ type: 'match_invited' }, { type: 'match_cancelled' }]);
  });

  it('rejects a one-off match', async () => {
    const { match, host } = await createTestMatch(server);

    const response = await host.api.post(`/matches/${match.id}/skip`);

    expect(response).toMatchObject({ status: 409, data: { code: 'MATCH_NOT_WEEKLY' } });
  });
});

describe('PUT /matches/:id/repeat', () => {
  it.each([
    { repeatsWeekly: true, expectedStarts: [SECOND_START] },
    { repeatsWeekly: false, expectedStarts: [] },
  ])('decides whether a match follows: $repeatsWeekly', async ({ repeatsWeekly, expectedStarts }) => {
    const { match, host } = await createSeries({ repeatsWeekly: !repeatsWeekly });

    await host.api.put(`/matches/${match.id}/repeat`, { repeatsWeekly });
    await runJobAt(getMatchEnd(match));

    expect(await listUpcomingStarts(host)).toEqual(expectedStarts);
  });
});
