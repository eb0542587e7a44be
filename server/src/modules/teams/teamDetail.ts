import type { TeamDetail } from '@cinque/core';
import type { NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { syncTeamRegistrations } from '../tournaments/teamChanges';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { ROLE_ORDER } from './memberQueries';
import { incrementTeamVersion } from './teamQueries';

/** Reads the record in one statement, so its content agrees with its `version`. */
export async function getTeamDetail(context: ServiceContext, teamId: string): Promise<TeamDetail> {
  const row = await context.database
    .selectFrom('teams')
    .selectAll()
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('teamMembers')
          .innerJoin('users', 'users.id', 'teamMembers.userId')
          .select([...USER_SUMMARY_COLUMNS, 'role', 'shirtNumber'])
          .$narrowType<{ role: NotNull }>()
          .whereRef('teamId', '=', 'teams.id')
          .where('teamMembers.status', '=', 'active')
          .orderBy(ROLE_ORDER)
          .orderBy('shirtNumber')
          .orderBy('statusChangedAt'),
      ).as('members'),
    )
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();

  return {
    id: row.id,
    version: row.version,
    name: row.name,
    sport: row.sport,
    primaryColor: row.primaryColor,
    secondaryColor: row.secondaryColor,
    crestKey: row.crestKey,
    captainId: row.captainId,
    members: row.members.map((member) => ({
      user: toUserSummary(member),
      role: member.role,
      shirtNumber: member.shirtNumber,
    })),
  };
}

/** Ends every write to a locked team: increments its version and emits `team.updated` after the commit. */
export async function publishTeamUpdate(
  transaction: TransactionContext,
  teamId: string,
): Promise<TeamDetail> {
  await incrementTeamVersion(transaction.database, teamId);
  const team = await getTeamDetail(transaction, teamId);
  transaction.runAfterCommit(() =>
    transaction.realtime.emitToRoom({ topic: 'team', id: teamId }, 'team.updated', team),
  );
  return team;
}

/** Ends a write that tournaments reflect: one to the team's settings, captain or set of active members. */
export async function syncAndPublishTeam(
  transaction: TransactionContext,
  teamId: string,
): Promise<TeamDetail> {
  await syncTeamRegistrations(transaction, teamId);
  return publishTeamUpdate(transaction, teamId);
}
