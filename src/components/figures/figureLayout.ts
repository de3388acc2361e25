import { sumBy } from 'es-toolkit/math/sumBy';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';
import { TYPE_SCALE } from '@/theme/typography';

const LETTER_WIDTH_EM = 0.55;
const DIGIT_WIDTH_EM = 0.6;
const SWATCH_WIDTH = 16;
const UNIT_WIDTH = 30;
const MIN_COLUMN_WIDTH = 84;

/** The screen's margins and a card's padding. */
const HORIZONTAL_INSETS = 4 * SPACING.lg;

interface FigureText {
  label: string;
  value: string;
  swatchColor?: string;
}

function estimateWidth(figure: FigureText, valueSize: number) {
  const { label, value, swatchColor } = figure;
  return Math.max(
    MIN_COLUMN_WIDTH,
    label.length * TYPE_SCALE.caption.fontSize * LETTER_WIDTH_EM +
      (swatchColor ? SWATCH_WIDTH : 0),
    value.length * valueSize * DIGIT_WIDTH_EM + UNIT_WIDTH,
  );
}

/** Estimates whether `figures` fit side by side in a card of a screen. */
export function fitsInColumns(
  figures: FigureText[],
  valueSize: number,
  { width, fontScale }: { width: number; fontScale: number },
): boolean {
  const textWidth = sumBy(figures, figure => estimateWidth(figure, valueSize));
  const gapWidth = (figures.length - 1) * SPACING.md;
  return (
    textWidth * fontScale + gapWidth <=
    Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSETS
  );
}
