import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database } from './database';

/** Returns the query parameter that takes the value `name` of each execution. */
export type BindValue<Values> = <Name extends keyof Values & string>(name: Name) => RawBuilder<Values[Name]>;

export type PrecompiledQuery<Values, Row> = (database: Database, values: Values) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * Builds and compiles a query at its first execution only. It is meant for the most frequent reads, because
 * building a large query costs the server more CPU time than executing it.
 */
export function precompileQuery<Values extends object, Row>(
  buildQuery: (database: Database, bindValue: BindValue<Values>) => Compilable<Row>,
): PrecompiledQuery<Values, Row> {
  let query: CompiledQuery<Row> | undefined;

  return async (database, values) => {
    query ??= buildQuery(database, (name) => sql`${new Placeholder(name)}`).compile();
    const parameters = query.parameters.map((parameter): unknown =>
      parameter instanceof Placeholder ? Reflect.get(values, parameter.name) : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
