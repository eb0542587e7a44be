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

export interface DraftForm<Input extends FieldValues, Output = Input> extends SchemaForm<Input, Output> {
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

  const saveChangedValues = useEffectEvent((values: FieldValues) => {
    const defaults: FieldValues = defaultValues;
    const changes = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
    );
    saveDraft(userId, draftKey, { values: Object.fromEntries(changes), isSensitive });
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveChangedValues(values) }),
    [subscribe],
  );

  return { ...form, idempotencyKey, discardDraft: () => deleteDraft(userId, draftKey) };
}
