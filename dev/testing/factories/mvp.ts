import { closeTournament } from '@cinque/server/modules/mvp/closeTournament';
import type { AxiosResponse } from 'axios';

import type { TestServer } from '../testServer';
import { createDrawnTournament } from './competition';
import type { TestTournament, TestTournamentOptions } from './tournaments';
import type { TestUser } from './users';

interface FinishedTournament extends TestTournament {
  /** By team, each captain first. */
  players: TestUser[];
  castVote: (voter: TestUser, candidate: TestUser) => Promise<AxiosResponse>;
}

/** Plays and closes a knockout, by default of two teams. The first team wins, and MVP voting is open. */
export async function createFinishedTournament(
  server: TestServer,
  options: TestTournamentOptions = {},
): Promise<FinishedTournament> {
  const drawn = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 2,
    ...options,
  });
  await drawn.playFixtures();
  const tournament = await closeTournament(server.context, {
    userId: drawn.organizer.id,
    tournamentId: drawn.tournament.id,
    shouldVoidUnplayed: false,
  });

  return {
    ...drawn,
    tournament,
    players: drawn.registeredTeams.flatMap(({ captain, members }) => [captain, ...members]),
    castVote: (voter, candidate) =>
      voter.api.post(`/tournaments/${tournament.id}/mvp/votes`, { candidateId: candidate.id }),
  };
}
