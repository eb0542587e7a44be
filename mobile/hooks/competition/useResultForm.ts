import { type Fixture, type RecordResultRequest, scorersSchema, toFixtureResult } from '@cinque/core';
import { useState } from 'react';
import * as z from 'zod';

import { type DraftForm, useDraftForm } from '../useDraftForm';

const scoreSchema = z.object({ A: z.int(), B: z.int() });
export type Score = z.infer<typeof scoreSchema>;

const resultFormSchema = z.object({
  score: scoreSchema,
  penalties: scoreSchema,
  /** Null while no scorer is edited. */
  scorers: scorersSchema.nullable(),
});
export type ResultFormValues = z.infer<typeof resultFormSchema>;

/** The values of the result sheet. They start from `unsentRequest`, a result in the outbox, or else from `fixture`. */
export function useResultForm(
  fixture: Fixture,
  unsentRequest: RecordResultRequest | undefined,
): DraftForm<ResultFormValues> {
  const result = unsentRequest ? toFixtureResult(unsentRequest.result) : fixture;
  const [defaultValues] = useState({
    score: { A: result.scoreA ?? 0, B: result.scoreB ?? 0 },
    penalties: { A: result.penaltiesA ?? 0, B: result.penaltiesB ?? 0 },
    scorers: unsentRequest?.scorers ?? null,
  });

  return useDraftForm({
    // With `version` in the key, a draft is not restored for other teams or over another organizer's result.
    draftKey: `result:${fixture.id}:${fixture.version}`,
    schema: resultFormSchema,
    defaultValues,
  });
}
