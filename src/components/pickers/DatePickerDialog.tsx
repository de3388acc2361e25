import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { PillButton } from '@/components/buttons/PillButton';
import type { DialogProps } from '@/components/dialogs/AppDialog';
import { DialogModal } from '@/components/dialogs/DialogModal';
import { ScreenHeader } from '@/components/screens/ScreenHeader';
import type { IsoDate } from '@/domain/entities/primitives';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { DateLimits } from './DateCalendar';
import { DateCalendar } from './DateCalendar';

interface DatePickerDialogProps extends DialogProps, DateLimits {
  value: IsoDate;
  /** A confirmation calls `onDismiss` first, then `onSelect`. */
  onSelect: (date: IsoDate) => void;
}

function VisibleDialog({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps) {
  const { t } = useTranslation();
  const surface = useBackgroundStyle('surface');
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom };
  const [date, setDate] = useState(value);

  function confirmDate() {
    onDismiss();
    onSelect(date);
  }

  return (
    <DialogModal title={title} onDismiss={onDismiss} style={styles.container}>
      <View testID="dialog" style={[styles.sheet, surface, safeArea]}>
        <ScreenHeader
          title={title}
          backButton={
            <LabeledIconButton
              icon="close"
              label={t('common.close')}
              onPress={onDismiss}
            />
          }
          actions={
            <PillButton
              size="small"
              label={t('common.done')}
              onPress={confirmDate}
              style={styles.doneButton}
            />
          }
        />
        <DateCalendar
          value={date}
          minDate={minDate}
          maxDate={maxDate}
          onChange={setDate}
        />
      </View>
    </DialogModal>
  );
}

/** A bottom sheet, because seven days need the whole width of a small phone. */
export function DatePickerDialog(props: DatePickerDialogProps) {
  return props.visible ? <VisibleDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 440,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  doneButton: { marginRight: SPACING.sm },
});
