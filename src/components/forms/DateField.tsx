import type { FieldValues } from 'react-hook-form';

import type { DateInputProps } from './DateInput';
import { DateInput } from './DateInput';
import type { FieldBinding } from './useStringField';
import { useStringField } from './useStringField';

type DateFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  Omit<DateInputProps, 'value' | 'error' | 'onChange'>;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: DateFieldProps<Values, Output>) {
  const { value, error, onChangeText } = useStringField({ control, name });

  return (
    <DateInput
      {...inputProps}
      value={value}
      error={error}
      onChange={onChangeText}
    />
  );
}
