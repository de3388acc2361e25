import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import type { ButtonAction } from '@/components/buttons/PillButton';
import { Icon } from '@/components/Icon';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Period } from '@/domain/history/period';
import { addDays } from '@/domain/time/isoDate';
import { usePeriodTitle } from '@/hooks/usePeriodTitle';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** At a larger scale, a week's title would wrap inside one of its dates. */
const MAX_FONT_SCALE = 1.5;

interface StepperProps {
  period: Pick<Period, 'unit' | 'range'>;
  bounds: DateRange;
  /** Receives the date just before or just after the period. */
  onStep: (date: IsoDate) => void;
  /** The title is a button. Screen readers read `label` after the title. */
  titleAction: Pick<ButtonAction, 'label' | 'onPress'>;
}

/** The title of a period between buttons for the previous and the next one. */
export function Stepper({ period, bounds, onStep, titleAction }: StepperProps) {
  const { unit, range } = period;
  const { t } = useTranslation();
  const title = usePeriodTitle(period);
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <LabeledIconButton
        icon="chevron-left"
        label={t(`history.previous.${unit}`)}
        disabled={range.from <= bounds.from}
        onPress={() => onStep(addDays(range.from, -1))}
      />
      <AppPressable
        label={joinLabel([title, titleAction.label])}
        onPress={titleAction.onPress}
        style={styles.titleButton}
      >
        <AppText
          variant="cardTitle"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="menu-down" size={20} color="onSurfaceVariant" />
      </AppPressable>
      <LabeledIconButton
        icon="chevron-right"
        label={t(`history.next.${unit}`)}
        disabled={range.to >= bounds.to}
        onPress={() => onStep(addDays(range.to, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
