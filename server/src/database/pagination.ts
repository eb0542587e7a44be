import type { Page } from '@cinque/core';
import type * as z from 'zod';

import { ApiError } from '../apiError';

/** Decodes the sort key that `buildPage` encoded. Returns undefined for the first page. */
export function decodeCursor<SortKey>(
  schema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'VALIDATION_FAILED', 'cursor is not a nextCursor of this list', {
      field: 'cursor',
    });
  }
}

/** Builds a page from `items`, which the query limited to `limit + 1` to detect a next page. */
export function buildPage<Item>(
  items: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor:
      lastItem === undefined ? null : Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
