import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { deleteDraft, getDraft, saveDraft } from '../store/draftStore';
import { useSession } from './session/useSession';
import { type SchemaForm, type SchemaFormOptions, useSchemaForm } from './useSchemaForm';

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
  /** Constant while the form is mounted, so that a retried request creates one record. */
  idempotencyKey: string;
  discardDraft: () => void;
}

/** A form whose edits survive leaving the screen, a 401 and a restart. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { schema, defaultValues, draftKey, isSensitive = false } = options;
  const { userId } = useSession();
  const [idempotencyKey] = useState(() => randomUUID());

  const [initialValues] = useState(() => {
    const draftValues = getDraft(userId, draftKey)?.values ?? {};
    const issues = schema.safeParse({ ...defaultValues, ...draftValues }).error?.issues ?? [];
    // A draft may be incomplete, but a field of the wrong type could not be rendered.
    const mistypedFields = issues
      .filter(({ code }) => code === 'invalid_type' || code === 'invalid_value')
      .map(({ path }) => path[0]);
    return {
      ...defaultValues,
      ...Object.fromEntries(Object.entries(draftValues).filter(([name]) => !mistypedFields.includes(name))),
    };
  });
  const form = useSchemaForm({ schema, defaultValues: initialValues });
  const [isDraftRestored, setIsDraftRestored] = useState(
    () => Object.keys(pickChangedValues(initialValues, defaultValues)).length > 0,
  );

  const saveChangedValues = useEffectEvent((values: FieldValues) =>
    saveDraft(userId, draftKey, { values: pickChangedValues(values, defaultValues), isSensitive }),
  );
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveChangedValues(values) }),
    [subscribe],
  );

  return {
    ...form,
    idempotencyKey,
    isDraftRestored,
    discardDraft: () => deleteDraft(userId, draftKey),
    resetToDefaults() {
      form.reset(defaultValues);
      deleteDraft(userId, draftKey);
      setIsDraftRestored(false);
    },
  };
}

function pickChangedValues(values: FieldValues, defaultValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    ),
  );
}
