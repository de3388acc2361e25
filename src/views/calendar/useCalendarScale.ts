import { scaleQuantize } from 'd3-scale';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppTheme } from '@/theme/useAppTheme';
import { joinQuantity } from '@/translations/numberFormatters';

import { getCellFormat } from './cellFormat';
import { getGridLayout } from './gridLayout';

/** The part of a column's width that is gap and padding. */
const CELL_INSETS = 9;

const VALUE_FONT_SIZE = 16;
const CHARACTER_WIDTH_EM = 0.58;

export type CalendarScale = ReturnType<typeof useCalendarScale>;

/** The colours, number format and font size that the cells of one month share. */
export function useCalendarScale(maxKwh: number) {
  const { calendarScale } = useAppTheme();
  const { energyUnit, formatDecimal, formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { unit, kwhPerUnit, digitCount } = getCellFormat(maxKwh, energyUnit);
  const formatValue = (energyKwh: number) =>
    formatNumber(energyKwh / kwhPerUnit, digitCount);

  const textWidth = getGridLayout(width).columnWidth - CELL_INSETS;
  const maxFontSize =
    textWidth / (formatValue(maxKwh).length * CHARACTER_WIDTH_EM);

  return {
    getColors: scaleQuantize<{ fill: string; text: string }>(
      [0, maxKwh],
      calendarScale,
    ),
    formatValue,
    fontSize: Math.min(VALUE_FONT_SIZE * fontScale, maxFontSize),
    maxLabel: joinQuantity({ value: formatDecimal(maxKwh / kwhPerUnit), unit }),
  };
}
