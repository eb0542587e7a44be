import { type BoundingBox, computeBoundingBox, type Coordinates, EARTH_RADIUS_KM } from '@cinque/core';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** A table with a B-tree index on (latitude, longitude). */
type LocatedTable = 'cities' | 'venues';

type Operands<Numbers> = Record<keyof Numbers, Expression<number> | number>;

/** The SQL counterpart of `computeDistanceKm`. */
export function selectDistanceKm(table: LocatedTable, center: Operands<Coordinates>): RawBuilder<number> {
  const latitude = sql.ref(`${table}.latitude`);
  const longitude = sql.ref(`${table}.longitude`);
  return sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
    sind((${latitude} - ${center.latitude}) / 2) ^ 2 +
    cosd(${latitude}) * cosd(${center.latitude}) * sind((${longitude} - ${center.longitude}) / 2) ^ 2
  )))`;
}

export function isInBoundingBox(table: LocatedTable, box: Operands<BoundingBox>): RawBuilder<SqlBool> {
  return sql`(${sql.ref(`${table}.latitude`)} BETWEEN ${box.south} AND ${box.north}
    AND ${sql.ref(`${table}.longitude`)} BETWEEN ${box.west} AND ${box.east})`;
}

/** The bounding box uses the index; the exact distance then removes the box's corners. */
export function isWithinRadius(
  table: LocatedTable,
  center: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  return sql`(${isInBoundingBox(table, computeBoundingBox(center, radiusKm))}
    AND ${selectDistanceKm(table, center)} <= ${radiusKm})`;
}
