import { scaleQuantize } from 'd3-scale';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import { joinQuantity } from '@/translations/numberFormatters';

import { getCellFormat } from './cellFormat';
import { getGridLayout } from './gridLayout';

/** The part of a column's width that is gap and padding. */
const CELL_INSETS = 12;

const PHONE_TILE = { height: MIN_TOUCH_SIZE, fontSize: 16 };
const TABLET_TILE = { height: 72, fontSize: 22 };
const CHARACTER_WIDTH_EM = 0.58;

export type CalendarScale = ReturnType<typeof useCalendarScale>;

/** The colours, number format and sizes that the cells of one month share. */
export function useCalendarScale(maxKwh: number) {
  const { calendarScale } = useAppTheme();
  const { energyUnit, formatDecimal, formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const tile = useIsTablet() ? TABLET_TILE : PHONE_TILE;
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
    tileHeight: tile.height,
    fontSize: Math.min(tile.fontSize * fontScale, maxFontSize),
    maxLabel: joinQuantity({ value: formatDecimal(maxKwh / kwhPerUnit), unit }),
  };
}
