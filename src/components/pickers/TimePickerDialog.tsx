import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { Adjustable } from '@/components/accessibility/Adjustable';
import type { DialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

const SCREEN_READER_STEP_MIN = 15;

/** Two digits still fit their fixed box at the picker's maximum font scale. */
const DIGIT_FONT_SIZE = 44;

interface TimePickerDialogProps extends DialogProps {
  /** `HH:mm` */
  value: string;
  /** A confirmation calls `onDismiss` first, then `onSelect` with `HH:mm`. */
  onSelect: (time: string) => void;
}

function VisibleDialog({ value, onSelect, ...dialog }: TimePickerDialogProps) {
  const { t } = useTranslation();
  const { formatClockTime, is24HourClock } = useFormatters();
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  const [fields, setFields] = useState({
    hours: Number(value.slice(0, 2)),
    minutes: Number(value.slice(3)),
  });
  // The picker derives AM or PM only on mount, so each step remounts it.
  const [stepCount, setStepCount] = useState(0);

  // The addition turns hour 24, which the picker can report, into midnight.
  const dateTime = DateTime.utc(2000).plus(fields);
  const time = dateTime.toFormat('HH:mm', { numberingSystem: 'latn' });

  function stepTime(direction: number) {
    const { hour, minute } = dateTime.plus({
      minutes: direction * SCREEN_READER_STEP_MIN,
    });
    setFields({ hours: hour, minutes: minute });
    setStepCount(stepCount + 1);
  }

  function confirmTime() {
    dialog.onDismiss();
    onSelect(time);
  }

  return (
    <AppDialog
      {...dialog}
      action={{ label: t('common.done'), onPress: confirmTime }}
    >
      <View style={styles.picker}>
        <Adjustable
          label={dialog.title}
          valueText={formatClockTime(time)}
          onStep={stepTime}
        >
          <TimePicker
            key={stepCount}
            {...fields}
            inputType="picker"
            inputFontSize={DIGIT_FONT_SIZE}
            use24HourClock={is24HourClock}
            focused={focused}
            onFocusInput={setFocused}
            onChange={change => {
              setFields({ hours: change.hours, minutes: change.minutes });
              if (change.focused) setFocused(change.focused);
            }}
          />
        </Adjustable>
      </View>
    </AppDialog>
  );
}

/** The library's own modal has unlabelled inputs and untranslatable English. */
export function TimePickerDialog(props: TimePickerDialogProps) {
  return props.visible ? <VisibleDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  // At 320 points, the dial needs the width of the dialog's padding too.
  picker: { marginHorizontal: -SPACING.xl },
});
