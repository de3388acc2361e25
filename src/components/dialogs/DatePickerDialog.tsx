import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';

import type { IsoDate } from '@/domain/entities/primitives';
import { useServices } from '@/hooks/useServices';

import type { DialogProps } from './AppDialog';
import { usePickerLocale } from './usePickerLocale';

const MONDAY = 1;

export interface DateLimits {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

interface DatePickerDialogProps extends DialogProps, DateLimits {
  value: IsoDate | null;
  /** A confirmation calls `onDismiss` first, then `onSelect`. */
  onSelect: (date: IsoDate) => void;
}

/** The picker represents a calendar day as a Date in the phone's time zone. */
function toPickerDate(date: IsoDate | null | undefined): Date | undefined {
  return date ? DateTime.fromISO(date).toJSDate() : undefined;
}

export function DatePickerDialog({
  visible,
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps) {
  const locale = usePickerLocale();
  const { device } = useServices();
  // The picker resets its selection whenever it receives a new Date object.
  const initialDate = useMemo(() => toPickerDate(value), [value]);
  if (!visible) return null;

  function confirmDate({ date }: { date: Date | undefined }) {
    const selectedDate = date && DateTime.fromJSDate(date).toISODate();
    onDismiss();
    if (selectedDate) onSelect(selectedDate);
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale}
      label={title}
      date={initialDate}
      validRange={{
        startDate: toPickerDate(minDate),
        endDate: toPickerDate(maxDate),
      }}
      startWeekOnMonday={device.getLocale().firstWeekday === MONDAY}
      allowEditing={false}
      inputEnabled={false}
      onConfirm={confirmDate}
      onDismiss={onDismiss}
    />
  );
}
