import { type CompetitionUpdate, idSchema, recordResultSchema } from '@cinque/core';
import * as z from 'zod';

import type { Outbox } from './outbox';
import type { OutboxChannel } from './outboxChannels';
import { cacheCompetitionUpdate } from './scheduleCache';

const resultPayloadSchema = z.object({
  tournamentId: idSchema,
  fixtureId: idSchema,
  /** The teams that the organizer saw, which a correction by another organizer can change. */
  teamAId: idSchema.nullable(),
  teamBId: idSchema.nullable(),
  request: recordResultSchema,
});
export type ResultPayload = z.infer<typeof resultPayloadSchema>;

export const resultChannel: OutboxChannel<ResultPayload> = {
  kind: 'result',
  payloadSchema: resultPayloadSchema,
  async sendPayload({ api, queryClient }, { fixtureId, request }) {
    cacheCompetitionUpdate(
      queryClient,
      await api.put<CompetitionUpdate>(`/fixtures/${fixtureId}/result`, request),
    );
  },
};

/** Replaces an unsent result of the same fixture. */
export function enqueueResult(outbox: Outbox, payload: ResultPayload): void {
  outbox.addEntry({ kind: resultChannel.kind, key: payload.fixtureId, payload });
}
