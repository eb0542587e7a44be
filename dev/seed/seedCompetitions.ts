import { randomUUID } from 'node:crypto';

import {
  isReadyToPlay,
  type OneDaySettings,
  recordResultSchema,
  type TimetableSettings,
  toFixtureResult,
} from '@cinque/core';
import { drawTournament, reorderDraw } from '@cinque/server/modules/competition/drawService';
import { recordResult } from '@cinque/server/modules/competition/recordResult';
import { loadSchedule } from '@cinque/server/modules/competition/scheduleService';
import { publishStandings } from '@cinque/server/modules/competition/standingService';
import { saveTimetable } from '@cinque/server/modules/timetables/timetableService';
import { addNamedTeams } from '@cinque/server/modules/tournaments/namedTeams';
import type { TournamentAction } from '@cinque/server/modules/tournaments/tournamentAccess';
import { getTournamentDetail } from '@cinque/server/modules/tournaments/tournamentDetail';
import { addMinutes } from 'date-fns/addMinutes';

import { DEMO_USER_INDEXES } from './demoAccounts';
import { buildDemoScorers } from './demoScorers';
import { getDemoDate, getDemoTime, type SeedContext } from './seedContext';
import { seedTournament } from './seedTournaments';

export const EVENING_TIMETABLE: Omit<OneDaySettings, 'startDate'> = {
  mode: 'one_day',
  pitchCount: 2,
  matchMinutes: 25,
  changeoverMinutes: 5,
  firstKickOffTime: '19:00',
  lastKickOffTime: '20:30',
  minRestMinutes: 0,
  hasRestBreaks: false,
};

export async function seedCompetitions(context: SeedContext): Promise<void> {
  await seedLeague(context);
  await seedKnockout(context);
  await seedGroupStage(context);
}

/** Plays two of the three group rounds. Head-to-head decides second place in group B. */
async function seedGroupStage(context: SeedContext): Promise<void> {
  const { id: tournamentId } = await context.database
    .selectFrom('tournaments')
    .select('id')
    .where('name', '=', 'Coppa dei Portici')
    .executeTakeFirstOrThrow();
  const action = { userId: context.getUserId(DEMO_USER_INDEXES.organizer), tournamentId };

  context.clock.setTime(getDemoTime(-3, '21:10'));
  await drawInOrder(context, action, {
    teamNames: [
      'Real Pratello',
      'Savena United',
      'Sporting Murri',
      'Borgo City',
      'Atletico Navile',
      'Virtus Reno',
      'Dinamo Barca',
      'Cirenaica FC',
    ],
    settings: { ...EVENING_TIMETABLE, startDate: getDemoDate(-1) },
  });
  await publishStandings(context, action);
  await enterScores(context, action, '4-0 3-1 2-1 1-2 1-2 3-2 3-2 2-0');
  await saveTimetable(context, {
    ...action,
    settings: { ...EVENING_TIMETABLE, startDate: getDemoDate(1), firstKickOffTime: '10:30' },
  });
}

/** Plays three of the seven weekly rounds. */
async function seedLeague(context: SeedContext): Promise<void> {
  const teamNames = [
    'Bar Maurizio',
    'Tortellini FC',
    'Longobarda',
    'Ingegneria 2009',
    'Real Mortadella',
    'Osteria del Sole',
    'Papà in Campo',
    'Atletico Ragù',
  ];
  context.clock.setTime(getDemoTime(-25, '13:00'));
  const action = await seedTournament(context, {
    name: 'Lega del Giovedì',
    organizerIndex: DEMO_USER_INDEXES.host,
    venueName: 'Arcoveggio',
    format: 'groups',
    groupSize: null,
    advancePerGroup: null,
    deadlineDay: -23,
    startDay: -21,
    endDay: 28,
    approvedTeamNames: [],
  });
  await addNamedTeams(context, { ...action, names: teamNames });
  await drawInOrder(context, action, {
    teamNames,
    settings: {
      mode: 'league',
      startDate: getDemoDate(-21),
      pitchCount: 2,
      matchMinutes: 50,
      weekday: 4,
      kickOffTimes: ['20:00', '21:00'],
      skippedDates: [],
    },
  });
  await publishStandings(context, action);
  await enterScores(context, action, '5-3 2-2 4-6 3-1 0-4 7-2 3-3 2-5 4-1 1-3 6-4 2-2');
}

/** Plays twelve teams down to the semi-finals, with one shoot-out. */
async function seedKnockout(context: SeedContext): Promise<void> {
  const teamNames = [
    'Bolognina Calcio',
    'Saragozza 5',
    'Santa Viola',
    'Corticella',
    'Deportivo Pilastro',
    'San Donato',
    'Lokomotiv Lame',
    'Meloncello',
    'Croce Coperta',
    'Porta Mascarella',
    'Dozza Rovers',
    'Ghisello',
  ];
  context.clock.setTime(getDemoTime(-8, '09:30'));
  const action = await seedTournament(context, {
    name: 'Coppa del Nettuno',
    organizerIndex: DEMO_USER_INDEXES.organizer,
    venueName: 'Dozza',
    format: 'knockout',
    groupSize: null,
    advancePerGroup: null,
    hasThirdPlaceMatch: true,
    maxTeams: teamNames.length,
    deadlineDay: -5,
    startDay: -3,
    endDay: 3,
    approvedTeamNames: [],
  });
  await addNamedTeams(context, { ...action, names: teamNames });
  await drawInOrder(context, action, {
    teamNames,
    settings: { ...EVENING_TIMETABLE, startDate: getDemoDate(-3) },
  });
  await enterScores(context, action, '3-1 2-4 5-2 1-0 4-2 2-2-4-5 3-0 1-3');
  await saveTimetable(context, { ...action, settings: { ...EVENING_TIMETABLE, startDate: getDemoDate(3) } });
}

/** Draws with `teamNames` as the seed order, and saves the timetable. */
export async function drawInOrder(
  context: SeedContext,
  action: TournamentAction,
  { teamNames, settings }: { teamNames: string[]; settings: TimetableSettings },
): Promise<void> {
  const { teams } = await drawTournament(context, action);
  const teamIds = teamNames.flatMap((name) => teams.find((team) => team.name === name)?.id ?? []);
  await reorderDraw(context, { ...action, teamIds });
  await saveTimetable(context, { ...action, settings });
}

/** Enters `scores` in order of play, each at the end of its fixture. "2-2-4-5" includes the penalties. */
export async function enterScores(
  context: SeedContext,
  action: TournamentAction,
  scores: string,
): Promise<void> {
  const { teams } = await getTournamentDetail(context, action.tournamentId);
  for (const score of scores.split(' ')) {
    const fixture = (await loadSchedule(context, action.tournamentId)).fixtures.find(isReadyToPlay);
    if (!fixture?.startsAt) {
      throw new Error(`tournament ${action.tournamentId} has no scheduled fixture for score ${score}`);
    }
    const [scoreA, scoreB, penaltiesA, penaltiesB] = score.split('-').map(Number);
    const request = recordResultSchema.parse({
      idempotencyKey: randomUUID(),
      baseVersion: fixture.version,
      result: { status: 'played', scoreA, scoreB, penaltiesA, penaltiesB },
    });
    const scorers = buildDemoScorers({ ...fixture, ...toFixtureResult(request.result) }, teams);
    context.clock.setTime(addMinutes(fixture.startsAt, fixture.durationMinutes ?? 0));
    await recordResult(context, { ...action, ...request, scorers, fixtureId: fixture.id });
  }
}
