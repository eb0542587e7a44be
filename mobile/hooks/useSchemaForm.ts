import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeError, describeValidationIssue } from '../locales/errorTexts';
import { useAdapters } from './useAdapters';
import type { SubmittedForm } from './useApiMutation';
import { useIsMounted } from './useIsMounted';

export interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

export interface SchemaForm<Input extends FieldValues, Output = Input>
  extends UseFormReturn<Input, unknown, Output>, SubmittedForm {
  /** Validates, then calls `onValid` with the parsed values or scrolls to the first error. */
  submitForm: (onValid: (values: Output) => void) => void;
}

/** `useForm` validated by `schema`, with messages in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { toast } = useAdapters();
  const isMounted = useIsMounted();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: describeValidationIssue }),
  });

  const latestSubmitHandler = useRef<() => Promise<unknown>>(null);

  function isFieldName(name: string | undefined): name is FieldPath<Input> {
    return name !== undefined && name in form.getValues();
  }

  return {
    ...form,
    submitForm(onValid) {
      latestSubmitHandler.current = form.handleSubmit(onValid);
      void latestSubmitHandler.current();
    },
    resubmitForm: () => void latestSubmitHandler.current?.(),
    showRefusal(error) {
      if (isMounted() && isFieldName(error.details.field)) {
        form.setError(error.details.field, { message: describeError(error) }, { shouldFocus: true });
      } else {
        toast.showToast({ text: describeError(error) });
      }
    },
  };
}
