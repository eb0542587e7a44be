import { MVP_VOTING_HOURS } from '@cinque/core';
import { closeTournament } from '@cinque/server/modules/mvp/closeTournament';
import { closeDueVotes } from '@cinque/server/modules/mvp/closeVotes';
import { castMvpVote } from '@cinque/server/modules/mvp/mvpService';

import { DEMO_USER_INDEXES } from './demoAccounts';
import { drawInOrder, enterScores, EVENING_TIMETABLE } from './seedCompetitions';
import { getDemoDate, getDemoTime, type SeedContext } from './seedContext';
import { seedTournament } from './seedTournaments';

interface DemoCup {
  name: string;
  /** The offset from today of its one evening. */
  day: number;
  teamNames: string[];
  scores: string;
  votes: { candidateIndex: number; voterIndexes: number[] }[];
}

/** Adds a cup whose MVP is the demo captain, and one in which the demo players have yet to vote. */
export async function seedMvp(context: SeedContext): Promise<void> {
  await seedFinishedCup(context, {
    name: 'Trofeo delle Due Torri',
    day: -30,
    teamNames: ['Dinamo Barca', 'Real Pratello', 'Virtus Reno', 'Savena United'],
    scores: '4-2 5-3 3-3-5-4',
    votes: [
      { candidateIndex: DEMO_USER_INDEXES.captain, voterIndexes: [0, 3, 4, 30, 31, 52] },
      { candidateIndex: 37, voterIndexes: [2, 38, 39, 53] },
      { candidateIndex: 33, voterIndexes: [32, 34] },
    ],
  });
  context.clock.advanceBy({ hours: MVP_VOTING_HOURS });
  await closeDueVotes(context);

  await seedFinishedCup(context, {
    name: 'Notturna del Pratello',
    day: -2,
    teamNames: ['Real Pratello', 'Atletico Navile', 'Borgo City', 'Sporting Murri'],
    scores: '3-1 2-4 5-4',
    votes: [
      { candidateIndex: DEMO_USER_INDEXES.player, voterIndexes: [4, 5, 11, 45] },
      { candidateIndex: 20, voterIndexes: [12, 18, 19, 46] },
    ],
  });
}

async function seedFinishedCup(
  context: SeedContext,
  { name, day, teamNames, scores, votes }: DemoCup,
): Promise<void> {
  context.clock.setTime(getDemoTime(day - 7, '18:00'));
  const action = await seedTournament(context, {
    name,
    organizerIndex: DEMO_USER_INDEXES.organizer,
    venueName: 'Barca',
    format: 'knockout',
    groupSize: null,
    advancePerGroup: null,
    maxTeams: teamNames.length,
    deadlineDay: day - 2,
    startDay: day,
    endDay: day,
    approvedTeamNames: teamNames,
  });
  await drawInOrder(context, action, {
    teamNames,
    settings: { ...EVENING_TIMETABLE, startDate: getDemoDate(day) },
  });
  await enterScores(context, action, scores);
  await closeTournament(context, { ...action, shouldVoidUnplayed: false });

  for (const { candidateIndex, voterIndexes } of votes) {
    const candidateId = context.getUserId(candidateIndex);
    for (const voterIndex of voterIndexes) {
      await castMvpVote(context, { ...action, userId: context.getUserId(voterIndex), candidateId });
    }
  }
}
