import { randomUUID } from 'node:crypto';

import {
  type Fixture,
  isReadyToPlay,
  isTeamFixture,
  type RecordResultRequest,
  recordResultSchema,
  type ResultEntry,
} from '@cinque/core';
import { drawTournament, reorderDraw } from '@cinque/server/modules/competition/drawService';
import { recordResult } from '@cinque/server/modules/competition/recordResult';
import { loadSchedule } from '@cinque/server/modules/competition/scheduleService';
import { publishStandings } from '@cinque/server/modules/competition/standingService';

import type { TestServer } from '../testServer';
import { createTestTournament, type TestTournament, type TestTournamentOptions } from './tournaments';

/** Goals of the two sides, then their penalties. */
type Score = [number, number] | [number, number, number, number];

export interface DrawnTournament extends TestTournament {
  /** As drawn. `listFixtures` returns the current ones. */
  fixtures: Fixture[];
  listFixtures: () => Promise<Fixture[]>;
  getTeamId: (teamName: string) => string;
  /** Returns the last fixture between two teams. */
  getFixture: (firstName: string, secondName: string) => Promise<Fixture>;
  /** Enters `score`, given in the order of the names, for the last fixture between two teams. */
  playFixture: (firstName: string, secondName: string, score: Score) => Promise<void>;
  /** Plays the fixtures whose teams are known, in order, until none is left or `limit` is reached. The higher seed wins. */
  playFixtures: (limit?: number) => Promise<void>;
}

function buildPlayedResult([scoreA, scoreB, penaltiesA, penaltiesB]: Score): ResultEntry {
  return { status: 'played', scoreA, scoreB, penaltiesA: penaltiesA ?? null, penaltiesB: penaltiesB ?? null };
}

/** Builds a valid body for `PUT /fixtures/:id/result`. */
export function buildResultRequest(fixture: Fixture, result: ResultEntry | Score): RecordResultRequest {
  return recordResultSchema.parse({
    idempotencyKey: randomUUID(),
    baseVersion: fixture.version,
    result: Array.isArray(result) ? buildPlayedResult(result) : result,
  });
}

/** Creates a running tournament whose teams are seeded in their order of entry. */
export async function createDrawnTournament(
  server: TestServer,
  { isPublished = false, ...options }: TestTournamentOptions & { isPublished?: boolean },
): Promise<DrawnTournament> {
  const { context } = server;
  const created = await createTestTournament(server, options);
  const { id: tournamentId, teams } = created.tournament;
  const action = { userId: created.organizer.id, tournamentId };
  const teamIds = teams.map((team) => team.id);
  await drawTournament(context, action);
  if (isPublished) {
    await publishStandings(context, action);
  }
  const tournament = await reorderDraw(context, { ...action, teamIds });

  async function listFixtures(): Promise<Fixture[]> {
    return (await loadSchedule(context, tournamentId)).fixtures;
  }
  function getTeamId(teamName: string): string {
    return requireValue(
      teams.find((team) => team.name === teamName),
      `team ${teamName}`,
    ).id;
  }
  async function getFixture(...names: [string, string]): Promise<Fixture> {
    const fixture = (await listFixtures()).findLast((other) =>
      names.every((name) => isTeamFixture(other, getTeamId(name))),
    );
    return requireValue(fixture, `fixture ${names.join(' v ')}`);
  }
  async function enterScore(fixture: Fixture, firstTeamId: string | undefined, score: Score): Promise<void> {
    const request = buildResultRequest(fixture, fixture.teamAId === firstTeamId ? score : swapSides(score));
    await recordResult(context, { ...action, ...request, fixtureId: fixture.id });
  }
  async function playFixture(firstName: string, secondName: string, score: Score): Promise<void> {
    await enterScore(await getFixture(firstName, secondName), getTeamId(firstName), score);
  }
  async function playFixtures(limit = Infinity): Promise<void> {
    const fixture = (await listFixtures()).find(isReadyToPlay);
    if (fixture && limit > 0) {
      const loserScore = fixture.sequence % 3;
      const higherSeedId = teamIds.find((teamId) => isTeamFixture(fixture, teamId));
      await enterScore(fixture, higherSeedId, [loserScore + 1 + (fixture.sequence % 2), loserScore]);
      await playFixtures(limit - 1);
    }
  }

  const fixtures = await listFixtures();
  return { ...created, tournament, fixtures, listFixtures, getTeamId, getFixture, playFixture, playFixtures };
}

function swapSides(score: Score): Score {
  return score.length === 2 ? [score[1], score[0]] : [score[1], score[0], score[3], score[2]];
}

function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) {
    throw new Error(`${description} does not exist`);
  }
  return value;
}
