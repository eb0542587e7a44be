import clsx from 'clsx';
import { type ReactNode, type Ref, use, useEffect, useRef } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { ScrollToViewContext } from './useScrollTarget';

/** The props that every input control takes, and that `FormField` supplies. */
export interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Read by screen readers. */
  label: string;
  hasError?: boolean;
}

/** Returns the classes of the 48-point box that text fields, pickers and steppers share. */
export function getControlClassName({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): string {
  const validBorderClassName = isFocused ? 'border-foreground-muted' : 'border-border';
  return clsx(
    'min-h-12 flex-row items-center rounded-control border bg-surface',
    hasError ? 'border-danger' : validBorderClassName,
  );
}

interface FieldProps {
  label: string;
  /** For a control that shows the label itself, as its placeholder or title. */
  isLabelHidden?: boolean;
  hint?: string;
  className?: string;
}

/** A label above a control, and a hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ref,
  children,
}: FieldProps & { error?: string; ref?: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-2', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? <ErrorText label={label} message={error} /> : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (controlProps: ControlProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** A `Field` bound to a form. It scrolls into view when it holds the first error. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
  ...fieldProps
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const {
    field: { value, onChange, ref: registerFocusTarget },
    fieldState,
  } = useController({ control, name });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  // react-hook-form calls `focus` on the first invalid field.
  useEffect(() => {
    registerFocusTarget({ focus: () => scrollToView?.(viewRef.current) });
  }, [registerFocusTarget, scrollToView]);

  return (
    <Field {...fieldProps} ref={viewRef} error={fieldState.error?.message}>
      {children({ value, onChange, label: fieldProps.label, hasError: fieldState.invalid })}
    </Field>
  );
}
