import { rangeRight } from 'es-toolkit/math/rangeRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '@/domain/entities/primitives';
import { getYear } from '@/domain/time/isoDate';

import { OptionGrid } from './OptionGrid';
import { PickerOption } from './PickerOption';

interface YearPickerProps {
  value: number;
  bounds: DateRange;
  onSelect: (year: number) => void;
}

/** Lists the latest year first. */
export function YearPicker({ value, bounds, onSelect }: YearPickerProps) {
  const { t } = useTranslation();

  // The wrapper keeps a few rows of years from spreading over a tall parent.
  return (
    <View>
      <OptionGrid label={t('history.selectYear')} columnCount={5}>
        {rangeRight(getYear(bounds.from), getYear(bounds.to) + 1).map(year => (
          <PickerOption
            key={year}
            text={String(year)}
            label={String(year)}
            checked={year === value}
            onPress={() => onSelect(year)}
          />
        ))}
      </OptionGrid>
    </View>
  );
}
