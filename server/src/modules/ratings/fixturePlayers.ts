import type { Fixture } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';

/** Records the current members of both squads as the players of `fixture`. The tournament must be locked. */
export async function replaceFixturePlayers(database: Database, fixture: Fixture): Promise<void> {
  await database.deleteFrom('fixturePlayers').where('fixtureId', '=', fixture.id).execute();
  await sql`
    INSERT INTO fixture_players (fixture_id, user_id, registration_id)
    SELECT ${fixture.id}, user_id, registration_id
    FROM squad_members WHERE registration_id IN (${fixture.teamAId}, ${fixture.teamBId})
  `.execute(database);
}
