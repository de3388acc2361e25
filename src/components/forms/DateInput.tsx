import { useState } from 'react';

import type { DateLimits } from '@/components/pickers/DateCalendar';
import { DatePickerDialog } from '@/components/pickers/DatePickerDialog';
import type { IsoDate } from '@/domain/entities/primitives';
import { useFormatters } from '@/hooks/useFormatters';

import type { FieldTextProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface DateInputProps extends FieldTextProps, DateLimits {
  /** Empty before a date is selected. */
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** A date input without form state. Inside a form, use `DateField`. */
export function DateInput({
  value,
  minDate,
  maxDate,
  onChange,
  ...frame
}: DateInputProps) {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        {...frame}
        icon="calendar-blank-outline"
        value={value && formatDate(value, 'short')}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerDialog
        visible={isOpen}
        title={frame.label}
        value={value || maxDate}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
