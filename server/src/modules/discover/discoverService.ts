import { type DiscoverEvent, type DiscoverQuery, idSchema, type Page } from '@cinque/core';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { listNearbyEvents } from './discoverQueries';

const sortKeySchema = z.tuple([z.number(), idSchema]);

/** Lists the public matches and tournaments around a point, as one sequence. */
export async function discoverEvents(
  context: ServiceContext,
  query: DiscoverQuery,
): Promise<Page<DiscoverEvent>> {
  const search = { ...query, now: context.clock.now(), after: decodeCursor(sortKeySchema, query.cursor) };
  const rankedEvents = await listNearbyEvents(context.database, search);
  const page = buildPage(rankedEvents, query.limit, ({ sortValue, event }) => [sortValue, event.id]);
  return { ...page, items: page.items.map(({ event }) => event) };
}
