import type { SocketReply } from '@cinque/core';
import type * as z from 'zod';

import { convertToApiError } from '../apiError';
import type { ServiceContext } from '../context';

/** Creates a listener that parses its payload with `schema`, and acknowledges with the result or the error of `handler`. */
export function createSocketListener<Payload, Data>(
  context: ServiceContext,
  schema: z.ZodType<Payload>,
  handler: (payload: Payload) => Promise<Data>,
): (payload: unknown, acknowledge: (reply: SocketReply<Data>) => void) => void {
  async function getReply(payload: unknown): Promise<SocketReply<Data>> {
    try {
      return { ok: true, data: await handler(schema.parse(payload)) };
    } catch (error) {
      const apiError = convertToApiError(error, context.logger);
      return { ok: false, status: apiError.status, error: apiError.toBody() };
    }
  }

  return (payload, acknowledge) => {
    // The client chooses the arguments, so `acknowledge` can be any value.
    if (typeof acknowledge === 'function') {
      void getReply(payload).then(acknowledge);
    }
  };
}
