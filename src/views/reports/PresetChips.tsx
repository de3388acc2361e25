import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import type { DateRange } from '@/domain/entities/primitives';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { RangeSelection } from './rangePresets';
import { findPreset, PRESET_NAMES } from './rangePresets';

/** At font scale 1. A narrow phone fits two chips in a row. */
const MIN_CHIP_WIDTH = 100;

export interface PresetChipsProps {
  /** The dates that can be picked. */
  historyRange: DateRange;
  selection: RangeSelection;
  onSelect: (selection: RangeSelection) => void;
}

export function PresetChips({
  historyRange,
  selection,
  onSelect,
}: PresetChipsProps) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('surfaceVariant');
  const selectedBackground = useBackgroundStyle('primary');
  const { fontScale } = useWindowDimensions();
  const basisStyle = { flexBasis: MIN_CHIP_WIDTH * fontScale };
  const selectedPreset = findPreset(selection, historyRange);

  return (
    <View
      role="radiogroup"
      aria-label={t('reports.period')}
      style={styles.group}
    >
      {PRESET_NAMES.map(name => {
        const label = t(`reports.presets.${name}`);
        const isSelected = name === selectedPreset;
        return (
          <AppPressable
            key={name}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.target, basisStyle]}
          >
            <View
              style={[
                styles.chip,
                isSelected ? selectedBackground : background,
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                align="center"
              >
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  target: {
    flexGrow: 1,
    // At most three chips in a row, so the six presets fill every row.
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
