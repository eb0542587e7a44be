import {
  ACTIVE_TOURNAMENT_STATUSES,
  type Rulebook,
  type TournamentDetail,
  type TournamentSettings,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { replaceMedia } from '../media/mediaAttachment';
import { notifyUsers } from '../notifications/notifyUsers';
import { ACTIVE_REGISTRATION_STATUSES } from './registrationAccess';
import { listRegistrationRows } from './registrationQueries';
import { assertSettingsValid } from './settingsChecks';
import { assertTournamentStatus, lockTournamentAsOrganizer, type TournamentAction } from './tournamentAccess';
import { publishTournamentUpdate } from './tournamentDetail';
import { listTournamentFollowerIds, type TournamentRow, updateTournamentRow } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

type SettingName = Exclude<keyof TournamentSettings, 'registrationDeadline'>;

const SETTINGS_LOCKED_BY_DRAW: SettingName[] = [
  'sport',
  'format',
  'legCount',
  'groupSize',
  'advancePerGroup',
  'bestNextPlacedCount',
  'hasThirdPlaceMatch',
  'maxTeams',
  'teamSize',
  'isOfficial',
];
const NOTIFIED_SETTINGS: SettingName[] = ['startDate', 'endDate', 'venueId'];

export function editTournament(
  context: ServiceContext,
  input: TournamentAction & TournamentSettings,
): Promise<TournamentDetail> {
  return runInTransaction(context, (transaction) => saveTournamentSettings(transaction, input));
}

/** Runs in the caller's transaction, because a repeated create request calls it too. */
export async function saveTournamentSettings(
  transaction: TransactionContext,
  input: TournamentAction & TournamentSettings,
): Promise<TournamentDetail> {
  const { userId, tournamentId, ...settings } = input;
  const { database } = transaction;
  const previous = await lockTournamentAsOrganizer(database, input);
  assertTournamentStatus(previous, ACTIVE_TOURNAMENT_STATUSES);
  const isChanged = (name: SettingName): boolean => settings[name] !== previous[name];

  const lockedField = previous.status === 'running' && SETTINGS_LOCKED_BY_DRAW.find(isChanged);
  if (lockedField) {
    throw new ApiError(409, 'SETTING_LOCKED_BY_DRAW', `${lockedField} cannot change after the draw`, {
      field: lockedField,
    });
  }
  await assertFitsEnteredTeams(database, previous, settings);
  await assertSettingsValid(transaction, settings, previous);

  await updateTournamentRow(database, tournamentId, {
    ...settings,
    registrationDeadline: new Date(settings.registrationDeadline),
  });
  if (isChanged('visibility')) {
    resetTournamentRooms(transaction, tournamentId);
  }
  const tournament = await publishTournamentUpdate(transaction, tournamentId);
  if (NOTIFIED_SETTINGS.some(isChanged)) {
    const userIds = await listTournamentFollowerIds(database, tournamentId);
    await notifyUsers(transaction, { type: 'tournament_changed', userIds, actorId: userId, tournament });
  }
  return tournament;
}

/** A null `rulebook` removes the current one. */
export function setRulebook(
  context: ServiceContext,
  input: TournamentAction & { rulebook: Rulebook | null },
): Promise<TournamentDetail> {
  const { userId, tournamentId, rulebook } = input;
  const key = rulebook?.key ?? null;

  return runInTransaction(context, async (transaction) => {
    const tournament = await lockTournamentAsOrganizer(transaction.database, input);
    assertTournamentStatus(tournament, ACTIVE_TOURNAMENT_STATUSES);
    await replaceMedia(transaction, {
      previousKey: tournament.rulebookKey,
      key,
      userId,
      purpose: 'rulebook',
      ownerId: tournamentId,
    });
    await updateTournamentRow(transaction.database, tournamentId, {
      rulebookKey: key,
      rulebookFileName: rulebook?.fileName ?? null,
      rulebookPageCount: rulebook?.pageCount ?? null,
    });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

async function assertFitsEnteredTeams(
  database: Database,
  previous: TournamentRow,
  settings: TournamentSettings,
): Promise<void> {
  const registrations = await listRegistrationRows(database, previous.id, ACTIVE_REGISTRATION_STATUSES);
  const approvedCount = registrations.filter(({ status }) => status === 'approved').length;
  if (settings.maxTeams < approvedCount) {
    throw new ApiError(
      409,
      'MAX_TEAMS_BELOW_APPROVED',
      `maxTeams ${settings.maxTeams} is below approvedCount ${approvedCount}`,
      {
        field: 'maxTeams',
        approvedCount,
      },
    );
  }

  const squads = registrations.filter(({ teamId }) => teamId !== null);
  const conflicts = {
    sport: settings.sport !== previous.sport && squads.length > 0,
    // Teams that entered an unofficial tournament passed no document check, and consent must not outlive the flag.
    isOfficial: settings.isOfficial !== previous.isOfficial && registrations.length > 0,
    teamSize: settings.teamSize > previous.teamSize && squads.some(({ status }) => status === 'approved'),
  };
  for (const [field, hasConflict] of Object.entries(conflicts)) {
    if (hasConflict) {
      throw new ApiError(409, 'SETTING_LOCKED_BY_TEAMS', `${field} conflicts with the entered teams`, {
        field,
      });
    }
  }
}
