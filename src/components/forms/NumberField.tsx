import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import type { NumberRange } from '@/domain/entities/primitives';

import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

/** No numeric keypad on iOS has a minus sign. */
export const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & {
  /** Selects the keypad. The form's schema validates the value. */
  range: NumberRange;
};

export function NumberField<Values extends FieldValues, Output>({
  range,
  ...fieldProps
}: NumberFieldProps<Values, Output>) {
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      keyboardType={range.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      {...fieldProps}
    />
  );
}
