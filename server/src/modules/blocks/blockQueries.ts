import { type Expression, type RawBuilder, sql } from 'kysely';

/** A user id, or a column that holds one, as in `sql.ref('photos.uploaderId')`. */
type UserIdOperand = string | Expression<unknown>;

/** A query condition: true unless `blockerId` has blocked `blockedId`. */
export function hasNotBlocked(blockerId: UserIdOperand, blockedId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`NOT EXISTS (
    SELECT FROM user_blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
  )`;
}
