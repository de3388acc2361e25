import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import { useFormatters } from '@/hooks/useFormatters';

import type { DialogProps } from './AppDialog';
import { usePickerLocale } from './usePickerLocale';

interface TimePickerDialogProps extends DialogProps {
  /** `HH:mm` */
  value: string;
  /** A confirmation calls `onDismiss` first, then `onSelect` with `HH:mm`. */
  onSelect: (time: string) => void;
}

export function TimePickerDialog({
  visible,
  title,
  value,
  onSelect,
  onDismiss,
}: TimePickerDialogProps) {
  const { t } = useTranslation();
  const { is24HourClock } = useFormatters();
  const locale = usePickerLocale();
  if (!visible) return null;

  const [hours, minutes] = value.split(':').map(Number);

  function confirmTime(time: { hours: number; minutes: number }) {
    // The picker can report midnight as hour 24.
    const fields = [time.hours % 24, time.minutes];
    onDismiss();
    onSelect(fields.map(field => String(field).padStart(2, '0')).join(':'));
  }

  return (
    <TimePickerModal
      visible
      locale={locale}
      label={title}
      hours={hours}
      minutes={minutes}
      use24HourClock={is24HourClock}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.done')}
      onConfirm={confirmTime}
      onDismiss={onDismiss}
    />
  );
}
