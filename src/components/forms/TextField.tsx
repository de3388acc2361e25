import type { FieldValues } from 'react-hook-form';

import type { OutlinedInputProps } from './OutlinedInput';
import { OutlinedInput } from './OutlinedInput';
import type { FieldBinding } from './useStringField';
import { useStringField } from './useStringField';

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  Omit<
    OutlinedInputProps,
    'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
  >;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const field = useStringField({ control, name });

  return <OutlinedInput {...inputProps} {...field} />;
}
