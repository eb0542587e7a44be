import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeError, describeValidationIssue } from '../locales/errorTexts';
import type { RequestError } from '../services/requestError';
import { useAdapters } from './useAdapters';

export interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

export interface SchemaForm<Input extends FieldValues, Output = Input> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /** Validates, then calls `onValid` with the parsed values or scrolls to the first error. */
  submitForm: (onValid: (values: Output) => void) => void;
  /** Shows a refusal beside the field that it names, or else in a toast. Pass it as `onRefusal`. */
  showRefusal: (error: RequestError) => void;
}

/** `useForm` validated by `schema`, with messages in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { toast } = useAdapters();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: describeValidationIssue }),
  });

  function isFieldName(name: string | undefined): name is FieldPath<Input> {
    return name !== undefined && name in form.getValues();
  }

  return {
    ...form,
    submitForm: (onValid) => void form.handleSubmit(onValid)(),
    showRefusal(error) {
      if (isFieldName(error.details.field)) {
        form.setError(error.details.field, { message: describeError(error) }, { shouldFocus: true });
      } else {
        toast.showToast({ text: describeError(error) });
      }
    },
  };
}
