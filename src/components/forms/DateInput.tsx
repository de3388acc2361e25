import { useState } from 'react';

import { DatePicker } from '@/components/pickers/DatePicker';
import { PickerSheet } from '@/components/pickers/PickerSheet';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { useFormatters } from '@/hooks/useFormatters';

import type { FieldTextProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface DateInputProps extends FieldTextProps {
  /** Empty before a date is selected. */
  value: IsoDate;
  bounds: DateRange;
  hasIcon?: boolean;
  onChange: (date: IsoDate) => void;
}

/** A date input without form state. Inside a form, use `DateField`. */
export function DateInput({
  value,
  bounds,
  hasIcon = true,
  onChange,
  ...frame
}: DateInputProps) {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: IsoDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerButton
        {...frame}
        icon={hasIcon ? 'calendar-blank-outline' : null}
        value={value && formatDate(value, 'short')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={frame.label} onDismiss={() => setIsOpen(false)}>
          <DatePicker
            value={value || null}
            bounds={bounds}
            onSelect={selectDate}
          />
        </PickerSheet>
      )}
    </>
  );
}
