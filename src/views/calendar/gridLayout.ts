import { clamp } from 'es-toolkit/math/clamp';

import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { MAX_CONTENT_WIDTH, MIN_WEEK_WIDTH, SPACING } from '@/theme/tokens';

const MAX_GRID_INSET = 10;

/**
 * Keeps each day `MIN_TOUCH_SIZE` wide where `windowWidth` allows it: first the
 * inset from the card's edge to the grid shrinks, then the card's margins go.
 */
export function getGridLayout(windowWidth: number) {
  const insetCardWidth =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const isFullWidth = insetCardWidth < MIN_WEEK_WIDTH;
  const cardWidth = isFullWidth ? windowWidth : insetCardWidth;
  const gridInset = clamp((cardWidth - MIN_WEEK_WIDTH) / 2, 0, MAX_GRID_INSET);

  return {
    isFullWidth,
    gridInset,
    columnWidth: (cardWidth - 2 * gridInset) / DAYS_PER_WEEK,
  };
}
