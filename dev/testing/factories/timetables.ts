import type { LeagueSettings, OneDaySettings, TimetableSettings, TournamentDetail } from '@cinque/core';
import { saveTimetable } from '@cinque/server/modules/timetables/timetableService';

import type { TestServer } from '../testServer';
import { createDrawnTournament, type DrawnTournament } from './competition';

/** Builds a valid body for `PUT /tournaments/:id/timetable`: two pitches, with a kick-off every half hour from 10:00. */
export function buildOneDaySettings({ startDate }: TournamentDetail): OneDaySettings {
  return {
    mode: 'one_day',
    startDate,
    firstKickOffTime: '10:00',
    lastKickOffTime: null,
    pitchCount: 2,
    matchMinutes: 25,
    changeoverMinutes: 5,
    minRestMinutes: 0,
    hasRestBreaks: false,
  };
}

/** Builds the settings of a league that plays on Thursdays at 21:00, on two pitches. */
export function buildLeagueSettings({ startDate }: TournamentDetail): LeagueSettings {
  return {
    mode: 'league',
    startDate,
    weekday: 4,
    kickOffTimes: ['21:00'],
    skippedDates: [],
    pitchCount: 2,
    matchMinutes: 50,
  };
}

/** Creates a running tournament whose fixtures have kick-off times. */
export async function createScheduledTournament(
  server: TestServer,
  options: Parameters<typeof createDrawnTournament>[1],
  buildSettings: (tournament: TournamentDetail) => TimetableSettings = buildOneDaySettings,
): Promise<DrawnTournament> {
  const drawn = await createDrawnTournament(server, options);
  const { tournament, organizer } = drawn;
  await saveTimetable(server.context, {
    userId: organizer.id,
    tournamentId: tournament.id,
    settings: buildSettings(tournament),
  });
  return { ...drawn, fixtures: await drawn.listFixtures() };
}
