import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

import { AmountField, type AmountFieldProps } from './AmountField';
import { decodeFieldError } from './fieldSchemas';
import { useFieldErrorText } from './useFieldErrorText';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** The props that bind an input to a text value of a form, with the value's error worded. */
export function useFormField<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const describeError = useFieldErrorText();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: message === undefined ? undefined : describeError(decodeFieldError(message)),
  };
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: Binding<Values, Output> & Omit<AmountFieldProps, 'value' | 'onChangeText'>) {
  const field = useFormField({ control, name });
  return <AmountField {...props} {...field} error={error ?? field.error} />;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: Binding<Values, Output> & ComponentProps<typeof TextField>) {
  const field = useFormField({ control, name });
  return <TextField {...props} {...field} error={error ?? field.error} />;
}
