import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { RangeSelection } from './rangePresets';
import { PRESET_NAMES } from './rangePresets';

export interface PresetChipsProps {
  selection: RangeSelection;
  onSelect: (selection: RangeSelection) => void;
}

export function PresetChips({ selection, onSelect }: PresetChipsProps) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('surfaceVariant');
  const selectedBackground = useBackgroundStyle('primary');

  return (
    <View
      role="radiogroup"
      aria-label={t('reports.period')}
      style={styles.group}
    >
      {PRESET_NAMES.map(name => {
        const label = t(`reports.presets.${name}`);
        const isSelected = name === selection;
        return (
          <AppPressable
            key={name}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={styles.target}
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
    // Too narrow for four chips, so a tablet also shows two rows of three.
    maxWidth: 380,
    marginVertical: -SPACING.xs,
  },
  target: {
    flexGrow: 1,
    minWidth: 92,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
