import type { OwnStanding } from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';

/**
 * Returns a subquery for the standing of the team of `userId` in the row of `tournaments` in the enclosing
 * query. It is null until the standings are published and the team has played, and in the knockout stage.
 */
export function selectOwnStanding(userId: string): RawBuilder<OwnStanding | null> {
  return sql`(
    SELECT json_build_object(
      'rank', standing.rank,
      'points', standing.value -> 'points',
      'groupLabel', CASE WHEN jsonb_array_length(group_standings) > 1 THEN group_standing ->> 'label' END
    )
    FROM competitions
    JOIN squad_members AS own_squad USING (tournament_id),
      jsonb_array_elements(group_standings) AS group_standing,
      jsonb_array_elements(group_standing -> 'rows') WITH ORDINALITY AS standing (value, rank)
    WHERE competitions.tournament_id = tournaments.id
      AND tournaments.are_standings_published
      AND qualifier_seeds = 'null'
      AND own_squad.user_id = ${userId}
      AND standing.value ->> 'teamId' = own_squad.registration_id::text
      AND standing.value -> 'played' <> '0'
  )`;
}
