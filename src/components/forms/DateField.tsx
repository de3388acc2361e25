import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { DateLimits } from '@/components/pickers/DateCalendar';
import { DatePickerDialog } from '@/components/pickers/DatePickerDialog';
import { useFormatters } from '@/hooks/useFormatters';

import { PickerButton } from './PickerButton';
import type { FieldBinding } from './useStringField';
import { useStringField } from './useStringField';

interface DateFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, DateLimits {
  label: string;
  hint?: string;
}

/** The form value is an `IsoDate`, or empty before a date is selected. */
export function DateField<Values extends FieldValues, Output>({
  label,
  hint,
  minDate,
  maxDate,
  ...binding
}: DateFieldProps<Values, Output>) {
  const { formatDate } = useFormatters();
  const { value, error, onChangeText } = useStringField(binding);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        icon="calendar-blank-outline"
        value={value && formatDate(value, 'short')}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <DatePickerDialog
        visible={isOpen}
        title={label}
        value={value || maxDate}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChangeText}
        onDismiss={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
}
