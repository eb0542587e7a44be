import { type Fixture, MATCH_DAY_GAP_MS } from '@cinque/core';
import { addMinutes } from 'date-fns/addMinutes';
import { type AliasedRawBuilder, sql } from 'kysely';

import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import type { RecurringJob } from '../../jobs/jobTypes';
import { processRecords } from '../../jobs/processRecords';
import { getFixtureAudience } from '../competition/fixtureNotifications';
import { notifyUsers } from '../notifications/notifyUsers';
import { lockTournament } from '../tournaments/tournamentQueries';
import { getVenue } from '../venues/venueQueries';
import { KICK_OFF_LEAD_MINUTES } from './matchReminders';

const MATCH_DAY_GAP = sql`${MATCH_DAY_GAP_MS} * interval '1 millisecond'`;

/** A fixture, and the one of its squads to remind. */
interface DueReminder extends Pick<Fixture, 'id' | 'teamAId' | 'teamBId'> {
  tournamentId: string;
  startsAt: Date;
  registrationId: string;
  playerIds: string[];
}

export const fixtureReminderJob: RecurringJob = {
  name: 'send-fixture-reminders',
  cron: '* * * * *',
  run: sendDueFixtureReminders,
};

/** Reminds each squad once per match day, before its first fixture. */
export async function sendDueFixtureReminders(context: ServiceContext): Promise<void> {
  const dueTournaments = await context.database
    .selectFrom(selectDueReminders(context.clock.now()))
    .select('tournamentId')
    .distinct()
    .execute();
  await processRecords(context.logger, dueTournaments, ({ tournamentId }) =>
    runInTransaction(context, (transaction) => remindSquads(transaction, tournamentId)),
  );
}

async function remindSquads(transaction: TransactionContext, tournamentId: string): Promise<void> {
  const { database, clock } = transaction;
  const tournament = await lockTournament(database, tournamentId);
  const venue = await getVenue(transaction, tournament.venueId);
  // Read again under the lock: another process may have sent them, or an organizer may have moved a fixture.
  const reminders = await database
    .selectFrom(selectDueReminders(clock.now()))
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .execute();

  for (const reminder of reminders) {
    const { registrationId, startsAt, playerIds } = reminder;
    const { fixture } = await getFixtureAudience(transaction, reminder);
    await database.insertInto('fixtureReminders').values({ registrationId, startsAt }).execute();
    await notifyUsers(transaction, {
      type: 'fixture_kick_off_reminder',
      tournament,
      fixture,
      venue,
      startsAt: startsAt.toISOString(),
      userIds: playerIds,
    });
  }
}

function selectDueReminders(now: Date): AliasedRawBuilder<DueReminder, 'dueReminders'> {
  return sql<DueReminder>`(
    -- An organizer can accept a clash, so a team can have two fixtures at one time.
    SELECT DISTINCT ON (squad.id)
      due.id, due.tournament_id, due.team_a_id, due.team_b_id, due.starts_at, squad.id AS registration_id,
      ARRAY(SELECT user_id FROM squad_members WHERE registration_id = squad.id) AS player_ids
    FROM fixtures AS due
    JOIN tournaments ON tournaments.id = due.tournament_id AND tournaments.status = 'running'
    JOIN registrations AS squad ON squad.id IN (due.team_a_id, due.team_b_id)
    WHERE due.status = 'pending'
      AND due.starts_at > ${now} AND due.starts_at <= ${addMinutes(now, KICK_OFF_LEAD_MINUTES)}
      AND NOT EXISTS (
        SELECT FROM fixtures AS earlier
        WHERE squad.id IN (earlier.team_a_id, earlier.team_b_id) AND earlier.status IN ('pending', 'played')
          AND earlier.starts_at < due.starts_at AND earlier.starts_at > due.starts_at - ${MATCH_DAY_GAP}
      )
      -- A delay or a move within the match day has its own notification.
      AND NOT EXISTS (
        SELECT FROM fixture_reminders AS sent
        WHERE sent.registration_id = squad.id AND sent.starts_at > due.starts_at - ${MATCH_DAY_GAP}
      )
  )`.as('dueReminders');
}
