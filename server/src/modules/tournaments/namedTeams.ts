import {
  ACTIVE_TOURNAMENT_STATUSES,
  MAX_TOURNAMENT_TEAMS,
  type NamedTeamsRequest,
  partitionTeamNames,
  PRE_DRAW_STATUSES,
  selectNamedTeamColors,
  type TournamentDetail,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction } from '../../database/transaction';
import {
  ENTERED_REGISTRATION_STATUSES,
  getRegistrationRow,
  type RegistrationAction,
} from './registrationAccess';
import { insertRegistrations, listRegistrationRows, updateRegistrationRow } from './registrationQueries';
import { assertTournamentStatus, lockTournamentAsOrganizer, type TournamentAction } from './tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from './tournamentDetail';
import { type TournamentRow, updateTournamentRow } from './tournamentQueries';

/** Enters approved teams that have no account. A name that is already entered is skipped, so a retry adds nothing. */
export function addNamedTeams(
  context: ServiceContext,
  input: TournamentAction & NamedTeamsRequest,
): Promise<TournamentDetail> {
  const { tournamentId } = input;

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const tournament = await lockTournamentAsOrganizer(database, input);
    assertTournamentStatus(tournament, PRE_DRAW_STATUSES);
    assertNamedTeamsAllowed(tournament);

    const existingNames = (await listRegistrationRows(database, tournamentId, ['approved'])).map(
      ({ name }) => name,
    );
    const { newNames } = partitionTeamNames(input.names, existingNames);
    if (newNames.length === 0) {
      return getTournamentDetail(transaction, tournamentId);
    }

    const teamCount = existingNames.length + newNames.length;
    const maxTeams = input.canRaiseMaxTeams ? MAX_TOURNAMENT_TEAMS : tournament.maxTeams;
    if (teamCount > maxTeams) {
      throw new ApiError(409, 'TOURNAMENT_FULL', `teamCount ${teamCount} would exceed maxTeams ${maxTeams}`, {
        maxTeams,
      });
    }

    await updateTournamentRow(database, tournamentId, { maxTeams: Math.max(tournament.maxTeams, teamCount) });
    await insertRegistrations(
      database,
      newNames.map((name, index) => ({
        ...selectNamedTeamColors(existingNames.length + index),
        tournamentId,
        name,
        status: 'approved',
        submittedAt: clock.now(),
      })),
    );
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

export function renameNamedTeam(
  context: ServiceContext,
  input: RegistrationAction & { name: string },
): Promise<TournamentDetail> {
  const { tournamentId, registrationId, name } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    assertTournamentStatus(await lockTournamentAsOrganizer(database, input), ACTIVE_TOURNAMENT_STATUSES);
    const { teamId, captainId } = await getRegistrationRow(database, input);
    if (captainId !== null) {
      throw new ApiError(
        409,
        'REGISTERED_TEAM_NOT_RENAMABLE',
        `registration ${registrationId} takes its name from team ${teamId}`,
      );
    }

    await assertTeamNameAvailable(database, input);
    await updateRegistrationRow(database, registrationId, { name });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

export function assertNamedTeamsAllowed(tournament: TournamentRow): void {
  if (tournament.isOfficial) {
    throw new ApiError(409, 'NAMED_TEAMS_NOT_ALLOWED', `tournament ${tournament.id} is official`);
  }
}

/** Checks `name` against every entered team except `registrationId`. */
export async function assertTeamNameAvailable(
  database: Database,
  { tournamentId, registrationId, name }: { tournamentId: string; registrationId: string; name: string },
): Promise<void> {
  const otherNames = (await listRegistrationRows(database, tournamentId, ENTERED_REGISTRATION_STATUSES))
    .filter((registration) => registration.id !== registrationId)
    .map((registration) => registration.name);
  if (partitionTeamNames([name], otherNames).newNames.length === 0) {
    throw new ApiError(409, 'NAMED_TEAM_DUPLICATE', `name is already used in tournament ${tournamentId}`, {
      field: 'name',
    });
  }
}
