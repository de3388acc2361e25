import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

/** Connects a field to a form whose schema turns `Values` into `Output`. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Form values stay strings, so an invalid field keeps what was typed. */
export function useStringField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
) {
  const { field, fieldState } = useController(binding);
  const value: unknown = field.value;

  return {
    ref: field.ref,
    value: typeof value === 'string' ? value : '',
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
