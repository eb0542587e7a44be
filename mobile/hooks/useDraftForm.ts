import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';

import { deleteDraft, type Draft, getDraft, saveDraft } from '../store/draftStore';
import { useSession } from './session/useSession';
import { type SchemaForm, type SchemaFormOptions, useSchemaForm } from './useSchemaForm';

// A repeated create overwrites its record, which its owner may have edited after this long.
const MAX_SUBMISSION_AGE_MS = 10 * 60_000;

interface DraftFormOptions<Input extends FieldValues, Output> extends SchemaFormOptions<Input, Output> {
  /** Identifies the form and its record, as in `edit-match:<id>`. */
  draftKey: string;
  /** Keeps the draft out of storage. */
  isSensitive?: boolean;
}

export interface DraftRestoration {
  /** True if the form opened with values other than its defaults, until `resetToDefaults`. */
  isDraftRestored: boolean;
  resetToDefaults: () => void;
}

export interface DraftForm<Input extends FieldValues, Output = Input>
  extends SchemaForm<Input, Output>, DraftRestoration {
  /** Equal for each submission of a mounted form, and of one reopened without edits, so that they create one record. */
  idempotencyKey: string;
  discardDraft: () => void;
}

/** A form whose edits survive leaving the screen, a 401 and a restart. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { schema, defaultValues, draftKey, isSensitive = false } = options;
  const { userId } = useSession();

  const [initialValues] = useState(() => restoreValues(options, getDraft(userId, draftKey)));
  const form = useSchemaForm({ schema, defaultValues: initialValues });
  const [isDraftRestored, setIsDraftRestored] = useState(
    () => Object.keys(pickChangedValues(initialValues, defaultValues)).length > 0,
  );

  const [newKey] = useState(() => randomUUID());
  const [previousKey, setPreviousKey] = useState(() =>
    findPreviousKey(getDraft(userId, draftKey), initialValues),
  );
  const idempotencyKey = previousKey ?? newKey;
  const hasSubmitted = useRef(false);

  const saveChangedValues = useEffectEvent((values: FieldValues) => {
    saveDraft(userId, draftKey, { values: pickChangedValues(values, defaultValues), isSensitive });
    // A reopened form that is edited describes another record.
    if (!hasSubmitted.current) {
      setPreviousKey(null);
    }
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveChangedValues(values) }),
    [subscribe],
  );

  return {
    ...form,
    idempotencyKey,
    isDraftRestored,
    submitForm(onValid) {
      hasSubmitted.current = true;
      form.submitForm((output) => {
        const values = form.getValues();
        const submission = { idempotencyKey, valuesJson: JSON.stringify(values), submittedAtMs: Date.now() };
        saveDraft(userId, draftKey, {
          values: pickChangedValues(values, defaultValues),
          isSensitive,
          submission,
        });
        onValid(output);
      });
    },
    discardDraft: () => deleteDraft(userId, draftKey),
    resetToDefaults() {
      form.reset(defaultValues);
      deleteDraft(userId, draftKey);
      setIsDraftRestored(false);
    },
  };
}

function restoreValues<Input extends FieldValues>(
  { schema, defaultValues }: SchemaFormOptions<Input, unknown>,
  draft: Draft | undefined,
): DefaultValues<Input> {
  const draftValues = draft?.values ?? {};
  const issues = schema.safeParse({ ...defaultValues, ...draftValues }).error?.issues ?? [];
  // A draft may be incomplete, but a field of the wrong type could not be rendered.
  const mistypedFields = issues
    .filter(({ code }) => code === 'invalid_type' || code === 'invalid_value')
    .map(({ path }) => path[0]);
  return {
    ...defaultValues,
    ...Object.fromEntries(Object.entries(draftValues).filter(([name]) => !mistypedFields.includes(name))),
  };
}

/** Returns the idempotency key with which exactly `values` were recently submitted, or null. */
function findPreviousKey(draft: Draft | undefined, values: FieldValues): string | null {
  const submission = draft?.submission;
  if (submission === undefined || Date.now() - submission.submittedAtMs > MAX_SUBMISSION_AGE_MS) {
    return null;
  }
  return submission.valuesJson === JSON.stringify(values) ? submission.idempotencyKey : null;
}

function pickChangedValues(values: FieldValues, defaultValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    ),
  );
}
